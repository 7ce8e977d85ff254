import type { ReactNode } from 'react';
import type { TextVariant } from '@/theme';
import { AppText } from '../common';

/** The character counts that fit beside the audio button on a small phone. */
const MAX_LENGTHS = { headword: 8, prompt: 11 };

function selectVariant(text: string, isPhrase: boolean): TextVariant {
  if (text.length <= MAX_LENGTHS.headword) return 'headword';
  return isPhrase || text.length <= MAX_LENGTHS.prompt ? 'prompt' : 'studyTitle';
}

/** A phrase wraps between its words. A single word shrinks instead, so that it is never broken. */
export function Headword({ text, align }: { text: string; align?: 'center' }): ReactNode {
  const isPhrase = text.includes(' ');
  return (
    <AppText
      role="heading"
      accessibilityLanguage="en"
      variant={selectVariant(text, isPhrase)}
      align={align}
      numberOfLines={isPhrase ? undefined : 1}
      adjustsFontSizeToFit={!isPhrase}
      maxFontSizeMultiplier={1.5}
    >
      {text}
    </AppText>
  );
}
