import { type Feedback, overlapsSpan, type Span } from '@mynah/shared';
import { findPhraseSpans } from '../../language/findPhraseSpans';
import type { FeedbackTask } from './types';

const FINAL_PREPOSITION_PATTERN = /\b(?:about|at|for|from|into|like|of|than|to|with)$/i;
const NEXT_WORD_PATTERN = /^\s+\S+/;

interface PhraseEvidence {
  proposedPhrases: readonly string[];
  confirmedPhrases: readonly string[];
  /** The confirmed errors. */
  errors: readonly Span[];
  isPartial: boolean;
}

/**
 * Returns the span of one occurrence, with an object inside it ("pick my childs up") or the word after its
 * final preposition ("look forward to see"). The verifier rules on the rest of the complement.
 */
function getSpanWithComplement(input: string, parts: readonly Span[]): Span {
  const start = Math.min(...parts.map((part) => part.start));
  const end = Math.max(...parts.map((part) => part.end));
  if (!FINAL_PREPOSITION_PATTERN.test(input.slice(start, end))) return { start, end };
  const nextWord = NEXT_WORD_PATTERN.exec(input.slice(end))?.[0] ?? '';
  return { start, end: end + nextWord.length };
}

function classifyPhrase(
  input: string,
  phrase: string,
  evidence: PhraseEvidence,
): 'used' | 'missed' | 'unchecked' {
  const spans = findPhraseSpans(input, phrase).map((parts) => getSpanWithComplement(input, parts));
  const hasMistake = spans.some((span) => evidence.errors.some((error) => overlapsSpan(span, error)));
  if (hasMistake) return 'missed';
  // A model recognizes variants that the phrase matcher does not.
  const isPresent = spans.length > 0 || evidence.proposedPhrases.includes(phrase);
  if (!isPresent) return 'missed';
  if (evidence.confirmedPhrases.includes(phrase)) return 'used';
  return evidence.isPartial ? 'unchecked' : 'missed';
}

/** Splits the target phrases into used well and missed. A phrase that was not checked is in neither list. */
export function classifyPhrases(
  { input, targetPhrases }: FeedbackTask,
  evidence: PhraseEvidence,
): Pick<Feedback, 'phrasesUsed' | 'phrasesMissed'> {
  const statuses = targetPhrases.map((phrase) => classifyPhrase(input, phrase, evidence));
  return {
    phrasesUsed: targetPhrases.filter((_phrase, index) => statuses[index] === 'used'),
    phrasesMissed: targetPhrases.filter((_phrase, index) => statuses[index] === 'missed'),
  };
}
