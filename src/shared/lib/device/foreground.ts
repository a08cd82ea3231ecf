import { AppState } from 'react-native';

/** Tells when the app leaves the foreground and when it comes back. Returns how to stop. */
export function watchForeground(listener: (inForeground: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}
