import { normalizeHeadword, type Sense, sliceSpan, type Token } from '@mynah/shared';
import { buildCoreEntry } from '../dictionary/buildCoreEntry';
import type { SentenceSource } from './fileSchemas';
import type { LoadContext } from './types';

/** An exact match takes precedence, since one definition can contain another: "Every day.", "Done every day." */
function findSenses(senses: readonly Sense[], fragment: string): Sense[] {
  const query = fragment.toLowerCase();
  const exactMatches = senses.filter(({ def }) => def.toLowerCase() === query);
  return exactMatches.length > 0
    ? exactMatches
    : senses.filter(({ def }) => def.toLowerCase().includes(query));
}

/**
 * Returns `tokens` with `pos` and `def` set on every occurrence of each word of `senses`.
 * Calls `reportProblem` for a word that has no token, or whose fragment is not in exactly one definition.
 */
export function applySenseOverrides(
  tokens: readonly Token[],
  { text, senses = {} }: SentenceSource,
  coreEntriesByKey: LoadContext['coreEntriesByKey'],
  reportProblem: (word: string, message: string) => void,
): Token[] {
  const overrides = new Map<Token, Pick<Token, 'lemma' | 'pos' | 'def'>>();
  for (const [word, fragment] of Object.entries(senses)) {
    const wordTokens = tokens.filter(
      (token) =>
        token.pos !== 'name' && normalizeHeadword(sliceSpan(text, token)) === normalizeHeadword(word),
    );
    const entry = wordTokens[0] && coreEntriesByKey.get(normalizeHeadword(wordTokens[0].lemma));
    if (!entry) {
      reportProblem(word, `"${word}" is not a dictionary word of this sentence`);
      continue;
    }
    const { headword, senses: publishedSenses } = buildCoreEntry(entry);
    const matches = findSenses(publishedSenses, fragment);
    const [sense] = matches;
    if (!sense || matches.length > 1) {
      reportProblem(
        word,
        `"${fragment}" must occur in exactly one definition of "${headword}", but occurs in ${matches.length}`,
      );
      continue;
    }
    for (const token of wordTokens) overrides.set(token, { lemma: headword, pos: sense.pos, def: sense.def });
  }
  return tokens.map((token) => ({ ...token, ...overrides.get(token) }));
}
