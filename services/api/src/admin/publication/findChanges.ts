import { isDeepStrictEqual } from 'node:util';

export interface RowChange<Row> {
  row: Row;
  /** One line for the editor, such as `update lesson a-slow-morning (title)`. */
  description: string;
}

/** Returns the rows that are new, or differ from the published row with the same id. */
export function findChanges<Row extends { id: string }>(
  kind: string,
  rows: readonly Row[],
  publishedRows: readonly Row[],
): RowChange<Row>[] {
  const publishedRowsById = new Map(publishedRows.map((row) => [row.id, row]));
  return rows.flatMap((row) => {
    const publishedRow = publishedRowsById.get(row.id);
    if (!publishedRow) return [{ row, description: `add ${kind} ${row.id}` }];
    const columns = Object.keys(publishedRow) as (keyof Row & string)[];
    const changedColumns = columns.filter((column) => !isDeepStrictEqual(row[column], publishedRow[column]));
    if (changedColumns.length === 0) return [];
    return [{ row, description: `update ${kind} ${row.id} (${changedColumns.join(', ')})` }];
  });
}
