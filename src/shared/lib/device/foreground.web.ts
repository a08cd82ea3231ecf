export function watchForeground(listener: (inForeground: boolean) => void): () => void {
  const stop = new AbortController();
  const { signal } = stop;
  document.addEventListener(
    'visibilitychange',
    () => listener(document.visibilityState === 'visible'),
    { signal },
  );
  window.addEventListener('pagehide', () => listener(false), { signal });
  return () => stop.abort();
}
