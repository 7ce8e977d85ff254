import { StyleSheet } from 'react-native';
import { FONTS, GUTTER, RADII, TEXT_STYLES } from '@/theme';

export const styles = StyleSheet.create({
  headerButton: { paddingHorizontal: 10 },
  progress: { marginHorizontal: GUTTER, marginBottom: 12 },
  card: { flexGrow: 1, justifyContent: 'center', gap: 14, padding: GUTTER, borderRadius: RADII.hero },
  sentence: { ...TEXT_STYLES.studyTitle, fontFamily: FONTS.serif, lineHeight: 33, textAlign: 'center' },
  cover: { borderRadius: RADII.hero },
});
