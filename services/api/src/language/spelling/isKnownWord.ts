import { normalizeHeadword } from '@mynah/shared';
import { LEXICON } from './lexicon';
import { removeDiacritics } from './removeDiacritics';

const CLITIC_PATTERN = /'(?:s|d|ll|re|ve)$|(?<=s)'$/;

function isListed(word: string): boolean {
  return LEXICON.has(word) || LEXICON.has(removeDiacritics(word));
}

/** Accepts British and American spellings, inflections, contractions, possessives and compounds, in any case. */
export function isKnownWord(word: string): boolean {
  return normalizeHeadword(word)
    .split('-')
    .every((part) => isListed(part) || isListed(part.replace(CLITIC_PATTERN, '')));
}
