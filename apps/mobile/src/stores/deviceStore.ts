import { millisecondsInMinute } from 'date-fns/constants';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { AppServices } from '@/services/AppServices';
import type { ReadonlyStore } from './persistedStore';

interface DeviceState {
  isOnline: boolean;
  isForeground: boolean;
  /** Whole minutes since the epoch. It changes on the minute, and so also at local midnight. */
  epochMinute: number;
}

export interface DeviceStore extends ReadonlyStore<DeviceState> {
  /** Calls `listener` when the app returns to the foreground or reconnects. Returns a function that unsubscribes. */
  subscribeToResume(listener: () => void): () => void;
  dispose(): void;
}

export function createDeviceStore({
  clock,
  connectivity,
}: Pick<AppServices, 'clock' | 'connectivity'>): DeviceStore {
  const store = createStore<DeviceState>(() => ({ isOnline: true, isForeground: true, epochMinute: 0 }));
  let minuteTimer: ReturnType<typeof setTimeout> | undefined;

  function refreshMinute(): void {
    const nowMs = clock.getNow().getTime();
    store.setState({ epochMinute: Math.floor(nowMs / millisecondsInMinute) });
    clearTimeout(minuteTimer);
    minuteTimer = setTimeout(refreshMinute, millisecondsInMinute - (nowMs % millisecondsInMinute));
  }

  refreshMinute();
  const unsubscribeFromConnectivity = connectivity.subscribe((isOnline) => store.setState({ isOnline }));
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    store.setState({ isForeground: appState !== 'background' });
    refreshMinute();
  });

  return {
    ...store,

    subscribeToResume: (listener) =>
      store.subscribe((state, previous) => {
        if ((state.isForeground && !previous.isForeground) || (state.isOnline && !previous.isOnline))
          listener();
      }),

    dispose() {
      clearTimeout(minuteTimer);
      unsubscribeFromConnectivity();
      appStateSubscription.remove();
    },
  };
}
