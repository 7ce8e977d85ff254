import type { CoreRuntime } from '../coreRuntime';
import type { Narration } from './narration';
import type { PlaybackStateStore } from './playbackState';
import type { Queue } from './queue';

/** Long enough for a tunnel. Any later, the sound would come as a surprise. */
const RECONNECT_TIMEOUT_MS = 2 * 60_000;

/** Resumes playback that a lost connection stopped, if the connection returns soon. */
interface Reconnection {
  startWaiting(): void;
  stopWaiting(): void;
}

interface ReconnectionDependencies {
  store: PlaybackStateStore;
  narration: Narration;
  queue: Queue;
}

export function createReconnection(
  { services: { clock }, deviceStore, addCleanup }: CoreRuntime,
  { store, narration, queue }: ReconnectionDependencies,
): Reconnection {
  let deadlineMs = 0;

  function resumePlayback(): void {
    const { status, upcomingLessonIds, skipReasons } = store.getState();
    const hasOfflineLesson = upcomingLessonIds.some((lessonId) => skipReasons[lessonId] === 'offline');
    if (status === 'failed') narration.play();
    else if (status === 'ended' && hasOfflineLesson) void queue.playNextLesson();
  }

  addCleanup(
    deviceStore.subscribe(({ isOnline }, previous) => {
      if (isOnline && !previous.isOnline && clock.getNow().getTime() < deadlineMs) resumePlayback();
    }),
  );

  return {
    startWaiting() {
      deadlineMs = clock.getNow().getTime() + RECONNECT_TIMEOUT_MS;
    },
    stopWaiting() {
      deadlineMs = 0;
    },
  };
}
