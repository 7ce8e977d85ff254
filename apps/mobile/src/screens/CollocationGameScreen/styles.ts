import { BUTTON_HEIGHT, createStylesHook, RADII } from '@/theme';

const CONNECTOR_SIZE = 20;

export const useStyles = createStylesHook(({ colors }) => ({
  prompt: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: 8,
    paddingVertical: 16,
    borderRadius: RADII.hero,
    backgroundColor: colors.errorContainer,
  },
  pieces: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: 6 },
  piece: { maxWidth: '100%', paddingHorizontal: 18, paddingVertical: 16, borderRadius: RADII.tile },
  connector: {
    position: 'absolute',
    top: 20,
    right: -12,
    width: CONNECTOR_SIZE,
    height: CONNECTOR_SIZE,
    borderRadius: RADII.pill,
  },
  options: { gap: 10 },
  option: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 8,
    minHeight: BUTTON_HEIGHT,
    padding: 12,
    borderRadius: RADII.button,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  slot: {
    width: 48,
    height: 26,
    borderRadius: 8,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.accentContainer,
  },
}));
