import type { LessonSummary } from '@mynah/shared';
import { differenceInHours } from 'date-fns/differenceInHours';
import type { Download, DownloadFailure, DownloadState } from '@/domain/downloads/Download';
import type { CoreRuntime } from '../coreRuntime';
import type { DictionaryStore } from '../dictionaryStore';
import type { EntitlementStore } from '../entitlementStore';
import { classifyFailure } from './DownloadError';
import type { DownloadIndex, DownloadRecord } from './downloadIndex';
import { createDownloadQueue } from './downloadQueue';
import type { DownloadStates } from './downloadStates';
import type { RemoteLessons } from './remoteLessons';
import { transferLesson } from './transferLesson';

const REFRESH_INTERVAL_HOURS = 24;
/** A transfer that lost its connection often fails only after the phone is online again. */
const MAX_ATTEMPT_COUNT = 2;
const NETWORK_FAILURES: readonly DownloadFailure[] = ['connection', 'invalidContent'];

interface DownloaderDependencies {
  index: DownloadIndex;
  states: DownloadStates;
  remoteLessons: RemoteLessons;
  dictionaryStore: DictionaryStore;
  entitlementStore: EntitlementStore;
}

interface Downloader {
  startDownload(lesson: LessonSummary): void;
  abortDownload(lessonId: string): void;
  /** Restarts what a lost connection or a closed app interrupted, and updates republished lessons. */
  resumeDownloads(): void;
}

function isResumable(download: Download): boolean {
  return download.status === 'failed'
    ? NETWORK_FAILURES.includes(download.failure)
    : download.status === 'waiting';
}

export function createDownloader(core: CoreRuntime, dependencies: DownloaderDependencies): Downloader {
  const { index, states, entitlementStore } = dependencies;
  const isOnline = (): boolean => core.deviceStore.getState().isOnline;
  const queue = createDownloadQueue();
  core.addCleanup(queue.dispose);

  async function storeLesson(
    lessonId: string,
    signal: AbortSignal,
    onProgress?: (fraction: number) => void,
  ): Promise<void> {
    const { lesson, filePaths } = await transferLesson({ ...core, ...dependencies }, lessonId, {
      signal,
      onProgress,
    });
    if (!signal.aborted) await index.completeRequest(lesson, filePaths);
    if (!signal.aborted) states.setDownloaded(lesson, filePaths);
  }

  async function runDownload(lesson: LessonSummary, signal: AbortSignal, attemptCount = 1): Promise<void> {
    if (!isOnline() || signal.aborted) return;
    const reportState = (state: DownloadState): void => {
      if (!signal.aborted) states.setState(lesson, state);
    };
    reportState({ status: 'downloading', fraction: 0 });
    try {
      await storeLesson(lesson.id, signal, (fraction) => reportState({ status: 'downloading', fraction }));
    } catch (error) {
      const failure = classifyFailure(error);
      const canRetry = failure === 'connection' && attemptCount < MAX_ATTEMPT_COUNT;
      if (!isOnline()) reportState({ status: 'waiting' });
      else if (canRetry) await runDownload(lesson, signal, attemptCount + 1);
      else reportState({ status: 'failed', failure });
    }
  }

  function startDownload(lesson: LessonSummary): void {
    states.setState(lesson, { status: 'waiting' });
    void queue.enqueueTask(lesson.id, (signal) => runDownload(lesson, signal));
  }

  function needsRefresh({ lesson, updatedAt }: DownloadRecord): boolean {
    return (
      states.store.getState().get(lesson.id)?.status === 'downloaded' &&
      differenceInHours(core.services.clock.getNow(), updatedAt) >= REFRESH_INTERVAL_HOURS &&
      entitlementStore.getAccess(lesson) === 'granted'
    );
  }

  /** Queues one lesson at a time, so that a new request waits for one at most. A failure keeps the old version. */
  async function refreshDownloads(): Promise<void> {
    for (const record of index.listRecords()) {
      if (!needsRefresh(record)) continue;
      try {
        await queue.enqueueTask(record.lesson.id, (signal) => storeLesson(record.lesson.id, signal));
      } catch (error) {
        if (NETWORK_FAILURES.includes(classifyFailure(error))) return;
      }
    }
  }

  return {
    startDownload,
    abortDownload: queue.abortTask,

    resumeDownloads() {
      if (!isOnline()) return;
      for (const download of states.store.getState().values()) {
        if (isResumable(download)) startDownload(download.lesson);
      }
      void refreshDownloads();
    },
  };
}
