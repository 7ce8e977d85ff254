import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { normalizeHeadword } from '@mynah/shared';
import { OperatorError } from '../../errors';
import type { SenseRow } from '../../modules/dictionary/types';
import type { ContentProblem } from '../contentProblem';
import { readDictionaryFiles } from './csv/readDictionaryFiles';
import { isCompleteSense } from './csv/rowCellsSchema';

/** `headword`, `file` and `line` are those of the entry's first row. */
export interface CoreEntry {
  /** The normalized headword. */
  key: string;
  headword: string;
  senses: SenseRow[];
  file: string;
  line: number;
}

/** Reads every CSV file in `directory`. Invalid rows are left out of `entries` and listed in `problems`. */
export async function loadCoreDictionary(
  directory: string,
): Promise<{ entries: CoreEntry[]; problems: ContentProblem[] }> {
  const fileNames = await readdir(directory).catch((error: Error) => {
    throw new OperatorError(`Cannot read the dictionary directory ${directory} (${error.message})`);
  });
  const files = fileNames
    .filter((name) => /^[^.].*\.csv$/i.test(name))
    .sort()
    .map((name) => path.join(directory, name));
  const { rows, problems, warnings } = readDictionaryFiles(files);
  // Publishing a file with a misspelled column would erase that column's values.
  problems.push(...warnings);

  const entriesByKey = new Map<string, CoreEntry>();
  for (const { file, line, cells } of rows) {
    if (!isCompleteSense(cells)) {
      problems.push({ file, line, message: `"${cells.headword}" needs a pos and a definition.` });
      continue;
    }
    const key = normalizeHeadword(cells.headword);
    const entry = entriesByKey.get(key);
    if (entry) entry.senses.push(cells);
    else entriesByKey.set(key, { key, headword: cells.headword, senses: [cells], file, line });
  }
  return { entries: [...entriesByKey.values()], problems };
}
