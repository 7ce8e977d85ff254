import type { ContentProblem } from '../../contentProblem';
import { COLUMNS } from './columns';
import { parseTable } from './parseTable';
import { type RowCells, rowCellsSchema } from './rowCellsSchema';

export interface SourceRow {
  file: string;
  line: number;
  cells: RowCells;
}

export interface ParsedRows {
  rows: SourceRow[];
  problems: ContentProblem[];
  /** Columns that were skipped because their name is unknown. */
  warnings: ContentProblem[];
}

/** Parses and validates the `text` of one dictionary file. */
export function parseDictionaryCsv(file: string, text: string): ParsedRows {
  const table = parseTable(text);
  if ('message' in table) return { rows: [], problems: [{ file, ...table }], warnings: [] };

  const columnNames = table.header.cells.map((cell) => cell.trim().toLowerCase());
  const headerLocation = { file, line: table.header.line };
  const problems = COLUMNS.filter(
    (column) => columnNames.indexOf(column) !== columnNames.lastIndexOf(column),
  ).map((column) => ({ ...headerLocation, message: `Column "${column}" appears twice.` }));
  const warnings = columnNames
    .filter((name) => name !== '' && !COLUMNS.some((column) => column === name))
    .map((name) => ({
      ...headerLocation,
      message: `Skipped unknown column "${name}". The columns are ${COLUMNS.join(', ')}.`,
    }));

  const rows: SourceRow[] = [];
  for (const { line, cells } of table.rows) {
    const extraCell = cells.find((cell, index) => cell.trim() && !columnNames[index]);
    const result = rowCellsSchema.safeParse(
      Object.fromEntries(columnNames.map((name, index) => [name, cells[index] ?? ''])),
    );
    if (extraCell) {
      problems.push({
        file,
        line,
        message: `Cell "${extraCell}" has no column. Quote each cell that contains the delimiter.`,
      });
    } else if (result.success) {
      rows.push({ file, line, cells: result.data });
    } else {
      problems.push(
        ...result.error.issues.map(({ path, message }) => ({
          file,
          line,
          message: `${path.join('.')} ${message}.`,
        })),
      );
    }
  }
  return { rows, problems, warnings };
}
