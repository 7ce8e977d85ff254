import { writeFile } from 'node:fs/promises';
import { decodeAudioFile } from '../src/audio/codec';
import { convertToMs, convertToSampleCount, type Pcm } from '../src/audio/pcm';
import { runFfmpeg } from '../src/audio/runFfmpeg';
import { withTemporaryFile } from '../src/audio/withTemporaryFile';
import type { AudioRange, SpeechSynthesizer } from '../src/modules/speech/types';

const SAMPLE_RATE = 16_000;
const AUDIBLE_AMPLITUDE = 250;
const MIN_PAUSE_MS = 500;

export function createTone(durationMs: number, amplitude = 8000): Pcm {
  const length = convertToSampleCount(durationMs, SAMPLE_RATE);
  return {
    samples: Int16Array.from({ length }, (_, index) => amplitude * Math.sin(index / 6)),
    sampleRate: SAMPLE_RATE,
  };
}

/** Speaks a tone of 10 ms a character. */
export const toneSynthesizer: SpeechSynthesizer = {
  id: 'tone',
  getInputText: ({ text }) => text,
  synthesizeSpeech: async ({ text }) => createTone(text.length * 10),
};

/** Returns a WAV file as a stream carries it: its header holds no size. */
export function createStreamedWav(durationSeconds: number) {
  return runFfmpeg(['-f', 'lavfi', '-i', `sine=duration=${durationSeconds}`, '-f', 'wav', 'pipe:1']);
}

export function decodeAudio(encodedAudio: Buffer) {
  return withTemporaryFile(async (filePath) => {
    await writeFile(filePath, encodedAudio);
    return decodeAudioFile(filePath);
  });
}

/** Finds the sentences of a narration from its samples alone. */
export function findAudibleRanges({ samples, sampleRate }: Pcm) {
  const ranges: AudioRange[] = [];
  samples.forEach((sample, index) => {
    if (Math.abs(sample) < AUDIBLE_AMPLITUDE) return;
    const positionMs = convertToMs(index, sampleRate);
    const lastRange = ranges.at(-1);
    if (lastRange && positionMs - lastRange.audioEndMs < MIN_PAUSE_MS) lastRange.audioEndMs = positionMs;
    else ranges.push({ audioStartMs: positionMs, audioEndMs: positionMs });
  });
  return ranges;
}
