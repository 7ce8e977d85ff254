import type { DictEntry, PartOfSpeech, Sense } from '@mynah/shared';

/** Returns the first sense with the part of speech `pos`, or else the entry's first sense. */
export function selectSense(entry: DictEntry, pos: PartOfSpeech | null): Sense {
  return entry.senses.find((sense) => sense.pos === pos) ?? entry.senses[0];
}
