import { findCompoundReading } from '../lexicon/contentReadings';
import { hasTrait, type Reading, type Trait } from '../lexicon/types';
import { defineProduction } from '../parser/defineProduction';
import type { Check, Outcome, Phrase } from '../parser/types';
import { addCost, addDoubt } from './outcomes';

/** Before a noun phrase, these are nearly always prepositions. */
const PREPOSITIONAL_PARTICLE_PATTERN = /^(?:along|around|by|in|round|through)$/;

function findPhrasalVerb({ head: verb }: Phrase, { head: particle }: Phrase): Reading | undefined {
  return findCompoundReading(`${verb.lemma} ${particle.text}`, 'Verb', 'base');
}

function requirePhrasalTrait(trait: Trait): Check {
  return (verb, particle) => hasTrait(findPhrasalVerb(verb, particle), trait) && addCost(0.1);
}

function checkObjectAfterParticle(verb: Phrase, particle: Phrase, object: Phrase): Outcome | boolean {
  if (!hasTrait(findPhrasalVerb(verb, particle), 'transitive')) return false;
  if (/^(?:it|me|him|them|us)$/.test(object.head.text)) return addDoubt(1, 2);
  return PREPOSITIONAL_PARTICLE_PATTERN.test(particle.head.text) ? addDoubt(0.6, 1.2) : addCost(0.4);
}

export const PHRASAL_VERB_PRODUCTIONS = [
  defineProduction('VerbCore = *Verb particle:Particle', (verb, particle) => {
    const phrasalVerb = findPhrasalVerb(verb, particle);
    return (
      phrasalVerb !== undefined && (hasTrait(phrasalVerb, 'intransitive') ? addCost(0.1) : addDoubt(1, 2.5))
    );
  }),
  defineProduction('VerbCore = *Verb particle:Particle Gap', requirePhrasalTrait('transitive')),
  defineProduction('VerbCore = *Verb particle:Particle object:Object', checkObjectAfterParticle),
  defineProduction('VerbCore = *Verb object:Object particle:Particle', (verb, _object, particle) =>
    hasTrait(findPhrasalVerb(verb, particle), 'transitive')
      ? addCost(0.2)
      : /^(?:up|down|off)$/.test(particle.head.text) && addDoubt(1, 3),
  ),
  // "Give me back my pen".
  defineProduction(
    'VerbCore = *Verb recipient:Object particle:Particle object:Object',
    (verb, recipient, particle) =>
      particle.head.text === 'back' &&
      hasTrait(verb.head, 'ditransitive') &&
      recipient.head.wordClass === 'Pronoun' &&
      addCost(0.4),
  ),
  defineProduction('VerbCore = *Verb particle:Particle complement:Gerund', requirePhrasalTrait('gerund')),
  defineProduction(
    'VerbCore = *Verb particle:Particle complement:Infinitive',
    requirePhrasalTrait('infinitive'),
  ),
  defineProduction('VerbCore = *Verb particle:Particle clause:ThatClause', requirePhrasalTrait('clause')),
  defineProduction('VerbCore = *Verb particle:Particle clause:WhClause', requirePhrasalTrait('whClause')),
];
