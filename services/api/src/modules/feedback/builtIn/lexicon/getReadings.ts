import { listContentReadings } from './contentReadings';
import { ALSO_CONTENT_WORDS } from './data/functionWords';
import { LISTED_READINGS } from './listedReadings';
import { createReading, type Reading, type Trait, type WordClass, type WordForm } from './types';
import { parseWordSet } from './wordList';

const AMBIGUOUS_WORDS = parseWordSet(`${ALSO_CONTENT_WORDS} do does did have has had having`);

const MAX_FREQUENT_READING_COST = 1;
/** WordNet lists these without their hyphen: "co-operate", "non-smoking". */
const OPTIONAL_HYPHEN_PATTERN = /^(?:co-|non-|second-hand$|home-made$)/;

/** Holds known words only, so the lexicon bounds its size. */
const readingsByWord = new Map<string, Reading[]>();

function listNumeralReadings(numeral: string): Reading[] {
  if (/\d(?:st|nd|rd|th)$/.test(numeral)) {
    return [createReading('Adjective', numeral, ['general', 'selective', 'ordinal'])];
  }
  if (/-\p{L}/u.test(numeral)) return [createReading('Adjective', numeral, ['general', 'attributive'])];
  if (/0s$/.test(numeral)) return [createReading('Noun', 'decade', ['count'], 'plural')];
  const traits: Trait[] = [numeral === '1' ? 'takesSingular' : 'takesPlural'];
  if (/^(?:1\d|20)\d\d$/.test(numeral)) traits.push('year');
  if (/^(?:\d|1[0-2]|\d\d?[:.]\d\d)$/.test(numeral)) traits.push('clock');
  return [createReading('Number', numeral, traits)];
}

/** Reads an unlisted hyphenated word by its parts: "twenty-five" is a number, "two-hour" an adjective. */
function listHyphenatedReadings(word: string): Reading[] {
  const parts = word.split('-');
  if (parts.length === 1) return [];
  if (OPTIONAL_HYPHEN_PATTERN.test(word)) return getReadings(parts.join(''));
  if (parts.some((part) => getReadings(part).length === 0)) return [];
  const [isNumberFirst, ...otherFlags] = parts.map((part) => findReading(part, 'Number') !== undefined);
  if (isNumberFirst && otherFlags.every(Boolean))
    return [
      createReading(
        'Number',
        word,
        /-(?:fifteen|thirty|forty-five)$/.test(word) ? ['clock'] : ['takesPlural'],
      ),
    ];
  // "A five-minutes walk" is wrong.
  const hasPlural = parts.some((part) => part.endsWith('s') && findReading(part, 'Noun', 'plural'));
  return isNumberFirst && !hasPlural ? [createReading('Adjective', word, ['general', 'attributive'])] : [];
}

/** Returns every reading of a lower-case `word`; none if the lexicon lacks it. */
export function getReadings(word: string): Reading[] {
  const cachedReadings = readingsByWord.get(word);
  if (cachedReadings) return cachedReadings;
  if (/\d/.test(word)) return listNumeralReadings(word);
  const listedReadings = LISTED_READINGS.get(word) ?? [];
  const isContentWord = word.length > 1 && (listedReadings.length === 0 || AMBIGUOUS_WORDS.has(word));
  const readings = isContentWord ? [...listedReadings, ...listContentReadings(word)] : listedReadings;
  if (readings.length === 0) return listHyphenatedReadings(word);
  readingsByWord.set(word, readings);
  return readings;
}

/** Returns the most usual reading of `word` in `wordClass`, and in `form` if that is given. */
export function findReading(word: string, wordClass: WordClass, form?: WordForm): Reading | undefined {
  return getReadings(word)
    .filter((reading) => reading.wordClass === wordClass && (form === undefined || reading.form === form))
    .sort((first, second) => first.cost - second.cost)[0];
}

/** Returns true if `word` is often of `wordClass`, whatever it was parsed as: "work" is often a noun. */
export function isOftenReadAs(word: string, wordClass: WordClass): boolean {
  return (findReading(word, wordClass)?.cost ?? Infinity) < MAX_FREQUENT_READING_COST;
}
