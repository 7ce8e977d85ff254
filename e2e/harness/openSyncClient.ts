import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { createStore } from 'zustand/vanilla';
import { createApiClient } from '@/api/apiClient';
import type { Clock } from '@/services/Clock';
import { createAppStorage } from '@/storage/appStorage';
import { openCardRepository } from '@/storage/cardRepository';
import { type AccountStore, openAccountStore } from '@/stores/accountStore';
import { createCardStore } from '@/stores/cardStore';
import type { CoreRuntime } from '@/stores/coreRuntime';
import { openProfileStore } from '@/stores/profileStore';
import { createFakeKeyValueStore } from '../../apps/mobile/test/fakes/fakeKeyValueStore';
import { createFakeTokenStore } from '../../apps/mobile/test/fakes/fakeTokenStore';

export interface SyncClient extends Pick<
  CoreRuntime,
  'api' | 'cardRepository' | 'cardStore' | 'profileStore'
> {
  accountStore: AccountStore;
  /** Unlike `accountStore.syncNow`, it rejects if the sync fails. */
  completeSync(): Promise<void>;
  closeClient(): void;
}

/** Runs the app's own storage, API client and sync code in Node, as one phone that is always online. */
export async function openSyncClient(apiUrl: string, clock: Clock): Promise<SyncClient> {
  const services = { clock, createUuid: randomUUID, crashReporter: { reportError: console.error } };
  const cleanups: (() => void)[] = [];
  const storage = createAppStorage(createFakeKeyValueStore());
  const cardRepository = await openCardRepository(storage);
  const core = {
    services,
    storage,
    cardRepository,
    cardStore: createCardStore(cardRepository, services),
    profileStore: await openProfileStore(storage, services),
    addCleanup: (cleanup: () => void) => cleanups.push(cleanup),
    api: createApiClient({
      config: { apiUrl, appVersion: '1.0.0' },
      httpClient: axios.create({ baseURL: apiUrl, proxy: false }),
      tokenStore: createFakeTokenStore(),
    }),
    deviceStore: {
      ...createStore(() => ({ isOnline: true, isForeground: true, epochMinute: 0 })),
      subscribeToResume: () => () => undefined,
      dispose: () => undefined,
    },
  };
  await core.profileStore.createProfile({ nativeLang: 'vi', level: 'A2', englishOnly: false });
  const accountStore = await openAccountStore(core, { refreshEntitlement: () => Promise.resolve() });

  return {
    ...core,
    accountStore,
    closeClient: () => cleanups.forEach((cleanup) => cleanup()),
    async completeSync() {
      await accountStore.syncNow();
      const { error } = accountStore.syncStatusStore.getState();
      if (error) throw error;
    },
  };
}
