import { THUMBNAIL_SIZE } from '@/components/lesson/MediaRow';
import { createStylesHook, RADII } from '@/theme';

export const useStyles = createStylesHook(({ colors }) => ({
  hero: { gap: 14 },
  mosaic: { width: '100%', aspectRatio: 1.9, borderRadius: RADII.hero },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  playButton: { flex: 1 },
  missingPicture: {
    ...THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    backgroundColor: colors.surface,
  },
}));
