import type { FileStore } from '@/services/FileStore';
import { StorageWriteError } from './errors';

/** Holds shadowing recordings, and answers until an attempt owns them. */
const PENDING_DIRECTORY = 'recordings/pending';
const ATTEMPT_DIRECTORY = 'recordings/attempts';

export function getPendingAudioPath(recordingId: string): string {
  return `${PENDING_DIRECTORY}/${recordingId}.m4a`;
}

export function getAttemptAudioPath(attemptId: string): string {
  return `${ATTEMPT_DIRECTORY}/${attemptId}.m4a`;
}

export function moveAudio(fileStore: FileStore, sourceUri: string, path: string): Promise<void> {
  return fileStore.importFile(sourceUri, path).catch((cause: unknown) => {
    throw new StorageWriteError(path, cause);
  });
}

/** Deletes the pending recordings that a killed app left behind. */
export function deleteOrphanedAudio(fileStore: FileStore, referencedPaths: readonly string[]): void {
  for (const fileName of fileStore.listDirectory(PENDING_DIRECTORY)) {
    const path = `${PENDING_DIRECTORY}/${fileName}`;
    if (!referencedPaths.includes(path)) fileStore.deleteFile(path);
  }
}
