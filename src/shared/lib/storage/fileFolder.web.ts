import { createStore, del, get, set } from 'idb-keyval';

/** In a browser, each folder is a database in IndexedDB. */
export function fileFolder(folderName: string) {
  const store = createStore(`tallylane-${folderName}`, 'files');
  const read = (name: string) => get<Uint8Array<ArrayBuffer>>(name, store);

  return {
    read,
    write: (name: string, bytes: Uint8Array) => set(name, bytes, store),
    remove: (name: string) => del(name, store),

    async open(name: string) {
      const bytes = await read(name);
      if (!bytes) return undefined;
      const uri = URL.createObjectURL(new Blob([bytes]));
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
  };
}

export async function takeTemporaryFile(uri: string): Promise<Uint8Array> {
  const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  URL.revokeObjectURL(uri);
  return bytes;
}
