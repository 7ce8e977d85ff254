import { readFileSync } from 'node:fs';
import type { ContentProblem } from '../contentProblem';

/** Returns a UTF-8 file's text, with no BOM and with LF line endings. Reports a failure and returns null. */
export function readTextFile(file: string, problems: ContentProblem[]): string | null {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(file));
    return text.replace(/\r\n?/g, '\n').replaceAll('\u00a0', ' ').normalize('NFC');
  } catch (error) {
    const message =
      error instanceof TypeError
        ? 'The file is not UTF-8. Save it with the UTF-8 encoding.'
        : `Cannot read the file (${(error as NodeJS.ErrnoException).code})`;
    problems.push({ file, line: 1, message });
    return null;
  }
}
