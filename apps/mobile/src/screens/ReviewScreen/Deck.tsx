import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { DURATIONS_MS } from '@/theme';
import { STACK_OFFSET, useStyles } from './styles';

interface DeckProps {
  hasNextCard: boolean;
  children: ReactNode;
}

/** The current card over the edge of the next one, from whose position it enters. */
export function Deck({ hasNextCard, children }: DeckProps): ReactNode {
  const styles = useStyles();
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: DURATIONS_MS.fast })), [progress]);
  const enterStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: interpolate(progress.get(), [0, 1], [2 * STACK_OFFSET, 0]) },
      { scale: interpolate(progress.get(), [0, 1], [0.92, 1]) },
    ],
  }));
  return (
    <View style={styles.deck}>
      {hasNextCard && <View style={styles.nextCard} />}
      <Animated.View style={[styles.fill, enterStyle]}>{children}</Animated.View>
    </View>
  );
}
