import { createStylesHook, MIN_TARGET_SIZE, RADII } from '@/theme';

export const useStyles = createStylesHook(({ colors }) => ({
  content: { gap: 10 },
  texts: { flex: 1, gap: 2 },

  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 20,
    padding: 20,
    borderRadius: RADII.hero,
    backgroundColor: colors.surface,
  },
  dueHero: { backgroundColor: colors.primary },
  heroButton: { alignSelf: 'flex-start', maxWidth: '100%', minHeight: MIN_TARGET_SIZE, marginTop: 12 },
  heroPicture: { width: '32%', aspectRatio: 1, borderRadius: RADII.card },
  deck: { width: '32%', height: 108 },
  deckCard: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    padding: 6,
    borderRadius: RADII.button,
  },
  backCard: { left: -10, backgroundColor: colors.saffron, transform: [{ rotate: '-9deg' }, { scale: 0.94 }] },
  frontCard: { backgroundColor: colors.onImage, overflow: 'hidden', transform: [{ rotate: '6deg' }] },

  games: { gap: 12 },
  gameRow: { flexDirection: 'row', gap: 12 },
  gameTile: { flex: 1, padding: 0, overflow: 'hidden' },
  gamePicture: { aspectRatio: 9 / 5, borderRadius: 0 },
  gameCaption: { paddingHorizontal: 12, paddingTop: 8, paddingBottom: 12 },
  gameTitleRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  gameTitle: { flexShrink: 1 },
  storyTile: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  storyPicture: { width: '30%', aspectRatio: 5 / 4, borderRadius: RADII.tile },
  disabledTile: {
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  disabledPicture: { opacity: 0.45 },
}));
