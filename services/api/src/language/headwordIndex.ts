import { normalizeHeadword, type PartOfSpeech } from '@mynah/shared';
import { listInflections } from './inflection/listInflections';

export interface HeadwordMatch {
  lemma: string;
  pos: PartOfSpeech;
}

/** Maps a normalized word to the headwords that it is, or is a form of. Exact headwords come first. */
export type HeadwordIndex = ReadonlyMap<string, readonly HeadwordMatch[]>;

interface IndexedEntry {
  headword: string;
  senses: readonly { headword: string; pos: PartOfSpeech }[];
}

function listSenseMatches({ headword, senses }: IndexedEntry): HeadwordMatch[] {
  // An entry with senses for both "May" and "may" is published as "may".
  const lemma = senses.find((sense) => sense.headword === headword.toLowerCase())?.headword ?? headword;
  return senses.map(({ pos }) => ({ lemma, pos }));
}

export function createHeadwordIndex(entries: readonly IndexedEntry[]): HeadwordIndex {
  const matches = entries.flatMap(listSenseMatches);
  const index = new Map<string, HeadwordMatch[]>();
  const addForm = (form: string, match: HeadwordMatch): void => {
    index.set(form, [...(index.get(form) ?? []), match]);
  };
  for (const match of matches) addForm(normalizeHeadword(match.lemma), match);
  for (const match of matches) {
    // Numbers and pronouns have plurals too: "hundreds", "others".
    const pos = match.pos === 'number' || match.pos === 'pronoun' ? 'noun' : match.pos;
    for (const form of listInflections(normalizeHeadword(match.lemma), pos).slice(1)) addForm(form, match);
  }
  return index;
}

/** Returns the matches whose headword is `headword` itself: one a sense. */
export function findHeadword(index: HeadwordIndex, headword: string): HeadwordMatch[] {
  const key = normalizeHeadword(headword);
  return index.get(key)?.filter((match) => normalizeHeadword(match.lemma) === key) ?? [];
}
