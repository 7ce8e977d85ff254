import { countWords, MAX_RECORDING_SECONDS, MAX_TRANSCRIPT_LENGTH } from '@mynah/shared';
import { ApiError } from '../../errors';
import { convertFailure } from '../generation/generationError';
import { runWithTimeout } from '../generation/runWithTimeout';
import { decodeRecording } from './decodeRecording';
import { isSilent } from './isSilent';
import type { Transcriber } from './types';

/** A recorder stops slightly after its limit. */
const MAX_ACCEPTED_SECONDS = MAX_RECORDING_SECONDS + 2;

/** Checks an uploaded recording and returns its whole transcript. */
export async function transcribeRecording(transcriber: Transcriber, recording: Buffer): Promise<string> {
  const { wav, pcm } = await decodeRecording(recording, MAX_ACCEPTED_SECONDS + 1);
  if (pcm.samples.length > MAX_ACCEPTED_SECONDS * pcm.sampleRate) {
    throw new ApiError('audio_too_long', `audio: Must be at most ${MAX_RECORDING_SECONDS} seconds long`);
  }
  // Recognizers invent text for silence.
  if (isSilent(pcm)) throw new ApiError('audio_silent', 'audio: The recording is silent');

  const transcript = await runWithTimeout((signal) => transcriber.transcribeAudio(wav, signal)).catch(
    (error: unknown) => {
      throw convertFailure(error, 'transcription_unavailable');
    },
  );
  const text = transcript.replace(/\s+/g, ' ').trim();
  if (countWords(text) === 0) throw new ApiError('audio_silent', 'audio: The recording holds no speech');
  if (text.length > MAX_TRANSCRIPT_LENGTH) {
    throw new ApiError(
      'transcription_unavailable',
      `The transcript's length (${text.length}) exceeds ${MAX_TRANSCRIPT_LENGTH} characters`,
    );
  }
  return text;
}
