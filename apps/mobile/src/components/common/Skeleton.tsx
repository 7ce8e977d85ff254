import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { useTheme } from '@/theme';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Pulses a group of `SkeletonBlock`s that mirror the layout being loaded. */
export function Skeleton({ style, children }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(0.8);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.4, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: 12 }, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
  /** Above 0, the block grows from `height` into the free space. */
  flexGrow?: number;
}

export function SkeletonBlock({
  height,
  width = '100%',
  radius = 8,
  flexGrow,
}: SkeletonBlockProps): ReactNode {
  return (
    <View
      style={{ height, width, flexGrow, borderRadius: radius, backgroundColor: useTheme().colors.border }}
    />
  );
}
