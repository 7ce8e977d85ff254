import type { Token } from './types';

/** Returns true if the text of a token or word matches `pattern`, and false if there is none. */
export function matchesText(item: { text: string } | undefined, pattern: RegExp): boolean {
  return item !== undefined && pattern.test(item.text);
}

export function hasEarlierToken(token: Token, pattern: RegExp): boolean {
  const { previous } = token;
  return previous !== undefined && (pattern.test(previous.text) || hasEarlierToken(previous, pattern));
}

export function hasLaterToken(token: Token, pattern: RegExp): boolean {
  const { next } = token;
  return next !== undefined && (pattern.test(next.text) || hasLaterToken(next, pattern));
}

/** Returns true for punctuation, and past either end of the sentence. */
export function isBoundary(item: { text: string } | undefined): boolean {
  return !matchesText(item, /[\p{L}\d]/u);
}
