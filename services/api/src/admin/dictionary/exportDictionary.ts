import { stringify } from 'csv-stringify/sync';
import type { Database } from '../../db/database';
import { COLUMNS } from './csv/columns';
import { selectCoreRecords } from './queries';

/** Returns the core layer as CSV. The BOM and the escaped formulas make it safe to open in a spreadsheet. */
export async function exportDictionary(database: Database): Promise<string> {
  const records = await selectCoreRecords(database);
  const rows = [...records.values()].flatMap(({ senses }) => senses);
  return stringify(rows, { columns: COLUMNS, header: true, bom: true, escape_formulas: true });
}
