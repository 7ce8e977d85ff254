import { getDocumentAsync } from 'expo-document-picker';
import type { FileExchange } from '@/services/FileExchange';

/** Downloads a file instead of sharing it. */
export const browserFileExchange: FileExchange = {
  async shareFile({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },

  async pickTextFile(maxByteCount) {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return { status: 'cancelled' };
    return file.size > maxByteCount ? { status: 'tooLarge' } : { status: 'picked', text: await file.text() };
  },
};
