import type { DailyReadWeek } from '@mynah/shared';
import { listOpenedArticles } from './articles';
import { isolatePhrase, listKeyPhrases, listOccurrences, type PhraseOccurrence } from './keyPhrases';

const DISTRACTOR_COUNT = 3;
/** The first wrong choice gets a hint, and the second one gets the answer. */
const MAX_CHOICE_COUNT = 2;
const BLANK = '______';

export interface RecapQuestion extends PhraseOccurrence {
  /** `phrase` and its distractors, in alphabetical order. */
  options: string[];
}

/** `recalled`: correct at the first choice. `corrected`: correct after the hint. */
export type QuestionStatus = 'unanswered' | 'hinted' | 'recalled' | 'corrected' | 'revealed';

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

/** Returns the sentence with a blank for each part of the phrase: "put it off" has two. */
export function createClozeText(occurrence: PhraseOccurrence): string {
  const { text, phraseSpans } = isolatePhrase(occurrence);
  return phraseSpans.reduceRight(
    (cloze, { start, end }) => cloze.slice(0, start) + BLANK + cloze.slice(end),
    text,
  );
}

export function getQuestionStatus(phrase: string, choices: readonly string[]): QuestionStatus {
  if (choices.length === 0) return 'unanswered';
  if (choices[0] === phrase) return 'recalled';
  if (choices.includes(phrase)) return 'corrected';
  return choices.length < MAX_CHOICE_COUNT ? 'hinted' : 'revealed';
}

export function isQuestionOpen(status: QuestionStatus): boolean {
  return status === 'unanswered' || status === 'hinted';
}
