import { coursesResponseSchema, type LessonSummary } from '@mynah/shared';
import { z } from 'zod';
import type { CoreRuntime } from '../coreRuntime';
import { openPersistedStore } from '../persistedStore';

const ROOT_DIRECTORY = 'downloads';

const lessonSummarySchema = coursesResponseSchema.shape.courses.element.shape.lessons.element;

/** The files of one version of a lesson. */
const filePathsSchema = z.object({ text: z.string(), audio: z.string(), cover: z.string() });
export type FilePaths = z.infer<typeof filePathsSchema>;

const recordSchema = z.object({
  lesson: lessonSummarySchema,
  /** Null until every file is complete and valid. */
  filePaths: filePathsSchema.nullable(),
  updatedAt: z.iso.datetime(),
});
export type DownloadRecord = z.infer<typeof recordSchema>;

/** The lessons that the learner asked to download. Writing a record's `filePaths` is what completes one. */
export interface DownloadIndex {
  listRecords(): DownloadRecord[];
  findFilePaths(lessonId: string): FilePaths | null;
  hasFiles(filePaths: FilePaths): boolean;
  addRequests(lessons: readonly LessonSummary[]): Promise<void>;
  /** Does nothing if the request was deleted meanwhile. */
  completeRequest(lesson: LessonSummary, filePaths: FilePaths): Promise<void>;
  /** Deletes the records and their files. */
  deleteRecords(lessonIds: readonly string[]): Promise<void>;
}

export function getLessonDirectory(lessonId: string): string {
  return `${ROOT_DIRECTORY}/${lessonId}`;
}

export async function openDownloadIndex({ storage, services }: CoreRuntime): Promise<DownloadIndex> {
  const { clock, fileStore } = services;
  const store = await openPersistedStore(storage, 'downloads', z.array(recordSchema), []);

  const findFilePaths = (lessonId: string): FilePaths | null =>
    store.getState().find(({ lesson }) => lesson.id === lessonId)?.filePaths ?? null;

  const hasFiles = (filePaths: FilePaths): boolean =>
    Object.values(filePaths).every((path) => fileStore.hasFile(path));

  // Parsing reduces a whole `Lesson` to its summary.
  const createRecord = (lesson: LessonSummary, filePaths: FilePaths | null): DownloadRecord =>
    recordSchema.parse({ lesson, filePaths, updatedAt: clock.getNow().toISOString() });

  /** Deletes what interrupted downloads and replaced versions left. At launch, no player is using it. */
  function deleteUnreferencedFiles(lessonId: string): void {
    const directory = getLessonDirectory(lessonId);
    const filePaths = findFilePaths(lessonId);
    const referencedPaths = filePaths && hasFiles(filePaths) ? Object.values(filePaths) : [];
    for (const fileName of fileStore.listDirectory(directory)) {
      const path = `${directory}/${fileName}`;
      if (!referencedPaths.includes(path)) fileStore.deleteFile(path);
    }
  }

  fileStore.listDirectory(ROOT_DIRECTORY).forEach(deleteUnreferencedFiles);

  return {
    listRecords: store.getState,
    findFilePaths,
    hasFiles,

    addRequests: (lessons) =>
      store.updateState((records) => [
        ...records.filter((record) => !lessons.some(({ id }) => id === record.lesson.id)),
        ...lessons.map((lesson) => createRecord(lesson, null)),
      ]),

    completeRequest: (lesson, filePaths) =>
      store.updateState((records) =>
        records.map((record) => (record.lesson.id === lesson.id ? createRecord(lesson, filePaths) : record)),
      ),

    async deleteRecords(lessonIds) {
      // Files go first: on a full disk, the index can be written only once they are gone.
      lessonIds.forEach((lessonId) => fileStore.deleteDirectory(getLessonDirectory(lessonId)));
      await store.updateState((records) => records.filter(({ lesson }) => !lessonIds.includes(lesson.id)));
    },
  };
}
