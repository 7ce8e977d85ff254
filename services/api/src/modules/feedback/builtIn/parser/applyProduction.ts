import type { Outcome, Phrase, Production } from './types';

const PLAIN_OUTCOME: Outcome = {};
/** Charged for each token between a head and its dependent, so that a tie goes to the nearer head. */
const DISTANCE_COST = 0.01;

/** Returns the phrase that `production` makes of `parts`, or null if their gaps or its check forbid one. */
export function applyProduction(production: Production, parts: Phrase[]): Phrase | null {
  const checkedParts: Phrase[] = [];
  let headPart: Phrase | undefined;
  let gapCount = production.hasGap ? 1 : 0;
  let cost = 0;
  for (let index = 0; index < parts.length; index++) {
    const part = parts[index];
    const symbol = production.symbols[index];
    if (!part || !symbol) return null;
    if (symbol.gap !== 'inherited' && part.hasGap !== (symbol.gap === 'filled')) return null;
    if (symbol.gap === 'inherited' && part.hasGap) gapCount++;
    if (symbol.isHead) headPart = part;
    if (symbol.isHead || !symbol.isLiteral) checkedParts.push(part);
    cost += part.cost;
  }
  const result = gapCount <= 1 && production.check(...checkedParts);
  if (!result || !headPart) return null;

  const lastPart = parts.at(-1) ?? headPart;
  const outcome = result === true ? PLAIN_OUTCOME : result;
  return {
    category: production.category,
    first: (parts[0] ?? headPart).first,
    last: lastPart.last,
    head: headPart.head,
    content: outcome.content ?? headPart.content,
    agreement: outcome.agreement ?? headPart.agreement,
    hasGap: gapCount === 1,
    cost:
      cost +
      (outcome.cost ?? 0) +
      DISTANCE_COST * Math.max(0, lastPart.first.index - headPart.head.last.index),
    parts,
    production,
    outcome,
  };
}
