import { selectInterfaceLanguage } from '@/domain/languages';
import { getPhoneLanguage, i18n } from '@/locales/i18n';
import type { CoreRuntime } from './coreRuntime';

/** Keeps the interface in the native language, or in English if the learner prefers that. */
export function bindInterfaceLanguage({ profileStore, preferenceStore }: CoreRuntime): void {
  function applyLanguage(): void {
    const nativeLanguage = profileStore.getState()?.nativeLang ?? getPhoneLanguage();
    const language = selectInterfaceLanguage(nativeLanguage, preferenceStore.getState().isInterfaceEnglish);
    if (language !== i18n.language) void i18n.changeLanguage(language);
  }

  applyLanguage();
  profileStore.subscribe(applyLanguage);
  preferenceStore.subscribe(applyLanguage);
}
