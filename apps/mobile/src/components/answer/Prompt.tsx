import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { curlQuotes } from '@/domain/reading/curlQuotes';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { AppText } from '../common';

/** A longer prompt would push the phrases off the screen at the full size. */
const MAX_LARGE_PROMPT_LENGTH = 70;

interface PromptProps {
  text: string;
  /** Leaves room for a text field and the keyboard. */
  isCompact?: boolean;
}

export function Prompt({ text, isCompact = false }: PromptProps): ReactNode {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const isLarge = !isCompact && !isShortWindow && text.length <= MAX_LARGE_PROMPT_LENGTH;
  return (
    <View style={{ gap: 6 }}>
      {!isShortWindow && (
        <AppText variant="label" color="primary">
          {t('feedback.yourTurn')}
        </AppText>
      )}
      <AppText role="heading" variant={isLarge ? 'prompt' : 'studyTitle'} accessibilityLanguage="en">
        {curlQuotes(text)}
      </AppText>
    </View>
  );
}
