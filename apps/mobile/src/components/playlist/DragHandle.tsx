import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { MIN_TARGET_SIZE } from '@/theme';
import { Icon } from '../common';

interface DragHandleProps {
  title: string;
  index: number;
  rowCount: number;
  onDragStart(): void;
  /** Receives the vertical distance since the drag started. */
  onDrag(distance: number): void;
  onDragEnd(isDropped: boolean): void;
  /** Called by an accessibility action. */
  onMove(toIndex: number): void;
}

export function DragHandle({
  title,
  index,
  rowCount,
  onDragStart,
  onDrag,
  onDragEnd,
  onMove,
}: DragHandleProps): ReactNode {
  const { t } = useTranslation();
  const describePosition = (rowIndex: number): string =>
    t('common.position', { current: rowIndex + 1, total: rowCount });

  // With no minimum distance, the handle takes the touch before the scroll view around it can.
  const dragGesture = Gesture.Pan()
    .withTestId(`drag ${title}`)
    .runOnJS(true)
    .minDistance(0)
    .onStart(onDragStart)
    .onUpdate(({ translationY }) => onDrag(translationY))
    .onEnd((_event, isDropped) => onDragEnd(isDropped));

  const moves = [
    { name: 'moveUp', label: t('playlists.reorder.moveUp'), toIndex: index - 1 },
    { name: 'moveDown', label: t('playlists.reorder.moveDown'), toIndex: index + 1 },
    { name: 'moveToTop', label: t('playlists.reorder.moveToTop'), toIndex: 0 },
    { name: 'moveToBottom', label: t('playlists.reorder.moveToBottom'), toIndex: rowCount - 1 },
  ].filter(({ toIndex }) => toIndex !== index && toIndex >= 0 && toIndex < rowCount);

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    const move = moves.find(({ name }) => name === nativeEvent.actionName);
    if (!move) return;
    onMove(move.toIndex);
    AccessibilityInfo.announceForAccessibility(describePosition(move.toIndex));
  }

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        role="button"
        aria-label={t('playlists.reorder.label', { title })}
        aria-valuetext={describePosition(index)}
        accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={handleAction}
        style={styles.handle}
      >
        <Icon name="drag-handle" color="textSecondary" />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { width: MIN_TARGET_SIZE, height: 56, alignItems: 'center', justifyContent: 'center' },
});
