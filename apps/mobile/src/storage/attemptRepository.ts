import { type Attempt, attemptSchema } from '@/domain/feedback/Attempt';
import type { FileStore } from '@/services/FileStore';
import { CorruptValueError, StorageWriteError } from './errors';
import { decodeValue, encodeValue } from './versionedJson';

const DIRECTORY = 'attempts';

/** One file per attempt, in one directory per lesson. */
interface AttemptRepository {
  listLessonIds(): string[];
  /** Omits a corrupt attempt, whose file is kept. */
  readAttempts(lessonId: string): Promise<Attempt[]>;
  hasAttempt(attempt: Attempt): boolean;
  writeAttempt(attempt: Attempt): Promise<void>;
  deleteAttempt(attempt: Attempt): void;
}

function getPath({ lessonId, id }: Attempt): string {
  return `${DIRECTORY}/${lessonId}/${id}.json`;
}

export function createAttemptRepository(fileStore: FileStore): AttemptRepository {
  async function readAttempt(path: string): Promise<Attempt | null> {
    try {
      return decodeValue(path, await fileStore.readText(path), attemptSchema);
    } catch (error) {
      if (error instanceof CorruptValueError) return null;
      throw error;
    }
  }

  return {
    listLessonIds: () => fileStore.listDirectory(DIRECTORY),
    hasAttempt: (attempt) => fileStore.hasFile(getPath(attempt)),
    deleteAttempt: (attempt) => fileStore.deleteFile(getPath(attempt)),

    async readAttempts(lessonId) {
      const directory = `${DIRECTORY}/${lessonId}`;
      const paths = fileStore.listDirectory(directory).map((fileName) => `${directory}/${fileName}`);
      return (await Promise.all(paths.map(readAttempt))).filter((attempt) => attempt !== null);
    },

    writeAttempt: (attempt) =>
      fileStore.writeText(getPath(attempt), encodeValue(attempt)).catch((cause: unknown) => {
        throw new StorageWriteError(getPath(attempt), cause);
      }),
  };
}
