/** Returns a number from 0 up to but excluding 1, like `Math.random`. */
export type Random = () => number;

/** Orders `items` by ascending integer rank, and randomly within a rank. */
export function shuffleByRank<T>(items: readonly T[], getRank: (item: T) => number, random: Random): T[] {
  return items
    .map((item) => ({ item, sortKey: getRank(item) + random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

export function shuffleItems<T>(items: readonly T[], random: Random): T[] {
  return shuffleByRank(items, () => 0, random);
}
