import type { ColorName } from '@/theme';

export type ControlVariant =
  'primary' | 'tonal' | 'neutral' | 'card' | 'destructive' | 'onImage' | 'text' | 'plain';

export const CONTROL_VARIANTS: Record<ControlVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: { foreground: 'primary', background: 'primaryContainer' },
  neutral: { foreground: 'textSecondary', background: 'surface' },
  card: { foreground: 'primary', background: 'card' },
  destructive: { foreground: 'error', background: 'errorContainer' },
  onImage: { foreground: 'imageInk', background: 'onImage' },
  text: { foreground: 'primary' },
  plain: { foreground: 'textPrimary' },
};
