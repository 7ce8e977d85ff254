import type { Sense } from '@mynah/shared';
import { groupBy } from 'es-toolkit';
import { listInflections } from '../../../language/inflection/listInflections';
import { isOffensiveTerm } from '../../../language/spelling/isOffensiveTerm';
import { LEXICON } from '../../../language/spelling/lexicon';
import { listHeadwordCandidates } from '../../../modules/dictionary/listHeadwordCandidates';
import type { StoredEntry } from '../../../modules/dictionary/types';
import { labelDefinition } from '../labelDefinition';
import { findIpa } from '../pronunciation/findIpa';
import type { WordNetSense } from './readWordNetSenses';

const MAX_SENSES_PER_POS = 4;
const MAX_SENSE_COUNT = 10;

/** A headword such as "years" or "said" owes its frequency to the word that it is a form of. */
const INFLECTED_FORM_PENALTY = 2;
const NAME_PENALTY = 1;
const MIN_COMMON_ZIPF = 2;

function sumTagCounts(senses: WordNetSense[]): number {
  return senses.reduce((sum, sense) => sum + sense.tagCount, 0);
}

function isCapitalized(spelling: string): boolean {
  return spelling !== spelling.toLowerCase();
}

/** Most tag counts are 0 or 1, so each ordinary sense adds one. */
function estimateUseCount(senses: WordNetSense[]): number {
  const inoffensiveSenses = senses.filter(({ isOffensive }) => !isOffensive);
  return (
    sumTagCounts(inoffensiveSenses) +
    inoffensiveSenses.filter(({ spelling }) => !isCapitalized(spelling)).length
  );
}

function compareSenses(first: WordNetSense, second: WordNetSense): number {
  return (
    Number(first.isOffensive) - Number(second.isOffensive) ||
    second.tagCount - first.tagCount ||
    Number(isCapitalized(first.spelling)) - Number(isCapitalized(second.spelling)) ||
    first.senseNumber - second.senseNumber
  );
}

/** Returns the most frequent senses, grouped by part of speech, the most frequent group first. */
function selectSenses(senses: WordNetSense[]): WordNetSense[] {
  return Object.values(groupBy(senses.toSorted(compareSenses), ({ pos }) => pos))
    .sort((first, second) => estimateUseCount(second) - estimateUseCount(first))
    .flatMap((group) => group.slice(0, MAX_SENSES_PER_POS))
    .slice(0, MAX_SENSE_COUNT);
}

/** A synset's examples are shared by its synonyms, so many do not contain the headword. */
function findExample(key: string, { examples, pos }: WordNetSense): string | null {
  const splitWords = (text: string): string[] => text.toLowerCase().match(/[a-z0-9]+/g) ?? [];
  const isUsable = (example: string): boolean => {
    const words = splitWords(example);
    const formsByWord = splitWords(key).map((word) => listInflections(word, pos));
    const containsKey = words.some((_word, start) =>
      formsByWord.every((forms, index) => forms.includes(words[start + index] ?? '')),
    );
    return containsKey && !isOffensiveTerm(words.join(' '));
  };
  return examples.find(isUsable) ?? null;
}

/** A common word such as "tool" stays suggestible despite an offensive sense; a rare word does not. */
function isOffensiveHeadword(key: string, senses: WordNetSense[]): boolean {
  const offensiveCount = senses.filter(({ isOffensive }) => isOffensive).length;
  const isCommon = (LEXICON.get(key) ?? 0) >= MIN_COMMON_ZIPF;
  return isOffensiveTerm(key) || offensiveCount >= (isCommon ? senses.length : senses.length / 2);
}

function computePriority(key: string, headword: string, senses: WordNetSense[]): number {
  const zipf = LEXICON.get(key) ?? 0;
  const isInflectedForm =
    zipf > 0 &&
    listHeadwordCandidates(key).some(
      (lemma) => (LEXICON.get(lemma) ?? 0) > zipf - 0.5 && listInflections(lemma, 'verb').includes(key),
    );
  const penalty =
    (isInflectedForm ? INFLECTED_FORM_PENALTY : 0) + (isCapitalized(headword) ? NAME_PENALTY : 0);
  return zipf + Math.log10(1 + sumTagCounts(senses)) - penalty;
}

/** Builds the entry for `key` from all of its WordNet senses. */
export function buildBaseEntry(key: string, allSenses: WordNetSense[]): StoredEntry {
  const [firstSense, ...otherSenses] = selectSenses(allSenses);
  if (!firstSense) throw new RangeError(`allSenses must not be empty (key "${key}")`);
  const headword = firstSense.spelling;
  const buildSense = (sense: WordNetSense): Sense => ({
    pos: sense.pos,
    ipa: findIpa(sense.spelling, sense.pos),
    def: labelDefinition(sense.definition, sense.spelling, headword),
    example: findExample(key, sense),
    collocations: [],
    translations: {},
  });
  return {
    key,
    headword,
    source: 'wordnet',
    priority: isOffensiveHeadword(key, allSenses) ? null : computePriority(key, headword, allSenses),
    senses: [buildSense(firstSense), ...otherSenses.map(buildSense)],
  };
}
