import { normalizeQuotes } from '@mynah/shared';
import { EXAMPLES } from './examples';
import { STRUCTURE_EXAMPLES } from './structureExamples';
import type { Diagnosis } from './types';

function findExample(examples: Record<string, string>, text: string): string | undefined {
  const paddedText = ` ${normalizeQuotes(text).toLowerCase()} `;
  return Object.entries(examples).find(([phrases]) =>
    phrases.split('|').some((phrase) => paddedText.includes(` ${phrase} `)),
  )?.[1];
}

/** Returns an example with the structure of the fix or of its cue, or else the general example of `kind`. */
export function selectExample({ kind, right, cue }: Diagnosis): string {
  const examples = STRUCTURE_EXAMPLES[kind] ?? {};
  return findExample(examples, right) ?? findExample(examples, cue) ?? EXAMPLES[kind];
}
