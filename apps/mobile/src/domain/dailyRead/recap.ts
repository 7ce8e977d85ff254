import type { DailyReadWeek } from '@mynah/shared';
import { curlQuotes } from '../reading/curlQuotes';
import { listOpenedArticles } from './articles';
import { isolatePhrase, listKeyPhrases, listOccurrences, type PhraseOccurrence } from './keyPhrases';

const DISTRACTOR_COUNT = 3;

export interface RecapQuestion extends PhraseOccurrence {
  /** `phrase` and its distractors, in alphabetical order. */
  options: string[];
}

/** Prefers an opened article, then a sentence that does not show another question's answer. */
function selectOccurrence(
  week: DailyReadWeek,
  phrase: string,
  openedDates: readonly string[],
): PhraseOccurrence | undefined {
  const openedOccurrences = listOccurrences(listOpenedArticles(week, openedDates), phrase);
  const occurrences = openedOccurrences.length > 0 ? openedOccurrences : listOccurrences(week.days, phrase);
  const hasOnePhrase = ({ sentence }: PhraseOccurrence): boolean =>
    sentence.phraseSpans.every((span) => span.phrase === phrase);
  return occurrences.find(hasOnePhrase) ?? occurrences[0];
}

/** Returns one question per key phrase of `week`. */
export function createRecapQuestions(week: DailyReadWeek, openedDates: readonly string[]): RecapQuestion[] {
  return listKeyPhrases(week.days).flatMap((phrase, index, phrases) => {
    const occurrence = selectOccurrence(week, phrase, openedDates);
    const distractors = [...phrases.slice(index + 1), ...phrases.slice(0, index)].slice(0, DISTRACTOR_COUNT);
    return occurrence ? { ...occurrence, options: [phrase, ...distractors].sort() } : [];
  });
}

/** Returns the sentence with `blank` for each part of the phrase: "put it off" has two. */
export function createClozeText(occurrence: PhraseOccurrence, blank: string): string {
  const { text, phraseSpans } = isolatePhrase(occurrence);
  return phraseSpans.reduceRight(
    (cloze, { start, end }) => cloze.slice(0, start) + blank + cloze.slice(end),
    curlQuotes(text),
  );
}
