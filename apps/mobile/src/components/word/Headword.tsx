import type { ReactNode } from 'react';
import { AppText } from '../common';

/** A longer headword is set smaller, so that it does not break mid-word on a small phone. */
const MAX_FULL_SIZE_LENGTH = 11;

export function Headword({ text }: { text: string }): ReactNode {
  return (
    <AppText
      role="heading"
      accessibilityLanguage="en"
      variant={text.length > MAX_FULL_SIZE_LENGTH ? 'prompt' : 'headword'}
      maxFontSizeMultiplier={1.3}
    >
      {text}
    </AppText>
  );
}
