import { applyCorrections, type FeedbackError } from '@mynah/shared';
import type { MistakeDraft } from '../review/createCard';

/**
 * Builds the card for `error`, one of the `errors` of `input`. The card holds the error's verified context
 * alone, with the other errors in it corrected, so it drills one mistake and no unchecked English.
 */
export function createMistakeDraft(
  input: string,
  errors: readonly FeedbackError[],
  error: FeedbackError,
): MistakeDraft {
  const { context, explanation, tip, example } = error;
  const otherErrors = errors.filter(({ start }) => start !== error.start);
  const buildText = (corrections: readonly FeedbackError[]): string =>
    applyCorrections(input, corrections, context).replace(/\s+/g, ' ').trim();
  return { wrong: buildText(otherErrors), correct: buildText(errors), explanation, tip, example };
}
