import express, { Router } from 'express';
import { z } from 'zod';
import type { CoreDependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import { parseRequest } from '../../middleware/parseRequest';
import { createContentCache, getContentVersion } from '../catalog/contentCache';
import { handleUnsatisfiableRange } from './handleUnsatisfiableRange';
import { getMediaSubdirectory } from './mediaFiles';
import { isSignedAudioUrlValid } from './mediaUrls';
import { listFreeAudioFiles } from './queries';

/** Media files are named by the hash of their content. */
const IMMUTABLE = { immutable: true, maxAge: '1y' };

const audioQuerySchema = z.object({ expires: z.string().default(''), signature: z.string().optional() });

export function createMediaRouter({ config, database, clock }: CoreDependencies): Router {
  const router = Router();
  const root = getMediaSubdirectory(config.MEDIA_DIRECTORY, 'narration');
  const freeAudioCache = createContentCache<Set<string>>(1);

  async function isFreeAudio(audioFile: string): Promise<boolean> {
    const version = await getContentVersion(database);
    const freeAudioFiles = await freeAudioCache.getValue([version], () => listFreeAudioFiles(database));
    return freeAudioFiles.has(audioFile);
  }

  router.use(
    '/media/covers',
    express.static(getMediaSubdirectory(config.MEDIA_DIRECTORY, 'covers'), IMMUTABLE),
  );

  router.get('/media/narration/:audioFile', async (request, response) => {
    const { audioFile } = request.params;
    const { expires, signature } = parseRequest(audioQuerySchema, request.query);
    if (signature === undefined) {
      if (await isFreeAudio(audioFile)) return response.sendFile(audioFile, { root, ...IMMUTABLE });
      throw new ApiError('access_required', 'This audio requires a signed URL');
    }
    if (!isSignedAudioUrlValid(config.SERVER_SECRET, { audioFile, expires, signature }, clock.getNow())) {
      throw new ApiError('access_required', 'The audio URL is expired or invalid. Request the lesson again.');
    }
    response.sendFile(audioFile, { root, headers: { 'Cache-Control': 'private, max-age=3600, immutable' } });
  });

  return router.use(handleUnsatisfiableRange);
}
