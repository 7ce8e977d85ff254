import { type ColorName, DARK_COLORS, LIGHT_COLORS } from './colors';

const TONES = ['primary', 'accent', 'error', 'success', 'info'] as const;
const PAGE_BACKGROUNDS = ['background', 'surface', 'card'] as const;
const TEXT_COLORS = ['textPrimary', 'textSecondary'] as const;

const TEXT_PAIRS = [
  ...PAGE_BACKGROUNDS.flatMap((background) => [...TEXT_COLORS, ...TONES].map((text) => [text, background])),
  ...TONES.flatMap((tone) => [...TEXT_COLORS, tone].map((text) => [text, `${tone}Container`])),
  ['onPrimary', 'primary'],
  ['textPrimary', 'highlight'],
  ['primary', 'highlight'],
  ['imageInk', 'onImage'],
] as [ColorName, ColorName][];

function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  it.each(TEXT_PAIRS)('shows %s on %s with a contrast of at least 4.5', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
