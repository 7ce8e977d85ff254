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
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  option: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: '47%',
    maxWidth: '100%',
    minHeight: 60,
    padding: 10,
    borderRadius: RADII.button,
    borderWidth: 1.5,
    borderBottomWidth: 4,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
