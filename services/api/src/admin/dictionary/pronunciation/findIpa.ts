import type { PartOfSpeech } from '@mynah/shared';
import { dictionary } from 'cmu-pronouncing-dictionary';
import { removeDiacritics } from '../../../language/spelling/removeDiacritics';
import { convertToIpa, getStressPattern } from './convertToIpa';
import { findPronunciationOverride } from './findPronunciationOverride';

const VARIANT_SUFFIXES = ['', '(2)', '(3)'];
const PHONES_BY_SUFFIX: Record<string, string> = { ly: 'L IY0', ness: 'N AH0 S', less: 'L AH0 S' };

/** Monosyllables that are unstressed inside a phrase. */
const FUNCTION_WORDS = new Set(
  "a an and as at be by can for from i i'm in it me my of on one's or the to with you your".split(' '),
);

function listPronunciations(word: string): string[] {
  return VARIANT_SUFFIXES.map((suffix) => word.toLowerCase() + suffix)
    .filter((key) => Object.hasOwn(dictionary, key))
    .map((key) => dictionary[key]?.replace(/ #.*/, '') ?? '');
}

/** Derives a word that CMUdict lacks from its stem. These suffixes never move the stress. */
function derivePronunciation(word: string): string | undefined {
  const [, stem = '', suffix = ''] = /^(.{4,})(ly|ness|less)$/.exec(word) ?? [];
  const [stemPhones] = listPronunciations(stem);
  return stemPhones && `${stemPhones} ${PHONES_BY_SUFFIX[suffix]}`.replace(/L L IY0$/, 'L IY0');
}

/** Returns true if `arpabet` has the shape by which English marks this kind of word. */
function isTypicalVariant(arpabet: string, word: string, pos: PartOfSpeech): boolean {
  const stressPattern = getStressPattern(arpabet);
  if (/^[A-Z]{2,}$/.test(word)) return stressPattern.length >= word.length;
  if (word.endsWith('ate') && stressPattern.length > 2) return /EY\d T$/.test(arpabet) === (pos === 'verb');
  if (pos === 'verb') return /^[02]1$/.test(stressPattern);
  return pos === 'noun' && /^1[02]$/.test(stressPattern);
}

function selectPronunciation(word: string, pos: PartOfSpeech): string | undefined {
  const pronunciations = listPronunciations(word);
  const [mainPronunciation] = pronunciations;
  if (!mainPronunciation) return derivePronunciation(word);
  if (pronunciations.length === 1) return mainPronunciation;
  // A variant with fewer syllables is fast speech, not another part of speech.
  const syllableCount = getStressPattern(mainPronunciation).length;
  const variants = pronunciations.filter((variant) => getStressPattern(variant).length >= syllableCount);
  return variants.find((variant) => isTypicalVariant(variant, word, pos)) ?? mainPronunciation;
}

function findWordIpa(word: string, pos: PartOfSpeech, isMonosyllableMarked: boolean): string {
  const arpabet = findPronunciationOverride(word, pos) ?? selectPronunciation(word, pos);
  if (!arpabet) return '';
  const ipa = convertToIpa(arpabet);
  return isMonosyllableMarked || getStressPattern(arpabet).length > 1 ? ipa : ipa.replace(/[ˈˌ]/, '');
}

/** Returns the American IPA of a word or phrase, or an empty string if CMUdict lacks one of its words. */
export function findIpa(headword: string, pos: PartOfSpeech): string {
  const spelling = removeDiacritics(headword);
  const words = spelling.split(/[ -]/);
  const ipa = spelling.includes(' ') ? '' : findWordIpa(spelling, pos, false);
  if (ipa || words.length === 1) return ipa;
  const transcriptions = words.map((word) => findWordIpa(word, pos, !FUNCTION_WORDS.has(word.toLowerCase())));
  return transcriptions.includes('') ? '' : transcriptions.join(' ');
}
