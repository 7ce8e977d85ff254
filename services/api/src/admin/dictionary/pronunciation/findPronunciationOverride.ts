import type { PartOfSpeech } from '@mynah/shared';

/** ARPAbet by "word" or "word pos", where neither CMUdict's order nor the stress rules give the usual variant. */
const OVERRIDES = new Map(
  Object.entries({
    'abuse verb': 'AH0 B Y UW1 Z',
    adult: 'AH0 D AH1 L T',
    bass: 'B EY1 S',
    baton: 'B AH0 T AA1 N',
    'close verb': 'K L OW1 Z',
    'conduct verb': 'K AH0 N D AH1 K T',
    ear: 'IH1 R',
    effect: 'IH0 F EH1 K T',
    effects: 'IH0 F EH1 K T S',
    'excuse phrase': 'IH0 K S K Y UW1 Z',
    'lead phrase': 'L IY1 D',
    'lead verb': 'L IY1 D',
    'live phrase': 'L IH1 V',
    'live verb': 'L IH1 V',
    Polish: 'P OW1 L IH0 SH',
    prayer: 'P R EH1 R',
    read: 'R IY1 D',
    reading: 'R IY1 D IH0 NG',
    require: 'R IH0 K W AY1 ER0',
    'sow verb': 'S OW1',
    'tear noun': 'T IH1 R',
    tears: 'T IH1 R Z',
    'use verb': 'Y UW1 Z',
    'wind noun': 'W IH1 N D',
    'wound noun': 'W UW1 N D',
    'wound verb': 'W UW1 N D',
  }),
);

export function findPronunciationOverride(word: string, pos: PartOfSpeech): string | undefined {
  return OVERRIDES.get(`${word} ${pos}`) ?? OVERRIDES.get(word);
}
