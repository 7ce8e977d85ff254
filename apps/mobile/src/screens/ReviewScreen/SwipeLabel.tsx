import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { AppText } from '@/components/common';
import { createStylesHook, GUTTER, RADII } from '@/theme';
import { SWIPE_RATINGS, type SwipeDirection } from './swipeRatings';

interface SwipeLabelProps {
  direction: SwipeDirection;
  /** The drag offset as a fraction of the threshold, negative to the left. */
  dragProgress: SharedValue<number>;
}

/** Names the rating of a swipe in `direction`, in the corner that stays on the screen. */
export function SwipeLabel({ direction, dragProgress }: SwipeLabelProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const sign = direction === 'left' ? -1 : 1;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(sign * dragProgress.get(), [0.5, 1], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View aria-hidden style={[styles.label, styles[direction], fadeStyle]}>
      <AppText variant="button" color="background">
        {t(`review.ratings.${SWIPE_RATINGS[direction]}`)}
      </AppText>
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  label: {
    position: 'absolute',
    top: GUTTER,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.pill,
    pointerEvents: 'none',
  },
  left: { right: GUTTER, backgroundColor: colors.accent },
  right: { left: GUTTER, backgroundColor: colors.primary },
}));
