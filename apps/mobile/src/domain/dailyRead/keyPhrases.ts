import type { DailyRead, DailyReadWeek, Sentence } from '@mynah/shared';
import { findPhraseOccurrence, type Occurrence } from '../reading/findPhraseOccurrence';
import type { WordDraft } from '../review/createCard';
import { listOpenedArticles } from './articles';

/** A sentence that uses a key phrase. */
export interface PhraseOccurrence extends Occurrence {
  phrase: string;
  article: DailyRead;
}

/** Returns each key phrase of `articles` once, in order of first use. */
export function listKeyPhrases(articles: readonly DailyRead[]): string[] {
  return [...new Set(articles.flatMap((article) => article.keyPhrases))];
}

/** Returns one occurrence per sentence of `articles` that uses `phrase` in any form, in reading order. */
export function listOccurrences(articles: readonly DailyRead[], phrase: string): PhraseOccurrence[] {
  return articles.flatMap((article) =>
    article.body.flatMap((sentence) => {
      const occurrence = findPhraseOccurrence([sentence], phrase);
      return occurrence ? { ...occurrence, phrase, article } : [];
    }),
  );
}

/** Returns the key phrases of `article` that occur in an earlier article of `week` that the learner opened. */
export function listSeenPhrases(
  week: DailyReadWeek,
  article: DailyRead,
  openedDates: readonly string[],
): string[] {
  const earlierArticles = listOpenedArticles(week, openedDates).filter(
    ({ dayIdx }) => dayIdx < article.dayIdx,
  );
  return article.keyPhrases.filter((phrase) => listOccurrences(earlierArticles, phrase).length > 0);
}

/** Returns the occurrence's sentence without the spans of other phrases. */
export function isolatePhrase({ sentence, phrase }: PhraseOccurrence): Sentence {
  return { ...sentence, phraseSpans: sentence.phraseSpans.filter((span) => span.phrase === phrase) };
}

export function createPhraseDraft({ phrase, article, sentence, start, end }: PhraseOccurrence): WordDraft {
  return { headword: phrase, source: { title: article.title, sentence: sentence.text, start, end } };
}
