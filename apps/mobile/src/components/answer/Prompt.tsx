import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../common';

/** A longer prompt would push the phrases off a small screen at the full size. */
const MAX_LARGE_PROMPT_LENGTH = 70;

interface PromptProps {
  text: string;
  /** Leaves room for a text field and the keyboard. */
  isCompact?: boolean;
}

export function Prompt({ text, isCompact = false }: PromptProps): ReactNode {
  const { t } = useTranslation();
  const isLarge = !isCompact && text.length <= MAX_LARGE_PROMPT_LENGTH;
  return (
    <View style={{ gap: 6 }}>
      <AppText variant="label" color="primary">
        {t('feedback.yourTurn')}
      </AppText>
      <AppText role="heading" variant={isLarge ? 'prompt' : 'studyTitle'} accessibilityLanguage="en">
        {text}
      </AppText>
    </View>
  );
}
