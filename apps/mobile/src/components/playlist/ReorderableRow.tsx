import type { ReactNode } from 'react';
import Animated, { type SharedValue, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStylesHook, DURATIONS_MS, RADII, SHADOWS } from '@/theme';

/** How far a lifted row's surface extends beyond its content. */
const SURFACE_INSET = 10;

interface ReorderableRowProps {
  /** The distance from the top of the list. */
  offset: number;
  /** Replaces `offset` while this row is dragged. */
  dragOffset: SharedValue<number> | null;
  onHeightChange(height: number): void;
  children: ReactNode;
}

/** Positioned by transform alone, so that a change of order never moves a row in the layout as well. */
export function ReorderableRow({
  offset,
  dragOffset,
  onHeightChange,
  children,
}: ReorderableRowProps): ReactNode {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: dragOffset ? dragOffset.get() : withTiming(offset, { duration: DURATIONS_MS.fast }) },
    ],
  }));
  return (
    <Animated.View
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={[styles.row, dragOffset && styles.draggedRow, positionStyle]}
    >
      {children}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    position: 'absolute',
    top: 0,
    left: -SURFACE_INSET,
    right: -SURFACE_INSET,
    paddingHorizontal: SURFACE_INSET,
    borderRadius: RADII.card,
  },
  draggedRow: { zIndex: 1, backgroundColor: colors.card, boxShadow: SHADOWS.raised },
}));
