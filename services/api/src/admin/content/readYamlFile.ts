import { normalizeQuotes } from '@mynah/shared';
import {
  type Document,
  isMap,
  isNode,
  isPair,
  isScalar,
  LineCounter,
  parseDocument,
  type Scalar,
  visit,
} from 'yaml';
import type { z } from 'zod';
import type { ContentProblem } from '../contentProblem';
import { readTextFile } from './readTextFile';

type FieldPath = readonly PropertyKey[];
type ReportProblem = (fieldPath: FieldPath, message: string) => void;

export interface YamlFile {
  path: string;
  data: unknown;
  /** Reports a problem at the line of the field, or of its nearest parent that exists. */
  reportProblem: ReportProblem;
}

const MAX_EXCERPT_LENGTH = 30;
const TYPE_NAMES: Record<string, string> = { array: 'a list', object: 'a mapping', record: 'a mapping' };

/**
 * A word processor also curls the quotes that delimit a value, so they are straightened before parsing.
 * A line that this would break, such as `- “Why?” she asked.`, is left for the schema to straighten.
 */
function straightenLine(line: string): string {
  const straightLine = normalizeQuotes(line);
  return straightLine === line || parseDocument(straightLine).errors.length === 0 ? straightLine : line;
}

/** YAML would silently cut "Room #4" to "Room", and the sentence "Press # to go on." to "Press". */
function isCutByComment({ type, value, comment }: Scalar, ancestors: readonly unknown[]): boolean {
  if (type !== 'PLAIN' || !comment) return false;
  const isInSentences = ancestors.some((node) => isPair(node) && String(node.key) === 'sentences');
  return /^\d/.test(comment) || (isInSentences && !/[.!?]\W*$/.test(String(value)));
}

function findOffset(document: Document, fieldPath: FieldPath): number {
  if (fieldPath.length === 0) return 0;
  const parentPath = fieldPath.slice(0, -1);
  const parent = document.getIn(parentPath, true);
  const node = isMap(parent)
    ? parent.items.find(({ key }) => isScalar(key) && key.value === fieldPath.at(-1))?.key
    : document.getIn(fieldPath, true);
  return isNode(node) && node.range ? node.range[0] : findOffset(document, parentPath);
}

/** Parses a YAML file. Reports its syntax errors and returns null if it has any. */
export function readYamlFile(file: string, problems: ContentProblem[]): YamlFile | null {
  const text = readTextFile(file, problems);
  if (text === null) return null;
  const lineCounter = new LineCounter();
  const source = text.split('\n').map(straightenLine).join('\n');
  const document = parseDocument(source, {
    schema: 'failsafe',
    stringKeys: true,
    prettyErrors: false,
    lineCounter,
  });
  const reportProblemAt = (offset: number, message: string): void => {
    problems.push({ file, line: lineCounter.linePos(offset).line, message });
  };

  const initialProblemCount = problems.length;
  // One tab causes cascading errors on later lines, so tab errors are reported alone.
  const tabErrors = document.errors.filter(({ code }) => code === 'TAB_AS_INDENT');
  for (const { pos, message } of tabErrors.length > 0 ? tabErrors : document.errors) {
    const [excerpt] = source.slice(pos[0], pos[0] + MAX_EXCERPT_LENGTH).split('\n');
    reportProblemAt(pos[0], `Invalid YAML at "${excerpt}": ${message}`);
  }
  if (text.trim() === '') reportProblemAt(0, 'The file is empty');
  visit(document, {
    Alias: (_key, { range }) => reportProblemAt(range?.[0] ?? 0, 'Quote a value that starts with "*"'),
    Scalar(_key, scalar, ancestors) {
      if (isCutByComment(scalar, ancestors))
        reportProblemAt(scalar.range?.[0] ?? 0, 'Quote a value that contains " #"');
    },
  });
  if (problems.length > initialProblemCount) return null;

  return {
    path: file,
    // A field left blank counts as absent.
    data: document.toJS({ reviver: (_key, value) => (value === '' ? undefined : value) }),
    reportProblem: (fieldPath, message) => reportProblemAt(findOffset(document, fieldPath), message),
  };
}

function describeIssue(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.input === undefined) return 'Required';
  if (issue.code !== 'invalid_type') return undefined;
  return `Must be ${TYPE_NAMES[issue.expected] ?? 'text. Quote a value that starts with "[" or contains ": "'}`;
}

/** Returns the file's data, or reports every violation of `schema` and returns null. */
export function validateYamlFile<T>(file: YamlFile, schema: z.ZodType<T>): T | null {
  const result = schema.safeParse(file.data, { error: describeIssue });
  for (const issue of result.error?.issues ?? []) {
    if (issue.code === 'unrecognized_keys') {
      for (const key of issue.keys) file.reportProblem([...issue.path, key], `Unknown field "${key}"`);
    } else {
      const fieldName = issue.path.findLast((key) => typeof key === 'string') ?? 'Content';
      file.reportProblem(issue.path, `${fieldName}: ${issue.message}`);
    }
  }
  return result.data ?? null;
}
