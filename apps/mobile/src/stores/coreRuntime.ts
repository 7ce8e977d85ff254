import { type ApiClient, createApiClient } from '@/api/apiClient';
import type { AppServices } from '@/services/AppServices';
import { type AppStorage, createAppStorage } from '@/storage/appStorage';
import { type CardRepository, openCardRepository } from '@/storage/cardRepository';
import { createResponseCache, type ResponseCache } from '@/storage/responseCache';
import { type CardStore, createCardStore } from './cardStore';
import { createDeviceStore, type DeviceStore } from './deviceStore';
import { openPreferenceStore, type PreferenceStore } from './preferenceStore';
import { openProfileStore, type ProfileStore } from './profileStore';
import { openProgressStore, type ProgressStore } from './progressStore';

export interface RuntimeLifecycle {
  /** Registers a function that stops a timer or a subscription when the runtime ends. */
  addCleanup(cleanup: () => void): void;
  /** Ends this runtime and starts a new one from storage. */
  restart(): void;
}

/** What every feature's store builds on. */
export interface CoreRuntime extends RuntimeLifecycle {
  services: AppServices;
  api: ApiClient;
  storage: AppStorage;
  responseCache: ResponseCache;
  cardRepository: CardRepository;
  cardStore: CardStore;
  deviceStore: DeviceStore;
  profileStore: ProfileStore;
  preferenceStore: PreferenceStore;
  progressStore: ProgressStore;
}

export async function openCoreRuntime(
  services: AppServices,
  lifecycle: RuntimeLifecycle,
): Promise<CoreRuntime> {
  const api = createApiClient(services);
  const storage = createAppStorage(services.keyValueStore);
  const [profileStore, preferenceStore, progressStore, cardRepository] = await Promise.all([
    openProfileStore(storage, services),
    openPreferenceStore(storage),
    openProgressStore(storage),
    openCardRepository(storage),
  ]);

  // The iOS keychain survives a reinstall, so a token without a profile belongs to an earlier install.
  if (!profileStore.getState()) await api.session.clearToken();

  const deviceStore = createDeviceStore(services);
  lifecycle.addCleanup(deviceStore.dispose);

  return {
    ...lifecycle,
    services,
    api,
    storage,
    responseCache: createResponseCache(services.fileStore),
    cardRepository,
    cardStore: createCardStore(cardRepository, services),
    deviceStore,
    profileStore,
    preferenceStore,
    progressStore,
  };
}
