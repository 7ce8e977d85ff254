import { sql } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/database';
import { baseVersions, coreEntries, dictionaryEntries } from '../../db/schema/dictionary';
import type { StoredEntry } from '../../modules/dictionary/types';
import { buildCoreEntry } from './buildCoreEntry';

export type CoreRecord = typeof coreEntries.$inferSelect;

const INSERT_BATCH_SIZE = 5000;

/** Makes other imports and publications wait until `transaction` ends. */
export async function lockDictionary(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`lock table ${coreEntries} in exclusive mode`);
}

export async function selectCoreRecords(database: Database | Transaction): Promise<Map<string, CoreRecord>> {
  const records = await database.select().from(coreEntries).orderBy(coreEntries.key);
  return new Map(records.map((record) => [record.key, record]));
}

function* splitIntoBatches<T>(items: Iterable<T>): Generator<T[]> {
  const batch: T[] = [];
  for (const item of items) {
    batch.push(item);
    if (batch.length === INSERT_BATCH_SIZE) yield batch.splice(0);
  }
  if (batch.length > 0) yield batch;
}

/** Inserts the entries whose key is absent. One JSON parameter a batch is several times faster than `values()`. */
export async function insertAbsentEntries(
  transaction: Transaction,
  entries: Iterable<StoredEntry>,
): Promise<void> {
  for (const batch of splitIntoBatches(entries)) {
    await transaction.execute(sql`
      insert into ${dictionaryEntries}
      select * from json_populate_recordset(null::${dictionaryEntries}, ${JSON.stringify(batch)})
      on conflict do nothing`);
  }
}

export async function deleteEntries(transaction: Transaction, keys: string[]): Promise<void> {
  for (const table of [coreEntries, dictionaryEntries]) {
    await transaction.delete(table).where(sql`${table.key} = any(${sql.param(keys)})`);
  }
}

/** Stores `records`, and replaces the served entries of their keys. */
export async function saveCoreRecords(transaction: Transaction, records: CoreRecord[]): Promise<void> {
  await deleteEntries(
    transaction,
    records.map(({ key }) => key),
  );
  for (const batch of splitIntoBatches(records)) await transaction.insert(coreEntries).values(batch);
  await insertAbsentEntries(transaction, records.map(buildCoreEntry));
}

export async function selectBaseVersion(transaction: Transaction): Promise<string | null> {
  const [row] = await transaction.select().from(baseVersions);
  return row?.version ?? null;
}

/** Deletes every served entry, and records the `version` that they will be rebuilt with. */
export async function resetEntries(transaction: Transaction, version: string): Promise<void> {
  await transaction.delete(dictionaryEntries);
  await transaction.delete(baseVersions);
  await transaction.insert(baseVersions).values({ version });
}

/** The plan of a completion query depends on how many keys have its prefix. */
export async function updatePlannerStatistics(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`analyze ${dictionaryEntries}`);
}
