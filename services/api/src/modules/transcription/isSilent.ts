import { computeRms, convertToSampleCount, type Pcm } from '../../audio/pcm';

const WINDOW_MS = 20;
/** -45 dBFS: above the noise of a quiet room, below soft speech. */
const AUDIBLE_RMS = 32_768 * 10 ** (-45 / 20);
/** Longer than a tap on the microphone, shorter than a spoken "yes". */
const MIN_AUDIBLE_MS = 160;

export function isSilent({ samples, sampleRate }: Pcm): boolean {
  const windowLength = convertToSampleCount(WINDOW_MS, sampleRate);
  let audibleMs = 0;
  for (let start = 0; start < samples.length; start += windowLength) {
    if (computeRms(samples.subarray(start, start + windowLength)) >= AUDIBLE_RMS) audibleMs += WINDOW_MS;
    if (audibleMs >= MIN_AUDIBLE_MS) return false;
  }
  return true;
}
