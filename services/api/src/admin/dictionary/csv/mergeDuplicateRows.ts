import { normalizeHeadword } from '@mynah/shared';
import type { ContentProblem } from '../../contentProblem';
import { groupBy } from '../groupBy';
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

/** Returns a problem for each column to which two rows of one sense give different values. */
export function listConflicts(earlierRow: SourceRow, { file, line, cells }: SourceRow): ContentProblem[] {
  return VALUE_COLUMNS.filter(
    (column) => cells[column] && earlierRow.cells[column] && cells[column] !== earlierRow.cells[column],
  ).map((column) => ({
    file,
    line,
    message:
      `"${cells.headword}" conflicts with ${earlierRow.file}:${earlierRow.line}: ` +
      `${column} is "${cells[column]}" here and "${earlierRow.cells[column]}" there.`,
  }));
}

/** Merges rows that have the same headword, pos and definition. Cells that disagree are conflicts. */
export function mergeDuplicateRows(rows: SourceRow[]): ParsedRows {
  const getIdentity = ({ cells }: SourceRow): string =>
    IDENTITY_COLUMNS.map((column) => normalizeHeadword(cells[column])).join('\n');
  const groups = [...groupBy(rows, getIdentity).values()];
  return {
    rows: groups.map((group) => ({ ...group[0], cells: group.map(({ cells }) => cells).reduce(applyCells) })),
    problems: groups.flatMap((group) =>
      group.flatMap((row, index) => {
        const conflictingRow = group
          .slice(0, index)
          .find((earlierRow) => listConflicts(earlierRow, row).length > 0);
        return conflictingRow ? listConflicts(conflictingRow, row) : [];
      }),
    ),
  };
}
