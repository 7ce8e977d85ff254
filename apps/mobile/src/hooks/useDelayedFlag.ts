import { useEffect, useState } from 'react';

const DELAY_MS = 400;

/** Returns true once `isSet` has stayed true for `DELAY_MS`, so that a brief load flashes no spinner. */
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
