import { createStylesHook, RADII, SHADOWS } from '@/theme';

export const useStyles = createStylesHook(({ colors }) => ({
  body: { gap: 24 },
  identity: { alignItems: 'center', gap: 4, paddingTop: 8 },
  // The bird is dark, so its tile stays light in both themes.
  logoTile: {
    padding: 12,
    marginBottom: 8,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.onImage,
    boxShadow: SHADOWS.raised,
  },
}));
