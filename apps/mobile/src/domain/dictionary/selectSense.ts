import type { DictEntry, Sense, WordCard } from '@mynah/shared';

export type SenseKey = Pick<WordCard, 'pos' | 'def'>;

/**
 * Returns the sense with the part of speech `pos` and the definition `def`. Falls back to the first sense with
 * `pos`, as when the dictionary has reworded `def`, and then to the entry's first sense.
 */
export function selectSense(entry: DictEntry, { pos, def }: SenseKey): Sense {
  const candidates = entry.senses.filter((sense) => sense.pos === pos);
  return candidates.find((sense) => sense.def === def) ?? candidates[0] ?? entry.senses[0];
}
