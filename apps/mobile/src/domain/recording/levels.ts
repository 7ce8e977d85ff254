import { WAVEFORM_BAR_COUNT } from '@mynah/shared';

export const SAMPLE_INTERVAL_MS = 50;

/** Below the API's threshold, so that the phone never discards speech that the API would transcribe. */
const AUDIBLE_DECIBELS = -50;
/** The lowest level that can fill a live bar, so that background noise stays flat. */
const MIN_FULL_SCALE_DECIBELS = -24;
/** Longer than a tap on the screen, shorter than a spoken "yes". */
const MIN_AUDIBLE_MS = 150;

/**
 * Maps samples in dBFS to bar heights from 0 to 100, relative to the loudest. A fixed scale would not suit
 * both platforms: iOS meters the average power, and Android the peak.
 */
export function computeLiveLevels(decibelSamples: readonly number[]): number[] {
  const fullScaleDecibels = Math.max(...decibelSamples, MIN_FULL_SCALE_DECIBELS);
  return decibelSamples.map((decibels) => Math.round(100 * 10 ** ((decibels - fullScaleDecibels) / 20)));
}

export function isSilent(decibelSamples: readonly number[]): boolean {
  const audibleSamples = decibelSamples.filter((decibels) => decibels > AUDIBLE_DECIBELS);
  return audibleSamples.length * SAMPLE_INTERVAL_MS < MIN_AUDIBLE_MS;
}

/** Returns the RMS amplitude of equal slices, relative to the loudest, as the API does for narration. */
export function computeWaveform(decibelSamples: readonly number[]): number[] {
  const powers = decibelSamples.map((decibels) => 10 ** (decibels / 10));
  const getOffset = (barIndex: number): number => Math.floor((barIndex * powers.length) / WAVEFORM_BAR_COUNT);
  const amplitudes = Array.from({ length: WAVEFORM_BAR_COUNT }, (_, barIndex) => {
    const start = getOffset(barIndex);
    const slice = powers.slice(start, Math.max(getOffset(barIndex + 1), start + 1));
    return Math.sqrt(slice.reduce((sum, power) => sum + power / slice.length, 0));
  });
  const maxAmplitude = Math.max(...amplitudes, Number.EPSILON);
  return amplitudes.map((amplitude) => Math.round((100 * amplitude) / maxAmplitude));
}
