import { type RefObject, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

const FIELD_MARGIN = 8;

interface FieldScroll {
  scrollRef: RefObject<ScrollView | null>;
  onViewportLayout(event: LayoutChangeEvent): void;
  onFieldLayout(event: LayoutChangeEvent): void;
  setIsFocused(isFocused: boolean): void;
}

/** Keeps the end of a focused field, with its error, in view as the keyboard opens and the text grows. */
export function useFieldScroll(): FieldScroll {
  const scrollRef = useRef<ScrollView>(null);
  const layoutRef = useRef({ viewportHeight: 0, fieldBottom: 0, isFocused: false });

  function updateLayout(changes: Partial<typeof layoutRef.current>): void {
    layoutRef.current = { ...layoutRef.current, ...changes };
    const { viewportHeight, fieldBottom, isFocused } = layoutRef.current;
    if (isFocused && viewportHeight > 0)
      scrollRef.current?.scrollTo({ y: Math.max(fieldBottom + FIELD_MARGIN - viewportHeight, 0) });
  }

  return {
    scrollRef,
    onViewportLayout: ({ nativeEvent: { layout } }) => updateLayout({ viewportHeight: layout.height }),
    onFieldLayout: ({ nativeEvent: { layout } }) => updateLayout({ fieldBottom: layout.y + layout.height }),
    setIsFocused: (isFocused) => updateLayout({ isFocused }),
  };
}
