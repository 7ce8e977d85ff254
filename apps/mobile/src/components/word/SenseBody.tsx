import type { Sense } from '@mynah/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { curlQuotes } from '@/domain/reading/curlQuotes';
import { useTranslationLanguage } from '@/hooks/useProfile';
import { AppText } from '../common';

interface SenseBodyProps {
  sense: Sense;
  /** Sets the sense larger, as the first one of Word Detail. */
  isMain?: boolean;
}

/** A sense's translation (unless English-only), definition and example. */
export function SenseBody({ sense, isMain = false }: SenseBodyProps): ReactNode {
  const language = useTranslationLanguage();
  return (
    <View style={{ gap: isMain ? 6 : 2 }}>
      {language && sense.translations[language] ? (
        <AppText variant={isMain ? 'section' : 'bodyStrong'} color="primary" accessibilityLanguage={language}>
          {sense.translations[language]}
        </AppText>
      ) : null}
      <AppText accessibilityLanguage="en">{curlQuotes(sense.def)}</AppText>
      {sense.example !== null && (
        <AppText variant="example" color="textSecondary" accessibilityLanguage="en">
          {curlQuotes(sense.example)}
        </AppText>
      )}
    </View>
  );
}
