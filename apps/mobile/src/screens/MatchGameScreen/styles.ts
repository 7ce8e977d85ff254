import { createStylesHook, GUTTER, RADII } from '@/theme';

const BADGE_SIZE = 22;

export const useStyles = createStylesHook(({ colors }) => ({
  instruction: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 12 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10 },
  wordCell: { width: '44%' },
  // It grows into the remainder, so that rounding cannot wrap it to the next row.
  meaningCell: { width: '55%', flexGrow: 1 },
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 76,
    padding: 8,
    borderRadius: RADII.button,
    borderWidth: 1.5,
  },
  wordTile: { marginRight: 6, borderColor: colors.border, backgroundColor: colors.card },
  meaningTile: { marginLeft: 6, borderColor: colors.surface, backgroundColor: colors.surface },
  translation: { fontSize: 16, lineHeight: 23 },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primary },
  matchedTile: { borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer },
  wordHalf: { paddingRight: 14, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  meaningHalf: { paddingLeft: 16, paddingRight: 6, borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  badge: {
    position: 'absolute',
    top: '50%',
    left: -BADGE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    marginTop: -BADGE_SIZE / 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
}));
