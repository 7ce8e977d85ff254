import { writeFile } from 'node:fs/promises';
import { APIError } from 'openai';
import { decodeAudioFile } from '../../audio/codec';
import { withTemporaryFile } from '../../audio/withTemporaryFile';
import type { ModelEndpoint } from '../../config/parseEnvironment';
import { OperatorError } from '../../errors';
import type { SpeechSynthesizer, Utterance, Voice } from '../../modules/speech/types';
import { createOpenAiClient } from '../model/createOpenAiClient';

const TIMEOUT_MS = 30_000;

/** Synthesizes through an OpenAI-compatible `/audio/speech` endpoint. `voiceNames` are the endpoint's own. */
export function createEndpointSynthesizer(
  endpoint: ModelEndpoint,
  voiceNames: Record<Voice, string>,
): SpeechSynthesizer {
  const client = createOpenAiClient(endpoint);

  async function requestWav({ text, voice }: Utterance): Promise<Buffer> {
    const response = await client.audio.speech.create(
      { model: endpoint.model, input: text, voice: voiceNames[voice], response_format: 'wav' },
      { signal: AbortSignal.timeout(TIMEOUT_MS) },
    );
    return Buffer.from(await response.arrayBuffer());
  }

  return {
    id: JSON.stringify(['endpoint', endpoint.model, voiceNames]),
    getInputText: ({ text }) => text,
    async synthesizeSpeech(utterance) {
      const wav = await requestWav(utterance).catch((error: Error) => {
        // The endpoint's own message can repeat the text, which can be a learner's.
        const reason = error instanceof APIError && error.status ? `HTTP ${error.status}` : error.message;
        throw new OperatorError(`The request to TTS_BASE_URL failed (${reason})`);
      });
      return withTemporaryFile(async (wavPath) => {
        await writeFile(wavPath, wav);
        return decodeAudioFile(wavPath);
      });
    },
  };
}
