import { type Sense, TRANSLATION_LANGUAGES } from '@mynah/shared';
import { isOffensiveTerm } from '../../language/spelling/isOffensiveTerm';
import { LEXICON } from '../../language/spelling/lexicon';
import type { SenseRow, StoredEntry } from '../../modules/dictionary/types';
import { COLLOCATION_SEPARATOR } from './csv/columns';
import { labelDefinition } from './labelDefinition';
import type { CoreEntry } from './loadCoreDictionary';
import { findIpa } from './pronunciation/findIpa';

/** Ranks a core word above all base words but those that are far more frequent. */
const CORE_PRIORITY_BONUS = 3;
/** For phrases and other headwords that the lexicon lacks. */
const DEFAULT_ZIPF = 2;

function buildSense(row: SenseRow, headword: string): Sense {
  const languages = TRANSLATION_LANGUAGES.filter((language) => row[language] !== '');
  return {
    pos: row.pos,
    ipa: row.ipa || findIpa(row.headword, row.pos),
    def: labelDefinition(row.definition, row.headword, headword),
    example: row.example || null,
    collocations: row.collocations.split(COLLOCATION_SEPARATOR).filter(Boolean),
    translations: Object.fromEntries(languages.map((language) => [language, row[language]])),
  };
}

export function buildCoreEntry({ key, senses }: Pick<CoreEntry, 'key' | 'senses'>): StoredEntry {
  // "may" precedes "May".
  const [firstRow, ...otherRows] = senses.toSorted(
    (first, second) => Number(second.headword === key) - Number(first.headword === key),
  );
  if (!firstRow) throw new RangeError(`senses must not be empty (key "${key}")`);
  const { headword } = firstRow;
  return {
    key,
    headword,
    source: 'core',
    priority: isOffensiveTerm(key) ? null : (LEXICON.get(key) ?? DEFAULT_ZIPF) + CORE_PRIORITY_BONUS,
    senses: [buildSense(firstRow, headword), ...otherRows.map((row) => buildSense(row, headword))],
  };
}
