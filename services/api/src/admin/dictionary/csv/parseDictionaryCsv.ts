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
}

function listHeaderErrors(columnNames: string[]): string[] {
  return columnNames.flatMap((name, index) => {
    if (name === '') return [];
    if (columnNames.indexOf(name) < index) return `Column "${name}" appears twice.`;
    if (COLUMNS.some((column) => column === name)) return [];
    return `Unknown column "${name}". Rename or remove it: the columns are ${COLUMNS.join(', ')}.`;
  });
}

/** Parses and validates the `text` of one dictionary file. */
export function parseDictionaryCsv(file: string, text: string): ParsedRows {
  const table = parseTable(text);
  if ('message' in table) return { rows: [], problems: [{ file, ...table }] };

  const columnNames = table.header.cells.map((cell) => cell.trim().toLowerCase());
  const problems = listHeaderErrors(columnNames).map((message) => ({
    file,
    line: table.header.line,
    message,
  }));
  if (problems.length > 0) return { rows: [], problems };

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
  return { rows, problems };
}
