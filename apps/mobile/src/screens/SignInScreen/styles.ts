import { createStylesHook, RADII } from '@/theme';

export const useStyles = createStylesHook(({ colors }) => ({
  pictureFrame: { overflow: 'hidden' },
  titles: { gap: 4 },
  form: { gap: 12 },
  privacyNote: { flexDirection: 'row', gap: 8 },
  privacyText: { flex: 1 },
  countdown: { paddingVertical: 16, fontVariant: ['tabular-nums'] },

  codeField: { gap: 6 },
  cells: { flexDirection: 'row', gap: 8 },
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeCell: { borderColor: colors.primary, backgroundColor: colors.card },
  invalidCell: { borderColor: colors.error },
  caret: { width: 2, height: 24, borderRadius: 1, backgroundColor: colors.primary },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  codeInput: { position: 'absolute', width: '100%', height: '100%', opacity: 0.02, color: 'transparent' },
}));
