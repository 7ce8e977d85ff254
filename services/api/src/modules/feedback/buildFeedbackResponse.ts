import type { FeedbackResponse } from '@mynah/shared';
import { createSpeechUrl } from '../speech/speechUrl';
import type { VerifiedFeedback } from './applyVerification';

/** Adds the audio URLs. `feedback` is null when nothing was verified. */
export function buildFeedbackResponse(
  feedback: VerifiedFeedback | null,
  serverSecret: string,
): FeedbackResponse {
  if (!feedback) return { verified: false, feedback: null };
  const errors = feedback.errors.map((error) => ({
    ...error,
    exampleAudioUrl: createSpeechUrl(serverSecret, error.example),
  }));
  const upgrade = feedback.upgrade && {
    ...feedback.upgrade,
    audioUrl: createSpeechUrl(serverSecret, feedback.upgrade.improved),
  };
  return { verified: true, feedback: { ...feedback, errors, upgrade } };
}
