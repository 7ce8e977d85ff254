import { StyleSheet } from 'react-native';
import { GUTTER, MIN_TARGET_SIZE, RADII } from '@/theme';

export const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: GUTTER, paddingTop: 24 },
  headerButton: { paddingHorizontal: 10 },
  questionBody: { paddingBottom: 4 },
  progress: { marginHorizontal: GUTTER, marginBottom: 16 },
  sentence: { gap: 2, paddingTop: 8 },
  source: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: MIN_TARGET_SIZE,
    marginRight: -8,
  },
  sourceText: { flex: 1 },
  options: { gap: 10 },
  cover: { borderRadius: RADII.hero },
});
