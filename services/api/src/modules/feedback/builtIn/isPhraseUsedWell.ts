import { containsSpan, type Correction, overlapsSpan, type Span } from '@mynah/shared';
import { findPhraseSpans } from '../../../language/findPhraseSpans';
import type { Analysis } from './analyzeSentence';
import { mapToCorrected } from './editing/mapSpans';
import { isEnglish } from './evidence/isEnglish';
import { isVerifiedPhrase } from './evidence/verifyPhrase';
import { findDependent, getPhraseSpan, joinSpans } from './parser/dependencies';
import type { Word } from './parser/types';

/** Returns the heads of the phrases that complete `words`: "waking" in "used to waking up". */
function listComplements(words: Word[]): Word[] {
  return words
    .flatMap((word) =>
      word.text === 'to' && word.relation === 'marker' && word.parent
        ? [word.parent]
        : word.dependents.filter(({ relation }) => relation === 'object' || relation === 'complement'),
    )
    .filter((complement) => !words.includes(complement));
}

function isVerifiedComplement(analysis: Analysis, complement: Word): boolean {
  const phrase = analysis.phrases.findLast(
    ({ head, category }) => head === complement && /Group|Core/.test(category),
  );
  return !phrase || isVerifiedPhrase(analysis, phrase);
}

function isOccurrenceCorrect(runs: Span[], analysis: Analysis, correctedSpans: Span[]): boolean {
  const words = analysis.words.filter((word) => runs.some((run) => overlapsSpan(run, word)));
  const complements = listComplements(words);
  const spans = [...runs, ...complements.map((word) => joinSpans(getPhraseSpan(word), word))];
  const mistakes = [...correctedSpans, ...analysis.findingsByStage.flat()];
  if (spans.some((span) => mistakes.some((mistake) => overlapsSpan(mistake, span)))) return false;

  // A violation within `words` is ignored, because the phrase may be an idiom that the grammar lacks.
  const hasViolation = analysis.violations.some(
    ({ word, trigger }) => complements.includes(word) || words.includes(word) !== words.includes(trigger),
  );
  const isInFragment = analysis.fragments.some(
    ({ first, last }) =>
      runs.some((run) => containsSpan(joinSpans(first, last), run)) ||
      runs.some((run) => run.start <= first.start && first.start < run.end),
  );
  const hasClause =
    analysis.words.some((word) => findDependent(word, 'subject')) ||
    analysis.phrases.some(({ category }) => category === 'Imperative');
  const isInClause = isInFragment && hasClause;
  const isUtterance = words.some(({ wordClass }) => wordClass === 'Interjection') && analysis.isComplete;
  return (
    !hasViolation &&
    (isInClause || isUtterance) &&
    complements.every((complement) => isVerifiedComplement(analysis, complement))
  );
}

/** Returns true if the corrected sentence has `phrase` with no mistake, fixed or not, in it or its complement. */
export function isPhraseUsedWell(phrase: string, analysis: Analysis, corrections: Correction[]): boolean {
  const correctedSpans = corrections.map((correction) => mapToCorrected(correction, corrections));
  return (
    isEnglish(analysis) &&
    findPhraseSpans(analysis.text, phrase).some((runs) => isOccurrenceCorrect(runs, analysis, correctedSpans))
  );
}
