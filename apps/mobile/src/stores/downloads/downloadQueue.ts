import pLimit from 'p-limit';

interface DownloadQueue {
  /** Runs `task` after every earlier one. Does nothing if `lessonId` already has a task. */
  enqueueTask(lessonId: string, task: (signal: AbortSignal) => Promise<void>): Promise<void>;
  abortTask(lessonId: string): void;
  /** Aborts every task and refuses new ones. */
  dispose(): void;
}

/** Runs one transfer at a time, so that on a poor connection a playlist's first lesson is ready first. */
export function createDownloadQueue(): DownloadQueue {
  const runExclusively = pLimit(1);
  const controllers = new Map<string, AbortController>();
  let isDisposed = false;

  return {
    async enqueueTask(lessonId, task) {
      if (isDisposed || controllers.has(lessonId)) return;
      const controller = new AbortController();
      controllers.set(lessonId, controller);
      try {
        await runExclusively(() => (controller.signal.aborted ? undefined : task(controller.signal)));
      } finally {
        if (controllers.get(lessonId) === controller) controllers.delete(lessonId);
      }
    },

    abortTask(lessonId) {
      controllers.get(lessonId)?.abort();
      controllers.delete(lessonId);
    },

    dispose() {
      isDisposed = true;
      controllers.forEach((controller) => controller.abort());
    },
  };
}
