export const GUTTER = 20;
export const MIN_TARGET_SIZE = 44;
export const BUTTON_HEIGHT = 52;

export const RADII = { tile: 12, button: 16, card: 20, hero: 24, sheet: 28, pill: 999 };

export const DURATIONS_MS = { fast: 150, normal: 250 };

export const SHADOWS = {
  raised: '0 4px 16px rgba(14, 21, 20, 0.10)',
  bottomBar: '0 -6px 18px rgba(14, 21, 20, 0.06)',
};
