import { StyleSheet } from 'react-native';
import { GUTTER, RADII } from '@/theme';

export const HERO_HEIGHT = 236;
export const SHELF_COVER_SIZE = { width: 148, height: 108 };

export const styles = StyleSheet.create({
  body: { gap: 12, paddingTop: 0 },
  header: { marginHorizontal: -GUTTER, marginBottom: -6 },
  fill: { flex: 1 },

  tiles: { flexDirection: 'row', gap: 12 },
  tile: { flex: 1, paddingTop: 10, paddingBottom: 12 },
  tileCount: { flexDirection: 'row', alignItems: 'center', gap: 8 },

  illustratedPanel: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 12 },
  illustration: { width: 96, borderRadius: RADII.tile },

  lessonPanel: { paddingVertical: 5, paddingLeft: 12, paddingRight: 22 },
  stepBar: { marginTop: 8 },
  stepButton: { marginLeft: 14 },

  shelf: { flexGrow: 0, marginHorizontal: -GUTTER },
  shelfContent: { flexDirection: 'row', gap: 12, paddingHorizontal: GUTTER },
  shelfSkeleton: { flexDirection: 'row', gap: 12, marginRight: -GUTTER, overflow: 'hidden' },
  lessonsSkeleton: { gap: 16, paddingTop: 12 },
});
