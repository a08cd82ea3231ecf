type Write = () => Promise<void>;

export type WriteQueue = ReturnType<typeof createWriteQueue>;

/** Holds each write, delayed or failed, until it has succeeded or a newer one takes its key. */
export function createWriteQueue(onFailing: (failing: boolean) => void) {
  const waiting = new Map<string, { write: Write; timer?: ReturnType<typeof setTimeout> }>();
  const failed = new Set<string>();

  async function now(key: string, write: Write): Promise<boolean> {
    clearTimeout(waiting.get(key)?.timer);
    waiting.delete(key);
    try {
      await write();
      if (failed.delete(key) && failed.size === 0) onFailing(false);
      return true;
    } catch {
      if (!waiting.has(key)) waiting.set(key, { write });
      failed.add(key);
      onFailing(true);
      return false;
    }
  }

  return {
    now,

    later(key: string, write: Write, delayMs: number) {
      clearTimeout(waiting.get(key)?.timer);
      waiting.set(key, { write, timer: setTimeout(() => now(key, write), delayMs) });
    },

    flush: () => Promise.all([...waiting].map(([key, { write }]) => now(key, write))),
  };
}
