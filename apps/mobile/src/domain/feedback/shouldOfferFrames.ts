import { countWords } from '@mynah/shared';
import type { Attempt } from './Attempt';

const MIN_WORD_COUNT = 5;
const STRUGGLING_ERROR_COUNT = 3;

function hasManyErrors(attempt: Attempt | undefined): boolean {
  return (attempt?.feedback?.errors.length ?? 0) >= STRUGGLING_ERROR_COUNT;
}

/**
 * Tells whether the speaking `attempt` was very short, or the second verified one in a row with many errors.
 * `history` holds the exercise's attempts, newest first, and may include `attempt`.
 */
export function shouldOfferFrames(attempt: Attempt, history: readonly Attempt[]): boolean {
  if (countWords(attempt.input) < MIN_WORD_COUNT) return true;
  const previousAttempt = history.find(({ id, verified }) => verified && id !== attempt.id);
  return hasManyErrors(attempt) && hasManyErrors(previousAttempt);
}
