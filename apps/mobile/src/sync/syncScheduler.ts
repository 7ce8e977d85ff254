/** Edits within this time of the first one share a request. */
const EDIT_DELAY_MS = 5000;
const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 300_000;

interface SyncTask {
  /** Resolves with whether the sync succeeded. Never rejects. */
  attemptSync(): Promise<boolean>;
  canSync(): boolean;
  hasUnsentEdits(): boolean;
}

interface SyncScheduler {
  /** Syncs at once, if `canSync`. After a failure it retries with exponential backoff, without a limit. */
  syncNow(): Promise<void>;
  /** Syncs after a short delay, unless a sync or a retry is already scheduled. */
  scheduleSync(): void;
  stopScheduling(): void;
}

export function createSyncScheduler({ attemptSync, canSync, hasUnsentEdits }: SyncTask): SyncScheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let activeSync: Promise<void> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let isStopped = false;

  function clearTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function startTimer(delayMs: number): void {
    if (!isStopped && canSync()) timer ??= setTimeout(() => void syncNow(), delayMs);
  }

  function scheduleNextSync(hasSucceeded: boolean): void {
    activeSync = undefined;
    clearTimer();
    if (hasSucceeded) {
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      if (hasUnsentEdits()) startTimer(EDIT_DELAY_MS);
    } else {
      startTimer(retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  async function syncNow(): Promise<void> {
    clearTimer();
    if (isStopped || !canSync()) return;
    // A sync in progress also sends the edits that are made while it runs, so callers can share it.
    activeSync ??= attemptSync().then(scheduleNextSync);
    await activeSync;
  }

  return {
    syncNow,
    scheduleSync: () => startTimer(EDIT_DELAY_MS),
    stopScheduling() {
      isStopped = true;
      clearTimer();
    },
  };
}
