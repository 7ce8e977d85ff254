import { isKnownWord } from '../../../../language/spelling/isKnownWord';
import { LEXICON } from '../../../../language/spelling/lexicon';
import { isAttestedWordPair } from '../../../../language/wordPairs';
import { CONCRETE_TRAITS, hasTrait, type Trait } from '../lexicon/types';
import { FEELING_ADJECTIVES } from '../lexicon/data/adjectives';
import { LIGHT_VERB_OBJECTS } from '../lexicon/data/lightVerbs';
import { indexWordLists, parseWordMap, parseWordSet } from '../lexicon/wordList';
import { findDependent, findSubject } from '../parser/dependencies';
import { matchesText } from '../parser/tokenContext';
import type { Word } from '../parser/types';

const LIGHT_VERBS_BY_OBJECT: ReadonlyMap<string, string[]> = indexWordLists(LIGHT_VERB_OBJECTS);
const FEELINGS = new Set([...parseWordMap(FEELING_ADJECTIVES).values(), 'impressed', 'moved', 'touched']);
const SET_PHRASES = parseWordSet('good_idea my_opinion no_idea of_view point_of this_case this_essay');
const MIN_COMMON_ZIPF = 2.7;
const MAX_CONFUSABLE_LENGTH = 6;
const EVERYDAY_NOUN_TRAITS: Trait[] = [
  ...CONCRETE_TRAITS,
  'person',
  'place',
  'period',
  'duration',
  'event',
  'relative',
  'modifier',
];

/** An unknown word, a rare one or a rare reading is often a misspelling of something else. */
function weighRarity(word: Word): number {
  if (word.wordClass === 'Name') {
    const mayBeMisspelled =
      hasTrait(word, 'unknown') &&
      !word.previous &&
      word.next?.wordClass !== 'Possessive' &&
      (word.text.length > 6 || word.next?.text === 'of') &&
      !isKnownWord(word.text);
    return mayBeMisspelled ? 1 : 0;
  }
  if (hasTrait(word, 'unknown')) return 1;
  const isContentWord = ['Noun', 'Verb', 'Adjective'].includes(word.wordClass) && /^[a-z]+$/.test(word.text);
  const isRare =
    isContentWord && (LEXICON.get(word.lemma) ?? 0) < MIN_COMMON_ZIPF && !hasTrait(word, 'modifier');
  const isWrongPlural = word.form === 'plural' && hasTrait(word, 'uncountable');
  if (isWrongPlural || (isContentWord && !hasTrait(word, 'modifier') && !isKnownWord(word.text))) return 1;
  // A slip seldom turns one long word into another.
  const rarityDoubt = word.text.length > MAX_CONFUSABLE_LENGTH ? 0.2 : 0.5;
  return (isRare ? rarityDoubt : 0) + Math.max(0, 0.5 * (word.cost - 1.5));
}

function weighWordPair({ first, previous, wordClass }: Word): number {
  const isOpenClass =
    wordClass === 'Name' ||
    wordClass === 'Number' ||
    previous?.wordClass === 'Name' ||
    previous?.wordClass === 'Number';
  if (!previous || isOpenClass || !/^[a-z]+$/.test(previous.last.text + first.text)) return 0;
  return isAttestedWordPair(previous.last.text, first.text) ? 0 : 0.06;
}

function isInSetPhrase({ previous, text, next }: Word): boolean {
  return SET_PHRASES.has(`${previous?.text} ${text}`) || SET_PHRASES.has(`${text} ${next?.text}`);
}

/** The lexicon cannot tell whether an abstract noun suits the words around it, and many mistakes are there. */
function weighAbstractNoun(noun: Word): number {
  if (noun.wordClass !== 'Noun' || hasTrait(noun, ...EVERYDAY_NOUN_TRAITS)) return 0;
  return isInSetPhrase(noun) ? 0 : 0.15;
}

/** "Make", "do" and the like go with particular nouns. */
function weighCollocation(verb: Word): number {
  const object = findDependent(verb, 'object');
  if (
    verb.wordClass !== 'Verb' ||
    object?.wordClass !== 'Noun' ||
    !Object.hasOwn(LIGHT_VERB_OBJECTS, verb.lemma)
  )
    return 0;
  if (findDependent(verb, 'complement') || findDependent(verb, 'particle')) return 0;
  if (verb.next?.text === 'into') return 0;
  if (verb.lemma === 'tell' && findDependent(verb, 'recipient')) return 0;
  const isListed = [object.lemma, object.lemma.replace(/.* /, '')].some((noun) =>
    LIGHT_VERBS_BY_OBJECT.get(noun)?.includes(verb.lemma),
  );
  const isConcrete = /^(?:make|take)$/.test(verb.lemma) && hasTrait(object, 'artifact', 'food');
  return isListed ||
    isConcrete ||
    (/^(?:take|tell|pay)$/.test(verb.lemma) && hasTrait(object, 'person', 'animal', 'group'))
    ? 0
    : 1;
}

/** "I am stress", "my job is teacher": a person is rarely equated with a thing. */
function weighPredicateNoun(noun: Word): number {
  if (noun.relation !== 'complement' || noun.parent?.lemma !== 'be') return 0;
  const subject = findSubject(noun);
  const isPerson = hasTrait(subject, 'person') || matchesText(subject, /^(?:i|you|he|she|we)$/);
  if (noun.wordClass === 'Name') return isPerson && hasTrait(noun, 'place') ? 1 : 0;
  if (noun.wordClass !== 'Noun' || noun.text === 'one' || subject?.text === 'there') return 0;
  if (
    noun.form === 'plural' &&
    noun.parent.form === 'thirdPerson' &&
    matchesText(subject, /^(?:what|it|this|that|he|she)$/)
  )
    return 1;
  if (hasTrait(noun, 'person')) return matchesText(subject, /^(?:job|work|dream|major)$/) ? 1 : 0;
  if (findDependent(noun, 'determiner')) return isPerson ? 0.4 : 0;
  return isPerson ? 1 : 0.3;
}

/** "The story is very touched", "it makes me relaxing", "he is very kindly". */
function weighPredicateAdjective(adjective: Word): number {
  if (adjective.wordClass !== 'Adjective' || adjective.relation !== 'complement') return 0;
  const described = findDependent(adjective.parent, 'object') ?? findSubject(adjective);
  const isThing =
    matchesText(described, /^(?:it|this|that)$/) ||
    (described?.wordClass === 'Noun' && !hasTrait(described, 'person', 'animal', 'group', 'body'));
  const conflicts = [
    isThing && FEELINGS.has(adjective.text),
    matchesText(described, /^(?:i|me)$/) &&
      adjective.text.endsWith('ing') &&
      !/^(?:willing|outgoing)$/.test(adjective.text),
    adjective.text === 'kindly',
  ];
  return conflicts.some(Boolean) ? 1 : 0;
}

/** Each returns how much a word adds to the doubt about its sentence. */
export const WORD_DOUBTS = [
  weighRarity,
  weighWordPair,
  weighAbstractNoun,
  weighCollocation,
  weighPredicateNoun,
  weighPredicateAdjective,
];
