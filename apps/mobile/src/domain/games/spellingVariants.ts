/** Each item is an American spelling and its British one, for the words of the core dictionary. */
const SPELLING_PAIRS = `afterward/afterwards analyze/analyse apologize/apologise appetizer/appetiser
  authorize/authorise ax/axe behavior/behaviour catalog/catalogue center/centre centimeter/centimetre
  chili/chilli civilization/civilisation color/colour colorful/colourful criticize/criticise dialog/dialogue
  emphasize/emphasise enroll/enrol favor/favour favorite/favourite flavor/flavour gray/grey harbor/harbour
  honor/honour honored/honoured humor/humour immobilize/immobilise inquire/enquire inquiry/enquiry
  jewelry/jewellery judgment/judgement kilometer/kilometre labor/labour license/licence liter/litre
  maneuver/manoeuvre materialize/materialise memorize/memorise meter/metre neighbor/neighbour
  neighborhood/neighbourhood organization/organisation organize/organise pajama/pyjama pajamas/pyjamas
  practice/practise program/programme realize/realise recognize/recognise rigor/rigour rumor/rumour
  specialize/specialise specialized/specialised subsidize/subsidise summarize/summarise theater/theatre
  traveler/traveller yogurt/yoghurt`
  .split(/\s+/)
  .map((pair) => pair.split('/'));

/** Returns the American spelling of a lower-case `word`. */
export function getAmericanSpelling(word: string): string {
  return SPELLING_PAIRS.find((spellings) => spellings.includes(word))?.[0] ?? word;
}
