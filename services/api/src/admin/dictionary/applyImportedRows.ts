import { normalizeHeadword } from '@mynah/shared';
import type { SenseRow } from '../../modules/dictionary/types';
import type { ContentProblem } from '../contentProblem';
import { applyCells, listConflicts } from './csv/mergeDuplicateRows';
import type { SourceRow } from './csv/parseDictionaryCsv';
import { isCompleteSense, type RowCells } from './csv/rowCellsSchema';

function isSameText(first: string, second: string): boolean {
  const normalizeText = (text: string): string => normalizeHeadword(text).replace(/\.$/, '');
  return first !== '' && normalizeText(first) === normalizeText(second);
}

/** Returns true if `sense` has the pos and the definition of `cells`, where those are not blank. */
export function matchesSense({ pos, definition }: RowCells, sense: SenseRow): boolean {
  return (!pos || pos === sense.pos) && (!definition || isSameText(definition, sense.definition));
}

function findTargetSenses({ cells }: SourceRow, senses: SenseRow[], rows: SourceRow[]): SenseRow[] {
  const matches = senses.filter((sense) => matchesSense(cells, sense));
  if (matches.length > 0) return matches;
  if (rows.filter((row) => isSameText(row.cells.example, cells.example)).length > 1) return [];
  // A row that keeps the example of a sense which no other row matches corrects its definition or pos.
  return senses.filter(
    (sense) =>
      isSameText(cells.example, sense.example) && !rows.some((row) => matchesSense(row.cells, sense)),
  );
}

/** Applies one headword's imported `rows` to its `senses`. Each row updates one sense or appends a new one. */
export function applyImportedRows(
  senses: SenseRow[],
  rows: SourceRow[],
): { senses: SenseRow[]; problems: ContentProblem[] } {
  const rowsBySense = new Map<SenseRow, SourceRow[]>();
  const newSenses: SenseRow[] = [];
  const problems: ContentProblem[] = [];
  for (const row of rows) {
    const { file, line, cells } = row;
    const targets = findTargetSenses(row, senses, rows);
    const [target] = targets;
    if (targets.length > 1) {
      const message = `"${cells.headword}" matches ${targets.length} senses. Add the pos and the definition of the one to update.`;
      problems.push({ file, line, message });
    } else if (target) {
      rowsBySense.set(target, [...(rowsBySense.get(target) ?? []), row]);
    } else if (isCompleteSense(cells)) {
      newSenses.push(cells);
    } else {
      const message = `"${cells.headword}" matches no existing sense. A new sense needs a pos and a definition.`;
      problems.push({ file, line, message });
    }
  }
  problems.push(...[...rowsBySense.values()].flatMap(listConflicts));
  const updatedSenses = senses.map((sense) =>
    (rowsBySense.get(sense) ?? []).reduce((updatedSense, row) => applyCells(updatedSense, row.cells), sense),
  );
  return { senses: [...updatedSenses, ...newSenses], problems };
}
