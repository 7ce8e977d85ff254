import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  transcriptHeading: { gap: 4 },
  meter: { gap: 4, paddingHorizontal: 16 },
  timer: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center', gap: 6 },
  framesToggle: { alignSelf: 'flex-start', paddingHorizontal: 0, marginVertical: -8 },
  frameRow: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 56, paddingVertical: 10 },
  frameText: { flex: 1 },
  offer: { gap: 4 },
  offerTitle: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  offerTitleText: { flex: 1 },
  offerButton: { alignSelf: 'flex-start', marginTop: 8 },
});
