import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  body: { paddingTop: 12 },
  illustration: { aspectRatio: 1.65 },
  stepBar: { width: 108, marginTop: 4 },
  titles: { gap: 4 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  halfWidthOption: { flexGrow: 1, flexBasis: '45%' },
  fullWidthOption: { width: '100%' },
  sampleCard: { gap: 4 },
  actions: { flexDirection: 'row', alignItems: 'center' },
  forwardButton: { flex: 1 },
});
