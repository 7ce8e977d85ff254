import type { PartOfSpeech } from '@mynah/shared';
import { inflectVerb } from '../../language/inflection/inflectVerb';
import { IRREGULAR_VERBS } from '../../language/inflection/irregularVerbs';
import { listInflections } from '../../language/inflection/listInflections';
import { LEXICON } from '../../language/spelling/lexicon';
import { isAttestedWordPair } from '../../language/wordPairs';
import type { StoredEntry } from './types';

/** Omits forms that the rules generate but English lacks, such as "informations". */
function listRealInflections(lemma: string, pos: PartOfSpeech): string[] {
  return listInflections(lemma, pos).filter((form) => form !== lemma && LEXICON.has(form));
}

function isVerbPhrase([firstWord = '', secondWord = '']: string[]): boolean {
  return IRREGULAR_VERBS.has(firstWord) || isAttestedWordPair(inflectVerb(firstWord, 'past'), secondWord);
}

function listForms(words: string[], pos: PartOfSpeech): string[] {
  if (pos === 'phrase') return isVerbPhrase(words) ? listForms(words, 'verb') : [];
  if (words.length > 1 && pos !== 'verb' && pos !== 'noun') return [];
  // A noun phrase inflects its last word, or the one before "of": "points of view".
  const nounIndex = words.includes('of') ? words.indexOf('of') - 1 : words.length - 1;
  const headIndex = pos === 'noun' ? nounIndex : 0;
  return listRealInflections(words[headIndex] ?? '', pos).map((form) =>
    words.with(headIndex, form).join(' '),
  );
}

/** Returns the lower-case inflected forms of a word or phrase, without the headword itself. */
export function listEntryForms({ key, headword, source, senses }: StoredEntry): string[] {
  // WordNet's capitalized headwords are names and abbreviations: "mrs" is not a form of "Mr".
  if (source === 'wordnet' && headword !== key) return [];
  const partsOfSpeech = new Set(senses.map(({ pos }) => pos));
  return [...new Set([...partsOfSpeech].flatMap((pos) => listForms(key.split(' '), pos)))];
}
