import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet once per theme, and returns a hook that selects the current one. */
export function createStylesHook<T extends StyleSheet.NamedStyles<T>>(
  createStyles: (theme: Theme) => T,
): () => T {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(createStyles(DARK_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
