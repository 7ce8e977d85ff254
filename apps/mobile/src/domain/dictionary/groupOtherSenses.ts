import type { DictEntry, PartOfSpeech, Sense } from '@mynah/shared';

export interface SenseGroup {
  pos: PartOfSpeech;
  /** `ordinal` counts from 1 within the part of speech. */
  senses: (Sense & { ordinal: number })[];
}

/** Groups the senses other than `mainSense` by part of speech, starting with that of `mainSense`. */
export function groupOtherSenses(entry: DictEntry, mainSense: Sense): SenseGroup[] {
  const otherSenses = entry.senses.filter((sense) => sense !== mainSense);
  const partsOfSpeech = new Set([mainSense, ...otherSenses].map(({ pos }) => pos));
  const groups = [...partsOfSpeech].map((pos) => {
    const firstOrdinal = pos === mainSense.pos ? 2 : 1;
    const senses = otherSenses.filter((sense) => sense.pos === pos);
    return { pos, senses: senses.map((sense, index) => ({ ...sense, ordinal: firstOrdinal + index })) };
  });
  return groups.filter(({ senses }) => senses.length > 0);
}
