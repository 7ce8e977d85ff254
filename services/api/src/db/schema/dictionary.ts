import type { DictEntry } from '@mynah/shared';
import { customType, index, json, jsonb, pgTable, real, text } from 'drizzle-orm/pg-core';
import type { SenseRow } from '../../modules/dictionary/types';

/** Byte order makes a prefix a contiguous index range, whatever the database's locale. */
const byteOrderedText = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

/** What the API serves: one row per normalized headword, from the core layer if that has the headword. */
export const dictionaryEntries = pgTable(
  'dictionary_entries',
  {
    key: byteOrderedText().primaryKey(),
    headword: text().notNull(),
    source: text().$type<DictEntry['source']>().notNull(),
    /** Higher for common words. Null for an entry that is never suggested or completed. */
    priority: real(),
    senses: json().$type<DictEntry['senses']>().notNull(),
  },
  (table) => [index('dictionary_entries_priority_index').on(table.priority.desc().nullsFirst(), table.key)],
);

/** The core layer as editors wrote it. The two columns differ by what `dictionary import` changed. */
export const coreEntries = pgTable('dictionary_core_entries', {
  key: byteOrderedText().primaryKey(),
  senses: jsonb().$type<SenseRow[]>().notNull(),
  /** The content directory's rows at the last publication; empty if it had none. */
  publishedSenses: jsonb().$type<SenseRow[]>().notNull(),
});

/** One row: the version of the published base layer. */
export const baseVersions = pgTable('dictionary_base_versions', { version: text().primaryKey() });
