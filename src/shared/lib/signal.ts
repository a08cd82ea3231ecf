export type Signal = ReturnType<typeof createSignal>;

/** An event with no payload. */
export function createSignal() {
  const listeners = new Set<() => void>();
  return {
    emit: () => listeners.forEach((listener) => listener()),
    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Joins several clean-ups into one. */
export const stopAll = (stops: (() => void)[]) => () => stops.forEach((stop) => stop());
