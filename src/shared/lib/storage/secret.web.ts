import { createStore, del, get, set } from 'idb-keyval';

/** A browser has no secure store. This is a database apart from the records, for this origin only. */
export function secret(key: string) {
  const store = createStore('tallylane-secrets', 'secrets');
  return {
    read: async () => (await get<string>(key, store)) ?? null,
    write: (text: string) => set(key, text, store),
    remove: () => del(key, store),
  };
}
