import type { DictEntry, PartOfSpeech, TranslationLanguage } from '@mynah/shared';

/** One row of a dictionary CSV file. A blank cell is an empty string. */
export interface SenseRow extends Record<TranslationLanguage, string> {
  headword: string;
  pos: PartOfSpeech;
  ipa: string;
  definition: string;
  example: string;
  /** Separated by `|`. */
  collocations: string;
}

/** A row of the `dictionaryEntries` table. */
export interface StoredEntry extends Pick<DictEntry, 'headword' | 'source' | 'senses'> {
  key: string;
  priority: number | null;
}
