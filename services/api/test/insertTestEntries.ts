import { normalizeHeadword } from '@mynah/shared';
import { groupBy } from 'es-toolkit';
import { rowCellsSchema } from '../src/admin/dictionary/csv/rowCellsSchema';
import { saveCoreRecords } from '../src/admin/dictionary/queries';
import { type Database, runTransaction } from '../src/db/database';
import type { SenseRow } from '../src/modules/dictionary/types';

/** Stores core entries, one row a sense. A row defaults to a noun; `collocations` are separated by `|`. */
export async function insertTestEntries(
  database: Database,
  rows: (Partial<SenseRow> & { headword: string })[],
) {
  const senses = rows.map((row) => ({
    ...rowCellsSchema.parse({ definition: `Definition of ${row.headword}.`, ...row }),
    pos: row.pos ?? 'noun',
  }));
  const sensesByKey = groupBy(senses, ({ headword }) => normalizeHeadword(headword));
  const records = Object.entries(sensesByKey).map(([key, group]) => ({
    key,
    senses: group,
    publishedSenses: group,
  }));
  await runTransaction(database, (transaction) => saveCoreRecords(transaction, records));
}
