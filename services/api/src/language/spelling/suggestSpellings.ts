import { normalizeHeadword } from '@mynah/shared';
import { inflectVerb } from '../inflection/inflectVerb';
import { pluralizeNoun } from '../inflection/pluralizeNoun';
import { computeEditCost } from './computeEditCost';
import { findSimilarWords } from './findSimilarWords';
import { isOffensiveTerm } from './isOffensiveTerm';
import { LEXICON } from './lexicon';
import { removeDiacritics } from './removeDiacritics';
import { respellBySound } from './respellBySound';

const WORD_PATTERN = /^[a-z][a-z'-]{1,29}$/;

const FREQUENCY_WEIGHT = 1.4;
const SPELLING_BY_SOUND_COST = 3;
const FIRST_LETTER_COST = 1;
const REGULARIZATION_COST = 2;
/** A candidate whose error cost exceeds this base plus 1 per letter does not resemble the input. */
const MAX_BASE_ERROR_COST = 7;

/** Returns the real forms of a word with a wrongly regular ending: "teached", "childs", "partys". */
function listIntendedInflections(misspelling: string): string[] {
  const inflectStem = (ending: string, getForm: (lemma: string) => string): string[] => {
    const lemma = misspelling.slice(0, -ending.length);
    return misspelling.endsWith(ending) && LEXICON.has(lemma) ? [getForm(lemma)] : [];
  };
  const getPast = (lemma: string): string => inflectVerb(lemma, 'past');
  return [
    ...inflectStem('s', pluralizeNoun),
    ...inflectStem('ed', getPast),
    ...inflectStem('d', getPast),
  ].filter((form) => LEXICON.has(form) && !isOffensiveTerm(form));
}

function computeErrorCosts(misspelling: string): Map<string, number> {
  const { bySpelling, bySound } = findSimilarWords(misspelling);
  const errorCosts = new Map<string, number>();
  for (const word of bySpelling) {
    errorCosts.set(
      word,
      computeEditCost(misspelling, word) + (word[0] === misspelling[0] ? 0 : FIRST_LETTER_COST),
    );
  }
  const soundSpelling = respellBySound(misspelling);
  for (const word of new Set(bySound)) {
    const soundCost = SPELLING_BY_SOUND_COST + computeEditCost(soundSpelling, respellBySound(word));
    errorCosts.set(word, Math.min(computeEditCost(misspelling, word), soundCost));
  }
  for (const word of listIntendedInflections(misspelling)) errorCosts.set(word, REGULARIZATION_COST);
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
