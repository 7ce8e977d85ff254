import { containsSpan, overlapsSpan, sliceSpan } from '@mynah/shared';
import { GenerationError } from '../generation/generationError';
import { normalizeForMode } from './normalizeForMode';
import type { DraftError, DraftFeedback, FeedbackTask } from './types';

const REQUIRED_TEXT_FIELDS = ['suggestion', 'explanation', 'tip', 'example'] as const;

function assertValidError(input: string, error: DraftError): void {
  if (error.start >= error.end || !containsSpan({ start: 0, end: input.length }, error)) {
    throw new GenerationError(
      `Error span [${error.start}, ${error.end}) is invalid for an input of length ${input.length}`,
    );
  }
  const blankField = REQUIRED_TEXT_FIELDS.find((field) => error[field].trim() === '');
  if (blankField) throw new GenerationError(`Error field "${blankField}" is blank`);
}

function changesAnswer({ input, mode }: FeedbackTask, error: DraftError): boolean {
  return normalizeForMode(sliceSpan(input, error), mode) !== normalizeForMode(error.suggestion, mode);
}

/**
 * Returns the draft that the verifier rules on: errors in input order, without those that change nothing in
 * the task's mode or overlap an earlier one. Throws for a malformed error, which discredits the whole draft.
 */
export function sanitizeDraft(task: FeedbackTask, draft: DraftFeedback): DraftFeedback {
  const errors: DraftError[] = [];
  for (const error of draft.errors.toSorted((first, second) => first.start - second.start)) {
    assertValidError(task.input, error);
    const overlapsEarlierError = errors.some((earlierError) => overlapsSpan(earlierError, error));
    if (changesAnswer(task, error) && !overlapsEarlierError) errors.push(error);
  }
  return { ...draft, errors };
}
