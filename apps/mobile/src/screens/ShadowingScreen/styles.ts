import { StyleSheet } from 'react-native';
import { GUTTER } from '@/theme';

export const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingBottom: 4,
  },
  progressBar: { flex: 1 },
  // The tracks stay in one position, near the thumb, however long the sentence is.
  sentenceArea: { flexGrow: 1, justifyContent: 'center', gap: 6 },
  largeSentence: { fontSize: 26, lineHeight: 39 },
  compactSentence: { fontSize: 20, lineHeight: 30 },

  skeleton: { flexGrow: 1, paddingTop: 4 },
  sentenceSkeleton: { gap: 12 },
  dockSkeleton: { alignItems: 'center', paddingTop: 12 },
});
