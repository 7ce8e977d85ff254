import { readFile } from 'node:fs/promises';
import { parsePcm, type Pcm } from './pcm';
import { runFfmpeg } from './runFfmpeg';
import type { ProgramOptions } from './runProgram';
import { withTemporaryFile } from './withTemporaryFile';

/** At this rate AAC's 1,024 priming samples last 43 ms, even in a player that does not skip them. */
const SAMPLE_RATE = 24_000;

function createPcmArguments(sampleRate: number): string[] {
  return ['-f', 's16le', '-ac', '1', '-ar', String(sampleRate)];
}

/** Decodes the audio file at `filePath`, in any format that ffmpeg reads. */
export async function decodeAudioFile(filePath: string, options?: ProgramOptions): Promise<Pcm> {
  const ffmpegArguments = ['-i', `file:${filePath}`, ...createPcmArguments(SAMPLE_RATE), 'pipe:1'];
  return parsePcm(await runFfmpeg(ffmpegArguments, options), SAMPLE_RATE);
}

/**
 * Encodes AAC in an M4A container. Its sample table gives iOS, Android and Chromium exact seeks, which
 * MP3 does not, and `faststart` puts that table first so that playback can stream.
 */
export function encodeAudio({ samples, sampleRate }: Pcm, options?: ProgramOptions): Promise<Buffer> {
  const input = new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength);
  const inputArguments = [...createPcmArguments(sampleRate), '-i', 'pipe:0'];
  const codecArguments = ['-c:a', 'aac', '-aac_coder', 'fast', '-b:a', '48k', '-ar', String(SAMPLE_RATE)];
  return withTemporaryFile(async (outputPath) => {
    const outputArguments = ['-movflags', '+faststart', '-f', 'ipod', outputPath];
    await runFfmpeg([...inputArguments, ...codecArguments, ...outputArguments], { ...options, input });
    return readFile(outputPath);
  });
}
