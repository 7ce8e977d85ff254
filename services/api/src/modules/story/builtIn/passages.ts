import type { Passage } from '../types';

/** It has no name, which a search for the learner's words would match. */
const PLACEHOLDER = '{}';

/** Concatenates `parts`, moving each blank to its offset in the result. */
export function concatenatePassages(parts: readonly (Passage | string)[]): Passage {
  const result: Passage = { text: '', blanks: [] };
  for (const part of parts) {
    const { text, blanks }: Passage = typeof part === 'string' ? { text: part, blanks: [] } : part;
    const offset = result.text.length;
    result.blanks.push(
      ...blanks.map((blank) => ({ ...blank, start: blank.start + offset, end: blank.end + offset })),
    );
    result.text += text;
  }
  return result;
}

/** Replaces the `{}` placeholder of `template` with `passage`. */
export function embedPassage(template: string, passage: Passage): Passage {
  const index = template.indexOf(PLACEHOLDER);
  return concatenatePassages([template.slice(0, index), passage, template.slice(index + PLACEHOLDER.length)]);
}
