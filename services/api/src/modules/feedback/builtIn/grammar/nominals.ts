import { pluralizeNoun } from '../../../../language/inflection/pluralizeNoun';
import { isAttestedWordPair } from '../../../../language/wordPairs';
import { findReading } from '../lexicon/getReadings';
import { CONCRETE_TRAITS, hasTrait } from '../lexicon/types';
import { defineProduction } from '../parser/defineProduction';
import type { Outcome, Phrase, Word } from '../parser/types';
import { addCost, addDoubt, flagViolation } from './outcomes';

function isAttestedModifier(modifier: Word, noun: Word): boolean {
  const spellings = [noun.first.text, noun.lemma, pluralizeNoun(noun.lemma)];
  return spellings.some((spelling) => isAttestedWordPair(modifier.last.text, spelling));
}

function checkNounModifier({ head: modifier }: Phrase, { head: noun }: Phrase): Outcome {
  if (hasTrait(findReading(noun.text, 'Adjective'), 'colour', 'general') && noun.text !== 'kind')
    return addDoubt(1, 8);
  // "Play football" is attested, but as a verb and its object.
  const isUsuallyVerb =
    modifier.form === 'base' && modifier.cost > 0.8 && findReading(modifier.text, 'Verb', 'base')?.cost === 0;
  if (isUsuallyVerb && !hasTrait(modifier, 'modifier'))
    return addDoubt(1, modifier.first.previous?.tag === 'ADP' ? 5 : 3.5);
  const isOwner = hasTrait(modifier, 'person') && !hasTrait(modifier, 'modifier');
  if (isAttestedModifier(modifier, noun)) {
    if (hasTrait(modifier, 'modifier') && modifier.form === 'base') return addCost(0.5);
    const isUnusual =
      isOwner || (modifier.form === 'plural' && !/^(?:sports|sales|savings|arts)$/.test(modifier.text));
    return isUnusual ? addDoubt(1, 3) : addDoubt(0.05, 0.8);
  }
  if (isOwner) return flagViolation('missingPossessive', modifier, noun);
  if (modifier.form === 'plural') return addDoubt(1, 4.5);
  const isProductive =
    hasTrait(modifier, 'modifier') || (hasTrait(modifier, 'food') && hasTrait(noun, 'food'));
  return isProductive ? addDoubt(0.2, 1.5) : addDoubt(1, 3);
}

function checkAdjectiveModifier({ head: adjective }: Phrase, nominal: Phrase): Outcome | boolean {
  if (
    hasTrait(adjective, 'predicative') ||
    (hasTrait(adjective, 'nationality') && nominal.head.text === 'good')
  )
    return false;
  const precedesAdjective = nominal.first.tag === 'ADJ' && nominal.first !== nominal.head.first;
  if (hasTrait(adjective, 'colour', 'nationality') && precedesAdjective) return addDoubt();
  if (isAttestedModifier(adjective, nominal.head) || nominal.head.lemma === 'one') return true;
  if (hasTrait(adjective, 'general', 'colour')) return addDoubt(0.05, 0.3);
  // An abstract noun combines with fewer adjectives.
  return addDoubt(hasTrait(nominal.head, ...CONCRETE_TRAITS, 'person') ? 0.3 : 0.8, 0.9);
}

/** "Boiled eggs", "a growing city". */
function checkParticipleModifier({ head: verb }: Phrase, { head: noun }: Phrase): Outcome | boolean {
  if (verb.form !== 'gerund' && verb.form !== 'participle') return false;
  // "Learning languages" at the start of a sentence is a gerund with its object.
  if (verb.form === 'gerund' && !verb.first.previous && hasTrait(verb, 'transitive')) return addDoubt(1, 5.5);
  return isAttestedModifier(verb, noun) ? addDoubt(0.2, 1.2) : addDoubt(1, 2.5);
}

/** A noun with the words that stand between it and its determiner. */
export const NOMINAL_PRODUCTIONS = [
  defineProduction('Name = modifier:Name *Name', (first) => first.parts.length === 0 && addCost(0.1)),
  defineProduction('Compound = *Noun'),
  defineProduction('Compound = modifier:Compound *Noun', checkNounModifier),
  defineProduction('Compound = modifier:Name *Noun', ({ head: name }) =>
    hasTrait(name, 'weekday', 'festival', 'platform', 'month') ? addCost(0.3) : addDoubt(1, 3),
  ),
  defineProduction('Compound = modifier:Noun and|or modifier:Noun *Noun', () => addDoubt(1, 3)),
  defineProduction('Nominal = *Compound'),
  defineProduction('Nominal = modifier:AdjectiveGroup *Nominal', checkAdjectiveModifier),
  defineProduction(
    'Nominal = modifier:AdjectiveGroup , *Nominal',
    (adjective, nominal) => nominal.first.tag === 'ADJ' && checkAdjectiveModifier(adjective, nominal),
  ),
  defineProduction('Nominal = modifier:Verb *Nominal', checkParticipleModifier),
  defineProduction(
    'Nominal = modifier:Number *Nominal',
    ({ first }) => /^(?:DET|ADJ|PRON)$/.test(first.previous?.tag ?? '') && addDoubt(1, 3.5),
  ),
  defineProduction(
    'Nominal = *Noun of complement:Nominal',
    ({ head: noun }) => hasTrait(noun, 'classifier') && addCost(0.4),
  ),
];
