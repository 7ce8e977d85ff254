import { type DictEntry, findWordSpans, normalizeHeadword, sliceSpan, type Span } from '@mynah/shared';

export const POSSESSIVES = new Set(['my', 'your', 'his', 'her', 'its', 'our', 'their', "one's", "someone's"]);

/** Returns the normalized words of `text`. */
export function listWords(text: string): string[] {
  return findWordSpans(text).map((span) => normalizeHeadword(sliceSpan(text, span)));
}

/** Within a phrase, any possessive matches any other: "takes her time" is a form of "take my time". */
function startsWithForm(words: readonly string[], formWords: readonly string[]): boolean {
  return formWords.every((formWord, index) => {
    const word = words[index] ?? '';
    return word === formWord || (index > 0 && POSSESSIVES.has(word) && POSSESSIVES.has(formWord));
  });
}

/** Returns each whole-word, contiguous occurrence in `text` of the entry's headword or one of its forms. */
export function findEntrySpans(text: string, entry: Pick<DictEntry, 'headword' | 'forms'>): Span[] {
  const forms = [entry.headword, ...entry.forms].map(listWords).filter((formWords) => formWords.length > 0);
  const wordSpans = findWordSpans(text);
  const words = listWords(text);
  const spans: Span[] = [];
  wordSpans.forEach(({ start }, index) => {
    const form = forms.find((formWords) => startsWithForm(words.slice(index), formWords));
    const lastWordSpan = form && wordSpans[index + form.length - 1];
    if (lastWordSpan && start >= (spans.at(-1)?.end ?? 0)) spans.push({ start, end: lastWordSpan.end });
  });
  return spans;
}
