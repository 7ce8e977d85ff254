import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';
import type { LayoutRectangle, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { usePlayback } from '@/hooks/usePlayback';

const MIN_TOP_MARGIN = 8;

interface SentenceScroll {
  /** False after the learner scrolls, until they ask to go back or give a playback command. */
  isFollowing: boolean;
  stopFollowing(): void;
  startFollowing(): void;
  setViewportHeight(height: number): void;
  setRowLayout(sentenceIndex: number, layout: LayoutRectangle): void;
  handleScroll(offset: number): void;
  /** Tells whether, at `offset`, a sentence ends above the viewport's bottom edge. */
  hasReachedRow(sentenceIndex: number, offset: number): boolean;
}

/** Returns the offset that puts a row's top within the top third, and higher if the row needs the room. */
function getFollowOffset(row: LayoutRectangle, viewportHeight: number, topInset: number): number {
  const visibleHeight = viewportHeight - topInset;
  const topMargin = Math.max(Math.min(visibleHeight / 4, visibleHeight - row.height), MIN_TOP_MARGIN);
  return Math.max(row.y - topInset - topMargin, 0);
}

/** Keeps the sentence at `currentIndex` near the top. Null follows none. */
export function useSentenceScroll(
  scrollRef: RefObject<ScrollView | null>,
  currentIndex: number | null,
  topInset: number,
): SentenceScroll {
  const isMotionReduced = useReducedMotion();
  const commandCount = usePlayback((state) => state.commandCount);
  const [stoppedAtCommandCount, setStoppedAtCommandCount] = useState<number | null>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [rowLayouts, setRowLayouts] = useState<Partial<Record<number, LayoutRectangle>>>({});
  const previousOffsetRef = useRef(0);

  const isFollowing = stoppedAtCommandCount !== commandCount;
  const currentRow = currentIndex === null ? undefined : rowLayouts[currentIndex];
  const targetOffset =
    currentRow && isFollowing ? getFollowOffset(currentRow, viewportHeight, topInset) : null;
  const stopFollowing = (): void => setStoppedAtCommandCount(commandCount);

  useEffect(() => {
    if (targetOffset !== null) scrollRef.current?.scrollTo({ y: targetOffset, animated: !isMotionReduced });
  }, [scrollRef, targetOffset, isMotionReduced]);

  return {
    isFollowing,
    stopFollowing,
    setViewportHeight,
    startFollowing: () => setStoppedAtCommandCount(null),
    setRowLayout: useCallback(
      (index, layout) => setRowLayouts((layouts) => ({ ...layouts, [index]: layout })),
      [],
    ),

    // A screen reader, a mouse wheel and a tap on the status bar all scroll without a drag.
    handleScroll(offset) {
      const previousOffset = previousOffsetRef.current;
      previousOffsetRef.current = offset;
      if (!currentRow) return;
      const isAboveViewport = currentRow.y + currentRow.height < offset;
      const isBelowViewport = currentRow.y > offset + viewportHeight;
      if ((isAboveViewport && offset > previousOffset) || (isBelowViewport && offset < previousOffset))
        stopFollowing();
    },

    hasReachedRow(sentenceIndex, offset) {
      const row = rowLayouts[sentenceIndex];
      return row !== undefined && row.y + row.height <= offset + viewportHeight;
    },
  };
}
