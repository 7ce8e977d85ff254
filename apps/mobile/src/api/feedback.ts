import { type Feedback, type FeedbackRequest, feedbackResponseSchema } from '@mynah/shared';
import type { ApiClient } from './apiClient';

/** The API makes two model calls of up to 15 s each. */
const FEEDBACK_TIMEOUT_MS = 35_000;

/** Returns null when the API could not verify any feedback. */
export async function fetchFeedback(
  api: ApiClient,
  request: FeedbackRequest,
  signal: AbortSignal,
): Promise<Feedback | null> {
  const { feedback } = await api.request({
    method: 'POST',
    url: '/feedback',
    data: request,
    schema: feedbackResponseSchema,
    requires: 'installation',
    timeout: FEEDBACK_TIMEOUT_MS,
    signal,
  });
  return feedback;
}
