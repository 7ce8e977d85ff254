import { type Lesson, lessonSchema } from '@mynah/shared';
import { fetchLesson } from '@/api/catalog';
import { hasErrorCode } from '@/api/RequestError';
import type { CoreRuntime } from '../coreRuntime';
import type { EntitlementStore } from '../entitlementStore';

/** How long the API may take before a lesson that was opened earlier is shown from the cache. */
const CACHE_FALLBACK_DELAY_MS = 3000;

export interface RemoteLessons {
  fetchLatest(lessonId: string): Promise<Lesson>;
  /** Falls back to the cached text when the API is slow or unreachable, but not when it refuses the lesson. */
  fetchOrReadCached(lessonId: string): Promise<Lesson>;
}

const getCacheKey = (lessonId: string): string => `lessons/${encodeURIComponent(lessonId)}`;

export function createRemoteLessons(core: CoreRuntime, entitlementStore: EntitlementStore): RemoteLessons {
  const { api, deviceStore, responseCache } = core;
  let isDisposed = false;
  core.addCleanup(() => {
    isDisposed = true;
  });

  /** Where the API and the phone disagree about access, one of them has not seen the latest purchase. */
  async function fetchWithCurrentEntitlement(lessonId: string): Promise<Lesson> {
    try {
      const lesson = await fetchLesson(api, lessonId);
      if (entitlementStore.getAccess(lesson) !== 'granted') await entitlementStore.refreshEntitlement();
      return lesson;
    } catch (error) {
      if (!hasErrorCode(error, 'access_required')) throw error;
      await entitlementStore.refreshEntitlement();
      if (entitlementStore.getAccess({ free: false }) !== 'granted') throw error;
      return fetchLesson(api, lessonId);
    }
  }

  async function fetchLatest(lessonId: string): Promise<Lesson> {
    const lesson = await fetchWithCurrentEntitlement(lessonId);
    if (!isDisposed) await responseCache.writeResponse(getCacheKey(lessonId), lesson);
    return lesson;
  }

  return {
    fetchLatest,

    async fetchOrReadCached(lessonId) {
      const cachedLesson = await responseCache.readResponse(getCacheKey(lessonId), lessonSchema);
      if (!cachedLesson) return fetchLatest(lessonId);
      if (!deviceStore.getState().isOnline) return cachedLesson;

      return new Promise((resolve, reject) => {
        const fallbackTimer = setTimeout(() => resolve(cachedLesson), CACHE_FALLBACK_DELAY_MS);
        fetchLatest(lessonId)
          .then(resolve, (error: unknown) => {
            if (hasErrorCode(error, 'access_required', 'not_found')) reject(error);
            else resolve(cachedLesson);
          })
          .finally(() => clearTimeout(fallbackTimer));
      });
    },
  };
}
