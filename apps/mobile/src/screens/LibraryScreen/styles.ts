import { createStylesHook, RADII, SHADOWS } from '@/theme';

export const useStyles = createStylesHook(({ colors }) => ({
  cover: { width: '100%', aspectRatio: 2.1, borderRadius: RADII.card },
  levelBadge: {
    position: 'absolute',
    top: 12,
    left: 12,
    maxWidth: '90%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.card,
    backgroundColor: colors.onImage,
    boxShadow: SHADOWS.raised,
  },
  heading: { flexDirection: 'row', alignItems: 'center', marginTop: 4, marginRight: -10 },
  title: { flex: 1, paddingVertical: 8 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
    marginTop: -6,
    marginBottom: 8,
    pointerEvents: 'none',
  },
  description: { flexShrink: 1 },
}));
