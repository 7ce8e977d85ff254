import { pluralizeNoun } from '../../../../language/inflection/pluralizeNoun';
import { getWordFrequency, getWordPairFrequency } from '../../../../language/wordPairs';
import { ADJECTIVE_TRAITS } from './data/adjectives';
import { COUNT_ONLY_NOUNS } from './data/countOnlyNouns';
import { NOUN_TRAITS } from './data/nouns';
import { VERB_TRAITS } from './data/verbs';
import type { SemanticClass, Trait } from './types';
import { indexWordLists, parseWordSet } from './wordList';
import { type ContentClass, listVerbFrames, type Sense } from './wordNet';

const TRAITS_BY_NOUN = indexWordLists(NOUN_TRAITS);
const COUNT_ONLY_LEMMAS = parseWordSet(COUNT_ONLY_NOUNS);
/** WordNet's first sense of these is not the person. */
const PERSON_NOUNS = parseWordSet('fan person');
const TRAITS_BY_VERB = indexWordLists(VERB_TRAITS);
const TRAITS_BY_ADJECTIVE = indexWordLists(ADJECTIVE_TRAITS);

const SEMANTIC_CLASSES_BY_FILE: Record<number, SemanticClass> = {
  5: 'animal',
  6: 'artifact',
  8: 'body',
  13: 'food',
  14: 'group',
  15: 'place',
  17: 'place',
  18: 'person',
  27: 'substance',
};
const INTRANSITIVE_FRAMES = [1, 2, 3, 4, 12, 13, 22, 23, 27];
const TRANSITIVE_FRAMES = [5, 8, 9, 10, 11, 14, 15, 16, 17, 18, 19, 20, 21, 24, 30, 31];
/** Rarer senses would give almost every verb every frame. */
const COMMON_SENSE_COUNT = 4;
const MAX_MASS_PLURAL_RATIO = 0.12;
const MAX_MASS_ARTICLE_RATIO = 0.12;

/** Estimates countability from how rarely the noun is plural, and how rarely it follows "a" rather than "the". */
function estimateCountability(noun: string, semanticClass: SemanticClass | undefined): Trait[] {
  // The corpus lacks rare words and American spellings, which is no evidence that they are uncounted.
  if (semanticClass === 'person' || getWordFrequency(noun) === 0) return ['count'];
  const pluralRatio = getWordFrequency(pluralizeNoun(noun)) / (getWordFrequency(noun) + 1);
  const indefiniteFrequency = getWordPairFrequency('a', noun) + getWordPairFrequency('an', noun);
  const articleRatio = indefiniteFrequency / (getWordPairFrequency('the', noun) + 1);
  const isRarelyCounted = pluralRatio < MAX_MASS_PLURAL_RATIO || semanticClass === 'substance';
  return isRarelyCounted && articleRatio < MAX_MASS_ARTICLE_RATIO ? ['count', 'mass'] : ['count'];
}

function listNounTraits(lemma: string, senses: Sense[]): Trait[] {
  const lastWord = lemma.slice(lemma.lastIndexOf(' ') + 1);
  const listedTraits = TRAITS_BY_NOUN.get(lemma) ?? TRAITS_BY_NOUN.get(lastWord) ?? [];
  const semanticClass = SEMANTIC_CLASSES_BY_FILE[senses[0]?.fileNumber ?? 0];
  const traits: Trait[] = semanticClass ? [...listedTraits, semanticClass] : [...listedTraits];
  if (PERSON_NOUNS.has(lemma)) return ['person', 'count', 'countOnly'];
  if (traits.includes('uncountable')) return [...traits, 'mass'];
  if (traits.includes('mass')) return [...traits, 'count'];
  if (COUNT_ONLY_LEMMAS.has(lastWord)) return [...traits, 'count', 'countOnly'];
  return [...traits, ...estimateCountability(lastWord, semanticClass)];
}

function listVerbTraits(lemma: string, senses: Sense[]): Trait[] {
  const traits: Trait[] = [...(TRAITS_BY_VERB.get(lemma) ?? [])];
  if (traits.includes('intransitiveOnly')) return [...traits, 'intransitive'];
  if (traits.includes('transitiveOnly')) return [...traits, 'transitive'];
  if (traits.includes('ambitransitive')) return [...traits, 'transitive', 'intransitive'];
  const frames = senses.slice(0, COMMON_SENSE_COUNT).flatMap(listVerbFrames);
  if (frames.some((frame) => INTRANSITIVE_FRAMES.includes(frame))) traits.push('intransitive');
  if (frames.some((frame) => TRANSITIVE_FRAMES.includes(frame))) traits.push('transitive');
  return traits;
}

export function listContentTraits(lemma: string, wordClass: ContentClass, senses: Sense[]): Trait[] {
  switch (wordClass) {
    case 'Noun':
      return listNounTraits(lemma, senses);
    case 'Verb':
      return listVerbTraits(lemma, senses);
    case 'Adjective':
      return TRAITS_BY_ADJECTIVE.get(lemma) ?? [];
    case 'Adverb':
      return ['manner', 'initial', 'medial', 'final'];
  }
}
