import { WAVEFORM_BAR_COUNT } from '@mynah/shared';
import { computeLiveLevels, computeWaveform, isSilent } from './levels';

describe('isSilent', () => {
  it.each([
    ['no samples', [], true],
    ['background noise', [-60, -55, -58, -62], true],
    ['one tap on the screen', [-60, -10, -60, -60], true],
    ['a short, quiet word', [-60, -42, -40, -45], false],
  ])('classifies %s', (_title, decibelSamples, expected) => {
    expect(isSilent(decibelSamples)).toBe(expected);
  });
});

describe('computeWaveform', () => {
  it('scales amplitudes to the loudest slice', () => {
    const waveform = computeWaveform([...Array(100).fill(-10), ...Array(100).fill(-30)]);

    expect([waveform[0], waveform.at(-1)]).toEqual([100, 10]);
  });

  it('fills every bar from fewer samples than bars', () => {
    expect(computeWaveform([-20, -20, -20])).toEqual(Array(WAVEFORM_BAR_COUNT).fill(100));
  });

  it('is flat for samples without a level', () => {
    expect(computeWaveform([-Infinity, -Infinity])).toEqual(Array(WAVEFORM_BAR_COUNT).fill(0));
  });
});

describe('computeLiveLevels', () => {
  it.each([[[-2, -22]], [[-20, -40]]])('scales %j to the loudest sample', (decibelSamples) => {
    expect(computeLiveLevels(decibelSamples)).toEqual([100, 10]);
  });

  it('keeps background noise flat', () => {
    expect(computeLiveLevels([-64, -Infinity])).toEqual([1, 0]);
  });
});
