import { IRREGULAR_ADJECTIVES } from './inflectAdjective';
import { IRREGULAR_VERBS } from './irregularVerbs';
import { IRREGULAR_PLURALS } from './pluralizeNoun';

const IRREGULAR_FORMS: readonly (readonly [lemma: string, forms: string[]])[] = [
  ...IRREGULAR_PLURALS,
  ...[...IRREGULAR_VERBS].map(
    ([lemma, forms]) => [lemma, [...forms.past, ...forms.participle]] as [string, string[]],
  ),
  ...[...IRREGULAR_ADJECTIVES].map(([lemma, forms]) => [lemma, Object.values(forms)] as const),
];

const SUFFIX_REVERSALS: readonly (readonly [RegExp, string])[] = [
  [/s$/, ''],
  [/(?:es|ed|er|est|ing)$/, ''],
  [/(?:ed|er|est|ing)$/, 'e'],
  [/i(?:es|ed|er|est)$/, 'y'],
  [/(.)\1(?:ed|er|est|ing)$/, '$1'],
  [/ck(?:ed|ing)$/, 'c'],
  [/ying$/, 'ie'],
  [/men$/, 'man'],
  [/children$/, 'child'],
  [/ves$/, 'fe'],
  [/ves$/, 'f'],
  [/ses$/, 'sis'],
  [/^has$/, 'have'],
];

/** Returns `word` and every string that it could be an inflection of. Most candidates are not words. */
export function listLemmaCandidates(word: string): string[] {
  const irregularLemmas = IRREGULAR_FORMS.filter(([, forms]) => forms.includes(word)).map(([lemma]) => lemma);
  const regularLemmas = SUFFIX_REVERSALS.map(([pattern, replacement]) => word.replace(pattern, replacement));
  return [...new Set([word, ...irregularLemmas, ...regularLemmas])].filter((lemma) => lemma.length > 1);
}
