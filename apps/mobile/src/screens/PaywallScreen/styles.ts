import { createStylesHook, RADII } from '@/theme';

const MARKER_SIZE = 32;

export const useStyles = createStylesHook(({ colors }) => ({
  body: { gap: 20 },
  illustration: { aspectRatio: 1.7 },
  titles: { gap: 2 },
  section: { gap: 12 },
  benefit: { minHeight: 0, paddingVertical: 0 },
  freeFeature: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  freeFeatureLabel: { flex: 1 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginVertical: -12 },
  restoreButton: { flexShrink: 1, paddingHorizontal: 10 },
  // With the largest text on a small phone, the bar scrolls instead of leaving the screen.
  bottomBar: { maxHeight: '60%' },
  actions: { gap: 8 },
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
