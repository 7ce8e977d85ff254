import { type Ref, useRef } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

/** How near the dragged row must be to the viewport's edge. */
const EDGE_DISTANCE = 24;
const STEP_DISTANCE = 8;

export interface AutoScroll {
  /** For the scroll view whose direct child is the `ReorderableList`. */
  scrollViewProps: ScrollViewProps & { ref: Ref<ScrollView> };
  /** Scrolls one step if the content from `top` to `bottom` is at an edge. Returns the signed distance. */
  scrollAtEdge(top: number, bottom: number): number;
}

/** Lets a row be dragged beyond the visible part of a long list. */
export function useAutoScroll(onScrollOffsetChange?: (offset: number) => void): AutoScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const metricsRef = useRef({ offset: 0, viewportHeight: 0, contentHeight: 0 });

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 16,
      onScroll({ nativeEvent }) {
        metricsRef.current.offset = nativeEvent.contentOffset.y;
        onScrollOffsetChange?.(nativeEvent.contentOffset.y);
      },
      onLayout({ nativeEvent }) {
        metricsRef.current.viewportHeight = nativeEvent.layout.height;
      },
      onContentSizeChange(_width, height) {
        metricsRef.current.contentHeight = height;
      },
    },

    scrollAtEdge(top, bottom) {
      const { offset, viewportHeight, contentHeight } = metricsRef.current;
      const isAtTop = top < offset + EDGE_DISTANCE;
      const isAtBottom = bottom > offset + viewportHeight - EDGE_DISTANCE;
      if (isAtTop === isAtBottom) return 0;

      const targetOffset = offset + (isAtTop ? -STEP_DISTANCE : STEP_DISTANCE);
      const nextOffset = Math.max(0, Math.min(targetOffset, contentHeight - viewportHeight));
      metricsRef.current.offset = nextOffset;
      scrollViewRef.current?.scrollTo({ y: nextOffset, animated: false });
      return nextOffset - offset;
    },
  };
}
