import type { DictEntry, PartOfSpeech } from '@mynah/shared';
import { difference } from 'es-toolkit/array';
import { listWords, POSSESSIVES } from '../dictionary/findEntrySpans';

const SUFFIXES = ['ing', 'est', 'er', 's'] as const;

/** A regular inflection is named by its suffix. An irregular plural counts as `s`. */
type Inflection = 'base' | 'past' | (typeof SUFFIXES)[number];

/** Returns the part of speech, counting a phrase that conjugates ("pick up") as a verb. */
export function getWordClass(entry: DictEntry, pos: PartOfSpeech): PartOfSpeech {
  const isVerbPhrase =
    pos === 'phrase' && entry.forms.some((form) => getInflection(form, entry, pos) === 'ing');
  return isVerbPhrase ? 'verb' : pos;
}

export function getInflection(form: string, entry: DictEntry, wordClass: PartOfSpeech): Inflection {
  const [inflectedWord] = difference(listWords(form), [...listWords(entry.headword), ...POSSESSIVES]);
  if (inflectedWord === undefined) return 'base';
  return SUFFIXES.find((suffix) => inflectedWord.endsWith(suffix)) ?? (wordClass === 'noun' ? 's' : 'past');
}

/** Returns null unless exactly one form has `inflection`: nothing tells "went" from "gone". */
export function inflectEntry(
  entry: DictEntry,
  inflection: Inflection,
  wordClass: PartOfSpeech,
): string | null {
  if (inflection === 'base') return entry.headword;
  const [form, ...otherForms] = entry.forms.filter(
    (text) => getInflection(text, entry, wordClass) === inflection,
  );
  return form !== undefined && otherForms.length === 0 ? form : null;
}
