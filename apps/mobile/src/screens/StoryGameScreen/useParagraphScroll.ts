import { type ComponentProps, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { ScrollBody } from '@/components/common';

interface ParagraphScroll {
  scrollProps: ComponentProps<typeof ScrollBody>;
  handleParagraphLayout(event: LayoutChangeEvent): void;
}

/** Keeps the latest paragraph in view when the story grows, or when a hint shrinks the viewport. */
export function useParagraphScroll(): ParagraphScroll {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const offsetRef = useRef<number>(null);

  function scrollToParagraph(): void {
    if (offsetRef.current === null) return;
    scrollRef.current?.scrollTo({ y: offsetRef.current, animated: !isMotionReduced });
  }

  return {
    scrollProps: { ref: scrollRef, onLayout: scrollToParagraph, onContentSizeChange: scrollToParagraph },
    handleParagraphLayout({ nativeEvent }) {
      offsetRef.current = nativeEvent.layout.y;
      scrollToParagraph();
    },
  };
}
