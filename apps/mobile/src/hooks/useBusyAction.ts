import { useRef, useState } from 'react';
import { useRunAction } from './useRunAction';

interface BusyAction {
  isBusy: boolean;
  /** Does nothing while an earlier action runs. A failure is shown in a toast. */
  startAction(action: () => Promise<unknown>): void;
}

export function useBusyAction(): BusyAction {
  const runAction = useRunAction();
  const [isBusy, setIsBusy] = useState(false);
  // Two events can arrive before the next render.
  const isRunningRef = useRef(false);

  function setIsRunning(isRunning: boolean): void {
    isRunningRef.current = isRunning;
    setIsBusy(isRunning);
  }

  return {
    isBusy,
    startAction(action) {
      if (isRunningRef.current) return;
      setIsRunning(true);
      runAction(() => action().finally(() => setIsRunning(false)));
    },
  };
}
