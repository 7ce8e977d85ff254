import { inflectAdjective } from '../../../../language/inflection/inflectAdjective';
import { listVerbSpellings, VERB_FORMS } from '../../../../language/inflection/inflectVerb';
import { listLemmaCandidates } from '../../../../language/inflection/listLemmaCandidates';
import { listPlurals } from '../../../../language/inflection/pluralizeNoun';
import { LEXICON } from '../../../../language/spelling/lexicon';
import { listContentTraits } from './contentTraits';
import { createReading, hasTrait, type Reading, type WordForm } from './types';
import { type ContentClass, findSenses } from './wordNet';

const CONTENT_CLASSES: readonly ContentClass[] = ['Noun', 'Verb', 'Adjective', 'Adverb'];
/** The approximate share of a lemma's occurrences that each inflected form has. */
const FORM_SHARES: Partial<Record<WordForm, number>> = {
  plural: 0.4,
  thirdPerson: 0.2,
  past: 0.4,
  participle: 0.4,
  gerund: 0.25,
};
const MAX_READING_COST = 5;
/** "Gas" is not the plural of the much rarer "ga". */
const MAX_LEMMA_ZIPF_DEFICIT = 1;
/** The word lists hold only readings that learners use, however rare WordNet's corpus makes them. */
const MAX_LISTED_READING_COST = 1;

/** Returns the forms of `lemma` that are spelled `word`. */
function listMatchingForms(word: string, lemma: string, wordClass: ContentClass): WordForm[] {
  const baseForms: WordForm[] = word === lemma ? ['base'] : [];
  switch (wordClass) {
    case 'Noun':
      return listPlurals(lemma).includes(word) ? [...baseForms, 'plural'] : baseForms;
    case 'Verb':
      return VERB_FORMS.filter((form) => listVerbSpellings(lemma, form).includes(word));
    case 'Adjective': {
      const degrees = ['comparative', 'superlative'] as const;
      return [...baseForms, ...degrees.filter((degree) => inflectAdjective(lemma, degree) === word)];
    }
    case 'Adverb':
      return word.endsWith('ly') ? baseForms : [];
  }
}

interface WeightedReading {
  reading: Reading;
  weight: number;
}

function listWeightedReadings(word: string, lemma: string, wordClass: ContentClass): WeightedReading[] {
  const forms = listMatchingForms(word, lemma, wordClass);
  const senses = forms.length > 0 ? findSenses(lemma, wordClass) : [];
  if (senses.length === 0) return [];
  const traits = listContentTraits(lemma, wordClass, senses);
  const frequency = senses.reduce((sum, sense) => sum + sense.tagCount + 0.5, 1);
  return forms.map((form) => ({
    reading: createReading(wordClass, lemma, traits, traits.includes('pluralOnly') ? 'plural' : form),
    weight: frequency * (FORM_SHARES[form] ?? 1),
  }));
}

/** WordNet also lists some inflected forms as lemmas: "years", "people", "bigger", "saw". */
function isRedundantLemma(reading: Reading, others: WeightedReading[]): boolean {
  if (reading.form !== 'base' || reading.traits.has('uncountable')) return false;
  if (reading.wordClass === 'Verb' && !/^(?:saw|found|fell|felt)$/.test(reading.lemma)) return false;
  return others.some(
    ({ reading: other }) =>
      other.wordClass === reading.wordClass &&
      other.lemma !== reading.lemma &&
      other.lemma.length > 2 &&
      (LEXICON.get(other.lemma) ?? 0) >= (LEXICON.get(reading.lemma) ?? 0) - MAX_LEMMA_ZIPF_DEFICIT,
  );
}

/** Returns the readings of a lower-case `word` as a noun, verb, adjective or adverb. */
export function listContentReadings(word: string): Reading[] {
  const allReadings = listLemmaCandidates(word).flatMap((lemma) =>
    CONTENT_CLASSES.flatMap((wordClass) => listWeightedReadings(word, lemma, wordClass)),
  );
  const readings = allReadings.filter(({ reading }) => !isRedundantLemma(reading, allReadings));
  const maxWeight = Math.max(...readings.map(({ weight }) => weight));
  return readings.map(({ reading, weight }) => ({
    ...reading,
    cost: Math.min(
      reading.form === 'base' && hasTrait(reading, 'general', 'colour', 'countOnly')
        ? MAX_LISTED_READING_COST
        : MAX_READING_COST,
      0.7 * Math.log(maxWeight / weight),
    ),
  }));
}

/** Returns the reading of a multi-word `lemma`, such as "living room" or "pick up", if WordNet lists it. */
export function findCompoundReading(
  lemma: string,
  wordClass: ContentClass,
  form: WordForm,
): Reading | undefined {
  const senses = findSenses(lemma, wordClass);
  const isListedVerb = wordClass === 'Verb' && listContentTraits(lemma, wordClass, []).length > 0;
  if (senses.length === 0 && !isListedVerb) return undefined;
  return createReading(wordClass, lemma, listContentTraits(lemma, wordClass, senses), form);
}
