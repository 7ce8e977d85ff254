import { StyleSheet } from 'react-native';
import { BUTTON_HEIGHT, GUTTER } from '@/theme';

export const styles = StyleSheet.create({
  searchField: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  scrollContent: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  startPage: { gap: 16, paddingTop: 8 },
  introduction: { gap: 4 },
  illustration: { aspectRatio: 1.9, marginBottom: 12 },
  notice: { paddingTop: 8, paddingBottom: 4 },
  emptyResult: { paddingTop: 12 },
  suggestions: { gap: 12 },
  suggestion: { flexDirection: 'row', alignItems: 'center', gap: 14, minHeight: BUTTON_HEIGHT },
  suggestionText: { flex: 1 },
});
