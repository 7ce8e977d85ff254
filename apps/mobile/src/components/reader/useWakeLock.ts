import { useFocusEffect } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useCallback, useId } from 'react';

/** Prevents auto-lock while `isEnabled` and the screen is focused. A refusal only leaves auto-lock on. */
export function useWakeLock(isEnabled: boolean): void {
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return undefined;
      activateKeepAwakeAsync(tag).catch(() => undefined);
      return () => void deactivateKeepAwake(tag).catch(() => undefined);
    }, [isEnabled, tag]),
  );
}
