import { StyleSheet } from 'react-native';
import { GUTTER, RADII } from '@/theme';

export const COVER_SIZE = 72;

export const styles = StyleSheet.create({
  headerDivider: { height: StyleSheet.hairlineWidth },
  intro: { gap: 14, paddingHorizontal: GUTTER, paddingBottom: 14 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  cover: { width: COVER_SIZE, height: COVER_SIZE, borderRadius: RADII.button },
  fill: { flex: 1 },
  iconLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  note: { gap: 6 },

  phrasePanel: { gap: 2, marginHorizontal: GUTTER, marginTop: 20, paddingBottom: 10 },
  phrases: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginTop: 6 },

  bottomBar: { gap: 10 },
  // The slider's 44-point target overlaps the bar's padding, which leaves that height to the text.
  scrubber: { marginTop: -16, marginBottom: -6 },
  steps: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  stepButton: { flexGrow: 1, minWidth: '30%', gap: 6, paddingHorizontal: 6, borderRadius: RADII.button },

  skeleton: { gap: 28, paddingHorizontal: GUTTER },
  skeletonLines: { gap: 14 },
  skeletonTitles: { flex: 1, gap: 8 },
});
