import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileExchange, PickedFile, SharedFile } from '@/services/FileExchange';

const IOS_TYPE_IDENTIFIERS: Record<SharedFile['mimeType'], string> = {
  'application/json': 'public.json',
  'text/csv': 'public.comma-separated-values-text',
};

async function readPickedFile(maxByteCount: number): Promise<PickedFile> {
  // No type filter: messengers and cloud drives often relabel a JSON file, which would then be unselectable.
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return { status: 'cancelled' };

  const cachedCopy = new File(asset.uri);
  try {
    if (cachedCopy.size > maxByteCount) return { status: 'tooLarge' };
    return { status: 'picked', text: await cachedCopy.text() };
  } finally {
    cachedCopy.delete();
  }
}

export const expoFileExchange: FileExchange = {
  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType, UTI: IOS_TYPE_IDENTIFIERS[mimeType] }),
  // Android's picker rejects for a cloud file that it cannot download, and iOS's `File.text` for a photo.
  pickTextFile: (maxByteCount) => readPickedFile(maxByteCount).catch(() => ({ status: 'unreadable' })),
};
