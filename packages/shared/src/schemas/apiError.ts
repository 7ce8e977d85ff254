import { z } from 'zod';

const apiErrorCodeSchema = z.enum([
  'invalid_request',
  'payload_too_large',
  'unauthorized',
  'access_required',
  'not_found',
  'rate_limited',
  'quota_exceeded',
  'code_invalid',
  'code_expired',
  'code_locked',
  'mail_unavailable',
  'audio_invalid',
  'audio_too_long',
  'audio_silent',
  'speech_unavailable',
  'transcription_unavailable',
  'story_unavailable',
  'purchase_invalid',
  'store_unavailable',
  'service_unavailable',
  'internal_error',
]);
export type ApiErrorCode = z.infer<typeof apiErrorCodeSchema>;

export const apiErrorResponseSchema = z.object({
  error: z.object({ code: apiErrorCodeSchema, message: z.string() }),
});
export type ApiErrorResponse = z.infer<typeof apiErrorResponseSchema>;
