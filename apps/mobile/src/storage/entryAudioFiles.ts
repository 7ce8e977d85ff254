import { isCompleteMp4 } from '@/domain/downloads/mediaFormats';
import type { FileStore } from '@/services/FileStore';
import type { EntryRepository } from './entryRepository';

/** The pronunciations of stored dictionary entries. */
interface EntryAudioFiles {
  /** Returns the URI of the stored audio, or null if there is none. */
  findUri(headword: string): string | null;
  /** Rejects, and keeps nothing, unless `url` serves audio. Does nothing if the entry is not stored. */
  downloadAudio(headword: string, url: string): Promise<void>;
}

export function createEntryAudioFiles(
  fileStore: FileStore,
  { getAudioPath }: EntryRepository,
  signal: AbortSignal,
): EntryAudioFiles {
  return {
    findUri(headword) {
      const path = getAudioPath(headword);
      return path !== null && fileStore.hasFile(path) ? fileStore.getUri(path) : null;
    },

    async downloadAudio(headword, url) {
      const path = getAudioPath(headword);
      if (path === null) return;
      await fileStore.downloadFile(url, path, { signal });
      // A captive portal answers with status 200 and its login page.
      if (isCompleteMp4(await fileStore.readBytes(path))) return;
      fileStore.deleteFile(path);
      throw new Error(`The download at path "${path}" is not MP4 audio`);
    },
  };
}
