import { sliceSpan, type Span } from '@mynah/shared';
import { type ComponentProps, Fragment, type ReactNode } from 'react';
import { Text } from 'react-native';
import { createStylesHook, FONTS, TEXT_STYLES, type TextVariant } from '@/theme';
import { AppText } from '../common';

const SERIF_FONTS = [FONTS.serif, FONTS.serifItalic, FONTS.serifSemiBold];

interface SpanTextProps extends Omit<ComponentProps<typeof AppText>, 'children'> {
  text: string;
  /** In text order, and not overlapping. */
  spans: readonly Span[];
  emphasis: 'highlight' | 'bold' | 'mistake' | 'correction' | 'phrase';
}

function getBoldFont(variant: TextVariant): string {
  return SERIF_FONTS.includes(TEXT_STYLES[variant].fontFamily) ? FONTS.serifSemiBold : FONTS.bold;
}

/** A block of text in which `spans` are emphasized. */
export function SpanText({ text, spans, emphasis, variant = 'body', ...props }: SpanTextProps): ReactNode {
  const styles = useStyles();
  const boldStyle = { fontFamily: getBoldFont(variant) };
  const spanStyles = {
    ...styles,
    bold: boldStyle,
    correction: [styles.correction, boldStyle],
    phrase: [styles.phrase, boldStyle],
  };
  return (
    <AppText variant={variant} {...props}>
      {spans.map((span, index) => (
        <Fragment key={span.start}>
          {text.slice(spans[index - 1]?.end ?? 0, span.start)}
          <Text style={spanStyles[emphasis]}>{sliceSpan(text, span)}</Text>
        </Fragment>
      ))}
      {text.slice(spans.at(-1)?.end ?? 0)}
    </AppText>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  highlight: { color: colors.textPrimary, backgroundColor: colors.highlight },
  mistake: { color: colors.error, backgroundColor: colors.errorContainer, textDecorationLine: 'underline' },
  correction: { color: colors.success },
  phrase: { color: colors.primary },
}));
