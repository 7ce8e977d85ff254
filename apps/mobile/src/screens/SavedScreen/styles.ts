import { StyleSheet } from 'react-native';
import { GUTTER } from '@/theme';

export const styles = StyleSheet.create({
  controls: { gap: 10, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 8 },
  sectionHeader: { flexDirection: 'row', alignItems: 'baseline', gap: 8, paddingTop: 18, paddingBottom: 2 },
});
