/** Covers keep their colours in both themes, and so does whatever is drawn over them. */
const IMAGE_COLORS = {
  onImage: '#FFFFFF',
  onImageAccent: '#FFD479',
  imageInk: '#14211F',
  saffron: '#F4B23E',
};

export const LIGHT_COLORS = {
  ...IMAGE_COLORS,
  background: '#FFFFFF',
  surface: '#F4F6F5',
  card: '#FFFFFF',
  border: '#E3E8E6',
  backdrop: '#000000',
  textPrimary: '#14211F',
  textSecondary: '#566562',
  primary: '#0B6E68',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E3F3F0',
  highlight: '#FFE7A3',
  accent: '#8A5A00',
  accentContainer: '#FFF3D6',
  error: '#B8432A',
  errorContainer: '#FCE9E3',
  success: '#1E7442',
  successContainer: '#E4F4E9',
  info: '#3B4C9E',
  infoContainer: '#E6EAFB',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

/** A hue that has both a foreground token and a `<tone>Container` background token. */
export type Tone = 'primary' | 'accent' | 'error' | 'success' | 'info';

export const DARK_COLORS: Colors = {
  ...IMAGE_COLORS,
  background: '#0E1514',
  surface: '#1C2725',
  card: '#17211F',
  border: '#2A3835',
  backdrop: '#000000',
  textPrimary: '#EEF3F1',
  textSecondary: '#A3B3AF',
  primary: '#63D1C3',
  onPrimary: '#06302C',
  primaryContainer: '#153431',
  highlight: '#574410',
  accent: '#F5C45E',
  accentContainer: '#33290F',
  error: '#FF9C82',
  errorContainer: '#3D211A',
  success: '#7AD69C',
  successContainer: '#16301F',
  info: '#AEBBF5',
  infoContainer: '#1F2645',
};
