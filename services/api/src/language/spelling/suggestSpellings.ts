import { normalizeHeadword } from '@mynah/shared';
import { IRREGULAR_VERBS } from '../inflection/irregularVerbs';
import { appendSuffix } from '../inflection/suffixes';
import { computeEditCost } from './computeEditCost';
import { findSimilarWords } from './findSimilarWords';
import { LEXICON } from './lexicon';
import { removeDiacritics } from './removeDiacritics';

const WORD_PATTERN = /^[a-z][a-z'-]{1,29}$/;

const FREQUENCY_WEIGHT = 1.4;
const SAME_SOUND_FACTOR = 0.8;
const FIRST_LETTER_COST = 1.5;
const REGULARIZED_PAST_COST = 2;
/** A candidate whose error cost exceeds this base plus 1 per letter does not resemble the input. */
const MAX_BASE_ERROR_COST = 7;

/** Irregular past forms by their wrongly regular spelling: "teached" gives "taught". */
const PAST_BY_REGULARIZED_FORM = new Map(
  [...IRREGULAR_VERBS].map(([lemma, { past }]) => [appendSuffix(lemma, 'ed'), past]),
);

function computeErrorCosts(misspelling: string): Map<string, number> {
  const { bySpelling, bySound } = findSimilarWords(misspelling);
  const errorCosts = new Map<string, number>();
  for (const word of bySpelling) {
    errorCosts.set(
      word,
      computeEditCost(misspelling, word) + (word[0] === misspelling[0] ? 0 : FIRST_LETTER_COST),
    );
  }
  for (const word of new Set(bySound))
    errorCosts.set(word, computeEditCost(misspelling, word) * SAME_SOUND_FACTOR);
  for (const word of PAST_BY_REGULARIZED_FORM.get(misspelling) ?? [])
    errorCosts.set(word, REGULARIZED_PAST_COST);
  return errorCosts;
}

/**
 * Returns up to `limit` lower-case corrections of `word`, likeliest first, and never an offensive one.
 * The ranking is a noisy channel: the cost of the error, less the log frequency of the correction.
 */
export function suggestSpellings(word: string, limit = 5): string[] {
  const misspelling = removeDiacritics(normalizeHeadword(word));
  if (!WORD_PATTERN.test(misspelling)) return [];
  return [...computeErrorCosts(misspelling)]
    .filter(
      ([spelling, cost]) => spelling !== misspelling && cost <= MAX_BASE_ERROR_COST + misspelling.length,
    )
    .map(([spelling, cost]) => ({ spelling, score: cost - FREQUENCY_WEIGHT * (LEXICON.get(spelling) ?? 0) }))
    .sort((first, second) => first.score - second.score)
    .slice(0, limit)
    .map(({ spelling }) => spelling);
}
