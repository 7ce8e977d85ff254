import type { AppServices } from '@/services/AppServices';
import { type AccountStore, openAccountStore } from './accountStore';
import { type AttemptStore, openAttemptStore } from './attemptStore';
import { type CoreRuntime, openCoreRuntime, type RuntimeLifecycle } from './coreRuntime';
import { type DailyReadStore, openDailyReadStore } from './dailyReadStore';
import { type DictionaryStore, openDictionaryStore } from './dictionaryStore';
import { type DownloadStore, openDownloadStore } from './downloadStore';
import { type EntitlementStore, openEntitlementStore } from './entitlementStore';
import { type GameRoundStore, openGameRoundStore } from './gameRoundStore';
import { bindInterfaceLanguage } from './interfaceLanguage';
import { openPlaybackStore, type PlaybackStore } from './playbackStore';
import { openPlaylistStore, type PlaylistStore } from './playlistStore';
import { startReminderScheduling } from './reminderScheduling';

/** The app's stores, loaded from storage. Components reach it with `useRuntime`. */
export interface Runtime extends CoreRuntime {
  accountStore: AccountStore;
  attemptStore: AttemptStore;
  dailyReadStore: DailyReadStore;
  dictionaryStore: DictionaryStore;
  downloadStore: DownloadStore;
  entitlementStore: EntitlementStore;
  gameRoundStore: GameRoundStore;
  playbackStore: PlaybackStore;
  playlistStore: PlaylistStore;
}

/** Reads local data only: no store waits for the network before the first screen. */
export async function openRuntime(services: AppServices, lifecycle: RuntimeLifecycle): Promise<Runtime> {
  const core = await openCoreRuntime(services, lifecycle);
  bindInterfaceLanguage(core);
  const [attemptStore, dailyReadStore, dictionaryStore, entitlementStore, gameRoundStore, playlistStore] =
    await Promise.all([
      openAttemptStore(core),
      openDailyReadStore(core),
      openDictionaryStore(core),
      openEntitlementStore(core),
      openGameRoundStore(core),
      openPlaylistStore(core),
    ]);
  const accountStore = await openAccountStore(core, entitlementStore);
  const downloadStore = await openDownloadStore(core, { dictionaryStore, entitlementStore });
  const playbackStore = await openPlaybackStore(core, { downloadStore, entitlementStore, playlistStore });
  startReminderScheduling(core);

  return {
    ...core,
    accountStore,
    attemptStore,
    dailyReadStore,
    dictionaryStore,
    downloadStore,
    entitlementStore,
    gameRoundStore,
    playbackStore,
    playlistStore,
  };
}
