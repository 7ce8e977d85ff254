import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { createStylesHook, DURATIONS_MS, RADII } from '@/theme';

const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

interface SheetFrameProps {
  onClose(): void;
  children: ReactNode;
}

/** The sheet's surface, with a handle that drags it closed. */
export function SheetFrame({ onClose, children }: SheetFrameProps): ReactNode {
  const styles = useStyles();
  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.get() }] }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) onClose();
      else dragDistance.set(withTiming(0, { duration: DURATIONS_MS.fast }));
    });

  return (
    <Animated.View role="dialog" onAccessibilityEscape={onClose} style={[styles.sheet, dragStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View style={styles.handleArea}>
          <View style={styles.handle} />
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
  handleArea: { alignItems: 'center', paddingTop: 10, paddingBottom: 16 },
  handle: { width: 40, height: 4, borderRadius: 2, backgroundColor: colors.border },
}));
