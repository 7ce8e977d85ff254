import type { AppServices } from '@/services/AppServices';
import { devSettings } from '../devSettings';

function assertOnline(): void {
  if (devSettings.getState().isOffline) throw new Error('The dev setting isOffline is true');
}

/** Makes `services` behave as in airplane mode while the dev menu's Offline switch is on. */
export function addOfflineSwitch(services: AppServices): AppServices {
  const { connectivity, fileStore, httpClient } = services;
  httpClient.interceptors.request.use((config) => {
    assertOnline();
    return config;
  });

  return {
    ...services,
    fileStore: {
      ...fileStore,
      async downloadFile(url, path, options) {
        assertOnline();
        await fileStore.downloadFile(url, path, options);
      },
    },
    connectivity: {
      subscribe(listener) {
        let isConnected = true;
        const notifyListener = (): void => listener(isConnected && !devSettings.getState().isOffline);
        const unsubscribeFromSettings = devSettings.subscribe(notifyListener);
        const unsubscribeFromNetwork = connectivity.subscribe((isOnline) => {
          isConnected = isOnline;
          notifyListener();
        });
        return () => {
          unsubscribeFromSettings();
          unsubscribeFromNetwork();
        };
      },
    },
  };
}
