import type { GameWord } from '@/domain/games/GameWord';
import { useTranslationLanguage } from '@/hooks/useProfile';

/** Returns a function that gives a word's translation, or null if it has none or none may be shown. */
export function useTranslateWord(): (word: GameWord) => string | null {
  const language = useTranslationLanguage();
  return ({ sense }) => (language && sense.translations[language]) || null;
}
