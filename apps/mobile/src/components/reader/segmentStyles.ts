import { createStylesHook, FONTS } from '@/theme';

export const useSegmentStyles = createStylesHook(({ colors }) => ({
  targetPhrase: { color: colors.primary, fontFamily: FONTS.serifSemiBold },
  saved: { backgroundColor: colors.highlight },
}));
