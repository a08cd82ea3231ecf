// The part of expo-secure-store that the app uses, in memory.

export const keychain = new Map();

export const getItemAsync = async (key) => keychain.get(key) ?? null;
export const setItemAsync = async (key, text) => void keychain.set(key, text);
export const deleteItemAsync = async (key) => void keychain.delete(key);
