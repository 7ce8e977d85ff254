import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** The two heights are rounded to pixels separately. */
const ROUNDING_TOLERANCE = 1;

interface ScrollOverflow {
  isOverflowing: boolean;
  scrollProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>;
}

/** Reports whether the content of the scroll view that takes `scrollProps` is taller than its viewport. */
export function useScrollOverflow(): ScrollOverflow {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  return {
    isOverflowing: contentHeight > viewportHeight + ROUNDING_TOLERANCE,
    scrollProps: {
      onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
    },
  };
}
