import { StyleSheet } from 'react-native';
import { GUTTER, RADII } from '@/theme';

export const COVER_HEIGHT = 234;

export const styles = StyleSheet.create({
  card: { gap: 16, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 12 },
  cover: { borderRadius: RADII.hero },
});
