import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { DURATIONS_MS } from '@/theme';
import { useStyles } from './styles';

const PERSPECTIVE = 1400;

interface FlipCardProps {
  front: ReactNode;
  /** The card turns over when this is no longer null. */
  back: ReactNode;
}

export function FlipCard({ front, back }: FlipCardProps): ReactNode {
  const styles = useStyles();
  const isFlipped = back !== null;
  const angle = useSharedValue(0);
  useEffect(
    () => angle.set(withTiming(isFlipped ? 180 : 0, { duration: DURATIONS_MS.normal })),
    [angle, isFlipped],
  );

  const frontStyle = useAnimatedStyle(() => ({
    opacity: angle.get() < 90 ? 1 : 0,
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${angle.get()}deg` }],
  }));
  const backStyle = useAnimatedStyle(() => ({
    opacity: angle.get() < 90 ? 0 : 1,
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${angle.get() - 180}deg` }],
  }));

  return (
    // Without a native parent of their own, iOS draws the far half of the faces behind sibling views.
    <View collapsable={false} style={styles.fill}>
      <Animated.View aria-hidden={isFlipped} style={[styles.face, frontStyle]}>
        {front}
      </Animated.View>
      {isFlipped && <Animated.View style={[styles.face, backStyle]}>{back}</Animated.View>}
    </View>
  );
}
