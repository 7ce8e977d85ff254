import { useEffect, useState } from 'react';

const DELAY_MS = 400;

/** Returns true once `isSet` has stayed true for a moment, so that a brief load flashes no spinner. */
export function useDelayedFlag(isSet: boolean): boolean {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    if (!isSet) return undefined;
    const timer = setTimeout(() => setHasDelayElapsed(true), DELAY_MS);
    return () => {
      clearTimeout(timer);
      setHasDelayElapsed(false);
    };
  }, [isSet]);
  return isSet && hasDelayElapsed;
}
