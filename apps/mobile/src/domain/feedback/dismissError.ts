import {
  applyCorrections,
  type Feedback,
  type FeedbackError,
  findWordSpans,
  overlapsSpan,
  type Span,
} from '@mynah/shared';
import { listWords } from '../dictionary/findEntrySpans';

/** Cuts the context of `error` at the last whole word before `dismissedSpan`, or the first after it. */
function narrowContext(input: string, error: FeedbackError, dismissedSpan: Span): Span {
  const { context } = error;
  if (!overlapsSpan(context, dismissedSpan)) return context;
  const words = findWordSpans(input);
  if (dismissedSpan.start >= error.end) {
    const lastWord = words.findLast(({ end }) => end <= dismissedSpan.start);
    return { ...context, end: Math.max(lastWord?.end ?? error.end, error.end) };
  }
  const firstWord = words.find(({ start }) => start >= dismissedSpan.end);
  return { ...context, start: Math.min(firstWord?.start ?? error.start, error.start) };
}

/**
 * Removes an error that the learner says is wrong, and whatever was verified only with its correction
 * applied: that part of the other errors' contexts, and an upgrade of its sentence.
 */
export function dismissError(input: string, feedback: Feedback, dismissedSpan: Span): Feedback {
  const errors = feedback.errors
    .filter(({ start }) => start !== dismissedSpan.start)
    .map((error) => ({ ...error, context: narrowContext(input, error, dismissedSpan) }));

  const joinWords = (text: string): string => ` ${listWords(text).join(' ')} `;
  const { upgrade } = feedback;
  const isUpgradeKept =
    upgrade !== null && joinWords(applyCorrections(input, errors)).includes(joinWords(upgrade.original));
  return { ...feedback, errors, upgrade: isUpgradeKept ? upgrade : null };
}
