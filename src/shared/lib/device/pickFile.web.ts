import { getDocumentAsync } from 'expo-document-picker';

import type { ByteSource } from '@/shared/domain/backup/zipReader';

export async function pickFile(): Promise<ByteSource | undefined> {
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0]?.file;
  return (
    file && {
      size: file.size,
      read: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    }
  );
}
