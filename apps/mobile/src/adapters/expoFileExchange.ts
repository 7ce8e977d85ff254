import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileExchange, SharedFile } from '@/services/FileExchange';

const IOS_TYPE_IDENTIFIERS: Record<SharedFile['mimeType'], string> = {
  'application/json': 'public.json',
  'text/csv': 'public.comma-separated-values-text',
};

export const expoFileExchange: FileExchange = {
  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType, UTI: IOS_TYPE_IDENTIFIERS[mimeType] }),

  async pickTextFile(maxByteCount) {
    // No type filter: messengers and cloud drives often relabel a JSON file, which would then be unselectable.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return { status: 'cancelled' };
    const cachedCopy = new File(asset.uri);
    try {
      if (cachedCopy.size > maxByteCount) return { status: 'tooLarge' };
      return { status: 'picked', text: await cachedCopy.text() };
    } catch {
      // On iOS, `File.text` throws for a file that is not text, such as a photo.
      return { status: 'unreadable' };
    } finally {
      cachedCopy.delete();
    }
  },
};
