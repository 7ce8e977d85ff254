import { readFile, writeFile } from 'node:fs/promises';
import { parsePcm, type Pcm } from '../../audio/pcm';
import { runFfmpeg } from '../../audio/runFfmpeg';
import { MissingProgramError } from '../../audio/runProgram';
import { withTemporaryFile } from '../../audio/withTemporaryFile';
import { ApiError } from '../../errors';

const SAMPLE_RATE = 16_000;
const DECODING_TIMEOUT_MS = 15_000;

/** Without these, an upload that is a playlist would make ffmpeg open other files or URLs. */
const INPUT_RESTRICTIONS =
  '-protocol_whitelist file -format_whitelist m4a,webm -codec_whitelist aac,opus'.split(' ');

interface DecodedRecording {
  wav: Buffer;
  pcm: Pcm;
}

function rethrowDecodingError(error: unknown): never {
  if (error instanceof MissingProgramError) throw new ApiError('transcription_unavailable', error.message);
  throw new ApiError('audio_invalid', 'audio: Must be an M4A (AAC) or WebM (Opus) recording');
}

function decodeFile(inputPath: string, maxSeconds: number): Promise<DecodedRecording> {
  const outputOptions = `-map 0:a:0 -map_metadata -1 -ac 1 -ar ${SAMPLE_RATE} -t ${maxSeconds}`.split(' ');
  return withTemporaryFile(async (wavPath) => {
    const wavOutput = [...outputOptions, '-f', 'wav', wavPath];
    const pcmOutput = [...outputOptions, '-f', 's16le', 'pipe:1'];
    const pcmBytes = await runFfmpeg([...INPUT_RESTRICTIONS, '-i', inputPath, ...wavOutput, ...pcmOutput], {
      signal: AbortSignal.timeout(DECODING_TIMEOUT_MS),
    }).catch(rethrowDecodingError);
    return { wav: await readFile(wavPath), pcm: parsePcm(pcmBytes, SAMPLE_RATE) };
  });
}

/** Decodes the first `maxSeconds` of an uploaded recording to mono, without its metadata. Leaves no file. */
export function decodeRecording(recording: Buffer, maxSeconds: number): Promise<DecodedRecording> {
  // A phone writes an M4A file's index last, so ffmpeg needs a seekable file rather than a pipe.
  return withTemporaryFile(async (inputPath) => {
    await writeFile(inputPath, recording);
    return decodeFile(inputPath, maxSeconds);
  });
}
