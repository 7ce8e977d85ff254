import { StyleSheet } from 'react-native';
import { GUTTER, RADII } from '@/theme';

export const styles = StyleSheet.create({
  item: { paddingHorizontal: GUTTER },
  summary: { gap: 12, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 12 },
  storage: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 12 },
  illustration: { width: 96, aspectRatio: 1.3, borderRadius: RADII.tile },
  storageTexts: { flex: 1 },
});
