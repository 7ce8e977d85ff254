import type { DictEntry, WordCard } from '@mynah/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common';
import { CollocationChips } from '@/components/word/CollocationChips';
import { SpanText } from '@/components/word/SpanText';
import { findEntrySpans } from '@/domain/dictionary/findEntrySpans';
import { selectSense } from '@/domain/dictionary/selectSense';
import { curlQuotes } from '@/domain/reading/curlQuotes';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslationLanguage } from '@/hooks/useProfile';
import { useStyles } from './styles';

const MAX_COLLOCATION_COUNT = 4;

/** The answer of a word card. The sense's `example` is the fallback for a missing `card.source`. */
export function WordMeaning({ card, entry }: { card: WordCard; entry: DictEntry }): ReactNode {
  const styles = useStyles();
  const language = useTranslationLanguage();
  const { translations, def, example, collocations } = selectSense(entry, card);
  useAnnouncement(def);
  return (
    <>
      <View style={styles.centredGroup}>
        {language && translations[language] ? (
          <AppText variant="section" color="primary" align="center" accessibilityLanguage={language}>
            {translations[language]}
          </AppText>
        ) : null}
        <AppText align="center" accessibilityLanguage="en">
          {curlQuotes(def)}
        </AppText>
      </View>
      {collocations.length > 0 && (
        <CollocationChips
          entry={entry}
          collocations={collocations.slice(0, MAX_COLLOCATION_COUNT)}
          style={styles.centredRow}
        />
      )}
      {!card.source && example !== null && (
        <SpanText
          text={curlQuotes(example)}
          spans={findEntrySpans(example, entry)}
          emphasis="highlight"
          variant="study"
          color="textSecondary"
          align="center"
          accessibilityLanguage="en"
        />
      )}
    </>
  );
}
