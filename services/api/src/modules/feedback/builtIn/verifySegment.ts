import { applyCorrections, containsSpan, type Correction, overlapsSpan, type Span } from '@mynah/shared';
import type { Analysis, SentenceAnalyzer } from './analyzeSentence';
import { mapToCorrected, mapToOriginal } from './editing/mapSpans';
import { isVerifiedPhrase, isVerifiedSentence } from './evidence/verifyPhrase';
import { joinSpans } from './parser/dependencies';

/** A fix of word choice can make the parse slightly costlier without making it worse. */
const MAX_COST_INCREASE = 2;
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

/** Compares the sentence with and without `correction`, while every other correction is applied. */
function isImprovement(
  text: string,
  correction: Correction,
  corrections: Correction[],
  analyze: SentenceAnalyzer,
): boolean {
  const otherCorrections = corrections.filter((other) => other !== correction);
  const before = analyze(applyCorrections(text, otherCorrections));
  const after = analyze(applyCorrections(text, corrections));
  const correctedSpan = mapToCorrected(correction, corrections);
  const wasWrong =
    hasFindingAt(analyze(text), correction) ||
    hasFindingAt(before, mapToCorrected(correction, otherCorrections));
  const isStillWrong = hasFindingAt(after, correctedSpan);
  return wasWrong && !isStillWrong && after.cost <= before.cost + MAX_COST_INCREASE;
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

/** Rules on each correction of one sentence, and on the sentence that the confirmed ones make. */
export function verifySegment(
  text: string,
  corrections: Correction[],
  analyze: SentenceAnalyzer,
): SegmentVerification {
  const confirmedCorrections = corrections.filter((correction) =>
    isImprovement(text, correction, corrections, analyze),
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
