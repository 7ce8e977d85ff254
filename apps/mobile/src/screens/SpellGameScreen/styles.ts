import { createStylesHook, RADII } from '@/theme';

export const useStyles = createStylesHook(({ colors }) => ({
  prompt: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 18,
    padding: 16,
    borderRadius: RADII.hero,
    backgroundColor: colors.accentContainer,
  },
  audioControls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 12 },
  replayButton: { backgroundColor: colors.saffron },
  slowButton: { flexShrink: 1 },
  words: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 18, rowGap: 8 },
  letters: { flexDirection: 'row', gap: 4, maxWidth: '100%' },
  slot: {
    flexShrink: 1,
    width: 36,
    height: 46,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.saffron,
    backgroundColor: colors.card,
  },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    backgroundColor: colors.saffron,
  },
  checkButton: { marginVertical: 4, borderRadius: RADII.tile },
}));
