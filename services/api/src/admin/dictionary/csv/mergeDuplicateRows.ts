import { normalizeHeadword } from '@mynah/shared';
import { groupBy } from 'es-toolkit';
import type { ContentProblem } from '../../contentProblem';
import { type Column, COLUMNS } from './columns';
import type { ParsedRows, SourceRow } from './parseDictionaryCsv';
import type { RowCells } from './rowCellsSchema';

const IDENTITY_COLUMNS: Column[] = ['headword', 'pos', 'definition'];
const VALUE_COLUMNS = COLUMNS.filter((column) => !IDENTITY_COLUMNS.includes(column));

/** Returns `cells` with the non-blank cells of `update` applied. The headword keeps its spelling. */
export function applyCells<T extends RowCells>(cells: T, update: RowCells): T {
  const nonBlankCells = Object.fromEntries(Object.entries(update).filter(([, cell]) => cell !== ''));
  return { ...cells, ...nonBlankCells, headword: cells.headword };
}

/** Returns a problem for each cell of one sense's `rows` that differs from the first value in its column. */
export function listConflicts(rows: SourceRow[]): ContentProblem[] {
  return VALUE_COLUMNS.flatMap((column) => {
    const [firstRow, ...laterRows] = rows.filter(({ cells }) => cells[column] !== '');
    if (!firstRow) return [];
    return laterRows
      .filter(({ cells }) => cells[column] !== firstRow.cells[column])
      .map(({ file, line, cells }) => ({
        file,
        line,
        message:
          `"${cells.headword}" conflicts with ${firstRow.file}:${firstRow.line}: ` +
          `${column} is "${cells[column]}" here and "${firstRow.cells[column]}" there.`,
      }));
  });
}

/** Merges rows that have the same headword, pos and definition. Cells that disagree are conflicts. */
export function mergeDuplicateRows(rows: SourceRow[]): Omit<ParsedRows, 'warnings'> {
  const getIdentity = ({ cells }: SourceRow): string =>
    IDENTITY_COLUMNS.map((column) => normalizeHeadword(cells[column])).join('\n');
  const groups = Object.values(groupBy(rows, getIdentity));
  return {
    rows: groups.map((group) =>
      group.reduce((mergedRow, { cells }) => ({ ...mergedRow, cells: applyCells(mergedRow.cells, cells) })),
    ),
    problems: groups.flatMap(listConflicts),
  };
}
