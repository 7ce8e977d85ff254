import { contentIdSchema } from '@mynah/shared';
import type { LoadContext } from './types';

/** Reports an id that is malformed or taken. Courses, lessons and weeks share one namespace. */
export function registerId(id: string, file: string, { problems, filesById }: LoadContext): void {
  const issue = contentIdSchema.safeParse(id).error?.issues[0];
  if (issue) problems.push({ file, line: 1, message: `The id "${id}", from the path: ${issue.message}` });
  const otherFile = filesById.get(id);
  if (otherFile) problems.push({ file, line: 1, message: `The id "${id}" is already used by ${otherFile}` });
  filesById.set(id, file);
}
