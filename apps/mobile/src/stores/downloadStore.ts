import { type Lesson, lessonSchema, type LessonSummary } from '@mynah/shared';
import { RequestError } from '@/api/RequestError';
import { readCachedValue } from '@/storage/readCachedValue';
import type { CoreRuntime } from './coreRuntime';
import type { DictionaryStore } from './dictionaryStore';
import { createDownloader } from './downloads/downloader';
import { type FilePaths, openDownloadIndex } from './downloads/downloadIndex';
import { createDownloadStates, type Downloads } from './downloads/downloadStates';
import { createRemoteLessons } from './downloads/remoteLessons';
import type { EntitlementStore } from './entitlementStore';
import type { ReadonlyStore } from './persistedStore';

export interface DownloadStore extends ReadonlyStore<Downloads> {
  /**
   * Returns the download, with local `audioUrl` and `coverUrl`; else the API's lesson; else its cached text.
   * Rejects with a `RequestError`, whose code is `access_required` for any lesson that is not granted.
   */
  loadLesson(lessonId: string): Promise<Lesson>;
  isDownloaded(lessonId: string): boolean;
  /** Resolves once the lessons are queued. Failed ones are retried; offline, they wait for a connection. */
  requestDownloads(lessons: readonly LessonSummary[]): Promise<void>;
  /** Cancels unfinished downloads and deletes finished ones. */
  removeDownloads(lessonIds: readonly string[]): Promise<void>;
}

export async function openDownloadStore(
  core: CoreRuntime,
  stores: { dictionaryStore: DictionaryStore; entitlementStore: EntitlementStore },
): Promise<DownloadStore> {
  const { fileStore } = core.services;
  const index = await openDownloadIndex(core);
  const states = createDownloadStates(index, fileStore);
  const remoteLessons = createRemoteLessons(core, stores.entitlementStore);
  const downloader = createDownloader(core, { ...stores, index, states, remoteLessons });
  /** An opened lesson keeps its version until the next launch, so the reader and the player never differ. */
  const openedVersions = new Map<string, FilePaths>();

  core.addCleanup(core.deviceStore.subscribeToResume(downloader.resumeDownloads));
  downloader.resumeDownloads();

  const isDownloaded = (lessonId: string): boolean =>
    states.store.getState().get(lessonId)?.status === 'downloaded';

  async function readDownload(lessonId: string): Promise<Lesson | null> {
    const filePaths = openedVersions.get(lessonId) ?? index.findFilePaths(lessonId);
    if (!filePaths || !isDownloaded(lessonId)) return null;
    openedVersions.set(lessonId, filePaths);
    const lesson = await readCachedValue(fileStore, filePaths.text, lessonSchema);

    if (!lesson || !index.hasFiles(filePaths)) {
      openedVersions.delete(lessonId);
      states.deleteStates([lessonId]);
      return null;
    }
    const audioUrl = fileStore.getUri(filePaths.audio);
    return { ...lesson, audioUrl, audioExpiresAt: null, coverUrl: fileStore.getUri(filePaths.cover) };
  }

  return {
    ...states.store,
    isDownloaded,

    async loadLesson(lessonId) {
      const lesson = (await readDownload(lessonId)) ?? (await remoteLessons.fetchOrReadCached(lessonId));
      if (stores.entitlementStore.getAccess(lesson) === 'granted') return lesson;
      throw new RequestError('access_required', `Access to lessonId "${lessonId}" is not granted`);
    },

    async requestDownloads(lessons) {
      const missingLessons = lessons.filter(({ id }) => {
        const download = states.store.getState().get(id);
        return !download || download.status === 'failed';
      });
      await index.addRequests(missingLessons);
      missingLessons.forEach(downloader.startDownload);
    },

    async removeDownloads(lessonIds) {
      for (const lessonId of lessonIds) {
        downloader.abortDownload(lessonId);
        openedVersions.delete(lessonId);
      }
      states.deleteStates(lessonIds);
      await index.deleteRecords(lessonIds);
    },
  };
}
