import { StyleSheet } from 'react-native';
import { RADII, SHADOWS } from '@/theme';

export const styles = StyleSheet.create({
  body: { gap: 8 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 20 },
  card: { width: '48%' },
  wideCard: { width: '100%' },
  picture: { width: '100%', aspectRatio: 1.1, borderRadius: RADII.card },
  widePicture: { width: '100%', aspectRatio: 1.8, borderRadius: RADII.hero },
  pictureOverlay: {
    position: 'absolute',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  playButton: { margin: 10, boxShadow: SHADOWS.raised },
  name: { marginTop: 8 },
  details: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  description: { flexShrink: 1 },
  illustration: { aspectRatio: 1.7 },
  introduction: { gap: 4 },
  starter: { gap: 8, paddingTop: 9 },
});
