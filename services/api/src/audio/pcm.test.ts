import { expect, it } from 'vitest';
import { createTone } from '../../test/testAudio';
import { computeRms, computeWaveform, normalizeLoudness } from './pcm';

it('brings quiet and loud audio to one loudness', () => {
  const quietRms = computeRms(normalizeLoudness(createTone(500, 1000).samples));
  const loudRms = computeRms(normalizeLoudness(createTone(500, 30_000).samples));

  expect(quietRms / loudRms).toBeCloseTo(1);
});

it('does not clip a peak in quiet audio', () => {
  const samples = createTone(500, 100).samples.with(0, 20_000);

  expect(normalizeLoudness(samples)[0]).toBe(29_163);
});

it('draws a waveform that follows the loudness', () => {
  const samples = Int16Array.from([...createTone(1000, 8000).samples, ...createTone(1000, 2000).samples]);

  const waveform = computeWaveform(samples);

  expect([waveform[0], waveform.at(-1)]).toEqual([expect.closeTo(100, -0.5), 25]);
});

it('draws silence as zeros', () => {
  expect(new Set(computeWaveform(new Int16Array(10)))).toEqual(new Set([0]));
});
