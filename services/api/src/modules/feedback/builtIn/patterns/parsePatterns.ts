export interface PatternElement {
  /** Each is a token, `@lemma`, `<Category>`, `<Category.formOrTrait>`, `^` or `$`. */
  alternatives: string[];
  isOptional: boolean;
  isNegated: boolean;
}

export interface RewritePattern {
  source: string;
  elements: PatternElement[];
  /** The indexes of the first and last element that `replacement` replaces. */
  firstIndex: number;
  lastIndex: number;
  replacement: string;
}

function splitLines(lines: string): string[] {
  return lines.trim().split(/\s*\n\s*/);
}

function parseElement(item: string): PatternElement {
  const notation = item.replace(/[[\]]/g, '');
  return {
    alternatives: notation.replace(/^!|(?<=.)\?$/g, '').split('|'),
    isOptional: /.\?$/.test(notation),
    isNegated: notation.startsWith('!'),
  };
}

function parsePattern(source: string): RewritePattern {
  const [notation = '', replacement] = source.split('=>').map((side) => side.trim());
  const items = notation.split(' ');
  const firstIndex = items.findIndex((item) => item.startsWith('['));
  const lastIndex = items.findIndex((item) => item.endsWith(']'));
  if (replacement === undefined || firstIndex === -1 || lastIndex < firstIndex) {
    throw new SyntaxError(
      `Pattern "${source}" must have the form "context [replaced] context => replacement"`,
    );
  }
  return { source, elements: items.map(parseElement), firstIndex, lastIndex, replacement };
}

/**
 * Parses one pattern a line, such as `@depend [of|from] => on`. Brackets enclose the part that is replaced.
 * - `go` is that token, `@go` any form of it, `<Object>` a phrase of the parse, and `<Object.person>` one whose
 *   head has that trait or form. `a|b` gives alternatives, and `a?` is optional.
 * - `^` and `$` match at punctuation or an end of the sentence.
 * - `!a` forbids the next token, or as the first element, the previous token.
 * - In the replacement, `@make` is inflected like the first `@` word, `$2` copies the second element, and
 *   `$2:gerund` also inflects its verb.
 */
export function parsePatterns(lines: string): RewritePattern[] {
  return splitLines(lines).map(parsePattern);
}

/** Parses patterns that only find words, and so have no brackets or replacement. */
export function parseSearchPatterns(lines: string): RewritePattern[] {
  return splitLines(lines).map((line) => parsePattern(`[${line}] =>`));
}
