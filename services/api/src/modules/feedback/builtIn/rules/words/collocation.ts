import { conjugateLike } from '../../editing/conjugate';
import { hasTrait } from '../../lexicon/types';
import { indexWordLists } from '../../lexicon/wordList';
import { findDependent } from '../../parser/dependencies';
import { matchesText } from '../../parser/tokenContext';
import { definePatternRule, defineWordRule } from '../defineRule';

/** Each key is "wrong verb > right verb", and its value lists the objects. */
const VERB_CHANGES_BY_OBJECT = indexWordLists({
  'do>make': `appointment choice complaint decision difference effort error excuse friend mistake money noise
    phone_call progress promise reservation suggestion`,
  'do>have': 'party picnic',
  'do>take': 'nap photo selfie trip',
  'do>ask': 'question',
  'do>commit': 'crime',
  'make>do': 'chore exercise harm homework housework laundry research shopping sport yoga',
  'make>take': 'nap photo selfie shower walk',
  'make>have': 'party picnic',
  'make>ask': 'question',
  'make>commit': 'crime',
  'make>pay': 'attention',
  'put>pay': 'attention',
  'play>do': 'judo karate yoga gymnastics',
  'practice>do': 'sport',
  'say>tell': 'joke lie story truth',
  'speak>tell': 'joke lie story',
  'talk>tell': 'joke story',
  'drink>take': 'pill',
  'eat>take': 'medicine pill',
  'see>have': 'dream nightmare',
  'see>watch': 'tv television',
  'look>watch': 'film movie tv television',
  'lose>miss': 'bus flight train',
  'win>earn': 'salary',
  'write>do': 'homework',
  'take>have': 'fun',
  'open>turn on': 'air_conditioner light radio television tv',
  'close>turn off': 'air_conditioner light radio television tv',
});

/** "Do a mistake", "make my homework", "open the light". */
export const collocation = defineWordRule((verb) => {
  const object = verb.wordClass === 'Verb' ? findDependent(verb, 'object') : undefined;
  const change =
    object && VERB_CHANGES_BY_OBJECT.get(object.lemma)?.find((key) => key.startsWith(`${verb.lemma}>`));
  // "Make homework fun", "see the TV", "lose my train of thought" and "do question 3" are right.
  if (
    !object ||
    !change ||
    findDependent(verb, 'complement') ||
    findDependent(verb, 'particle') ||
    findDependent(verb, 'recipient')
  )
    return null;
  if (
    matchesText(object.next, /^(?:of|\d+)$/) ||
    ['Adjective', 'Noun', 'Verb'].includes(object.next?.wordClass ?? '')
  )
    return null;
  const determiner = findDependent(object, 'determiner');
  if (change === 'see>watch' && determiner) return null;
  if (
    /^(?:question|crime|trip|dream)$/.test(object.lemma) &&
    verb.lemma !== 'make' &&
    hasTrait(determiner, 'definite')
  )
    return null;
  const [lemma = '', ...particles] = change.slice(change.indexOf('>') + 1).split(' ');
  return {
    kind: 'collocation',
    span: verb,
    replacement: [conjugateLike(lemma, verb), ...particles].join(' '),
    cue: object,
  };
});

/** "Play swimming", "the price is expensive". */
export const collocationPhrase = definePatternRule(
  'similarMeaning',
  `
  [@play] swimming|skiing|fishing|jogging|camping|hiking|bowling !<Noun> => @go
  @price|@salary @be not|n't? very|too|so|really|quite? [expensive] => high
  @price|@salary @be not|n't? very|too|so|really|quite? [cheap] => low
  traffic @be very|too|so|really|always? [crowded] => heavy
  [@assist to] a|the|my? <Nominal.event> => @attend
  i|we|he|she|they [very] @like|@love|@miss|@enjoy|@want|@hate|@need|@hope => really
  english is not? very|so? [well] $ => good
  @feel very|so|really? [happily] $|when|and|because => happy
  @feel very|so|really? [sadly] $|when|and|because => sad
  [@play ski] => @go skiing
  `,
);
