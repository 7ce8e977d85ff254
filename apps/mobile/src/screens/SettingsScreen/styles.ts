import { StyleSheet } from 'react-native';
import { RADII } from '@/theme';

export const styles = StyleSheet.create({
  body: { gap: 24 },
  subscriptionCard: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12, paddingRight: 16 },
  subscriptionPicture: { width: '27%', borderRadius: RADII.tile },
  subscriptionTexts: { flex: 1 },
  permissionPanel: { gap: 12, marginBottom: 14, borderRadius: RADII.button },
  countGrid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  countTile: {
    flexGrow: 1,
    flexBasis: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    borderRadius: RADII.button,
  },
  countTexts: { flex: 1 },
});
