import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { AppText, Illustration } from '@/components/common';
import type { IllustrationName } from '@/components/common/illustrations';
import { GUTTER } from '@/theme';
import { useStyles } from './styles';

const PICTURE_HEIGHT = 212;
const PICTURE_FRAME_HEIGHT = PICTURE_HEIGHT + GUTTER;
const MIN_WINDOW_HEIGHT_FOR_PICTURE = 660;

interface StepIntroProps {
  illustration: IllustrationName;
  title: string;
  children: ReactNode;
}

/** `illustration` is omitted in a short window, and collapses as the keyboard opens. */
export function StepIntro({ illustration, title, children }: StepIntroProps): ReactNode {
  const styles = useStyles();
  const { width, height, fontScale } = useWindowDimensions();
  const { progress } = useReanimatedKeyboardAnimation();
  const collapseStyle = useAnimatedStyle(() => ({
    height: PICTURE_FRAME_HEIGHT * (1 - progress.get()),
    opacity: 1 - progress.get(),
  }));

  return (
    <View>
      {height / fontScale >= MIN_WINDOW_HEIGHT_FOR_PICTURE && (
        <Animated.View style={[styles.pictureFrame, collapseStyle]}>
          <Illustration name={illustration} style={{ aspectRatio: (width - 2 * GUTTER) / PICTURE_HEIGHT }} />
        </Animated.View>
      )}
      <View style={styles.titles}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {children}
      </View>
    </View>
  );
}
