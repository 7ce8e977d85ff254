import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { getRowOffset, moveItem } from '@/domain/playlists/reordering';
import { useRunAction } from '@/hooks/useRunAction';
import { DragHandle } from './DragHandle';
import { ReorderableRow } from './ReorderableRow';
import type { AutoScroll } from './useAutoScroll';
import { useRowDrag } from './useRowDrag';

/** The height of a `LessonRow` at the default text size. It applies until a row is measured. */
const ESTIMATED_ROW_HEIGHT = 78;

interface ReorderableListProps<T> {
  items: readonly T[];
  getKey(item: T): string;
  /** Names the item to a screen reader. */
  getTitle(item: T): string;
  /** Renders a row that contains `dragHandle`, usually as a `LessonRow`'s accessory. */
  renderItem(item: T, dragHandle: ReactNode): ReactNode;
  /** Stores the new order. A rejection is shown in a toast, and the row moves back. */
  onMove(fromIndex: number, toIndex: number): Promise<void> | void;
  autoScroll?: AutoScroll;
}

/** Rows that are reordered by dragging a handle or by its accessibility actions. It sits in a scroll view. */
export function ReorderableList<T>({
  items,
  getKey,
  getTitle,
  renderItem,
  onMove,
  autoScroll,
}: ReorderableListProps<T>): ReactNode {
  const runAction = useRunAction();
  const [heightsByKey, setHeightsByKey] = useState<ReadonlyMap<string, number>>(new Map());
  const getHeight = (key: string): number => heightsByKey.get(key) ?? ESTIMATED_ROW_HEIGHT;
  const keys = items.map(getKey);
  const { drag, dragOffset, handleListLayout, startDrag, updateDrag, endDrag } = useRowDrag({
    keys,
    rowHeights: keys.map(getHeight),
    onMove,
    autoScroll,
  });
  const displayedKeys = drag ? moveItem(keys, keys.indexOf(drag.key), drag.toIndex) : keys;
  const displayedHeights = displayedKeys.map(getHeight);

  return (
    <View onLayout={handleListLayout} style={{ height: getRowOffset(displayedHeights, items.length) }}>
      {items.map((item, index) => {
        const key = getKey(item);
        const dragHandle = (
          <DragHandle
            title={getTitle(item)}
            index={index}
            rowCount={items.length}
            onDragStart={() => startDrag(key)}
            onDrag={updateDrag}
            onDragEnd={endDrag}
            onMove={(toIndex) => runAction(async () => onMove(index, toIndex))}
          />
        );
        return (
          <ReorderableRow
            key={key}
            offset={getRowOffset(displayedHeights, displayedKeys.indexOf(key))}
            dragOffset={drag?.key === key ? dragOffset : null}
            onHeightChange={(height) => setHeightsByKey((heights) => new Map(heights).set(key, height))}
          >
            {renderItem(item, items.length > 1 ? dragHandle : null)}
          </ReorderableRow>
        );
      })}
    </View>
  );
}
