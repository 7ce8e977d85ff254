import { Router } from 'express';
import { z } from 'zod';
import type { ApiDependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import { parseRequest } from '../../middleware/parseRequest';
import { handleUnsatisfiableRange } from '../media/handleUnsatisfiableRange';
import { getMediaSubdirectory } from '../media/mediaFiles';
import { decodeSpeechText } from './speechUrl';

/** Not immutable: the URL stays the same when the operator changes the synthesizer. */
const CACHE_CONTROL = 'private, max-age=2592000';

const speechQuerySchema = z.object({ text: z.string() });

export function createSpeechRouter({ config, speech }: Pick<ApiDependencies, 'config' | 'speech'>): Router {
  const root = getMediaSubdirectory(config.MEDIA_DIRECTORY, 'speech');

  const router = Router().get('/speech/:signature.m4a', async (request, response) => {
    const query = parseRequest(speechQuerySchema, request.query);
    const speechText = decodeSpeechText(config.SERVER_SECRET, query.text, request.params.signature);
    if (!speechText) throw new ApiError('access_required', 'The signature does not match text');

    const fileName = await speech.createSpeechFile(speechText).catch((cause: unknown) => {
      throw new ApiError('speech_unavailable', 'Speech synthesis failed', { cause });
    });
    response.sendFile(fileName, { root, headers: { 'Cache-Control': CACHE_CONTROL } });
  });
  return router.use(handleUnsatisfiableRange);
}
