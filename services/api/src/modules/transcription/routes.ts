import { contentIdSchema, type TranscriptResponse } from '@mynah/shared';
import { Router } from 'express';
import { z } from 'zod';
import type { ApiDependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import { parseRequest } from '../../middleware/parseRequest';
import { requireLessonAccess } from '../billing/access';
import { getLessonPractice } from '../catalog/queries';
import { createQuotaLimiter } from '../generation/quotas';
import { parseAudioUpload } from './parseAudioUpload';
import { transcribeRecording } from './transcribeRecording';

const fieldsSchema = z.object({ lessonId: contentIdSchema.optional() });

export function createTranscriptionRouter(dependencies: ApiDependencies): Router {
  const { database, transcriber } = dependencies;
  const consumeQuota = createQuotaLimiter(dependencies, 'transcription');

  return Router().post('/transcribe', consumeQuota, parseAudioUpload, async (request, response) => {
    if (!request.file) throw new ApiError('invalid_request', 'audio: A multipart file is required');
    const { lessonId } = parseRequest(fieldsSchema, request.body);
    if (lessonId)
      await requireLessonAccess(dependencies, request, await getLessonPractice(database, lessonId));
    if (!transcriber) throw new ApiError('transcription_unavailable', 'TRANSCRIPTION_BASE_URL is not set');

    const text = await transcribeRecording(transcriber, request.file.buffer);
    response.json({ text } satisfies TranscriptResponse);
  });
}
