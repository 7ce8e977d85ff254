// Hermes has no Intl.PluralRules, and without it i18next picks wrong plural forms.
import 'intl-pluralrules';
import type { NativeLanguage } from '@mynah/shared';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { selectNativeLanguage } from '@/domain/languages';
import { RESOURCES } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof RESOURCES.en;
  }
}

export function getPhoneLanguage(): NativeLanguage {
  return selectNativeLanguage(getLocales().map((locale) => locale.languageCode));
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: RESOURCES,
  lng: getPhoneLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});
