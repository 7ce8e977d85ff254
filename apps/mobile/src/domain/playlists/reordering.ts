/** Returns a copy of `items` in which the item at `fromIndex` is at `toIndex`. */
export function moveItem<T>(items: readonly T[], fromIndex: number, toIndex: number): T[] {
  const reorderedItems = [...items];
  if (fromIndex < 0 || toIndex < 0) return reorderedItems;
  reorderedItems.splice(toIndex, 0, ...reorderedItems.splice(fromIndex, 1));
  return reorderedItems;
}

/** Returns the distance from the top of the list to the row at `index`. */
export function getRowOffset(rowHeights: readonly number[], index: number): number {
  return rowHeights.slice(0, index).reduce((total, height) => total + height, 0);
}

/** Returns the index at which the row dragged from `fromIndex` would lie nearest to `dragOffset`. */
export function findDropIndex(rowHeights: readonly number[], fromIndex: number, dragOffset: number): number {
  const otherHeights = rowHeights.filter((_, index) => index !== fromIndex);
  const distances = rowHeights.map((_, index) => Math.abs(getRowOffset(otherHeights, index) - dragOffset));
  return distances.indexOf(Math.min(...distances));
}
