import type { Sense } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { curlQuotes } from '@/domain/reading/curlQuotes';
import { useTranslationLanguage } from '@/hooks/useProfile';
import { createStylesHook, FONTS } from '@/theme';
import { AppText } from '../common';

interface WordSummaryProps {
  headword: string;
  /** Absent while the entry is not available. */
  sense?: Sense;
}

/** A headword and its short meaning, for a row of a list. */
export function WordSummary({ headword, sense }: WordSummaryProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useTranslationLanguage();
  const translation = language && sense?.translations[language];
  return (
    <>
      <View style={styles.heading}>
        <AppText accessibilityLanguage="en" style={styles.headword}>
          {headword}
        </AppText>
        {sense && (
          <AppText variant="caption" color="textSecondary">
            {t(`common.partsOfSpeech.${sense.pos}`)}
          </AppText>
        )}
      </View>
      {sense && (
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {translation ? <Text style={styles.translation}>{`${translation} · `}</Text> : null}
          {curlQuotes(sense.def)}
        </AppText>
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  headword: { flexShrink: 1, fontFamily: FONTS.serifSemiBold, fontSize: 18, lineHeight: 26 },
  translation: { fontFamily: FONTS.medium, color: colors.primary },
}));
