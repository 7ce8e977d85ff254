import { StyleSheet } from 'react-native';
import { GUTTER, RADII } from '@/theme';

export const PICTURE_HEIGHT = 196;

export const styles = StyleSheet.create({
  skeleton: { gap: 16, paddingHorizontal: GUTTER, paddingTop: 4 },
  picture: { width: '100%', aspectRatio: 16 / 9, borderRadius: RADII.hero },
  titles: { gap: 2 },
  stepAction: { maxWidth: '40%' },
  // Aligns with the title of the row above.
  answer: { marginLeft: 48, marginTop: -4, marginBottom: 12 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1 },
});
