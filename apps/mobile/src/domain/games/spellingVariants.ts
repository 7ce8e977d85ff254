/** Each item is an American spelling and its British one, for the words of the core dictionary. */
const SPELLING_PAIRS = `afterward/afterwards apologize/apologise ax/axe behavior/behaviour catalog/catalogue
  center/centre color/colour criticize/criticise enroll/enrol favor/favour favorite/favourite gray/grey
  honor/honour honored/honoured immobilize/immobilise inquire/enquire inquiry/enquiry jewelry/jewellery
  judgment/judgement kilometer/kilometre labor/labour license/licence maneuver/manoeuvre
  materialize/materialise meter/metre neighbor/neighbour neighborhood/neighbourhood
  organization/organisation organize/organise pajama/pyjama program/programme realize/realise
  recognize/recognise rigor/rigour specialized/specialised subsidize/subsidise theater/theatre
  yogurt/yoghurt`
  .split(/\s+/)
  .map((pair) => pair.split('/'));

/** Returns the standard spellings of a lower-case `word`, including `word`. */
export function listSpellings(word: string): string[] {
  return SPELLING_PAIRS.find((spellings) => spellings.includes(word)) ?? [word];
}
