import { listInflections } from '../../language/inflection/listInflections';
import { isKnownWord } from '../../language/spelling/isKnownWord';
import type { CandidateKey } from './listCandidateKeys';
import type { StoredEntry } from './types';

interface Match extends CandidateKey {
  entry: StoredEntry;
}

/** WordNet's shortest headwords are mostly abbreviations and symbols: "was" is not a plural of "WA". */
const MIN_BASE_LEMMA_LENGTH = 3;

function isInflectionAs({ inflection }: Match, partsOfSpeech: string[]): boolean {
  return (
    !inflection ||
    partsOfSpeech.some((pos) => listInflections(inflection.lemma, pos).includes(inflection.form))
  );
}

/** The query is the headword, or an inflection in one of the entry's parts of speech. */
function isFormOfSense(match: Match): boolean {
  const { source, key, senses } = match.entry;
  if (match.inflection && source === 'wordnet' && key.length < MIN_BASE_LEMMA_LENGTH) return false;
  return isInflectionAs(
    match,
    senses.flatMap(({ pos }) => (pos === 'phrase' ? ['verb', 'noun'] : pos)),
  );
}

/** A real word that the inflection rules do not generate, such as "larvae". */
function isKnownForm({ inflection }: Match): boolean {
  return inflection !== null && isKnownWord(inflection.form);
}

/** A real inflection in a part of speech that the entry lacks: "watered", if "water" has only a noun sense. */
function isKnownRegularForm(match: Match): boolean {
  return isKnownForm(match) && isInflectionAs(match, ['verb', 'noun', 'adjective']);
}

/** Core entries come first, so "bought" gives "buy"; within a layer, the headword itself comes first. */
function getMatchRank({ entry, inflection }: Match): number {
  return (entry.source === 'core' ? 0 : 2) + (inflection ? 1 : 0);
}

function compareMatches(first: Match, second: Match): number {
  return (
    getMatchRank(first) - getMatchRank(second) || (second.entry.priority ?? 0) - (first.entry.priority ?? 0)
  );
}

/** Returns the entries of the first group in `candidateGroups` that has any, likeliest first. */
export function matchEntries(
  candidateGroups: CandidateKey[][],
  entriesByKey: ReadonlyMap<string, StoredEntry>,
): StoredEntry[] {
  for (const candidates of candidateGroups) {
    const possibleMatches = candidates.flatMap((candidate) => {
      const entry = entriesByKey.get(candidate.key);
      return entry ? { ...candidate, entry } : [];
    });
    for (const isAccepted of [isFormOfSense, isKnownRegularForm, isKnownForm]) {
      const matches = possibleMatches.filter(isAccepted).sort(compareMatches);
      if (matches.length > 0) return [...new Set(matches.map(({ entry }) => entry))];
    }
  }
  return [];
}
