import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { isSecondTap } from '@/interaction/doubleTap';
import { DURATIONS_MS } from '@/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const DISABLED_OPACITY = 0.45;

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  /** Accepts both taps of a double tap, as a button that steps through a sequence must. */
  isRepeatable?: boolean;
  children?: ReactNode;
}

/**
 * The base of every control: it shrinks and dims while pressed, and fades when disabled. It ignores the second
 * tap of a double tap, which would otherwise press whatever the first tap put under the finger.
 */
export function Touchable({
  style,
  disabled,
  isRepeatable = false,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - 0.2 * pressProgress.get(),
    transform: [{ scale: 1 - 0.025 * pressProgress.get() }],
  }));
  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPress={(event) => {
        if (isRepeatable || !isSecondTap()) onPress?.(event);
      }}
      onPressIn={() => pressProgress.set(1)}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: DURATIONS_MS.fast }))}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
