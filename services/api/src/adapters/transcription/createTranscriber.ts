import { toFile } from 'openai';
import { z } from 'zod';
import { type Environment, parseModelEndpoint } from '../../config/parseEnvironment';
import type { CoreDependencies } from '../../dependencies';
import { GenerationError } from '../../modules/generation/generationError';
import { consumeModelCallBudget } from '../../modules/generation/quotas';
import type { Transcriber } from '../../modules/transcription/types';
import { createOpenAiClient } from '../model/createOpenAiClient';
import { rethrowEndpointError } from '../model/rethrowEndpointError';

const transcriptionSchema = z.object({ text: z.string() });

/** Returns the transcriber at `TRANSCRIPTION_BASE_URL`, or null when it is unset. */
export function createTranscriber(environment: Environment, core: CoreDependencies): Transcriber | null {
  const endpoint = parseModelEndpoint('TRANSCRIPTION', environment);
  if (!endpoint) return null;
  const client = createOpenAiClient(endpoint);
  return {
    async transcribeAudio(wav, signal) {
      await consumeModelCallBudget(core);
      const file = await toFile(wav, 'answer.wav', { type: 'audio/wav' });
      // No `prompt`: recognizers echo it, which would credit the learner with the target phrases.
      const transcription = await client.audio.transcriptions
        .create({ file, model: endpoint.model, language: 'en', response_format: 'json' }, { signal })
        .catch(rethrowEndpointError);
      const result = transcriptionSchema.safeParse(transcription);
      if (!result.success) throw new GenerationError('The response has no "text" field');
      return result.data.text;
    },
  };
}
