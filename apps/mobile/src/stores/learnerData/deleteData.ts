import { endSession } from '@/api/auth';
import type { CoreRuntime } from '../coreRuntime';

/** Erases this phone's data and returns to Onboarding. It writes no tombstones, so an account keeps its cards. */
export async function deleteLocalData({ api, restart, services, storage }: CoreRuntime): Promise<void> {
  await endSession(api);
  await storage.destroy();
  try {
    services.fileStore.deleteDirectory('');
  } finally {
    // The destroyed storage refuses writes. The next runtime finds no profile, and so cancels the reminders.
    restart();
  }
}
