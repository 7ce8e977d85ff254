import type { PartOfSpeech } from '@mynah/shared';
import type { Cloze } from './cloze';
import { listKeywords } from './synonyms';

/** A collocation whose partner goes with very few words, which makes it a safe distractor for all others. */
interface FixedPair {
  cloze: Cloze;
  /** The pair's words, other words that fit its partner, and words from their definitions. */
  keywords: string[];
}

/** Each key brackets the word that a question replaces. Its value lists the pair's other keywords. */
function parsePairs(keywordsByPair: Record<string, string>): FixedPair[] {
  return Object.entries(keywordsByPair).map(([pair, keywords]) => {
    const [before = '', answer = '', after = ''] = pair.split(/[[\]]/);
    return { cloze: { before, answer, after }, keywords: [...listKeywords(pair), ...keywords.split(' ')] };
  });
}

const NOUN_PAIRS = parsePairs({
  'shrug your [shoulders]': 'shoulder',
  'sprain your [ankle]':
    'wrist knee finger thumb toe foot hand arm leg neck back shoulder elbow joint muscle',
  'floss your [teeth]': 'tooth mouth',
  'nod your [head]': 'agreement approval thanks consent assent understanding appreciation permission',
  'unbutton your [coat]': 'clothing clothes shirt jacket pants jeans dress collar pocket sleeve top suit',
  'mow the [lawn]': 'grass yard field garden hay land park',
  'a loaf of [bread]': 'cake meat toast',
  'a gust of [wind]': 'air rain snow smoke laughter breath',
  'a clap of [thunder]': 'hand lightning',
  'a pane of [glass]': 'window plastic ice',
  'a clove of [garlic]': 'onion',
  'mashed [potatoes]': 'potato vegetable fruit food bean egg',
  'grated [cheese]': 'food vegetable fruit chocolate root soap',
  'skimmed [milk]': 'cream',
  'decaffeinated [coffee]': 'drink tea',
  'once upon a [time]': 'dream',
  'for the [time] being': 'human moment',
  'from [time] to time': 'moment',
  'from head to [toe]': 'foot tail heel heart hand',
  'meet face to [face]': 'head',
  'explain step by [step]': 'stage example',
  'sit side by [side]': 'edge',
  'lose [track] of time': 'sense awareness sight concept control idea notion count',
  'pay [attention] to detail': 'heed mind regard respect',
  'as a [matter] of fact': 'point statement question',
  'take good [care] of yourself': 'photo picture photograph',
  'fall in [love] at first sight': 'lust',
});

const VERB_PAIRS = parsePairs({
  '[fall] asleep': 'be stay remain lie look seem appear keep drop feel sound become',
  '[burst] into tears': 'break dissolve melt collapse explode erupt fall turn',
  '[go] bankrupt': 'be become declare end get turn die remain stay seem look',
  '[come] in handy': 'prove',
  '[come] true': 'be become prove hold ring stay remain seem sound feel look appear',
  '[make] ends meet': 'help',
  '[make] up your mind': 'open free clear fill wake mess light',
  '[get] rid of': 'be become want',
  '[keep] in touch': 'be stay get remain put feel',
  '[lose] track of time': 'keep',
  '[take] into account': 'bring',
  '[take] for granted': 'accept',
  '[take] part in a race': 'play have',
  '[catch] sight of': 'lose keep get gain have',
  '[jump] to conclusions': 'leap rush come lead get move point skip hurry',
  '[look] forward to seeing you': 'expect',
});

const ADJECTIVE_PAIRS = parsePairs({
  '[fast] asleep': 'sound half deep dead',
  '[wide] awake': 'half full',
  'brand [new]': 'fresh loyal aware conscious specific favorite',
  'pitch [black]': 'dark perfect',
  'soaking [wet]': 'damp',
  'boiling [hot]': 'warm mad',
  'freezing [cold]': 'wet',
  'razor [sharp]': 'thin close',
  'crystal [clear]': 'clean blue',
  '[free] of charge': 'full empty',
  'last but not [least]': 'final',
  '[sooner] or later': 'early earlier',
  '[little] by little': 'small',
});

/** An adverb fits an adjective's position too often ("still awake"), so other word classes get the noun pairs. */
export function listFixedPairs(wordClass: PartOfSpeech): FixedPair[] {
  if (wordClass === 'verb') return VERB_PAIRS;
  return wordClass === 'adjective' ? ADJECTIVE_PAIRS : NOUN_PAIRS;
}
