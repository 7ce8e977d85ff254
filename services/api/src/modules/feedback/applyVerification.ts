import {
  applyCorrections,
  containsSpan,
  type Correction,
  type Feedback,
  type FeedbackError,
  findSentenceSpans,
  overlapsSpan,
  sliceSpan,
  type Span,
} from '@mynah/shared';
import { classifyPhrases } from './classifyPhrases';
import { normalizeForMode } from './normalizeForMode';
import type { DraftFeedback, FeedbackTask, Verification } from './types';

type VerifiedError = Omit<FeedbackError, 'exampleAudioUrl'>;

/** The API's `Feedback` without its audio URLs. */
export interface VerifiedFeedback extends Omit<Feedback, 'errors' | 'upgrade'> {
  errors: VerifiedError[];
  upgrade: DraftFeedback['upgrade'];
}

/** A context that cuts through another error would leave part of that mistake on a card. */
function hasValidContext(input: string, error: VerifiedError, errors: readonly Span[]): boolean {
  const { context } = error;
  return (
    containsSpan({ start: 0, end: input.length }, context) &&
    containsSpan(context, error) &&
    errors.every((span) => containsSpan(context, span) || !overlapsSpan(context, span))
  );
}

function selectConfirmedErrors(
  input: string,
  draft: DraftFeedback,
  verification: Verification,
): VerifiedError[] {
  const errors = draft.errors.flatMap((error, errorIndex) => {
    const confirmation = verification.confirmedErrors.find(({ index }) => index === errorIndex);
    return confirmation ? [{ ...error, context: confirmation.context }] : [];
  });
  return errors.map((error) =>
    hasValidContext(input, error, errors)
      ? error
      : { ...error, context: { start: error.start, end: error.end } },
  );
}

function isCorrectedSentence(
  { input, mode }: FeedbackTask,
  errors: readonly Correction[],
  sentence: string,
): boolean {
  const normalizeSentence = (text: string): string =>
    normalizeForMode(text, mode)
      .replace(/\s+/g, ' ')
      .replace(/[ .!?]+$/, '');
  const correctedAnswer = applyCorrections(input, errors);
  return findSentenceSpans(correctedAnswer).some(
    (span) => normalizeSentence(sliceSpan(correctedAnswer, span)) === normalizeSentence(sentence),
  );
}

/** Returns the part of `draft` that `verification` confirms, or null if nothing can be shown. */
export function applyVerification(
  task: FeedbackTask,
  draft: DraftFeedback,
  verification: Verification,
): VerifiedFeedback | null {
  const { verdict, confirmedPhrases, isUpgradeConfirmed } = verification;
  const errors = selectConfirmedErrors(task.input, draft, verification);
  const isCorrect = verdict === 'correct';
  const isContradictory = isCorrect && errors.length > 0;
  if (verdict === 'unsure' || isContradictory) return null;

  // An incorrect answer with no confirmed error has a mistake that neither pass located.
  const isPartial = verdict === 'partial' || (verdict === 'incorrect' && errors.length === 0);
  const phrases = classifyPhrases(task, {
    proposedPhrases: draft.phrasesUsed,
    confirmedPhrases,
    errors,
    isPartial,
  });
  if (isPartial && errors.length === 0 && phrases.phrasesUsed.length === 0) return null;

  const { upgrade } = draft;
  const isUpgradeShown = upgrade && isUpgradeConfirmed && isCorrectedSentence(task, errors, upgrade.original);
  return { errors, ...phrases, upgrade: isUpgradeShown ? upgrade : null, isCorrect, isPartial };
}
