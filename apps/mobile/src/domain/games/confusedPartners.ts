/**
 * Partners that learners often confuse. Each row is a partner, a wrong partner, and the headwords for which the
 * wrong one is never natural. Headwords are listed because no rule holds: "do a decision" is wrong, "do a deal" is not.
 */
const CONFUSIONS: readonly (readonly [partner: string, wrongPartner: string, headwords: string])[] = [
  ['make', 'do', 'assumption attempt choice comment commitment complaint concession decision'],
  [
    'make',
    'do',
    'difference discovery effort error excuse fortune living mess mistake noise profit progress',
  ],
  ['make', 'do', 'promise remark sure wish'],
  ['do', 'make', 'cooking duty favor fieldwork harm homework laundry research utmost yoga'],
  ['take', 'make', 'blame nap responsibility umbrage'],
  ['take', 'do', 'break effect risk seat taxi'],
  ['have', 'do', 'accident cold difficulty fever headache idea patience'],
  ['pay', 'spend', 'fine ransom'],
  ['pay', 'do', 'attention'],
  ['give', 'say', 'advice lecture permission presentation talk'],
  ['give', 'make', 'birth'],
  ['tell', 'say', 'lie story truth'],
  ['say', 'tell', 'goodbye prayer sorry'],
  ['break', 'tear', 'habit law rule'],
  ['miss', 'lose', 'bus deadline flight train'],
  ['lose', 'miss', 'confidence enthusiasm faith hope patience temper weight'],
  ['earn', 'win', 'salary'],
  ['win', 'beat', 'award election medal prize scholarship'],
  ['heavy', 'weighty', 'industry rain traffic'],
  ['high', 'tall', 'demand fever quality risk salary score speed temperature'],
  ['wear', 'dress', 'belt blouse glasses jacket scarf sweater uniform watch'],
  ['raise', 'grow', 'objection'],
  ['ask', 'tell', 'question'],
  ['reach', 'arrive', 'agreement conclusion decision goal verdict'],
  ['commit', 'make', 'crime fraud'],
  ['draw', 'paint', 'conclusion distinction'],
  ['watch', 'look', 'episode film movie news television TV video'],
  ['attend', 'assist', 'ceremony conference lecture meeting wedding workshop'],
  ['set', 'do', 'alarm goal limit target'],
  ['highly', 'strongly', 'accurate competent efficient enjoyable intelligent unusual'],
  ['on', 'of', 'concentrate depend focus insist rely'],
  ['to', 'at', 'belong object'],
  ['of', 'from', 'afraid aware capable consist proud'],
  ['in', 'on', 'fluent interested'],
  ['with', 'of', 'cope disagree interfere'],
  ['for', 'of', 'apologize famous'],
];

/** Returns the text beside `headword` with its partner replaced by a wrong one, or null if none is listed. */
export function confusePartner(text: string, headword: string): string | null {
  const words = text.split(' ');
  const confusion = CONFUSIONS.find(
    ([partner, , headwords]) => words.includes(partner) && headwords.split(' ').includes(headword),
  );
  if (!confusion) return null;
  const [partner, wrongPartner] = confusion;
  return words.map((word) => (word === partner ? wrongPartner : word)).join(' ');
}
