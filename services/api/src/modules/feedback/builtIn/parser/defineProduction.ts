import type { Check, Production, ProductionSymbol, Relation } from './types';

const SYMBOL_PATTERN = /^(?<head>\*)?(?:(?<relation>[a-z]+):)?(?<names>.+?)(?<gap>[~/])?$/;
const GAP_MODES: Record<string, ProductionSymbol['gap']> = { '~': 'inherited', '/': 'filled' };

/** Returns the symbol sequences that one item of the notation stands for. */
function expandItem(item: string): ProductionSymbol[][] {
  const optionalItem = /^\[(.+)\]$/.exec(item)?.[1];
  if (optionalItem) return [[], ...expandItem(optionalItem)];
  const { head, relation = 'marker', names = '', gap = '' } = SYMBOL_PATTERN.exec(item)?.groups ?? {};
  return names.split('|').map((name) => [
    {
      name,
      relation: relation as Relation,
      isHead: head !== undefined,
      isLiteral: !/^[A-Z]/.test(name),
      gap: GAP_MODES[gap] ?? 'forbidden',
    },
  ]);
}

/**
 * Compiles a production such as `Clause = subject:Subject *VerbPhrase~`.
 * - `Noun` is a category and `to` is a literal token. `a|b` gives alternatives, and `[,]` is optional.
 * - `*` marks the head. `subject:` names another part's relation to the head.
 * - `Gap` stands for a noun phrase that is left out.
 * - `~` lets a part have a gap, which the phrase inherits. `/` requires a gap, which the phrase fills.
 */
export function defineProduction(notation: string, check: Check = () => true): Production[] {
  const [category = '', , ...items] = notation.split(' ');
  let sequences: ProductionSymbol[][] = [[]];
  for (const item of items.filter((name) => name !== 'Gap')) {
    sequences = sequences.flatMap((sequence) => expandItem(item).map((symbols) => [...sequence, ...symbols]));
  }
  return sequences.map((symbols) => ({ category, symbols, hasGap: items.includes('Gap'), check }));
}
