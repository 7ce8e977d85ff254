import { Appearance } from 'react-native';
import type { SystemTheme } from '@/services/SystemTheme';

export const nativeSystemTheme: SystemTheme = {
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
