import { hasTrait } from '../lexicon/types';
import { parseWordSet } from '../lexicon/wordList';
import { defineProduction } from '../parser/defineProduction';
import { matchesText } from '../parser/tokenContext';
import type { Outcome, Phrase, Word } from '../parser/types';
import { addCost, addDoubt, flagViolation } from './outcomes';

const DEFINITE_START_PATTERN = /^(?:the|my|your|his|her|its|our|their|this|that|these|those|them|us|you|it)$/;
const SELECTIVE_START_PATTERN = /^(?:same|first|second|third|whole|main|only|best|worst|\w{3,}[^r]est)$/;

const USUALLY_UNCOUNTED = parseWordSet(
  'baseball basketball cereal food football hair help sleep staff television tv volleyball',
);
const COUNTED_WHEN_MODIFIED =
  parseWordSet(`activity adventure age agreement belief business chance change character childhood choice cinema
  class climate college color colour comedy company competition conversation culture debate desire discussion
  disease economy effort email error experience family fire guitar history illness income industry
  influence injury interest lack language law life marriage meaning memory opportunity part passion performance
  personality piano risk school sense skill society style taste tradition university variety war waste`);
/** These are used as names: "Dad burnt the toast". */
const FAMILY_TITLE_PATTERN = /^(?:mom|mum|dad|grandma|grandpa|granny)$/;

function fitsNoun(determiner: Word, noun: Word): boolean {
  if (hasTrait(noun, 'unknown')) return true;
  if (noun.text === 'room' && /^(?:some|much|little|enough|more)$/.test(determiner.text)) return true;
  if (noun.form === 'plural') return hasTrait(determiner, 'takesPlural');
  if (hasTrait(noun, 'mass') && hasTrait(determiner, 'takesMass')) return true;
  return hasTrait(noun, 'count') && hasTrait(determiner, 'takesSingular');
}

function checkDeterminer({ head: determiner }: Phrase, { head: noun }: Phrase): Outcome | boolean {
  if (determiner.wordClass === 'Number' && noun.lemma === 'percent') return true;
  // "A lot of" is one determiner, so that the noun after it decides the agreement.
  if (noun.text === 'lot' && determiner.last.next === noun.first && determiner.text === 'a') return false;
  return (
    fitsNoun(determiner, noun) || { ...flagViolation('determinerNumber', noun, determiner), agreement: 'any' }
  );
}

/** Returns true if `nominal` starts with a word that calls for "the": "best friend", "same time". */
function isSelective({ first, head }: Phrase): boolean {
  return first !== head.last && first.tag === 'ADJ' && SELECTIVE_START_PATTERN.test(first.text);
}

function checkBareNominal(nominal: Phrase): Outcome | boolean {
  const { head: noun, first } = nominal;
  if (matchesText(first.previous, /^(?:an?|the|my|your|our|their)$/)) return false;
  if (isSelective(nominal)) return flagViolation('missingArticle', noun);
  if (noun.text === 'room' && noun.last.next?.text === 'for') return addCost(0.5);
  if (first === noun.first && FAMILY_TITLE_PATTERN.test(noun.text)) return addCost(0.5);
  if (noun.form !== 'plural' && !hasTrait(noun, 'mass')) {
    return hasTrait(noun, 'countOnly', 'person') ? flagViolation('missingArticle', noun) : addDoubt(1, 2.6);
  }
  const isMaterial =
    USUALLY_UNCOUNTED.has(noun.text) ||
    (first.text === 'hard' && noun.text === 'work') ||
    hasTrait(noun, 'food', 'substance');
  if (noun.form === 'plural' || !hasTrait(noun, 'count') || isMaterial) return true;
  // With an adjective, some nouns are usually counted: "a good experience", "a big family".
  return addDoubt(first !== noun.first && COUNTED_WHEN_MODIFIED.has(noun.lemma) ? 0.8 : 0.4, 0.3);
}

/** "Some of my friends", "one of them". */
function checkPartitive({ head: quantifier }: Phrase, whole: Phrase): Outcome | boolean {
  if (quantifier.wordClass !== 'Number' && !hasTrait(quantifier, 'partitive')) return false;
  const isOne = /^(?:one|each|another)$/.test(quantifier.text);
  const needsPlural = isOne || /^(?:both|few|a few|many|several)$/.test(quantifier.text);
  const isPlural = whole.agreement === 'plural' || whole.head.wordClass === 'Pronoun';
  // "Not much of a cook".
  const isDegree = quantifier.text === 'much' && /^an?$/.test(whole.first.text);
  const isRegular = isDegree || (DEFINITE_START_PATTERN.test(whole.first.text) && (isPlural || !needsPlural));
  const followsWhole = whole.head.wordClass === 'Noun' && /^(?:all|most|some)$/.test(quantifier.text);
  const agreement = followsWhole ? whole.agreement : 'any';
  return { ...addDoubt(isRegular ? 0 : 1), agreement: isOne ? 'singular' : agreement };
}

export const DETERMINER_PRODUCTIONS = [
  defineProduction('NounGroup = you|those|these|the *Number', () => ({
    ...addDoubt(0.6, 2.5),
    agreement: 'any',
  })),
  defineProduction('Number = *Number Number', (first) => first.parts.length === 0 && addCost(0.5)),
  defineProduction('Number = Number *Number', (_first, { head }) =>
    /hundred|thousand|illion/.test(head.text),
  ),
  defineProduction('Number = Number or|to|- *Number'),
  defineProduction('Number = *Number and a half'),
  defineProduction('Number = modifier:Adverb *Number', ({ head: adverb }) =>
    hasTrait(adverb, 'approximator'),
  ),
  defineProduction('Specifier = *Determiner'),
  defineProduction('Specifier = *Number', ({ head }) => !hasTrait(head, 'year') || addCost(2)),
  defineProduction(
    'Specifier = determiner:Determiner [first|last|next|past|other] *Number',
    ({ head }) => hasTrait(head, 'definite') || head.text === 'another',
  ),
  defineProduction('Specifier = the first|last|next|past *Determiner', ({ head }) => head.text === 'few'),
  defineProduction('Specifier = *Number more'),
  defineProduction('Number = all *Number', () => addCost(1)),
  defineProduction('Specifier = all|both|half *Determiner', ({ head }) => hasTrait(head, 'definite')),
  defineProduction(
    'Specifier = modifier:NounGroup|TimePhrase *Possessive',
    ({ head: owner, last }, { head: ending }) => {
      if (ending.text === "'" && !last.text.endsWith('s')) return false;
      return (
        ['Noun', 'Name', 'TimeWord'].includes(owner.wordClass) ||
        hasTrait(owner, 'indefinite') ||
        /one|other/.test(owner.text)
      );
    },
  ),

  defineProduction('NounGroup = determiner:Specifier *Nominal', checkDeterminer),
  defineProduction('NounGroup = *Nominal', checkBareNominal),
  defineProduction(
    'NounGroup = determiner:Specifier *Nominal and|or conjunct:Nominal',
    (determiner, nominal) =>
      fitsNoun(determiner.head, nominal.head) && { ...addDoubt(0.2, 1), agreement: 'any' },
  ),
  defineProduction('NounGroup = *Determiner|Number|Pronoun of complement:Object', checkPartitive),
  defineProduction(
    'NounGroup = *Determiner',
    ({ head, last }) =>
      hasTrait(head, 'partitive') && last.next?.text !== 'of' && { ...addDoubt(0.3, 2), agreement: 'any' },
  ),
  defineProduction(
    'NounGroup = *Number',
    ({ last }) => last.next?.text !== 'of' && { cost: 1, agreement: 'any' },
  ),
  defineProduction(
    'NounGroup = *Specifier',
    ({ head }) => head.wordClass === 'Possessive' && { ...addDoubt(0.6, 3), agreement: 'any' },
  ),
];
