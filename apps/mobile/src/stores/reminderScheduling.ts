import pLimit from 'p-limit';
import { listReminderTimes } from '@/domain/reminders/listReminderTimes';
import type { AppServices } from '@/services/AppServices';
import type { CoreRuntime } from './coreRuntime';

/**
 * Scheduling reads every card, so it waits longer than the usual pause between two ratings. The delay cannot
 * cause a wrong reminder: none is shown in the foreground, and leaving the foreground schedules at once.
 */
const CARD_CHANGE_DEBOUNCE_MS = 30_000;

interface Dependencies extends Pick<
  CoreRuntime,
  'addCleanup' | 'cardStore' | 'deviceStore' | 'preferenceStore' | 'profileStore'
> {
  services: Pick<AppServices, 'clock' | 'crashReporter' | 'reminders'>;
}

/** Keeps the scheduled reminders in sync with the cards, the reminder time and the interface language. */
export function startReminderScheduling(core: Dependencies): void {
  const { addCleanup, cardStore, deviceStore, preferenceStore, profileStore } = core;
  const { clock, crashReporter, reminders } = core.services;
  const runInQueue = pLimit(1);
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  let hasEnded = false;

  async function replaceReminders(): Promise<void> {
    const permission = await reminders.getPermission();
    await reminders.cancel();
    const timeOfDay = profileStore.getState()?.reminderTime;
    if (!timeOfDay || permission !== 'granted' || hasEnded) return;
    const times = listReminderTimes(cardStore.listCards(), timeOfDay, clock.getNow());
    await Promise.all(times.map((time) => reminders.schedule(time)));
  }

  function scheduleNow(): void {
    clearTimeout(debounceTimer);
    runInQueue(replaceReminders).catch(crashReporter.reportError);
  }

  function scheduleAfterDebounce(): void {
    clearTimeout(debounceTimer);
    debounceTimer = setTimeout(scheduleNow, CARD_CHANGE_DEBOUNCE_MS);
  }

  // Timers are paused in the background, where a sync in progress can still change cards.
  addCleanup(
    cardStore.subscribe(() =>
      deviceStore.getState().isForeground ? scheduleAfterDebounce() : scheduleNow(),
    ),
  );
  addCleanup(
    profileStore.subscribe((profile, previous) => {
      if (profile?.reminderTime !== previous?.reminderTime || profile?.nativeLang !== previous?.nativeLang)
        scheduleNow();
    }),
  );
  addCleanup(
    preferenceStore.subscribe(({ isInterfaceEnglish }, previous) => {
      if (isInterfaceEnglish !== previous.isInterfaceEnglish) scheduleNow();
    }),
  );
  addCleanup(
    deviceStore.subscribe(({ isForeground }, previous) => {
      if (isForeground !== previous.isForeground) scheduleNow();
    }),
  );
  addCleanup(() => {
    hasEnded = true;
    clearTimeout(debounceTimer);
    runInQueue.clearQueue();
  });
  scheduleNow();
}
