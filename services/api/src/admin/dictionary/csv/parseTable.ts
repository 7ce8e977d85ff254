import { CsvError, parse } from 'csv-parse/sync';
import type { ContentProblem } from '../../contentProblem';

interface TableRow {
  /** The line on which the row starts, from 1. */
  line: number;
  cells: string[];
}

type TableResult = { header: TableRow; rows: TableRow[] } | Omit<ContentProblem, 'file'>;

/** The first line with a "headword" cell. A title, or the banner of `npm run`, may precede it. */
const HEADER_LINE_PATTERN = /^(?:.*[,;\t])?[ "\uFEFF]*headword[ "]*(?:[,;\t].*)?$/im;

function countLineBreaks(text: string): number {
  return text.split('\n').length - 1;
}

/** Splits `text` by the delimiter of its header and drops blank rows. Returns a problem if it is malformed. */
export function parseTable(text: string): TableResult {
  const headerMatch = HEADER_LINE_PATTERN.exec(text);
  const tableStart = headerMatch?.index ?? text.length;
  const tableRows: TableRow[] = [];
  let line = 1 + countLineBreaks(text.slice(0, tableStart));
  try {
    parse(text.slice(tableStart), {
      delimiter: headerMatch?.[0].match(/[,;\t]/)?.[0] ?? ',',
      bom: true,
      relax_column_count: true,
      trim: true,
      on_record: (cells: string[]) => {
        if (cells.some((cell) => cell.trim())) tableRows.push({ line, cells });
        line += 1 + countLineBreaks(cells.join());
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    return {
      line,
      message: `Invalid quoting (${error.code}). Enclose the whole cell in quotes, and double each quote inside it.`,
    };
  }
  const [header, ...rows] = tableRows;
  if (header) return { header, rows };
  return {
    line: 1,
    message: 'No header row with a "headword" column. Separate columns with commas, semicolons or tabs.',
  };
}
