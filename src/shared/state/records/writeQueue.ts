type Write = () => Promise<void>;

export type WriteQueue = ReturnType<typeof createWriteQueue>;

/** Holds each key's latest write until it has succeeded. An older one is never tried again. */
export function createWriteQueue(onFailing: (failing: boolean) => void) {
  const latest = new Map<string, { write: Write; timer?: ReturnType<typeof setTimeout> }>();
  const failed = new Set<string>();

  function hold(key: string, write: Write, timer?: ReturnType<typeof setTimeout>) {
    clearTimeout(latest.get(key)?.timer);
    latest.set(key, { write, timer });
  }

  async function now(key: string, write: Write): Promise<boolean> {
    hold(key, write);
    const succeeded = await write().then(
      () => true,
      () => false,
    );
    if (latest.get(key)?.write !== write) return succeeded;

    const wasFailing = failed.size > 0;
    if (succeeded) {
      latest.delete(key);
      failed.delete(key);
    } else {
      failed.add(key);
    }
    if (wasFailing !== failed.size > 0) onFailing(!wasFailing);
    return succeeded;
  }

  return {
    now,
    later: (key: string, write: Write, delayMs: number) =>
      hold(
        key,
        write,
        setTimeout(() => now(key, write), delayMs),
      ),
    flush: () => Promise.all([...latest].map(([key, { write }]) => now(key, write))),
  };
}
