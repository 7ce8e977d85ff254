import { applyCorrections, containsSpan, type Correction, overlapsSpan, type Span } from '@mynah/shared';
import type { Analysis } from './analyzeSentence';
import { mapToCorrected, mapToOriginal } from './editing/mapSpans';
import { isVerifiedPhrase, isVerifiedSentence } from './evidence/verifyPhrase';
import { hasTrait } from './lexicon/types';
import { joinSpans } from './parser/dependencies';
import type { Segment } from './splitSegments';

/** A fix of word choice can make the parse slightly costlier without making it worse. */
const MAX_COST_INCREASE = 2;
/** The parse of a longer sentence is less reliable, so a grammar fix in it needs a verified clause. */
const MAX_SHORT_SENTENCE_WORD_COUNT = 12;
const CLAUSE_CATEGORIES = new Set(['Clause', 'Question', 'Sentence']);
/** The phrases that make sense on a card without the rest of their sentence. */
const CONTEXT_CATEGORIES = new Set([
  'Clause',
  'Question',
  'NounPhrase',
  'PrepositionalPhrase',
  'VerbPhrase',
  'Infinitive',
  'AdjectivePhrase',
]);

export interface SegmentVerification {
  /** The context of each confirmed correction, and null for each disputed one. */
  contexts: (Span | null)[];
  /** The analysis of the text with the confirmed corrections applied. */
  analysis: Analysis;
  isVerified: boolean;
}

function hasFindingAt({ findingsByStage }: Analysis, span: Span): boolean {
  return findingsByStage.flat().some((finding) => overlapsSpan(finding, span));
}

function countUnknownWords({ words }: Analysis): number {
  return words.filter((word) => hasTrait(word, 'unknown')).length;
}

/** Compares the sentence with and without `correction`, while every other correction is applied. */
function isImprovement(
  { text, analyze }: Segment,
  correction: Correction,
  corrections: Correction[],
): boolean {
  const otherCorrections = corrections.filter((other) => other !== correction);
  const before = analyze(applyCorrections(text, otherCorrections));
  const after = analyze(applyCorrections(text, corrections));
  const correctedSpan = mapToCorrected(correction, corrections);
  const wasWrong =
    hasFindingAt(analyze(text), correction) ||
    hasFindingAt(before, mapToCorrected(correction, otherCorrections));
  const isStillWrong = hasFindingAt(after, correctedSpan);
  // An unknown word parses as whatever suits its position, so its cost cannot be compared.
  const fixesUnknownWord = countUnknownWords(after) < countUnknownWords(before);
  return wasWrong && !isStillWrong && (fixesUnknownWord || after.cost <= before.cost + MAX_COST_INCREASE);
}

/** Returns true if `correction` needs no parse, or the parse that it relies on can be trusted. */
function hasReliableParse(
  { text, analyze }: Segment,
  correction: Correction,
  corrections: Correction[],
): boolean {
  const [wordFormFindings = [], ...laterFindings] = analyze(text).findingsByStage.map((findings) =>
    findings.filter((finding) => overlapsSpan(finding, correction)),
  );
  if (wordFormFindings.length > 0) return true;
  const analysis = analyze(applyCorrections(text, corrections));
  if (analysis.words.length <= MAX_SHORT_SENTENCE_WORD_COUNT) return true;
  // Whether a noun is definite depends on the rest of the sentence.
  if (laterFindings.flat().some(({ kind }) => kind === 'definiteArticle'))
    return isVerifiedSentence(analysis);
  const correctedSpan = mapToCorrected(correction, corrections);
  return analysis.phrases.some(
    (phrase) =>
      CLAUSE_CATEGORIES.has(phrase.category) &&
      containsSpan(joinSpans(phrase.first, phrase.last), correctedSpan) &&
      isVerifiedPhrase(analysis, phrase),
  );
}

/** Returns the largest verified phrase around `span`, or `span` itself if there is none. */
function findVerifiedContext(analysis: Analysis, span: Span): Span {
  const phrase = analysis.phrases.find(
    (candidate) =>
      CONTEXT_CATEGORIES.has(candidate.category) &&
      !candidate.hasGap &&
      containsSpan(joinSpans(candidate.first, candidate.last), span) &&
      isVerifiedPhrase(analysis, candidate),
  );
  return phrase ? joinSpans(phrase.first, phrase.last) : span;
}

/** Verifies each of `corrections`, and the text of `segment` with the confirmed ones applied. */
export function verifySegment(segment: Segment, corrections: Correction[]): SegmentVerification {
  const { text, analyze } = segment;
  const confirmedCorrections = corrections.filter(
    (correction) =>
      isImprovement(segment, correction, corrections) && hasReliableParse(segment, correction, corrections),
  );
  const analysis = analyze(applyCorrections(text, confirmedCorrections));
  const isVerified = isVerifiedSentence(analysis);
  const contexts = corrections.map((correction) => {
    if (!confirmedCorrections.includes(correction)) return null;
    if (isVerified) return { start: 0, end: text.length };
    return mapToOriginal(
      findVerifiedContext(analysis, mapToCorrected(correction, confirmedCorrections)),
      confirmedCorrections,
    );
  });
  return { contexts, analysis, isVerified };
}
