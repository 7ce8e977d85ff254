import type { ReactNode } from 'react';
import { type StyleProp, Text, type TextStyle } from 'react-native';
import { AppText } from '@/components/common';
import { splitFrame } from '@/domain/feedback/frames';
import { curlQuotes } from '@/domain/reading/curlQuotes';
import { createStylesHook, FONTS } from '@/theme';

const BLANK_TEXT = '______';

interface FrameTextProps {
  frame: string;
  blankValues: readonly string[];
  style?: StyleProp<TextStyle>;
}

/** A sentence frame, with the learner's words in its blanks. */
export function FrameText({ frame, blankValues, style }: FrameTextProps): ReactNode {
  const styles = useStyles();
  return (
    <AppText variant="reading" accessibilityLanguage="en" style={style}>
      {splitFrame(curlQuotes(frame), blankValues).map(({ kind, text }, index) => (
        <Text key={index} style={kind !== 'fixed' && styles[kind]}>
          {kind === 'blank' ? BLANK_TEXT : text}
        </Text>
      ))}
    </AppText>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  blank: { color: colors.primary, backgroundColor: colors.primaryContainer },
  filled: { color: colors.primary, fontFamily: FONTS.serifSemiBold },
}));
