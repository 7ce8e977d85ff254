import type { LessonSummary } from '@mynah/shared';

export type DownloadFailure =
  'connection' | 'invalidContent' | 'storage' | 'locked' | 'unpublished' | 'noAudio';

export type DownloadState =
  /** Behind another download, or until the phone is online. */
  | { status: 'waiting' }
  | { status: 'downloading'; fraction: number }
  | { status: 'failed'; failure: DownloadFailure }
  | { status: 'downloaded'; byteCount: number };

/** Once downloaded, `lesson.coverUrl` is a local file. */
export type Download = DownloadState & { lesson: LessonSummary };

function getFraction(state: DownloadState | undefined): number {
  if (state?.status === 'downloading') return state.fraction;
  return state?.status === 'downloaded' ? 1 : 0;
}

export function sumByteCounts(states: readonly (DownloadState | undefined)[]): number {
  return states.reduce((total, state) => total + (state?.status === 'downloaded' ? state.byteCount : 0), 0);
}

/** Returns the state of a group of lessons. Undefined, in `states` and as the result, means not downloaded. */
export function combineDownloadStates(
  states: readonly (DownloadState | undefined)[],
): DownloadState | undefined {
  const findState = (status: DownloadState['status']): DownloadState | undefined =>
    states.find((state) => state?.status === status);

  if (findState('downloading')) {
    const fraction = states.reduce((total, state) => total + getFraction(state), 0) / states.length;
    return { status: 'downloading', fraction };
  }
  if (states.length > 0 && states.every((state) => state?.status === 'downloaded')) {
    return { status: 'downloaded', byteCount: sumByteCounts(states) };
  }
  return findState('waiting') ?? findState('failed');
}

export function groupDownloads(
  downloads: readonly Download[],
): Record<'failed' | 'pending' | 'downloaded', Download[]> {
  return {
    failed: downloads.filter(({ status }) => status === 'failed'),
    pending: downloads.filter(({ status }) => status === 'waiting' || status === 'downloading'),
    downloaded: downloads.filter(({ status }) => status === 'downloaded'),
  };
}
