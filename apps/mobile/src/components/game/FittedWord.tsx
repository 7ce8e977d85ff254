import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, FONTS } from '@/theme';
import { AppText } from '../common';

const MAX_FULL_SIZE_LENGTH = 9;

interface FittedWordProps {
  text: string;
  color: ColorName;
}

/** A word or a phrase in a narrow tile. It shrinks rather than break within a word. */
export function FittedWord({ text, color }: FittedWordProps): ReactNode {
  const words = text.split(' ');
  const hasLongWord = words.some(({ length }) => length > MAX_FULL_SIZE_LENGTH);
  return (
    <AppText
      accessibilityLanguage="en"
      align="center"
      color={color}
      numberOfLines={words.length}
      adjustsFontSizeToFit
      style={[styles.text, hasLongWord && styles.smallText]}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: FONTS.serifSemiBold, fontSize: 18, lineHeight: 25 },
  smallText: { fontSize: 15, lineHeight: 22 },
});
