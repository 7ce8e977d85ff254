import type { Lesson } from '@mynah/shared';
import { hasErrorCode } from '@/api/RequestError';
import { isRemoteUrl } from '@/domain/reading/audioUrl';
import type { Reading } from '@/domain/reading/Reading';
import { i18n } from '@/locales/i18n';
import type { DeviceStore } from '../deviceStore';
import type { DownloadStore } from '../downloadStore';
import type { EntitlementStore } from '../entitlementStore';
import type { SkipReason } from './playbackState';

type LoadResult = { reading: Reading; skipReason?: never } | { reading?: never; skipReason: SkipReason };

export interface LessonSource {
  /** Returns the lesson if it can be played now, and otherwise the reason. Never rejects. */
  loadPlayableLesson(lessonId: string): Promise<LoadResult>;
  /** Makes the next `loadPlayableLesson` of this lesson independent of the API. */
  prefetchLesson(lessonId: string): void;
}

interface LessonSourceDependencies {
  deviceStore: DeviceStore;
  downloadStore: DownloadStore;
  entitlementStore: EntitlementStore;
}

export function createLessonReading(lesson: Lesson): Reading {
  const { id, title, coverUrl, sentences, audioUrl, audioExpiresAt, durationMs } = lesson;
  const subtitle = `${i18n.t(`common.tracks.${lesson.track}`)} · ${lesson.level}`;
  const narration = { audioUrl, audioExpiresAt, durationMs };
  return { id, kind: 'lesson', title, subtitle, coverUrl, sentences, isPaid: !lesson.free, ...narration };
}

export function createLessonSource({
  deviceStore,
  downloadStore,
  entitlementStore,
}: LessonSourceDependencies): LessonSource {
  let prefetchedLesson: Lesson | null = null;

  async function loadLesson(lessonId: string): Promise<Lesson> {
    const lesson = prefetchedLesson;
    if (lesson?.id !== lessonId || downloadStore.isDownloaded(lessonId))
      return downloadStore.loadLesson(lessonId);
    prefetchedLesson = null;
    return lesson;
  }

  function getRefusalReason(): SkipReason {
    return entitlementStore.getAccess({ free: false }) === 'needsConnection' ? 'offline' : 'locked';
  }

  function findSkipReason(lesson: Lesson): SkipReason | null {
    if (entitlementStore.getAccess(lesson) !== 'granted') return getRefusalReason();
    if (lesson.audioUrl === null) return 'unavailable';
    return isRemoteUrl(lesson.audioUrl) && !deviceStore.getState().isOnline ? 'offline' : null;
  }

  return {
    async loadPlayableLesson(lessonId) {
      try {
        const lesson = await loadLesson(lessonId);
        const skipReason = findSkipReason(lesson);
        return skipReason ? { skipReason } : { reading: createLessonReading(lesson) };
      } catch (error) {
        if (hasErrorCode(error, 'access_required')) return { skipReason: getRefusalReason() };
        return { skipReason: hasErrorCode(error, 'unreachable') ? 'offline' : 'unavailable' };
      }
    },

    prefetchLesson(lessonId) {
      if (prefetchedLesson?.id === lessonId) return;
      downloadStore.loadLesson(lessonId).then(
        (lesson) => (prefetchedLesson = lesson),
        // The lesson is requested again when its turn comes, and a failure is reported then.
        () => undefined,
      );
    },
  };
}
