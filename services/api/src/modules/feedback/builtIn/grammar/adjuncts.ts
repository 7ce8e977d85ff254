import { findReading } from '../lexicon/getReadings';
import { hasTrait } from '../lexicon/types';
import { defineProduction } from '../parser/defineProduction';
import { hasEarlierToken } from '../parser/tokenContext';
import type { Outcome, Phrase, Production } from '../parser/types';
import { addCost, addDoubt, flagViolation } from './outcomes';
import { checkAttachment } from './prepositionEvidence';

function checkFinalAdverb({ head: host }: Phrase, { head: adverb, first }: Phrase): Outcome | boolean {
  const needsNegation =
    /^(?:yet|anymore|any more|either|at all|much|long|ever)$/.test(adverb.text) && first === adverb.first;
  if (
    needsNegation &&
    !hasEarlierToken(first, /^(?:not|n't|never|no|nothing|nobody|have|has|did|do|is|are)$/)
  )
    return addDoubt(1, 2);
  if (host.wordClass === 'Adjective' && /^(?:very much|a lot|well|so much|too much)$/.test(adverb.text))
    return addDoubt();
  const followsLinkingVerb = /^(?:feel|smell|taste|sound|seem)$/.test(host.lemma) && host.last.next === first;
  if (hasTrait(adverb, 'manner') && (host.wordClass !== 'Verb' || followsLinkingVerb)) return addDoubt(1, 1);
  if (hasTrait(adverb, 'final', 'place')) return addCost(0.3);
  return hasTrait(adverb, 'medial') && addDoubt(1, 2);
}

/** "I went there to study." */
function checkPurpose({ head: host }: Phrase, { head: verb, first }: Phrase): Outcome | false {
  if (host.last.next === first && hasTrait(host, 'gerund') && host.lemma !== 'stop') return false;
  // "We went to park" is a noun that lacks its article.
  const mayBePlace =
    hasTrait(host, 'motion') &&
    hasTrait(findReading(verb.text, 'Noun'), 'artifact', 'place', 'group') &&
    findReading(verb.text, 'Noun')?.cost === 0;
  if (mayBePlace && !['DET', 'PRON', 'NOUN'].includes(verb.last.next?.tag ?? '')) return addDoubt(1, 4);
  // "I suggested him to go" is a complement that the verb does not take.
  const isDeliberate =
    (host.wordClass === 'Verb' && !hasTrait(host, 'clause', 'objectBase')) ||
    /^(?:here|there|write|read|watch|need|enough)$/.test(host.lemma);
  return addDoubt(isDeliberate ? 0.25 : 1, 1);
}

function defineAdjuncts(category: string): Production[][] {
  const prefix = `${category} = *${category}~`;
  return [
    defineProduction(`${prefix} adjunct:AdverbPhrase`, checkFinalAdverb),
    defineProduction(`${prefix} adjunct:TimePhrase`, () => addCost(0.1)),
    defineProduction(`${prefix} adjunct:PrepositionalPhrase~`, ({ head }, adjunct) =>
      checkAttachment(head, adjunct),
    ),
    defineProduction(`${prefix} adjunct:Infinitive`, checkPurpose),
    defineProduction(`${prefix} in order adjunct:Infinitive`),
  ];
}

/** What can follow a verb's complements, or what follows "be". */
export const ADJUNCT_PRODUCTIONS = [
  ...defineAdjuncts('VerbCore'),
  ...defineAdjuncts('Attribute'),
  defineProduction(
    'VerbCore = *VerbCore adjunct:Pronoun',
    (_verb, { head }) => hasTrait(head, 'reflexive') && addDoubt(0.6, 2),
  ),
  defineProduction(
    'VerbCore = *VerbCore adjunct:Gerund',
    ({ head }, { first }) =>
      !(head.last.next === first && hasTrait(head, 'infinitive') && head.lemma !== 'come') &&
      addDoubt(1, 3.2),
  ),
  defineProduction('VerbCore = *VerbCore adjunct:AdjectiveGroup', ({ head: verb }, { head: adjective }) =>
    flagViolation('adjectiveAsAdverb', adjective, verb),
  ),
];
