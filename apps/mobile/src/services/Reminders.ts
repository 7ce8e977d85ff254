/** `denied`: the system no longer prompts, and only its settings can grant the permission. */
export type ReminderPermission = 'granted' | 'undetermined' | 'denied';

/** Local notifications that say that reviews are due. */
export interface Reminders {
  /** Sets one notification. */
  schedule(time: Date): Promise<void>;
  /** Cancels every scheduled notification. */
  cancel(): Promise<void>;
  getPermission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  /**
   * Calls `listener` once for each tap on a reminder, including the tap that launched the app.
   * Returns a function that unsubscribes.
   */
  subscribeToTaps(listener: () => void): () => void;
}
