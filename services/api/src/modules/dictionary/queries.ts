import type { DictEntry } from '@mynah/shared';
import { and, between, desc, isNotNull, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/database';
import { dictionaryEntries } from '../../db/schema/dictionary';
import type { CoreDependencies } from '../../dependencies';
import { buildDictEntry } from './buildDictEntry';
import { listCandidateKeys, normalizeQuery } from './listCandidateKeys';
import { matchEntries } from './matchEntries';
import type { StoredEntry } from './types';

const LAST_CODE_POINT = '\u{10FFFF}';

export async function selectEntriesByKey(
  database: Database | Transaction,
  keys: string[],
): Promise<Map<string, StoredEntry>> {
  const entries = await database
    .select()
    .from(dictionaryEntries)
    .where(sql`${dictionaryEntries.key} = any(${sql.param(keys)})`);
  return new Map(entries.map((entry) => [entry.key, entry]));
}

/** Returns the `limit` most common entries whose key starts with `prefix`, offensive ones excluded. */
export async function selectEntriesByPrefix(
  database: Database,
  prefix: string,
  limit: number,
): Promise<StoredEntry[]> {
  const { key, priority } = dictionaryEntries;
  return database
    .select()
    .from(dictionaryEntries)
    .where(and(between(key, prefix, prefix + LAST_CODE_POINT), isNotNull(priority)))
    .orderBy(desc(priority), key)
    .limit(limit);
}

/** Returns, for each of `queries`, the entries that it is the headword or a form of. One round trip. */
export async function searchEntries(
  database: Database,
  queries: readonly string[],
): Promise<StoredEntry[][]> {
  const candidatesByQuery = queries.map(listCandidateKeys);
  const keys = new Set(candidatesByQuery.flat(2).map(({ key }) => key));
  const entriesByKey = await selectEntriesByKey(database, [...keys]);
  return candidatesByQuery.map((candidateGroups) => matchEntries(candidateGroups, entriesByKey));
}

/**
 * Returns one entry per headword, in order: its own, else the likeliest that it is a form of.
 * Unknown headwords and duplicates are omitted.
 */
export async function findEntries(
  { database, config }: Pick<CoreDependencies, 'database' | 'config'>,
  headwords: readonly string[],
): Promise<DictEntry[]> {
  const keys = headwords.map(normalizeQuery);
  const results = await searchEntries(database, keys);
  const entries = results.flatMap(
    (matches, index) => matches.find(({ key }) => key === keys[index]) ?? matches.slice(0, 1),
  );
  return [...new Set(entries)].map((entry) => buildDictEntry(entry, config.SERVER_SECRET));
}
