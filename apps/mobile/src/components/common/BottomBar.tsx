import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, GUTTER, SHADOWS } from '@/theme';

interface BottomBarProps extends ViewProps {
  /** Separates the bar from content that scrolls beneath it. */
  isRaised?: boolean;
}

/** Pins a screen's main actions within thumb reach, clear of the home bar. */
export function BottomBar({ isRaised = false, style, ...props }: BottomBarProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + 8, 16);
  return <View style={[styles.bar, isRaised && styles.raised, { paddingBottom }, style]} {...props} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 12 },
  raised: { backgroundColor: colors.card, boxShadow: SHADOWS.bottomBar },
}));
