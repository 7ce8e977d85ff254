import { NATIVE_LANGUAGES, type NativeLanguage } from '@mynah/shared';

/** Each language's name in that language. */
export const ENDONYMS: Record<NativeLanguage, string> = {
  vi: 'Tiếng Việt',
  es: 'Español',
  pt: 'Português',
  zh: '简体中文',
  ja: '日本語',
  ko: '한국어',
  en: 'English',
};

/** Returns the first supported language among the phone's ISO 639-1 `languageCodes`, else English. */
export function selectNativeLanguage(languageCodes: readonly (string | null)[]): NativeLanguage {
  const isSupported = (code: string | null): code is NativeLanguage =>
    NATIVE_LANGUAGES.some((language) => language === code);
  return languageCodes.find(isSupported) ?? 'en';
}

export function selectInterfaceLanguage(
  nativeLanguage: NativeLanguage,
  isInterfaceEnglish: boolean,
): NativeLanguage {
  return isInterfaceEnglish ? 'en' : nativeLanguage;
}
