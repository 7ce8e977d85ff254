export type { ColorName, Tone } from './colors';
export * from './metrics';
export { createStylesHook, useTheme } from './theme';
export * from './typography';
