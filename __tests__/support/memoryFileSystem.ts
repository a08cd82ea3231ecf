// The part of expo-file-system that the app uses, in memory. It fails where the real one does.

/** Each file's bytes by its address. A folder is null. */
export const disk = new Map();

export const Paths = { document: { uri: 'file:///documents' }, cache: { uri: 'file:///cache' } };

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }

  get exists() {
    return disk.has(this.uri);
  }

  put(content) {
    const parent = this.uri.slice(0, this.uri.lastIndexOf('/'));
    const isRoot = Object.values(Paths).some(({ uri }) => uri === parent);
    if (!isRoot && !disk.has(parent)) throw new Error(`No such folder: ${parent}`);
    disk.set(this.uri, content);
  }

  delete() {
    if (!disk.delete(this.uri)) throw new Error(`No such file: ${this.uri}`);
  }
}

export class Directory extends Entry {
  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error(`Already there: ${this.uri}`);
    this.put(null);
  }
}

export class File extends Entry {
  get size() {
    return disk.get(this.uri)?.length ?? 0;
  }

  create({ overwrite } = {}) {
    if (this.exists && !overwrite) throw new Error(`Already there: ${this.uri}`);
    this.put(Buffer.alloc(0));
  }

  write(content, { append } = {}) {
    this.put(
      Buffer.concat([(append && disk.get(this.uri)) || Buffer.alloc(0), Buffer.from(content)]),
    );
  }

  bytesSync() {
    if (!this.exists) throw new Error(`No such file: ${this.uri}`);
    return new Uint8Array(disk.get(this.uri));
  }

  async bytes() {
    return this.bytesSync();
  }

  open() {
    const content = this.bytesSync();
    const handle = {
      offset: 0,
      readBytes: (length) => content.slice(handle.offset, (handle.offset += length)),
      writeBytes: (bytes) => this.write(bytes, { append: true }),
      close() {},
    };
    return handle;
  }
}
