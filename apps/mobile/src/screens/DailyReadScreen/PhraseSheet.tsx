import type { DailyReadWeek } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText, BottomBar, ListGroup, Notice, ScrollBody } from '@/components/common';
import { SentenceAudioButton } from '@/components/dailyRead/SentenceAudioButton';
import { MarkedSentence } from '@/components/reader/MarkedSentence';
import { EntryHeading } from '@/components/word/EntryHeading';
import { EntrySections } from '@/components/word/EntrySections';
import { EntrySkeleton } from '@/components/word/EntrySkeleton';
import { Headword } from '@/components/word/Headword';
import { SaveBar } from '@/components/word/SaveBar';
import { SenseBody } from '@/components/word/SenseBody';
import { useWordDetail } from '@/components/word/useWordDetail';
import { listOpenedArticles } from '@/domain/dailyRead/articles';
import { getPublicationDate } from '@/domain/dailyRead/calendar';
import {
  createPhraseDraft,
  isolatePhrase,
  listOccurrences,
  type PhraseOccurrence,
} from '@/domain/dailyRead/keyPhrases';
import { selectSense } from '@/domain/dictionary/selectSense';
import { useRuntime } from '@/hooks/useRuntime';
import { styles } from './styles';

function OccurrenceRow({ occurrence }: { occurrence: PhraseOccurrence }): ReactNode {
  const { t } = useTranslation();
  const { dayIdx, title } = occurrence.article;
  return (
    <View style={styles.occurrence}>
      <View style={styles.texts}>
        <AppText variant="caption" color="textSecondary">
          {`${t('daily.day', { day: dayIdx })} · ${title}`}
        </AppText>
        <MarkedSentence sentence={isolatePhrase(occurrence)} variant="study" />
      </View>
      <SentenceAudioButton occurrence={occurrence} />
    </View>
  );
}

interface PhraseSheetProps {
  week: DailyReadWeek;
  /** The occurrence that the learner tapped. */
  occurrence: PhraseOccurrence;
}

/** A key phrase's entry, with every sentence of the week in which the learner has met it. */
export function PhraseSheet({ week, occurrence }: PhraseSheetProps): ReactNode {
  const { t } = useTranslation();
  const { openedDates } = useStore(useRuntime().dailyReadStore);
  const { data: entry, error, refetch, draft, saveSense } = useWordDetail(createPhraseDraft(occurrence));
  const sense = entry && selectSense(entry, draft);
  // The open article counts even if its date could not be stored.
  const openedArticles = listOpenedArticles(week, [...openedDates, getPublicationDate(occurrence.article)]);
  const occurrences = listOccurrences(openedArticles, occurrence.phrase);

  return (
    <>
      <ScrollBody alwaysBounceVertical={false}>
        {sense ? (
          <View style={styles.meaning}>
            <EntryHeading entry={entry} sense={sense} audioVariant="tonal" />
            {/* The week's own sentences replace `sense.example`. */}
            <SenseBody sense={{ ...sense, example: null }} isMain />
          </View>
        ) : (
          <Headword text={occurrence.phrase} />
        )}
        {entry === undefined && !error && <EntrySkeleton />}
        {error && (
          <Notice
            icon="cloud-off"
            message={t('daily.phrases.entryFailed')}
            action={{ label: t('common.retry'), onPress: refetch }}
          />
        )}
        <ListGroup title={t('daily.phrases.occurrences', { count: occurrences.length })}>
          {occurrences.map((item) => (
            <OccurrenceRow key={`${item.article.id}/${item.sentence.idx}`} occurrence={item} />
          ))}
        </ListGroup>
        {sense && <EntrySections entry={entry} mainSense={sense} source={null} onSaveSense={saveSense} />}
      </ScrollBody>
      <BottomBar isRaised>
        <SaveBar draft={draft} variant="primary" />
      </BottomBar>
    </>
  );
}
