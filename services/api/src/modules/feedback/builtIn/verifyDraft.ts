import { containsSpan, type Correction } from '@mynah/shared';
import type { ConfirmedError, DraftFeedback, FeedbackTask, Verification } from '../types';
import type { Analysis, SentenceAnalyzer } from './analyzeSentence';
import { shiftSpan } from './editing/mapSpans';
import { isVerifiedSentence } from './evidence/verifyPhrase';
import { isPhraseUsedWell } from './isPhraseUsedWell';
import { type Segment, splitSegments } from './splitSegments';
import { verifySegment } from './verifySegment';

interface SegmentResult {
  analysis: Analysis;
  isVerified: boolean;
  confirmedErrors: ConfirmedError[];
  /** The confirmed corrections, with offsets into the segment. */
  corrections: Correction[];
}

function checkSegment(segment: Segment, { errors }: DraftFeedback): SegmentResult {
  const corrections = errors
    .map((error, index) => ({ ...error, index }))
    .filter((error) => containsSpan(segment, error))
    .map((error) => shiftSpan(error, -segment.start));
  const { contexts, analysis, isVerified } = verifySegment(segment, corrections);
  const confirmedErrors = corrections.flatMap(({ index }, correctionIndex) => {
    const context = contexts[correctionIndex];
    return context ? [{ index, context: shiftSpan(context, segment.start) }] : [];
  });
  return {
    analysis,
    isVerified,
    confirmedErrors,
    corrections: corrections.filter((_, index) => contexts[index]),
  };
}

function selectVerdict(
  isVerified: boolean,
  errorCount: number,
  phraseCount: number,
): Verification['verdict'] {
  if (isVerified) return errorCount > 0 ? 'incorrect' : 'correct';
  return errorCount + phraseCount > 0 ? 'partial' : 'unsure';
}

export async function verifyDraft(
  { input }: FeedbackTask,
  draft: DraftFeedback,
  analyze: SentenceAnalyzer,
): Promise<Verification> {
  const segments: SegmentResult[] = [];
  for await (const segment of splitSegments(input, analyze)) segments.push(checkSegment(segment, draft));
  const confirmedErrors = segments.flatMap((segment) => segment.confirmedErrors);
  const confirmedPhrases = draft.phrasesUsed.filter((phrase) =>
    segments.some(({ analysis, corrections }) => isPhraseUsedWell(phrase, analysis, corrections)),
  );
  const isVerified = segments.length > 0 && segments.every((segment) => segment.isVerified);
  const { upgrade } = draft;
  return {
    verdict: selectVerdict(isVerified, confirmedErrors.length, confirmedPhrases.length),
    confirmedErrors,
    confirmedPhrases,
    isUpgradeConfirmed:
      upgrade !== null &&
      [upgrade.original, upgrade.improved].every((text) => isVerifiedSentence(analyze(text))),
  };
}
