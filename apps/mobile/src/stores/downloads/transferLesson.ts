import type { Lesson } from '@mynah/shared';
import { listHeadwords } from '@/domain/downloads/listHeadwords';
import { isCompleteMp4, isWebp } from '@/domain/downloads/mediaFormats';
import { encodeValue } from '@/storage/versionedJson';
import type { CoreRuntime } from '../coreRuntime';
import type { DictionaryStore } from '../dictionaryStore';
import { DownloadError } from './DownloadError';
import { type FilePaths, getLessonDirectory } from './downloadIndex';
import { downloadMedia } from './downloadMedia';
import type { RemoteLessons } from './remoteLessons';

/** The audio's part of a download's progress. The cover and the dictionary entries are the rest. */
const AUDIO_PROGRESS_WEIGHT = 0.85;

interface TransferDependencies extends Pick<CoreRuntime, 'api' | 'services'> {
  dictionaryStore: DictionaryStore;
  remoteLessons: RemoteLessons;
}

interface TransferOptions {
  signal: AbortSignal;
  onProgress?(fraction: number): void;
}

const getFileName = (url: string): string => url.replace(/\?.*/, '').replace(/.*\//, '');

/** Stores the published version of a lesson and its dictionary entries. It overwrites no earlier version. */
export async function transferLesson(
  { api, services, dictionaryStore, remoteLessons }: TransferDependencies,
  lessonId: string,
  { signal, onProgress }: TransferOptions,
): Promise<{ lesson: Lesson; filePaths: FilePaths }> {
  const { fileStore, createUuid } = services;
  const assertNotAborted = (): void => {
    if (signal.aborted) throw new Error(`The download of lessonId "${lessonId}" was aborted`);
  };

  const lesson = await remoteLessons.fetchLatest(lessonId);
  if (lesson.audioUrl === null) throw new DownloadError('noAudio', `Lesson "${lessonId}" has no audioUrl`);

  const directory = getLessonDirectory(lessonId);
  const filePaths = {
    text: `${directory}/${createUuid()}.json`,
    audio: `${directory}/${getFileName(lesson.audioUrl)}`,
    cover: `${directory}/${getFileName(lesson.coverUrl)}`,
  };
  await downloadMedia(fileStore, {
    url: api.resolveUrl(lesson.audioUrl),
    path: filePaths.audio,
    isValid: isCompleteMp4,
    signal,
    onProgress: (fraction) => onProgress?.(fraction * AUDIO_PROGRESS_WEIGHT),
  });
  await downloadMedia(fileStore, {
    url: api.resolveUrl(lesson.coverUrl),
    path: filePaths.cover,
    isValid: isWebp,
    signal,
  });
  assertNotAborted();
  await dictionaryStore.downloadEntries(listHeadwords(lesson));
  assertNotAborted();
  await fileStore.writeText(filePaths.text, encodeValue(lesson));
  return { lesson, filePaths };
}
