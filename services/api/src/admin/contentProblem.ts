import { OperatorError } from '../errors';

/** A fault in a content file. `line` starts at 1. */
export interface ContentProblem {
  file: string;
  line: number;
  message: string;
}

/** Lists every problem as `file:line: message`, in file and line order. */
export class ContentProblemsError extends OperatorError {
  constructor(readonly problems: readonly ContentProblem[]) {
    const lines = problems
      .toSorted((first, second) => first.file.localeCompare(second.file) || first.line - second.line)
      .map(({ file, line, message }) => `${file}:${line}: ${message}`);
    const count = problems.length === 1 ? '1 problem' : `${problems.length} problems`;
    super([...lines, `${count} found. Nothing was changed.`].join('\n'));
  }
}
