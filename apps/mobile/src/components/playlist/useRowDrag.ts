import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { findDropIndex, getRowOffset } from '@/domain/playlists/reordering';
import { useRunAction } from '@/hooks/useRunAction';
import { playHaptic } from '@/interaction/haptics';
import type { AutoScroll } from './useAutoScroll';

const AUTO_SCROLL_INTERVAL_MS = 16;
/** Merely touching the handle of a row at the viewport's edge must not scroll the list. */
const AUTO_SCROLL_MIN_DISTANCE = 12;

interface RowDragOptions {
  keys: readonly string[];
  rowHeights: readonly number[];
  onMove(fromIndex: number, toIndex: number): Promise<void> | void;
  autoScroll?: AutoScroll;
}

interface RowDrag {
  /** The dragged row, and the index that it would be dropped at. */
  drag: { key: string; toIndex: number } | null;
  dragOffset: SharedValue<number>;
  handleListLayout(event: LayoutChangeEvent): void;
  startDrag(key: string): void;
  updateDrag(pointerDistance: number): void;
  endDrag(isDropped: boolean): void;
}

export function useRowDrag({ keys, rowHeights, onMove, autoScroll }: RowDragOptions): RowDrag {
  const runAction = useRunAction();
  const [drag, setDrag] = useState<RowDrag['drag']>(null);
  const dragOffset = useSharedValue(0);
  const listTopRef = useRef(0);
  // Gesture events can arrive between renders, so they read and write this instead of `drag`.
  const gestureRef = useRef({ fromIndex: 0, toIndex: 0, pointerDistance: 0, scrollDistance: 0, offset: 0 });

  function updateDrag(pointerDistance: number): void {
    const gesture = gestureRef.current;
    const { fromIndex, scrollDistance } = gesture;
    const maxOffset = getRowOffset(rowHeights, keys.length) - (rowHeights[fromIndex] ?? 0);
    const pointerOffset = getRowOffset(rowHeights, fromIndex) + pointerDistance + scrollDistance;
    const offset = Math.max(0, Math.min(pointerOffset, maxOffset));
    const toIndex = findDropIndex(rowHeights, fromIndex, offset);
    gestureRef.current = { ...gesture, toIndex, pointerDistance, offset };
    dragOffset.set(offset);
    if (toIndex === gesture.toIndex) return;
    setDrag((currentDrag) => currentDrag && { ...currentDrag, toIndex });
    playHaptic();
  }

  const scrollAtEdge = useEffectEvent(() => {
    const { fromIndex, offset, pointerDistance } = gestureRef.current;
    if (Math.abs(pointerDistance) < AUTO_SCROLL_MIN_DISTANCE) return;
    const top = listTopRef.current + offset;
    gestureRef.current.scrollDistance +=
      autoScroll?.scrollAtEdge(top, top + (rowHeights[fromIndex] ?? 0)) ?? 0;
    updateDrag(pointerDistance);
  });

  const isDragging = drag !== null;
  useEffect(() => {
    if (!isDragging) return undefined;
    const scrollTimer = setInterval(() => scrollAtEdge(), AUTO_SCROLL_INTERVAL_MS);
    return () => clearInterval(scrollTimer);
  }, [isDragging]);

  return {
    drag,
    dragOffset,
    updateDrag,

    handleListLayout({ nativeEvent }) {
      listTopRef.current = nativeEvent.layout.y;
    },

    startDrag(key) {
      const index = keys.indexOf(key);
      const offset = getRowOffset(rowHeights, index);
      gestureRef.current = {
        fromIndex: index,
        toIndex: index,
        pointerDistance: 0,
        scrollDistance: 0,
        offset,
      };
      dragOffset.set(offset);
      setDrag({ key, toIndex: index });
      playHaptic();
    },

    endDrag(isDropped) {
      const { fromIndex, toIndex } = gestureRef.current;
      // The preview stays until the new order is stored, so the row does not jump back meanwhile.
      runAction(async () => {
        try {
          if (isDropped && toIndex !== fromIndex) await onMove(fromIndex, toIndex);
        } finally {
          setDrag(null);
        }
      });
    },
  };
}
