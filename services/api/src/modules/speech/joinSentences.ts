import { convertToMs, convertToSampleCount, normalizeLoudness, type Pcm, trimSilence } from '../../audio/pcm';
import type { AudioRange } from './types';

/** Silence at both ends, which wireless headphones need in order to wake. */
const PADDING_MS = 120;
const SENTENCE_PAUSE_MS = 600;

export interface TimedAudio extends Pcm {
  /** One range a sentence. */
  ranges: AudioRange[];
}

/**
 * Joins sentences at one loudness, with even pauses. Ranges are counted in samples, so they do not drift
 * as they would if sentences were encoded separately.
 */
export function joinSentences(sentences: readonly Pcm[]): TimedAudio {
  const sampleRate = sentences[0]?.sampleRate;
  if (!sampleRate) throw new RangeError('sentences must not be empty');
  const padding = convertToSampleCount(PADDING_MS, sampleRate);
  const pause = convertToSampleCount(SENTENCE_PAUSE_MS, sampleRate);
  const clips = sentences.map((sentence) => normalizeLoudness(trimSilence(sentence)));

  const speechLength = clips.reduce((length, clip) => length + clip.length, 0);
  const samples = new Int16Array(speechLength + (clips.length - 1) * pause + 2 * padding);
  const ranges: AudioRange[] = [];
  let offset = padding;
  for (const clip of clips) {
    samples.set(clip, offset);
    ranges.push({
      audioStartMs: convertToMs(offset, sampleRate),
      audioEndMs: convertToMs(offset + clip.length, sampleRate),
    });
    offset += clip.length + pause;
  }
  return { samples, sampleRate, ranges };
}
