import { useStore } from 'zustand';
import { getLocalDate } from '@/domain/dailyRead/calendar';
import { useRuntime } from './useRuntime';

/** Returns the local calendar date, and re-renders only when it changes. */
export function useToday(): string {
  const { deviceStore, services } = useRuntime();
  return useStore(deviceStore, () => getLocalDate(services.clock.getNow()));
}
