import type { AppSession } from './openApp';

/** Starts a recording, and waits until it holds `durationMs` of the fake microphone's speech. */
export async function recordSpeech(app: AppSession, durationMs: number): Promise<void> {
  await app.pressControl(app.t('recording.record'));
  await app.page.getByRole('timer').filter({ hasNotText: '0:00' }).waitFor();
  await app.page.waitForTimeout(Math.max(durationMs - 1000, 0));
}
