import { normalizeHeadword, type Sentence, sliceSpan } from '@mynah/shared';
import { normalizeWord } from './findSavedPhraseSpans';

export interface SavedWords {
  isSaved(headword: string): boolean;
  /** The saved headwords of more than one word. */
  phrases: readonly string[];
}

export function createSavedWords(headwords: readonly string[]): SavedWords {
  const keys = new Set(headwords.map(normalizeHeadword));
  return {
    isSaved: (headword) => keys.has(normalizeHeadword(headword)),
    phrases: headwords.filter((headword) => headword.includes(' ')),
  };
}

/** Returns the normalized first word of `headword`, by which saved words and phrases are indexed. */
export function getFirstWordKey(headword: string): string {
  const [firstWord = ''] = normalizeHeadword(headword).split(' ');
  return normalizeWord(firstWord);
}

/** Returns the `getFirstWordKey` of every headword that can be highlighted in `sentences`. */
export function listFirstWordKeys(sentences: readonly Sentence[]): string[] {
  const candidates = sentences.flatMap(({ text, tokens, phraseSpans }) => [
    ...tokens.flatMap((token) => [token.lemma, sliceSpan(text, token)]),
    ...phraseSpans.map(({ phrase }) => phrase),
  ]);
  return [...new Set(candidates.map(getFirstWordKey))];
}
