import { normalizeQuotes } from '@mynah/shared';
import { tagWords } from '../../../../language/tagWords';
import type { Token } from './types';

/** Emoji and other symbols match no alternative, so they are skipped. */
const TOKEN_PATTERN = new RegExp(
  [
    /[$€£¥]?\d+(?:[.,:]\d+)*(?:%|(?:st|nd|rd|th|s)\b|(?:-[\p{L}\d]+)+)?/u,
    /(?:\p{L}\.){2,}|[ap]\.m\b|o'clock|(?:mrs?|ms|dr|st|mt|etc)\./u,
    /\p{L}+(?=n't\b)|n't\b|can(?=not\b)|(?<=\p{L})'(?:s|m|re|ve|ll|d)\b/u,
    /\p{L}[\p{L}\p{M}\d]*(?:-[\p{L}\p{M}\d]+)*/u,
    /[.!?…]+|[\p{P}+=<>]/u,
  ]
    .map((pattern) => pattern.source)
    .join('|'),
  'giu',
);
/** Emoticons, and a speaker's hesitations. */
const IGNORED_PATTERN =
  /[:;]-?[()DP]+(?!\p{L})|\^_?\^|(?:, )?(?<![\p{L}'-])(?:[Uu]h+|[Uu]m+|[Ee]rm?)(?![\p{L}'-]),?/gu;
const STEMS_BEFORE_NEGATION = new Map([
  ['ca', 'can'],
  ['wo', 'will'],
  ['sha', 'shall'],
]);

function normalizeToken(written: string, followingText: string): string {
  const text = written.toLowerCase().normalize();
  if (/^[.!?…]/.test(text)) return text.includes('?') ? '?' : '.';
  return /^n't/i.test(followingText) ? (STEMS_BEFORE_NEGATION.get(text) ?? text) : text;
}

/** Splits a sentence into linked tokens. Any run of final punctuation becomes "." or "?". */
export function tokenize(sentence: string): Token[] {
  const text = normalizeQuotes(sentence).replace(IGNORED_PATTERN, (match) => ' '.repeat(match.length));
  const tagsByOffset = new Map(tagWords(text).map(({ start, tag }) => [start, tag]));
  const hasLowerCase = /\p{Ll}/u.test(text);
  const tokens: Token[] = [];
  for (const { 0: written, index: start } of text.matchAll(TOKEN_PATTERN)) {
    const end = start + written.length;
    const previous = tokens.at(-1);
    const token: Token = {
      start,
      end,
      index: tokens.length,
      text: normalizeToken(written, text.slice(end)),
      isCapitalized: hasLowerCase && /\p{Lu}/u.test(written),
      tag: tagsByOffset.get(start) ?? 'X',
      previous,
      next: undefined,
    };
    if (previous) previous.next = token;
    tokens.push(token);
  }
  return tokens;
}
