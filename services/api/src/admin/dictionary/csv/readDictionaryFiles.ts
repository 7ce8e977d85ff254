import { readFile } from 'node:fs/promises';
import { OperatorError } from '../../../errors';
import { mergeDuplicateRows } from './mergeDuplicateRows';
import { type ParsedRows, parseDictionaryCsv } from './parseDictionaryCsv';

async function readDictionaryFile(file: string): Promise<ParsedRows> {
  const bytes = await readFile(file).catch((error: Error) => {
    throw new OperatorError(`Cannot read ${file} (${error.message})`);
  });
  return parseDictionaryCsv(file, new TextDecoder().decode(bytes));
}

/** Returns the distinct rows of `files`, in order, and every problem in them. */
export async function readDictionaryFiles(files: string[]): Promise<ParsedRows> {
  const parsedFiles = await Promise.all(files.map(readDictionaryFile));
  const { rows, problems: conflicts } = mergeDuplicateRows(
    parsedFiles.flatMap((parsedFile) => parsedFile.rows),
  );
  return { rows, problems: [...parsedFiles.flatMap(({ problems }) => problems), ...conflicts] };
}
