import { useStore } from 'zustand';
import { useRuntime } from './useRuntime';

export function useIsOnline(): boolean {
  return useStore(useRuntime().deviceStore, (state) => state.isOnline);
}

/** Returns the current time, and re-renders each minute and on return to the foreground. */
export function useNow(): Date {
  const { deviceStore, services } = useRuntime();
  useStore(deviceStore, (state) => state.epochMinute);
  return services.clock.getNow();
}
