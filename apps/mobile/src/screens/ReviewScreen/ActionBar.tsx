import { type ReactNode, useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { BottomBar } from '@/components/common';
import { DURATIONS_MS } from '@/theme';
import { useStyles } from './styles';

/**
 * The buttons of one side of a card. They ignore touches while the card enters or turns, so that no card is
 * answered before it is visible. Each side needs its own `key`.
 */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [isEnabled, setIsEnabled] = useState(isMotionReduced);
  useEffect(() => {
    if (isEnabled) return undefined;
    const timer = setTimeout(() => setIsEnabled(true), DURATIONS_MS.normal);
    return () => clearTimeout(timer);
  }, [isEnabled]);
  return (
    <BottomBar style={[styles.actionRow, { pointerEvents: isEnabled ? 'auto' : 'none' }]}>
      {children}
    </BottomBar>
  );
}
