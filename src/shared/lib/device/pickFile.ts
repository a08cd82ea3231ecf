import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { ByteSource } from '@/shared/domain/backup/zipReader';

/** Lets the user choose a file, which is then read a part at a time. Undefined if they cancel. */
export async function pickFile(): Promise<ByteSource | undefined> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets?.[0]) return undefined;
  const file = new File(assets[0].uri);
  return {
    size: file.size,
    async read(offset, length) {
      const handle = file.open();
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}
