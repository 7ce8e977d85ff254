import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 340;
const REGULAR_SIZE = { width: 76, height: 64 };
const COMPACT_SIZE = { width: 48, height: 48 };

/** Returns the size of a `MediaRow`'s picture, which is smaller on a narrow phone or with a large text size. */
export function useThumbnailSize(): { width: number; height: number } {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH ? COMPACT_SIZE : REGULAR_SIZE;
}
