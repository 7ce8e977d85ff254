import { StyleSheet } from 'react-native';
import { GUTTER } from '@/theme';

export const styles = StyleSheet.create({
  controls: { gap: 10, paddingHorizontal: GUTTER, paddingVertical: 4 },
  sectionHeader: { flexDirection: 'row', alignItems: 'baseline', gap: 8, paddingTop: 20, paddingBottom: 2 },
  dueLabel: { flexDirection: 'row', alignItems: 'center', gap: 5, paddingTop: 2 },
  dueText: { flexShrink: 1 },
  sentences: { gap: 12 },
});
