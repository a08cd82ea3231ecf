import { buf as crc32 } from 'crc-32';
import { inflateSync, strFromU8 } from 'fflate';

import { BACKUP_LIMITS, BackupError, createSizeCheck } from './limits';

// fflate's own readers don't serve here. One needs the whole zip in memory. The other finds a file's
// end by looking for a marker that a photo may happen to contain. Neither checks the checksums.

export interface ByteSource {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** Each file's path, and how to read that file alone. */
export type ZipFiles = Map<string, () => Promise<Uint8Array>>;

const FILE_HEADER = { signature: 0x04034b50, length: 30 };
const DIRECTORY_ENTRY = { signature: 0x02014b50, length: 46 };
const DIRECTORY_END = { signature: 0x06054b50, length: 22 };
const LONGEST_COMMENT = 0xffff;

function fieldsOf(bytes: Uint8Array, start = 0) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return {
    short: (offset: number) => view.getUint16(start + offset, true),
    long: (offset: number) => view.getUint32(start + offset, true),
  };
}

async function readDirectory(source: ByteSource): Promise<Uint8Array> {
  const isZip =
    source.size >= 4 && fieldsOf(await source.read(0, 4)).long(0) === FILE_HEADER.signature;
  if (!isZip) throw new BackupError('notABackup');

  const tailLength = Math.min(source.size, DIRECTORY_END.length + LONGEST_COMMENT);
  const tail = fieldsOf(await source.read(source.size - tailLength, tailLength));
  for (let at = tailLength - DIRECTORY_END.length; at >= 0; at--) {
    if (tail.long(at) !== DIRECTORY_END.signature) continue;
    if (tail.long(at + 12) > BACKUP_LIMITS.fileBytes) throw new BackupError('tooLarge');
    return source.read(tail.long(at + 16), tail.long(at + 12));
  }
  throw new BackupError('cutOff');
}

async function readFile(
  source: ByteSource,
  entry: ReturnType<typeof fieldsOf>,
): Promise<Uint8Array> {
  const [deflated, checksum, packedSize, size, offset] = [
    entry.short(10),
    entry.long(16),
    entry.long(20),
    entry.long(24),
    entry.long(42),
  ];
  const header = fieldsOf(await source.read(offset, FILE_HEADER.length));
  const packed = await source.read(
    offset + FILE_HEADER.length + header.short(26) + header.short(28),
    packedSize,
  );
  const bytes = deflated ? inflateSync(packed, { out: new Uint8Array(size) }) : packed;
  if (crc32(bytes) >>> 0 !== checksum) throw new BackupError('damaged');
  return bytes;
}

/** Lists a zip from the directory at its end, without reading its files. */
export async function openZip(source: ByteSource): Promise<ZipFiles> {
  if (source.size > BACKUP_LIMITS.unpackedBytes + BACKUP_LIMITS.fileBytes)
    throw new BackupError('tooLarge');
  const directory = await readDirectory(source);
  const checkSize = createSizeCheck();
  const files: ZipFiles = new Map();
  for (let at = 0; at < directory.length;) {
    const entry = fieldsOf(directory, at);
    if (entry.long(0) !== DIRECTORY_ENTRY.signature) throw new BackupError('damaged');
    checkSize(Math.max(entry.long(20), entry.long(24)));
    const nameStart = at + DIRECTORY_ENTRY.length;
    const nameEnd = nameStart + entry.short(28);
    // Some Windows tools write backslashes.
    files.set(strFromU8(directory.subarray(nameStart, nameEnd)).replace(/\\/g, '/'), () =>
      readFile(source, entry),
    );
    at = nameEnd + entry.short(30) + entry.short(32);
  }
  return files;
}
