type Tokens = readonly string[];

export function countCommonPrefix(first: Tokens, second: Tokens): number {
  const mismatchIndex = first.findIndex((item, index) => item !== second[index]);
  return mismatchIndex === -1 ? first.length : mismatchIndex;
}

export function countCommonSuffix(first: Tokens, second: Tokens): number {
  return countCommonPrefix([...first].reverse(), [...second].reverse());
}

/**
 * Counts the tokens before and after the range in which `first` and `second` differ. The range of an
 * insertion or a deletion includes one neighbour, so that it is empty in neither sequence.
 */
export function countContextTokens(
  first: Tokens,
  second: Tokens,
): { prefixCount: number; suffixCount: number } {
  const prefixCount = countCommonPrefix(first, second);
  const suffixCount = countCommonSuffix(first.slice(prefixCount), second.slice(prefixCount));
  const isOneRangeEmpty = prefixCount + suffixCount === Math.min(first.length, second.length);
  if (isOneRangeEmpty && suffixCount > 0) return { prefixCount, suffixCount: suffixCount - 1 };
  if (isOneRangeEmpty && prefixCount > 0) return { prefixCount: prefixCount - 1, suffixCount };
  return { prefixCount, suffixCount };
}

export function containsSequence(tokens: Tokens, sequence: Tokens): boolean {
  return tokens.some((_, start) => sequence.every((token, offset) => tokens[start + offset] === token));
}

/** Returns the Levenshtein distance, counted in tokens. */
export function computeEditDistance(first: Tokens, second: Tokens): number {
  let distances = second.map((_, index) => index + 1);
  first.forEach((token, rowIndex) => {
    let diagonal = rowIndex;
    let left = rowIndex + 1;
    distances = distances.map((above, index) => {
      left = Math.min(above + 1, left + 1, diagonal + (token === second[index] ? 0 : 1));
      diagonal = above;
      return left;
    });
  });
  return distances.at(-1) ?? first.length;
}
