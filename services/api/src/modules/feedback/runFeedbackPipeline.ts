import { ApiError } from '../../errors';
import { describeFailure } from '../generation/generationError';
import { runWithTimeout } from '../generation/runWithTimeout';
import { applyVerification, type VerifiedFeedback } from './applyVerification';
import { sanitizeDraft } from './sanitizeDraft';
import type { FeedbackEngine, FeedbackTask } from './types';

interface PipelineOptions {
  /** Called when the generator or verifier fails. `reason` holds no learner text. */
  onFailure?: (reason: string) => void;
}

/**
 * Generates feedback, verifies it, and returns the confirmed part. Returns null when the verifier is unsure or
 * either call fails. Only an `ApiError`, such as an exhausted model call budget, is thrown.
 */
export async function runFeedbackPipeline(
  { generator, verifier }: FeedbackEngine,
  task: FeedbackTask,
  { onFailure }: PipelineOptions = {},
): Promise<VerifiedFeedback | null> {
  const hasLatinLetter = /[a-z]/i.test(task.input);
  if (!hasLatinLetter) return null;
  try {
    const rawDraft = await runWithTimeout((signal) => generator.generateFeedback(task, signal));
    const draft = sanitizeDraft(task, rawDraft);
    const verification = await runWithTimeout((signal) => verifier.verifyFeedback(task, draft, signal));
    return applyVerification(task, draft, verification);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    onFailure?.(describeFailure(error));
    return null;
  }
}
