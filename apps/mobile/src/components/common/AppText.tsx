import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { type ColorName, TEXT_STYLES, type TextVariant, useTheme } from '@/theme';

const MAX_FONT_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

/** A block of text. For a span inside it, nest a plain `Text`, which inherits the font and colour. */
export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...props
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
