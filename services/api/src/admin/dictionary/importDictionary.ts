import { isDeepStrictEqual } from 'node:util';
import { normalizeHeadword } from '@mynah/shared';
import { groupBy } from 'es-toolkit';
import { type Database, runTransaction } from '../../db/database';
import { selectEntriesByKey } from '../../modules/dictionary/queries';
import type { SenseRow, StoredEntry } from '../../modules/dictionary/types';
import { type ContentProblem, ContentProblemsError } from '../contentProblem';
import { applyImportedRows, matchesSense } from './applyImportedRows';
import type { SourceRow } from './csv/parseDictionaryCsv';
import { readDictionaryFiles } from './csv/readDictionaryFiles';
import { rowCellsSchema } from './csv/rowCellsSchema';
import { type CoreRecord, lockDictionary, saveCoreRecords, selectCoreRecords } from './queries';

interface ImportResult {
  addedCount: number;
  changedCount: number;
  unchangedCount: number;
  warnings: ContentProblem[];
}

/** Rows that update a base sense keep the base entry's senses. Rows that are all new senses override it. */
function listInheritedSenses(baseEntry: StoredEntry | undefined, rows: SourceRow[]): SenseRow[] {
  if (!baseEntry) return [];
  const senses = baseEntry.senses.map(({ pos, def, example }) => ({
    ...rowCellsSchema.parse({ headword: baseEntry.headword, definition: def, example: example ?? '' }),
    pos,
  }));
  return rows.some(({ cells }) => senses.some((sense) => matchesSense(cells, sense))) ? senses : [];
}

/** Merges a CSV file into the core layer. With any problem, throws a `ContentProblemsError` and changes nothing. */
export async function importDictionary(database: Database, file: string): Promise<ImportResult> {
  const { rows, problems, warnings } = readDictionaryFiles([file]);
  const rowsByKey = groupBy(rows, ({ cells }) => normalizeHeadword(cells.headword));

  return runTransaction(database, async (transaction) => {
    await lockDictionary(transaction);
    const records = await selectCoreRecords(transaction);
    const newKeys = Object.keys(rowsByKey).filter((key) => !records.has(key));
    const baseEntries = await selectEntriesByKey(transaction, newKeys);

    const updatedRecords: CoreRecord[] = [];
    for (const [key, entryRows] of Object.entries(rowsByKey)) {
      const record = records.get(key);
      const currentSenses = record?.senses ?? listInheritedSenses(baseEntries.get(key), entryRows);
      const { senses, problems: entryProblems } = applyImportedRows(currentSenses, entryRows);
      problems.push(...entryProblems);
      if (isDeepStrictEqual(senses, record?.senses)) continue;
      updatedRecords.push({ key, senses, publishedSenses: record?.publishedSenses ?? [] });
    }
    if (problems.length > 0) throw new ContentProblemsError([...warnings, ...problems]);

    await saveCoreRecords(transaction, updatedRecords);
    return {
      addedCount: newKeys.length,
      changedCount: updatedRecords.length - newKeys.length,
      unchangedCount: Object.keys(rowsByKey).length - updatedRecords.length,
      warnings,
    };
  });
}
