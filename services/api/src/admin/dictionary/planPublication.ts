import { isDeepStrictEqual } from 'node:util';
import type { SenseRow } from '../../modules/dictionary/types';
import type { ContentProblem } from '../contentProblem';
import { COLUMNS } from './csv/columns';
import type { CoreEntry } from './loadCoreDictionary';
import type { CoreRecord } from './queries';

interface PublicationPlan {
  added: CoreRecord[];
  changed: CoreRecord[];
  removedKeys: string[];
  /** Entries that keep imported values which the content directory lacks. */
  importedKeys: string[];
  conflicts: ContentProblem[];
}

function describeCells(senses: SenseRow[]): string[] {
  return senses.flatMap((sense) =>
    COLUMNS.filter((column) => sense[column]).map((column) => `${column} "${sense[column]}"`),
  );
}

/** Returns the values that an import gave to `record` and that `contentSenses` lack. */
function listImportedCells(record: CoreRecord, contentSenses: SenseRow[]): string[] {
  const contentCells = new Set(describeCells([...record.publishedSenses, ...contentSenses]));
  return describeCells(record.senses).filter((cell) => !contentCells.has(cell));
}

/** Compares the content directory with its last publication and with what was imported since. */
export function planPublication(
  entries: readonly CoreEntry[],
  records: ReadonlyMap<string, CoreRecord>,
): PublicationPlan {
  const plan: PublicationPlan = { added: [], changed: [], removedKeys: [], importedKeys: [], conflicts: [] };
  for (const { key, senses, file, line } of entries) {
    const record = records.get(key);
    const publishedRecord = { key, senses, publishedSenses: senses };
    if (!record) {
      plan.added.push(publishedRecord);
    } else if (isDeepStrictEqual(senses, record.publishedSenses)) {
      if (!isDeepStrictEqual(senses, record.senses)) plan.importedKeys.push(key);
    } else {
      const importedCells = listImportedCells(record, senses);
      const message =
        `Publishing "${key}" would erase its imported ${importedCells.join(', ')}. ` +
        'Copy its rows from "dictionary export" into this file and publish; after that they can be edited here.';
      if (importedCells.length > 0) plan.conflicts.push({ file, line, message });
      else plan.changed.push(publishedRecord);
    }
  }

  const contentKeys = new Set(entries.map(({ key }) => key));
  for (const record of records.values()) {
    if (contentKeys.has(record.key)) continue;
    if (isDeepStrictEqual(record.senses, record.publishedSenses)) plan.removedKeys.push(record.key);
    else plan.importedKeys.push(record.key);
  }
  return plan;
}
