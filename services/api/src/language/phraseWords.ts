import { findWordSpans, normalizeQuotes, sliceSpan } from '@mynah/shared';
import { listInflections } from './inflection/listInflections';

/** Words that can replace each other in a phrase: "take my time" is also "take her time". */
const INTERCHANGEABLE_WORDS = [
  "my your his her its our their one's someone's",
  'myself yourself himself herself itself ourselves yourselves themselves oneself',
  'me you him her us them',
  'i you he she we they',
  'a an',
  'is was',
  'are were',
].map((group) => group.split(' '));

const CONTRACTIONS: readonly (readonly [RegExp, string])[] = [
  [/^(?:can't|cannot)$/, 'can not'],
  [/^won't$/, 'will not'],
  [/n't$/, ' not'],
  [/'m$/, ' am'],
  [/'re$/, ' are'],
  [/'ve$/, ' have'],
  [/'ll$/, ' will'],
  [/'d$/, ' would'],
  [/(?<=^(?:it|he|she|that|there|what))'s$/, ' is'],
];

/** Returns the lower-case words that `word` stands for: "I'm" gives "i" and "am". */
export function expandContraction(word: string): string[] {
  const lowerCaseWord = word.toLowerCase();
  const contraction = CONTRACTIONS.find(([pattern]) => pattern.test(lowerCaseWord));
  return contraction ? lowerCaseWord.replace(...contraction).split(' ') : [lowerCaseWord];
}

export function listExpandedWords(text: string): string[] {
  const normalizedText = normalizeQuotes(text);
  return findWordSpans(text).flatMap((span) => expandContraction(sliceSpan(normalizedText, span)));
}

function listAlternatives(word: string, index: number, words: readonly string[]): string[] {
  // "You" is fixed in "thank you", and so is "me" in "excuse me".
  if (word === 'you' || (word === 'me' && words.length === 2)) return [word];
  if (word === 'am') return listInflections('be', 'verb');
  const group = INTERCHANGEABLE_WORDS.find((candidates) => candidates.includes(word));
  if (group) return group;
  if (index === 0) return [...listInflections(word, 'verb'), ...listInflections(word, 'noun')];
  return index === words.length - 1 ? listInflections(word, 'noun') : [word];
}

/** Returns, for each word of `phrase`, the forms that it may take. The first and last words inflect. */
export function listPhraseWordForms(phrase: string): string[][] {
  return listExpandedWords(phrase).map(listAlternatives);
}
