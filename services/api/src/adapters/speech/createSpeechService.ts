import { z } from 'zod';
import type { StorageConfig } from '../../config/config';
import { type Environment, parseEnvironment, parseModelEndpoint } from '../../config/parseEnvironment';
import { createCachingSpeechService } from '../../modules/speech/createCachingSpeechService';
import type { SpeechService, SpeechSynthesizer } from '../../modules/speech/types';
import { createEndpointSynthesizer } from './createEndpointSynthesizer';
import { createFliteSynthesizer } from './createFliteSynthesizer';

const voiceConfigSchema = z.object({
  TTS_FEMALE_VOICE: z.string().default('nova'),
  TTS_MALE_VOICE: z.string().default('onyx'),
});

function createSynthesizer(environment: Environment, isLowPriority: boolean): SpeechSynthesizer {
  const endpoint = parseModelEndpoint('TTS', environment);
  if (!endpoint) return createFliteSynthesizer({ isLowPriority });
  const { TTS_FEMALE_VOICE, TTS_MALE_VOICE } = parseEnvironment(voiceConfigSchema, environment);
  return createEndpointSynthesizer(endpoint, { female: TTS_FEMALE_VOICE, male: TTS_MALE_VOICE });
}

/** Synthesizes at `TTS_BASE_URL` if it is set, and otherwise with Flite. */
export function createSpeechService(
  environment: Environment,
  { MEDIA_DIRECTORY }: Pick<StorageConfig, 'MEDIA_DIRECTORY'>,
  { isLowPriority = false } = {},
): SpeechService {
  return createCachingSpeechService(createSynthesizer(environment, isLowPriority), MEDIA_DIRECTORY, {
    isLowPriority,
  });
}
