import type { NativeLanguage } from '@mynah/shared';

export interface Device {
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
  colorScheme: 'light' | 'dark';
  textScale: number;
  /** The interface language. */
  language: NativeLanguage;
}

const DEFAULT_DEVICE: Device = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
  colorScheme: 'light',
  textScale: 1,
  language: 'en',
};

export const DEVICES = {
  light: DEFAULT_DEVICE,
  dark: { ...DEFAULT_DEVICE, colorScheme: 'dark' },
  small: { ...DEFAULT_DEVICE, viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  largeText: { ...DEFAULT_DEVICE, textScale: 1.5 },
  vi: { ...DEFAULT_DEVICE, language: 'vi' },
  pt: { ...DEFAULT_DEVICE, language: 'pt' },
  ja: { ...DEFAULT_DEVICE, language: 'ja' },
} satisfies Record<string, Device>;
