import type { DailyRead, DailyReadWeek, Sentence } from '@mynah/shared';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { getPublicationDate } from '@/domain/dailyRead/calendar';
import { listOccurrences, listSeenPhrases } from '@/domain/dailyRead/keyPhrases';
import type { Reading } from '@/domain/reading/Reading';
import { useRunAction } from '@/hooks/useRunAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useSheet } from '@/hooks/useSheet';
import { PhraseSheet } from './PhraseSheet';

interface ArticleState {
  reading: Reading;
  seenPhrases: readonly string[];
  /** `sentence` becomes the card's source; by default it is the article's first one with `phrase`. */
  openPhrase(phrase: string, sentence?: Sentence): void;
}

/** Prepares `article` for the reader, and records that it was opened. */
export function useArticle(week: DailyReadWeek, article: DailyRead): ArticleState {
  const { t } = useTranslation();
  const { dailyReadStore } = useRuntime();
  const { openedDates } = useStore(dailyReadStore);
  const { openSheet } = useSheet();
  const runAction = useRunAction();
  const { coverUrl } = week;
  const date = getPublicationDate(article);

  useEffect(
    () => runAction(() => dailyReadStore.recordArticleOpened(date)),
    [dailyReadStore, date, runAction],
  );

  const reading = useMemo((): Reading => {
    const { id, title, body, audioUrl, durationMs, dayIdx } = article;
    const subtitle = `${t('daily.title')} · ${t('daily.day', { day: dayIdx })}`;
    return { id, kind: 'dailyRead', title, subtitle, coverUrl, sentences: body, audioUrl, durationMs, date };
  }, [article, coverUrl, date, t]);

  return {
    reading,
    seenPhrases: listSeenPhrases(week, article, openedDates),
    openPhrase(phrase, sentence) {
      const occurrence = listOccurrences([article], phrase).find(
        (candidate) => !sentence || candidate.sentence.idx === sentence.idx,
      );
      if (occurrence) openSheet(<PhraseSheet week={week} occurrence={occurrence} />);
    },
  };
}
