import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { type ColorName, MAX_FONT_SCALE, TEXT_STYLES, type TextVariant, useTheme } from '@/theme';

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
      lineBreakStrategyIOS="hangul-word"
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: align },
        style,
        props.adjustsFontSizeToFit && styles.fittedText,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // iOS does not shrink a fixed line height, so a frame rounded just below it would shrink the font to 4 points.
  fittedText: { lineHeight: undefined, includeFontPadding: false },
});
