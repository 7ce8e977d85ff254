import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { OperatorError } from '../src/errors';
import { type ExpectedRow, expectedRowSchema } from './computeMetrics';

/** Does not normalize the text, because the rows' offsets index it. */
async function readUtf8File(path: string): Promise<string> {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(await readFile(path));
  } catch (error) {
    throw new OperatorError(`Cannot read ${path} as UTF-8 text: ${(error as Error).message}`);
  }
}

function parseRow(line: string, location: string): ExpectedRow {
  try {
    return expectedRowSchema.parse(JSON.parse(line));
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : 'Expected one JSON object a line';
    throw new OperatorError(`${location}: ${cause}`);
  }
}

/** Reads a JSON Lines file. Throws an `OperatorError` that names the first invalid line. */
export async function readExpectedRows(path: string): Promise<ExpectedRow[]> {
  const lines = (await readUtf8File(path)).split('\n');
  const rows = lines.flatMap((line, index) => (line.trim() ? [parseRow(line, `${path}:${index + 1}`)] : []));
  if (rows.length === 0) throw new OperatorError(`${path} has no rows`);
  return rows;
}
