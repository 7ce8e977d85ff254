import { StyleSheet } from 'react-native';
import { GUTTER, RADII } from '@/theme';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { gap: 0, paddingTop: 0 },
  skeleton: { paddingHorizontal: GUTTER },

  nowPlaying: { gap: 12 },
  tallNowPlaying: { gap: 20, paddingBottom: 20 },
  // Spare height goes to the cover until it is about square, and then to the sentence.
  cover: { flexGrow: 100, minHeight: 96, maxHeight: 300, borderRadius: RADII.hero },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  sentenceArea: { flexGrow: 1, flexShrink: 1 },
  largeSentence: { fontSize: 23, lineHeight: 35 },
  sentenceStack: { flexDirection: 'row' },
  longestSentence: { width: '100%', opacity: 0 },
  currentSentence: { width: '100%', marginLeft: '-100%' },

  scrubber: { marginTop: -12, marginBottom: -10 },
  times: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: -8, pointerEvents: 'none' },
  controls: { gap: 8 },

  sectionHeader: { marginTop: 8 },
});
