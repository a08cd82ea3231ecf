// The part of expo-network that the app uses.

const listeners = new Set();

export function addNetworkStateListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const reportNetwork = (isConnected) =>
  listeners.forEach((listener) => listener({ isConnected }));
