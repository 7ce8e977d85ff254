import type { FeedbackError } from '@mynah/shared';
import isEqual from 'fast-deep-equal';
import type { MistakeDraft } from '../review/createCard';
import { createMistakeDraft } from './createMistakeDraft';

interface CardReplacement {
  previousDraft: MistakeDraft;
  /** Null for the dismissed error. */
  nextDraft: MistakeDraft | null;
}

/** Returns the cards that a dismissal changes: the error's own, and those that have its correction applied. */
export function listCardReplacements(
  input: string,
  previousErrors: readonly FeedbackError[],
  remainingErrors: readonly FeedbackError[],
): CardReplacement[] {
  return previousErrors.flatMap((previousError) => {
    const error = remainingErrors.find(({ start }) => start === previousError.start);
    const previousDraft = createMistakeDraft(input, previousErrors, previousError);
    const nextDraft = error ? createMistakeDraft(input, remainingErrors, error) : null;
    return isEqual(previousDraft, nextDraft) ? [] : { previousDraft, nextDraft };
  });
}
