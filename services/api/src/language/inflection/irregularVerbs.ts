/** Each entry is "base past participle". A slash separates variants; the preferred one comes first. */
const ENTRIES = `
arise arose arisen, awake awoke awoken, babysit babysat babysat, be was/were been, bear bore borne/born,
beat beat beaten, become became become, begin began begun, bend bent bent, beset beset beset, bet bet bet,
bid bid bid, bind bound bound, bite bit bitten, bleed bled bled, blow blew blown, break broke broken,
breed bred bred, bring brought brought, broadcast broadcast broadcast, build built built,
burn burned/burnt burned/burnt, burst burst burst, buy bought bought, cast cast cast, catch caught caught,
choose chose chosen, cling clung clung, come came come, cost cost cost, creep crept crept, cut cut cut,
deal dealt dealt, dig dug dug, dive dived/dove dived, do did done, draw drew drawn,
dream dreamed/dreamt dreamed/dreamt, drink drank drunk, drive drove driven, dwell dwelt/dwelled dwelt/dwelled,
eat ate eaten, fall fell fallen, feed fed fed, feel felt felt, fight fought fought, find found found,
fit fit/fitted fit/fitted, flee fled fled, fling flung flung, fly flew flown, forbid forbade forbidden,
forecast forecast forecast, foresee foresaw foreseen, forget forgot forgotten, forgive forgave forgiven,
freeze froze frozen, get got gotten/got, give gave given, go went gone, grind ground ground, grow grew grown,
hang hung/hanged hung/hanged, have had had, hear heard heard, hide hid hidden, hit hit hit, hold held held,
hurt hurt hurt, keep kept kept, kneel knelt/kneeled knelt/kneeled, knit knitted/knit knitted/knit,
know knew known, lay laid laid, lead led led, lean leaned/leant leaned/leant, leap leaped/leapt leaped/leapt,
learn learned/learnt learned/learnt, leave left left, lend lent lent, let let let, lie lay/lied lain/lied,
light lit/lighted lit/lighted, lose lost lost, make made made, mean meant meant, meet met met,
mishear misheard misheard, mislead misled misled, misread misread misread, mistake mistook mistaken,
misunderstand misunderstood misunderstood, mow mowed mowed/mown, offset offset offset, outdo outdid outdone,
outgrow outgrew outgrown, overcome overcame overcome, overdo overdid overdone, overeat overate overeaten,
overhear overheard overheard, overpay overpaid overpaid, override overrode overridden,
oversee oversaw overseen, oversleep overslept overslept, overspend overspent overspent,
overtake overtook overtaken, overthink overthought overthought, overthrow overthrew overthrown, pay paid paid,
prove proved proved/proven, put put put, quit quit quit, read read read, rebuild rebuilt rebuilt,
redo redid redone, repay repaid repaid, reread reread reread, reset reset reset, retake retook retaken,
retell retold retold, rethink rethought rethought, rewrite rewrote rewritten, rid rid rid, ride rode ridden,
ring rang rung, rise rose risen, run ran run, say said said, see saw seen, seek sought sought, sell sold sold,
send sent sent, set set set, sew sewed sewn/sewed, shake shook shaken, shed shed shed,
shine shone/shined shone/shined, shoot shot shot, show showed shown/showed, shrink shrank shrunk,
shut shut shut, sing sang sung, sink sank sunk, sit sat sat, sleep slept slept, slide slid slid,
slit slit slit, smell smelled/smelt smelled/smelt, sneak sneaked/snuck sneaked/snuck, sow sowed sown/sowed,
speak spoke spoken, speed sped/speeded sped/speeded, spell spelled/spelt spelled/spelt, spend spent spent,
spill spilled/spilt spilled/spilt, spin spun spun, spit spat/spit spat/spit, split split split,
spoil spoiled/spoilt spoiled/spoilt, spread spread spread, spring sprang sprung, stand stood stood,
steal stole stolen, stick stuck stuck, sting stung stung, stink stank stunk, stride strode stridden,
strike struck struck, string strung strung, strive strove/strived striven/strived, swear swore sworn,
sweep swept swept, swell swelled swollen/swelled, swim swam swum, swing swung swung, take took taken,
teach taught taught, tear tore torn, tell told told, think thought thought, throw threw thrown,
thrust thrust thrust, tread trod trodden, undergo underwent undergone, understand understood understood,
undertake undertook undertaken, undo undid undone, unwind unwound unwound, uphold upheld upheld,
upset upset upset, wake woke woken, wear wore worn, weave wove/weaved woven/weaved, weep wept wept,
win won won, wind wound wound, withdraw withdrew withdrawn, withhold withheld withheld,
withstand withstood withstood, wring wrung wrung, write wrote written`;

export interface IrregularVerb {
  past: string[];
  participle: string[];
}

export const IRREGULAR_VERBS: ReadonlyMap<string, IrregularVerb> = new Map(
  ENTRIES.split(',').map((entry) => {
    const [base = '', past = '', participle = ''] = entry.trim().split(' ');
    return [base, { past: past.split('/'), participle: participle.split('/') }];
  }),
);
