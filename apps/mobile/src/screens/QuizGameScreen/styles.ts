import { createStylesHook, FONTS, RADII, TEXT_STYLES } from '@/theme';

export const useStyles = createStylesHook(({ colors }) => ({
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 14,
    padding: 20,
    borderRadius: RADII.hero,
    backgroundColor: colors.infoContainer,
  },
  sentence: { ...TEXT_STYLES.studyTitle, fontFamily: FONTS.serif, lineHeight: 33 },
  blank: { fontFamily: FONTS.serifSemiBold, color: colors.info },
  divider: { alignSelf: 'center', width: 48, height: 1, opacity: 0.4, backgroundColor: colors.info },
}));
