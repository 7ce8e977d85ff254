import { createStylesHook, RADII } from '@/theme';

export const useStyles = createStylesHook(({ colors }) => ({
  hero: { gap: 14 },
  mosaic: { width: '100%', aspectRatio: 1.9, borderRadius: RADII.hero },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  playButton: { flex: 1 },
  missingPicture: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    backgroundColor: colors.surface,
  },
}));
