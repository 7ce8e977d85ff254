import { ApiError } from '../../src/errors';
import type { Transcriber } from '../../src/modules/transcription/types';

const SAMPLE_TRANSCRIPT =
  "I usually get up at seven. Yesterday I go to a café with my sister. She don't like coffee. The cake was very good.";

/** Returns a sample learner answer for any recording. While disabled, it answers like an unset endpoint. */
export function createFakeTranscriber(isEnabled: () => boolean): Transcriber {
  return {
    async transcribeAudio() {
      if (!isEnabled()) throw new ApiError('transcription_unavailable', 'The sample transcript is disabled');
      return SAMPLE_TRANSCRIPT;
    },
  };
}
