import { createStylesHook, MIN_TARGET_SIZE, RADII } from '@/theme';

const MARKER_SIZE = 32;

export const useStyles = createStylesHook(({ colors }) => ({
  body: { gap: 20 },
  illustration: { aspectRatio: 1.85 },
  titles: { gap: 2 },
  section: { gap: 12 },
  benefit: { minHeight: 0, paddingVertical: 0 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 24 },
  link: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, paddingHorizontal: 0 },
  priceSkeleton: { alignItems: 'center', gap: 8, paddingTop: 4 },

  timelineStep: { flexDirection: 'row', gap: 12 },
  timelineTrack: { alignItems: 'center' },
  timelineMarker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
  timelineLine: { flex: 1, width: 2, backgroundColor: colors.primary, opacity: 0.35 },
  timelineTexts: { flex: 1, paddingTop: 4 },
  timelineSpacing: { paddingBottom: 14 },
}));
