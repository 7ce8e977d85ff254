import type { LessonSummary } from '@mynah/shared';
import { createStore } from 'zustand/vanilla';
import type { Download, DownloadState } from '@/domain/downloads/Download';
import type { FileStore } from '@/services/FileStore';
import type { ReadonlyStore } from '../persistedStore';
import type { DownloadIndex, FilePaths } from './downloadIndex';

/** By lesson id, in the order requested. A lesson that is absent is not downloaded. */
export type Downloads = ReadonlyMap<string, Download>;

/** What screens show of each download. Only the index is stored; progress and failures last for one launch. */
export interface DownloadStates {
  store: ReadonlyStore<Downloads>;
  setState(lesson: LessonSummary, state: DownloadState): void;
  setDownloaded(lesson: LessonSummary, filePaths: FilePaths): void;
  deleteStates(lessonIds: readonly string[]): void;
}

export function createDownloadStates(index: DownloadIndex, fileStore: FileStore): DownloadStates {
  const store = createStore<Downloads>(() => new Map());

  function setState(lesson: LessonSummary, state: DownloadState): void {
    store.setState(new Map(store.getState()).set(lesson.id, { ...state, lesson }), true);
  }

  function setDownloaded(lesson: LessonSummary, filePaths: FilePaths): void {
    const byteCount = Object.values(filePaths).reduce(
      (total, path) => total + fileStore.getByteCount(path),
      0,
    );
    setState({ ...lesson, coverUrl: fileStore.getUri(filePaths.cover) }, { status: 'downloaded', byteCount });
  }

  function deleteStates(lessonIds: readonly string[]): void {
    store.setState(new Map([...store.getState()].filter(([id]) => !lessonIds.includes(id))), true);
  }

  for (const { lesson, filePaths } of index.listRecords()) {
    if (!filePaths) setState(lesson, { status: 'waiting' });
    else if (index.hasFiles(filePaths)) setDownloaded(lesson, filePaths);
  }

  return { store, setState, setDownloaded, deleteStates };
}
