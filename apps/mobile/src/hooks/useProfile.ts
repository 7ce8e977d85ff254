import type { Profile, TranslationLanguage } from '@mynah/shared';
import { useStore } from 'zustand';
import { useRuntime } from './useRuntime';

export function useProfile(): Profile {
  const profile = useStore(useRuntime().profileStore);
  if (!profile) throw new Error('useProfile must be called after onboarding has created the profile');
  return profile;
}

/** Returns the language of dictionary translations, or null when none may be shown. */
export function useTranslationLanguage(): TranslationLanguage | null {
  const { nativeLang, englishOnly } = useProfile();
  return englishOnly || nativeLang === 'en' ? null : nativeLang;
}
