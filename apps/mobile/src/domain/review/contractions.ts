type Replacements = readonly (readonly [RegExp, string])[];

/** After any other word, 's can be a possessive. */
const PRONOUN_S_PATTERN = /\b(he|she|it|that|there|here|what|who|where|how)'s\b/g;

const PERFECT_REPLACEMENTS: Replacements = [
  [PRONOUN_S_PATTERN, '$1 has'],
  [/'d\b/g, ' had'],
];

/** In order. Negatives are contracted last, so that "she's not" and "she is not" both give "she isn't". */
const CANONICAL_REPLACEMENTS: Replacements = [
  [/'m\b/g, ' am'],
  [/'re\b/g, ' are'],
  [/'ve\b/g, ' have'],
  [/'ll\b/g, ' will'],
  [/\blet's\b/g, 'let us'],
  [/'s (been|got|had)\b/g, ' has $1'],
  [PRONOUN_S_PATTERN, '$1 is'],
  [/'d (been|better|had)\b/g, ' had $1'],
  [/'d\b/g, ' would'],
  [/\bwill not\b/g, "won't"],
  [/\bcan ?not\b/g, "can't"],
  [/\b(do|does|did|is|are|was|were|has|have|had|would|could|should|must|need) not\b/g, "$1n't"],
];

function applyReplacements(text: string, replacements: Replacements): string {
  return replacements.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.toLowerCase(),
  );
}

/** Returns `text` in lower case, with one spelling for each contraction and its full form. */
export function normalizeContractions(text: string): string {
  return applyReplacements(text, CANONICAL_REPLACEMENTS);
}

/** Returns `text` in lower case, reading 's as "has" and 'd as "had". */
export function expandPerfectContractions(text: string): string {
  return applyReplacements(text, PERFECT_REPLACEMENTS);
}

/** True if `text` has an 's or a 'd that stands for either of two verbs. */
export function hasAmbiguousContraction(text: string): boolean {
  return expandPerfectContractions(text) !== text.toLowerCase();
}
