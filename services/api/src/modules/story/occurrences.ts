import { findWordSpans, normalizeHeadword, normalizeQuotes, overlapsSpan, type Span } from '@mynah/shared';
import { escapeRegExp } from 'es-toolkit';
import { findPhraseSpans } from '../../language/findPhraseSpans';
import type { StoryWord } from './types';

/** No story can be written without these, and meeting one elsewhere says nothing about a blank. */
const UNAVOIDABLE_WORDS = new Set('a an and be he her his i in it of she the to you'.split(' '));

/**
 * Finds `word` in any form, also in a compound ("time" in "part-time") or, for a phrase, with words inside it.
 * Returns one item an occurrence: the spans of its contiguous parts.
 */
export function findOccurrences(text: string, { headword, forms }: StoryWord): Span[][] {
  const formsPattern = new RegExp(
    `(?<!\\w)(?:${[headword, ...forms].map(escapeRegExp).join('|')})(?!\\w)`,
    'gi',
  );
  const formSpans = Array.from(normalizeQuotes(text).matchAll(formsPattern), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
  const isFormSpan = (span: Span): boolean => formSpans.some((formSpan) => overlapsSpan(formSpan, span));
  const phraseOccurrences = headword.includes(' ') ? findPhraseSpans(text, headword) : [];
  return [
    ...formSpans.map((span) => [span]),
    ...phraseOccurrences.filter((spans) => !spans.some(isFormSpan)),
  ];
}

/** Returns the occurrences of `word` that fit one blank: whole words, and no separated phrase ("pick it up"). */
export function findBlankSpans(text: string, word: StoryWord): Span[] {
  const wordSpans = findWordSpans(text);
  return findOccurrences(text, word)
    .flatMap((spans) => (spans.length === 1 ? spans : []))
    .filter((span) => wordSpans.some(({ start }) => start === span.start))
    .filter((span) => wordSpans.some(({ end }) => end === span.end));
}

/** Returns those of `words` that can be read in `text` while its `blanks` are hidden. */
export function findRevealedWords(
  words: readonly StoryWord[],
  text: string,
  blanks: readonly Span[] = [],
): StoryWord[] {
  const isVisible = (span: Span): boolean => !blanks.some((blank) => overlapsSpan(blank, span));
  return words
    .filter(({ headword }) => !UNAVOIDABLE_WORDS.has(normalizeHeadword(headword)))
    .filter((word) => findOccurrences(text, word).some((spans) => spans.every(isVisible)));
}
