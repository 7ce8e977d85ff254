import { StyleSheet } from 'react-native';
import { GUTTER, MIN_TARGET_SIZE, RADII } from '@/theme';

/** Below the status bar. */
export const COVER_HEIGHT = 224;
export const DAY_SIZE = 40;

export const styles = StyleSheet.create({
  // The margins shrink on a narrow phone, so that each of the seven days keeps a full target.
  days: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    alignSelf: 'center',
    width: '93%',
    minWidth: 7 * MIN_TARGET_SIZE,
    paddingTop: 14,
    paddingBottom: 8,
  },
  intro: { gap: 14, paddingHorizontal: GUTTER, paddingBottom: 8 },
  titles: { gap: 4 },
  phrases: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },

  footer: { gap: 12, paddingHorizontal: GUTTER, paddingTop: 20 },
  recap: { gap: 14 },
  recapPicture: { borderRadius: RADII.tile },

  meaning: { gap: 10 },
  occurrence: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  texts: { flex: 1, gap: 2 },

  fullBleedBody: { gap: 0, paddingHorizontal: 0, paddingTop: 0 },
  state: { paddingHorizontal: GUTTER, paddingTop: 12 },
  weekSkeleton: { gap: 0, overflow: 'hidden' },
  articleBlocks: { gap: 16 },
});
