import { appendSuffix } from './suffixes';

export type Degree = 'comparative' | 'superlative';

export const IRREGULAR_ADJECTIVES: ReadonlyMap<string, Record<Degree, string>> = new Map([
  ['good', { comparative: 'better', superlative: 'best' }],
  ['well', { comparative: 'better', superlative: 'best' }],
  ['bad', { comparative: 'worse', superlative: 'worst' }],
  ['badly', { comparative: 'worse', superlative: 'worst' }],
  ['far', { comparative: 'farther', superlative: 'farthest' }],
  ['shy', { comparative: 'shyer', superlative: 'shyest' }],
]);

const ONE_SYLLABLE_PATTERN = /^[^aeiou]*[aeiouy]+[^aeiouy]*e?$/;
const TWO_SYLLABLE_Y_PATTERN = /^(?:un)?[^aeiou]*[aeiou]+[^aeiouy]+(?<!l)y$/;
const OTHER_SUFFIXED_PATTERN =
  /^(?:chilly|clever|curly|early|friendly|gentle|humble|lively|lonely|lovely|narrow|polite|shallow|silly|simple|smelly|subtle|ugly)$/;
const UNSUFFIXED_PATTERN =
  /..[^e]ed$|^(?:back|best|born|dead|done|down|due|east|else|first|fun|here|home|hurt|ill|just|last|left|like|live|lost|main|male|more|most|much|next|north|not|now|off|once|out|own|past|prime|quite|real|right|same|south|stuck|then|there|third|too|twice|up|west|whole|worse|worst|worth|wrong|yet)$/;

/** Returns the one-word comparative or superlative, or null if `lemma` takes "more" and "most". */
export function inflectAdjective(lemma: string, degree: Degree): string | null {
  const irregularForms = IRREGULAR_ADJECTIVES.get(lemma);
  if (irregularForms) return irregularForms[degree];
  const takesSuffix = [ONE_SYLLABLE_PATTERN, TWO_SYLLABLE_Y_PATTERN, OTHER_SUFFIXED_PATTERN].some((pattern) =>
    pattern.test(lemma),
  );
  if (!takesSuffix || UNSUFFIXED_PATTERN.test(lemma)) return null;
  return appendSuffix(lemma, degree === 'comparative' ? 'er' : 'est');
}
