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
  if (hasTrait(adverb, 'manner') && host.wordClass !== 'Verb') return addDoubt(0.6);
  if (hasTrait(adverb, 'final', 'place')) return addCost(0.3);
  return hasTrait(adverb, 'medial') && addDoubt(1, 2);
}

/** "I went there to study." */
function checkPurpose({ head: host }: Phrase): Outcome {
  return addDoubt(host.wordClass === 'Verb' ? 0.25 : 0.6, 1);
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
  defineProduction('VerbCore = *VerbCore adjunct:Gerund', () => addDoubt(1, 3.2)),
  defineProduction('VerbCore = *VerbCore adjunct:AdjectiveGroup', ({ head: verb }, { head: adjective }) =>
    flagViolation('adjectiveAsAdverb', adjective, verb),
  ),
];
