import { BARE_OBJECTS, GO_ACTIVITIES, VERB_ADJECTIVE_PAIRS } from '../lexicon/data/verbs';
import { hasTrait } from '../lexicon/types';
import { parseWordSet } from '../lexicon/wordList';
import { defineProduction } from '../parser/defineProduction';
import { hasEarlierToken, isBoundary } from '../parser/tokenContext';
import type { Outcome, Phrase, Production, Word } from '../parser/types';
import { addCost, addDoubt, flagViolation, setContent } from './outcomes';

export const BARE_OBJECT_PAIRS = parseWordSet(BARE_OBJECTS);
const ADJECTIVE_PAIRS = parseWordSet(VERB_ADJECTIVE_PAIRS);
const ACTIVITIES_AFTER_GO = parseWordSet(GO_ACTIVITIES);

/** The verbs that readily drop "that" before a noun: "I think the bus is late". */
const BRIDGE_VERBS = parseWordSet(
  'believe bet feel guess hear hope know mean realise realize say suppose think wish',
);

function checkClauseComplement({ head: verb }: Phrase, { first }: Phrase): Outcome | boolean {
  const isMarked = /^(?:that|i|you|he|she|it|we|they|there)$/.test(first.text) || first.isCapitalized;
  return hasTrait(verb, 'clause') && (isMarked || BRIDGE_VERBS.has(verb.lemma) || addDoubt(0.6, 2));
}

function checkNoComplement({ head: verb }: Phrase): Outcome | boolean {
  if (hasTrait(verb, 'intransitive')) return true;
  const isElliptical =
    /^(?:want|like|need|say|expect)$/.test(verb.lemma) &&
    hasEarlierToken(verb.first, /^(?:if|as|than|whenever|wherever)$/);
  return isElliptical ? addDoubt(0.3, 1.5) : flagViolation('missingObject', verb);
}

function checkObject({ head: verb }: Phrase, { head: object }: Phrase): Outcome | boolean {
  if (object.wordClass === 'TimeWord' || object.text === 'ago') return addDoubt(1, 2);
  if (
    hasTrait(verb, 'transitive') ||
    verb.lemma === 'become' ||
    `${verb.lemma} ${object.lemma}` === 'live life'
  )
    return true;
  return flagViolation('missingPreposition', object, verb);
}

function checkAdjectiveComplement({ head: verb }: Phrase, { head: adjective }: Phrase): boolean {
  return hasTrait(verb, 'copular') || ADJECTIVE_PAIRS.has(`${verb.lemma} ${adjective.text}`);
}

function checkInfinitiveComplement({ head: verb }: Phrase, { head: complement }: Phrase): Outcome | boolean {
  if (hasTrait(verb, 'infinitive') || verb.text === 'going') return true;
  if (verb.text === 'used') return verb.form === 'past';
  if (verb.text === 'use') return hasEarlierToken(verb.first, /^did$/) || addDoubt(1, 3);
  return hasTrait(verb, 'gerund') && flagViolation('verbComplement', complement, verb);
}

function checkVerbComplement({ head: verb }: Phrase, { head: complement }: Phrase): Outcome | boolean {
  const isActivity = verb.lemma === 'go' && ACTIVITIES_AFTER_GO.has(complement.lemma);
  if (complement.form === 'gerund' && (hasTrait(verb, 'gerund') || isActivity)) return true;
  if (complement.form === 'base' && verb.lemma === 'help') return addCost(0.5);
  if (complement.form === 'base' && /^(?:go|come)$/.test(verb.text))
    return addDoubt(1, complement.lemma === 'work' ? 7 : 3);
  if ((complement.form !== 'gerund' && complement.form !== 'base') || verb.last.next !== complement.first)
    return false;
  return (
    (hasTrait(verb, 'infinitive', 'gerund') || verb.text === 'going') &&
    flagViolation('verbComplement', complement, verb)
  );
}

function checkObjectInfinitive(verb: Word, complement: Word): Outcome | boolean {
  if (hasTrait(verb, 'objectInfinitive')) return true;
  return verb.lemma === 'let' && flagViolation('verbComplement', complement, verb);
}

function checkObjectVerb(verb: Word, complement: Word): Outcome | boolean {
  if (complement.form === 'gerund' && hasTrait(verb, 'objectGerund')) return addCost(0.5);
  if (complement.form === 'base' && hasTrait(verb, 'objectBase'))
    return verb.lemma === 'have' ? addDoubt(1, 2.5) : addCost(0.2);
  const isMisinflected =
    complement.form !== 'base' && /^(?:let|make|help)$/.test(verb.lemma) && complement.wordClass === 'Verb';
  const lacksTo = complement.form === 'base' && hasTrait(verb, 'objectInfinitive');
  return (isMisinflected || lacksTo) && flagViolation('verbComplement', complement, verb);
}

function isRecipient({ head }: Phrase): boolean {
  return ['Pronoun', 'Name'].includes(head.wordClass)
    ? !/^th(?:is|at|ese|ose)$|^his$|^it$/.test(head.text)
    : hasTrait(head, 'person', 'animal', 'group');
}

/** Defines "verb, object, complement", and the same with the object left out, as in a passive. */
function defineObjectFrame(
  complement: string,
  check: (verb: Word, complement: Word) => Outcome | boolean,
): Production[] {
  return [
    ...defineProduction(`VerbCore = *Verb object:Object ${complement}`, (verb, _object, { head }) =>
      check(verb.head, head),
    ),
    ...defineProduction(`VerbCore = *Verb Gap ${complement}`, (verb, { head }) => check(verb.head, head)),
  ];
}

/** A main verb with the complements that it takes. */
export const VERB_COMPLEMENT_PRODUCTIONS = [
  defineProduction('VerbCore = *Verb', checkNoComplement),
  defineProduction(
    'VerbCore = *Verb Gap',
    ({ head }) => hasTrait(head, 'transitive') || head.lemma === 'think',
  ),
  defineProduction('VerbCore = *Verb the same', ({ head }) => hasTrait(head, 'copular')),
  defineProduction('VerbCore = *Verb yes|no|sorry|bye', ({ head }) => head.lemma === 'say'),
  defineProduction('VerbCore = *Verb [too|very|so] long|longer', ({ head }) => head.lemma === 'take'),
  defineProduction('VerbCore = *Verb object:Object~', checkObject),
  defineProduction('VerbCore = *Verb object:Noun', (verb, noun) =>
    BARE_OBJECT_PAIRS.has(`${verb.head.lemma} ${noun.head.text}`),
  ),
  defineProduction('VerbCore = *Verb object:Noun of|in|to complement:Object', (verb, noun) =>
    BARE_OBJECT_PAIRS.has(`${verb.head.lemma} ${noun.head.text} ${noun.last.next?.text}`),
  ),
  defineProduction(
    'VerbCore = *Verb adjunct:Adverb object:Object',
    ({ head: verb }, { head: adverb }) =>
      hasTrait(verb, 'transitive') &&
      hasTrait(adverb, 'final', 'medial') &&
      flagViolation('adverbBeforeObject', adverb, verb),
  ),
  defineProduction('VerbCore = *Verb complement:AdjectivePhrase~', checkAdjectiveComplement),
  defineProduction(
    'VerbCore = *Verb complement:VerbPhrase/',
    (verb, { head }) => verb.head.lemma === 'get' && head.form === 'participle' && addCost(0.5),
  ),
  defineProduction('VerbCore = *Verb complement:Infinitive~', (verb, infinitive) =>
    // In "there used to be a bridge", the noun decides the agreement.
    setContent(
      checkInfinitiveComplement(verb, infinitive),
      infinitive.head.text === 'be' ? infinitive.content : verb.head,
    ),
  ),
  defineProduction(
    'VerbCore = *Verb to',
    ({ head, last }) =>
      (hasTrait(head, 'infinitive') || /^(?:used|going)$/.test(head.text)) &&
      isBoundary(last.next?.next) &&
      addCost(1),
  ),
  defineProduction(
    'VerbCore = *Verb so|not',
    ({ head }) => /^(?:think|hope|guess|suppose|say|believe)$/.test(head.lemma) && addCost(0.5),
  ),
  defineProduction('VerbCore = *Verb complement:VerbPhrase~', checkVerbComplement),
  defineProduction('VerbCore = *Verb clause:ThatClause~', checkClauseComplement),
  defineProduction(
    'VerbCore = *Verb , clause:ThatClause',
    (verb, clause) => hasTrait(verb.head, 'clause') && addDoubt(1, clause.first.text === 'that' ? 1 : 2),
  ),
  defineProduction(
    'VerbCore = *Verb , object:NounGroup',
    (verb, { first }) => hasTrait(verb.head, 'clause', 'whClause') && first.text === '"',
  ),
  defineProduction(
    'VerbCore = *Verb clause:WhClause',
    ({ head: verb }, clause) =>
      hasTrait(verb, 'whClause') ||
      (hasTrait(verb, 'transitive') && /^(?:what|how$)/.test(clause.first.text) && addCost(0.5)),
  ),
  defineProduction(
    'VerbCore = *Verb recipient:Object object:Object',
    (verb, recipient, object) =>
      hasTrait(verb.head, 'ditransitive') &&
      (isRecipient(recipient) && !hasTrait(object.head, 'objectOnly') ? addCost(0.5) : addDoubt(1, 3.5)),
  ),
  defineProduction(
    'VerbCore = *Verb recipient:Object Gap',
    (verb, recipient) =>
      hasTrait(verb.head, 'ditransitive', 'objectNoun') &&
      (isRecipient(recipient) ? addCost(0.5) : addDoubt(1, 3)),
  ),
  // "I was offered a job".
  defineProduction(
    'VerbCore = *Verb Gap object:Object',
    ({ head }) =>
      head.form === 'participle' &&
      /^(?:give|offer|teach|show|promise)$/.test(head.lemma) &&
      addDoubt(0.1, 1),
  ),
  defineProduction('VerbCore = *Verb in mind clause:ThatClause', ({ head }) =>
    /^(?:keep|bear)$/.test(head.lemma),
  ),
  defineProduction(
    'VerbCore = *Verb into account|consideration object:Object',
    ({ head }) => head.lemma === 'take',
  ),
  // "It seems to me that", "it never crossed my mind that".
  defineProduction('VerbCore = *Verb to|on recipient:Object that clause:Clause', ({ head }) =>
    /^(?:(?:seem|occur|explain|say|mention) to|dawn on)$/.test(`${head.lemma} ${head.last.next?.text}`),
  ),
  defineProduction(
    'VerbCore = *Verb Determiner mind that clause:Clause',
    (verb, { head }) => verb.head.lemma === 'cross' && hasTrait(head, 'possessive'),
  ),
  defineProduction(
    'VerbCore = *Verb turns|trouble|difficulty|fun complement:Gerund',
    ({ head }) => head.lemma === (head.last.next?.text === 'turns' ? 'take' : 'have'),
  ),
  defineProduction(
    'VerbCore = *Verb why|how|where|when',
    ({ head, last }) => hasTrait(head, 'whClause') && isBoundary(last.next?.next) && addCost(1),
  ),
  defineObjectFrame(
    'complement:Object',
    (verb, complement) =>
      hasTrait(verb, 'objectNoun') && (complement.wordClass === 'Name' ? addCost(0.5) : addDoubt(0.6, 2)),
  ),
  defineObjectFrame(
    'complement:AdjectivePhrase',
    (verb) =>
      hasTrait(verb, 'objectAdjective') &&
      (/^(?:like|want|prefer)$/.test(verb.lemma) ? addDoubt(1, 2.5) : addCost(0.3)),
  ),
  defineObjectFrame('complement:Infinitive~', checkObjectInfinitive),
  defineObjectFrame('complement:VerbPhrase~', checkObjectVerb),
  defineObjectFrame('clause:ThatClause', (verb) => hasTrait(verb, 'objectClause')),
  defineObjectFrame(
    'clause:WhClause',
    (verb) => hasTrait(verb, 'objectClause') || /^(?:ask|give)$/.test(verb.lemma),
  ),
  defineProduction(
    'VerbCore = *Verb object:Object complement:VerbPhrase/',
    (verb, _object, { head }) =>
      hasTrait(verb.head, 'objectParticiple') && head.form === 'participle' && addDoubt(0.3, 1),
  ),
];
