import { WAVEFORM_BAR_COUNT } from '@mynah/shared';

/** Mono, signed 16-bit audio. */
export interface Pcm {
  samples: Int16Array;
  sampleRate: number;
}

const MAX_AMPLITUDE = 32_767;
/** -20 dBFS, with peaks no higher than -1 dBFS. */
const TARGET_RMS = 0.1 * MAX_AMPLITUDE;
const PEAK_LIMIT = 0.89 * MAX_AMPLITUDE;
/** Samples more than 40 dB below the peak count as silence. */
const SILENCE_RATIO = 0.01;
/** Kept around speech, so that a soft consonant is not clipped. */
const SILENCE_MARGIN_MS = 10;

/** Reads little-endian samples. The copy gives them the alignment that `Int16Array` requires. */
export function parsePcm(bytes: Uint8Array, sampleRate: number): Pcm {
  return { samples: new Int16Array(new Uint8Array(bytes).buffer), sampleRate };
}

export function convertToSampleCount(durationMs: number, sampleRate: number): number {
  return Math.round((durationMs * sampleRate) / 1000);
}

export function convertToMs(sampleCount: number, sampleRate: number): number {
  return Math.round((sampleCount * 1000) / sampleRate);
}

// The loops below run on the event loop, over millions of samples. Array callbacks are several times slower.

export function computeRms(samples: Int16Array): number {
  let sumOfSquares = 0;
  for (let index = 0; index < samples.length; index++) {
    const sample = samples[index] ?? 0;
    sumOfSquares += sample * sample;
  }
  return Math.sqrt(sumOfSquares / Math.max(samples.length, 1));
}

function computePeak(samples: Int16Array): number {
  let peak = 0;
  for (let index = 0; index < samples.length; index++) peak = Math.max(peak, Math.abs(samples[index] ?? 0));
  return peak;
}

/** Removes leading and trailing silence. */
export function trimSilence({ samples, sampleRate }: Pcm): Int16Array {
  const threshold = computePeak(samples) * SILENCE_RATIO;
  const isAudible = (sample: number): boolean => Math.abs(sample) >= threshold;
  const margin = convertToSampleCount(SILENCE_MARGIN_MS, sampleRate);
  const startIndex = Math.max(samples.findIndex(isAudible) - margin, 0);
  return samples.subarray(startIndex, samples.findLastIndex(isAudible) + margin);
}

/** Scales `samples` to one loudness, so that voices, sentences and lessons match. Never clips. */
export function normalizeLoudness(samples: Int16Array): Int16Array {
  const peak = computePeak(samples);
  if (peak === 0) return samples;
  const gain = Math.min(TARGET_RMS / computeRms(samples), PEAK_LIMIT / peak);
  const scaledSamples = new Int16Array(samples.length);
  for (let index = 0; index < samples.length; index++) {
    scaledSamples[index] = Math.round((samples[index] ?? 0) * gain);
  }
  return scaledSamples;
}

/** Returns the loudness of `WAVEFORM_BAR_COUNT` equal slices, where the loudest is 100. */
export function computeWaveform(samples: Int16Array): number[] {
  const sliceLength = samples.length / WAVEFORM_BAR_COUNT;
  const levels = Array.from({ length: WAVEFORM_BAR_COUNT }, (_, index) =>
    computeRms(samples.subarray(index * sliceLength, (index + 1) * sliceLength)),
  );
  const maxLevel = Math.max(...levels, 1);
  return levels.map((level) => Math.round((100 * level) / maxLevel));
}
