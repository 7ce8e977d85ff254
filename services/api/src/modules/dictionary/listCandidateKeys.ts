import { normalizeHeadword } from '@mynah/shared';
import { removeDiacritics } from '../../language/spelling/removeDiacritics';
import { listHeadwordCandidates } from './listHeadwordCandidates';

/** A key that a query may refer to, and the inflection that was undone to get it, if any. */
export interface CandidateKey {
  key: string;
  inflection: { form: string; lemma: string } | null;
}

const POSSESSIVE_PATTERN = /(?<= )(?:my|your|his|her|its|our|their|one's|someone's)(?= )/;
const REFLEXIVE_PATTERN = /(?<= )(?:my|your|him|her|it|our|them|one)sel(?:f|ves)\b/;
const OBJECT_PATTERN = / (?:me|you|him|her|it|us|them|someone|somebody|something|sb|sth)(?= |$)/;

/** Normalizes like a headword, and also what pasted text brings: invisible characters and typographic hyphens. */
export function normalizeQuery(query: string): string {
  return normalizeHeadword(query.replace(/\p{Cf}/gu, '')).replace(/\p{Pd}/gu, '-');
}

export function trimPunctuation(text: string): string {
  return text.replace(/^[^\p{L}\p{N}]+|[^\p{L}\p{N}]+$/gu, '');
}

function listInflectionKeys(phrase: string): CandidateKey[] {
  const words = [...phrase.matchAll(/[\p{L}']+/gu)];
  // A phrase inflects at either end: "picked up", "credit cards".
  const outerWords = words.filter((_word, index) => index === 0 || index === words.length - 1);
  const lemmaKeys = outerWords.flatMap(({ 0: form, index }) =>
    listHeadwordCandidates(form).map((lemma) => ({
      key: phrase.slice(0, index) + lemma + phrase.slice(index + form.length),
      inflection: { form, lemma },
    })),
  );
  return [{ key: phrase, inflection: null }, ...lemmaKeys];
}

function listOtherSpellings(phrase: string): string[] {
  return [
    removeDiacritics(phrase),
    `${phrase}.`,
    phrase.replaceAll(',', ''),
    ...[' ', '-'].map((separator) => phrase.replace(/[ -]+/g, separator)),
    ...['my', 'your', "one's"].map((possessive) => phrase.replace(POSSESSIVE_PATTERN, possessive)),
    ...['myself', 'yourself', 'oneself'].map((reflexive) => phrase.replace(REFLEXIVE_PATTERN, reflexive)),
    phrase.replace(OBJECT_PATTERN, ''),
    phrase.replace(/'(?:s|d|ll|re|ve)$/, ''),
    phrase.replace(/^(?:to|an?|the) /, ''),
    phrase.replace(/[ -]/g, ''),
  ];
}

/** Returns groups of the keys that `query` may refer to, from the most literal reading to the least. */
export function listCandidateKeys(query: string): CandidateKey[][] {
  const normalizedQuery = normalizeQuery(query);
  const phrase = trimPunctuation(normalizedQuery);
  const otherSpellings = [...new Set(listOtherSpellings(phrase))].filter((spelling) => spelling !== phrase);
  return [
    [{ key: normalizedQuery, inflection: null }, ...listInflectionKeys(phrase)],
    ...otherSpellings.map(listInflectionKeys),
  ];
}
