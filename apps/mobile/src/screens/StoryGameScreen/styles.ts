import { createStylesHook, FONTS, MIN_TARGET_SIZE, RADII } from '@/theme';

export const useStyles = createStylesHook(({ colors }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  picture: { width: 96, aspectRatio: 4 / 3, borderRadius: RADII.button },
  title: { flex: 1 },
  filledBlank: { backgroundColor: colors.highlight },
  activeBlank: {
    fontFamily: FONTS.serifSemiBold,
    color: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  bankBar: { maxHeight: '50%' },
  bankScroll: { flexGrow: 0 },
  bankContent: { gap: 12 },
  bank: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8 },
  bankCell: { maxWidth: '100%' },
  bankWord: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 16,
    borderRadius: RADII.hero,
    backgroundColor: colors.highlight,
  },
  bankText: { fontFamily: FONTS.serifSemiBold },
  skeletonParagraph: { gap: 14, paddingBottom: 16 },
}));
