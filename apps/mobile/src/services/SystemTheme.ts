export interface SystemTheme {
  /** Sets the appearance of what the system draws for the app: dialogs, scroll indicators, the navigation bar. */
  setAppearance(appearance: 'system' | 'light' | 'dark'): void;
}
