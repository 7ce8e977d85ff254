import { StyleSheet } from 'react-native';
import { createStylesHook, GUTTER, MIN_TARGET_SIZE, RADII, SHADOWS } from '@/theme';

/** How far the next card shows below the current one. */
export const STACK_OFFSET = 12;
/** Show answer is as high as the ratings, so that the card keeps its size when it turns. */
export const RATING_HEIGHT = 62;

export const useStyles = createStylesHook(({ colors }) => ({
  fill: { flex: 1 },
  progressRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingBottom: 16,
  },

  deck: { flex: 1, zIndex: 2, marginHorizontal: GUTTER, marginBottom: STACK_OFFSET },
  nextCard: {
    position: 'absolute',
    top: 2 * STACK_OFFSET,
    bottom: -STACK_OFFSET,
    left: 14,
    right: 14,
    borderRadius: RADII.sheet,
    backgroundColor: colors.primaryContainer,
  },
  face: {
    ...StyleSheet.absoluteFill,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.raised,
    overflow: 'hidden',
  },

  wordScroll: { flexGrow: 1 },
  wordContent: { flexGrow: 1, justifyContent: 'center', gap: 16, padding: GUTTER },
  wordFront: { gap: 32 },
  centredGroup: { alignItems: 'center', gap: 4 },
  centredRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8 },
  // The height is reserved, so that the word does not move when its entry loads.
  pronunciation: { alignItems: 'center', gap: 12, minHeight: 82 },
  centredBlock: { alignItems: 'center', gap: 12 },
  smallPicture: { width: 120 },
  divider: { height: 1, backgroundColor: colors.border },

  mistakeContent: { paddingTop: GUTTER },
  retypeForm: { justifyContent: 'center' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  retypeInput: { minHeight: 84, maxHeight: 144 },
  copyButton: { alignSelf: 'flex-start' },

  statusLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    marginTop: 4,
    // Overlaps the bottom bar's top padding.
    marginBottom: -8,
    paddingHorizontal: GUTTER,
    zIndex: 1,
  },
  lastRating: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  undoButton: { paddingHorizontal: 8 },
  actionRow: { flexDirection: 'row' },
  pairedButton: { flex: 1, paddingHorizontal: 8 },
  revealButton: { flex: 1, minHeight: RATING_HEIGHT },

  summaryList: { paddingHorizontal: GUTTER },
  summaryHeader: { paddingBottom: 12 },
  summaryFooter: { backgroundColor: colors.card, boxShadow: SHADOWS.bottomBar },
  summaryRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  summaryDue: { maxWidth: '45%' },
}));
