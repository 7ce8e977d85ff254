import { useSyncExternalStore } from 'react';
import { useRuntime } from '@/hooks/useRuntime';

const POLL_INTERVAL_MS = 250;

function subscribeToTicks(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Reads the clock instead of counting ticks, because timers pause while the learner is in a mail app. */
export function useRemainingSeconds(deadlineMs: number): number {
  const { clock } = useRuntime().services;
  return useSyncExternalStore(subscribeToTicks, () =>
    Math.max(0, Math.ceil((deadlineMs - clock.getNow().getTime()) / 1000)),
  );
}
