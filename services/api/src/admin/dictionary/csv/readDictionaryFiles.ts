import { readTextFile } from '../../content/readTextFile';
import type { ContentProblem } from '../../contentProblem';
import { mergeDuplicateRows } from './mergeDuplicateRows';
import { type ParsedRows, parseDictionaryCsv } from './parseDictionaryCsv';

function readDictionaryFile(file: string): ParsedRows {
  const problems: ContentProblem[] = [];
  const text = readTextFile(file, problems);
  return text === null ? { rows: [], problems, warnings: [] } : parseDictionaryCsv(file, text);
}

/** Returns the distinct rows of `files`, in order, and every problem in them. */
export function readDictionaryFiles(files: string[]): ParsedRows {
  const parsedFiles = files.map(readDictionaryFile);
  const { rows, problems: conflicts } = mergeDuplicateRows(
    parsedFiles.flatMap((parsedFile) => parsedFile.rows),
  );
  return {
    rows,
    problems: [...parsedFiles.flatMap(({ problems }) => problems), ...conflicts],
    warnings: parsedFiles.flatMap(({ warnings }) => warnings),
  };
}
