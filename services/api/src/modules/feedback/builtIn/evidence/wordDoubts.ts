import { isKnownWord } from '../../../../language/spelling/isKnownWord';
import { LEXICON } from '../../../../language/spelling/lexicon';
import { isAttestedWordPair } from '../../../../language/wordPairs';
import { hasTrait, type Trait } from '../lexicon/types';
import { LIGHT_VERB_OBJECTS } from '../lexicon/data/lightVerbs';
import { indexWordLists, parseWordMap, parseWordSet } from '../lexicon/wordList';
import { findDependent, findSubject } from '../parser/dependencies';
import { hasEarlierToken, matchesText } from '../parser/tokenContext';
import type { ParsedSentence, Word } from '../parser/types';

const LIGHT_VERBS_BY_OBJECT: ReadonlyMap<string, string[]> = indexWordLists(LIGHT_VERB_OBJECTS);
const MIN_COMMON_ZIPF = 2.7;
const ABSTRACTIONS = parseWordSet(
  'art crime education freedom friendship happiness health history life love nature science society sport success technology',
);
const EVERYDAY_NOUN_TRAITS: Trait[] = [
  'person',
  'animal',
  'artifact',
  'body',
  'food',
  'place',
  'substance',
  'period',
  'duration',
  'event',
  'relative',
  'modifier',
];
const REFLEXIVE_ANTECEDENTS = parseWordMap('myself:i/me yourself:you ourselves:we/us itself:it');
const FEMALE_PATTERN =
  /^(?:mother|mom|mum|sister|wife|daughter|grandmother|grandma|aunt|girlfriend|girl|woman)$/;
const MALE_PATTERN = /^(?:father|dad|brother|husband|son|grandfather|grandpa|uncle|boyfriend|boy|man)$/;

/** An unknown word, a rare one or a rare reading is often a misspelling of something else. */
function weighRarity(word: Word): number {
  if (word.wordClass === 'Name') {
    const mayBeMisspelled =
      hasTrait(word, 'unknown') && !word.previous && word.text.length > 6 && !isKnownWord(word.text);
    return mayBeMisspelled ? 1 : 0;
  }
  if (hasTrait(word, 'unknown')) return 1;
  const isContentWord = ['Noun', 'Verb', 'Adjective'].includes(word.wordClass) && /^[a-z]+$/.test(word.text);
  const isRare =
    isContentWord && (LEXICON.get(word.lemma) ?? 0) < MIN_COMMON_ZIPF && !hasTrait(word, 'modifier');
  const isWrongPlural = word.form === 'plural' && hasTrait(word, 'uncountable');
  if (isWrongPlural || (isContentWord && !hasTrait(word, 'modifier') && !isKnownWord(word.text))) return 1;
  return (isRare ? 0.5 : 0) + Math.max(0, 0.5 * (word.cost - 1.5));
}

function weighWordPair({ first, previous, wordClass }: Word): number {
  const isOpenClass =
    wordClass === 'Name' ||
    wordClass === 'Number' ||
    previous?.wordClass === 'Name' ||
    previous?.wordClass === 'Number';
  if (!previous || isOpenClass || !/^[a-z]+$/.test(previous.last.text + first.text)) return 0;
  return isAttestedWordPair(previous.last.text, first.text) ? 0 : 0.12;
}

/** The lexicon cannot tell whether an abstract noun suits the words around it, and many mistakes are there. */
function weighAbstractNoun(noun: Word): number {
  return noun.wordClass === 'Noun' && !hasTrait(noun, ...EVERYDAY_NOUN_TRAITS) ? 0.15 : 0;
}

/** A plural pronoun with nothing plural before it may refer to a singular noun. */
function weighPluralPronoun(pronoun: Word, { words }: ParsedSentence): number {
  if (!/^(?:them|their|themselves)$/.test(pronoun.text)) return 0;
  const earlierWords = words.filter(({ end }) => end < pronoun.start);
  const hasAntecedent = earlierWords.some(
    (word) => word.form === 'plural' || /^(?:they|and)$/.test(word.text),
  );
  return hasAntecedent ? 0 : 0.5;
}

/** "People should think about yourself". */
function weighReflexive(pronoun: Word, { words }: ParsedSentence): number {
  const antecedent = REFLEXIVE_ANTECEDENTS.get(pronoun.text);
  const subjects = words.filter(({ relation }) => relation === 'subject');
  return antecedent && subjects.length > 0 && !words.some(({ text }) => antecedent.split('/').includes(text))
    ? 1
    : 0;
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

function weighDeterminer(determiner: Word, { tokens }: ParsedSentence): number {
  const noun = determiner.parent;
  if (determiner.relation !== 'determiner' || noun?.wordClass !== 'Noun') return 0;
  const isSelected = noun.dependents.some(
    (word) => hasTrait(word, 'selective') || word.form === 'superlative' || word.previous?.text === 'most',
  );
  if (/^an?$/.test(determiner.text)) return isSelected ? 0.8 : 0;
  if (determiner.text === 'some') return hasEarlierToken(determiner.first, /^n[o']t$/) ? 0.6 : 0;
  if (/^(?:any|much)$/.test(determiner.text)) {
    return tokens.at(-1)?.text === '?' ||
      hasEarlierToken(determiner.first, /^(?:not|n't|never|if|without|hardly)$/)
      ? 0
      : 0.9;
  }
  if (determiner.text !== 'the' || isSelected || hasTrait(noun, 'unique')) return 0;
  const isPredicate = noun.relation === 'complement' && noun.parent?.lemma === 'be';
  if (isPredicate) return findSubject(noun)?.text === 'there' || findDependent(noun, 'modifier') ? 0.9 : 0.3;
  // Learners add "the" to things in general: "The life is hard", "I like the animals".
  const isGeneric = noun.form === 'plural' || hasTrait(noun, 'mass');
  if (!isGeneric || noun.dependents.some((word) => word.start > noun.start)) return 0.05;
  return ABSTRACTIONS.has(noun.text) ? 1 : 0.45;
}

/** "My mother is kind, and he cooks well". Several of the learners' languages have one spoken word for both. */
function weighGender(pronoun: Word, { words }: ParsedSentence): number {
  if (!/^(?:he|his|she|her)$/.test(pronoun.text)) return 0;
  const people = words.filter(
    (word) =>
      (word.end < pronoun.start
        ? word.relation !== 'complement'
        : word.relation === 'complement' && findSubject(word) === pronoun) &&
      (hasTrait(word, 'person') || word.wordClass === 'Name' || /^s?he$/.test(word.text)),
  );
  const oppositePattern = /^h(?:e|is)$/.test(pronoun.text) ? FEMALE_PATTERN : MALE_PATTERN;
  return people.length > 0 && people.every((person) => matchesText(person, oppositePattern)) ? 1 : 0;
}

/** "I am stress", "my job is teacher": a person is rarely equated with a thing. */
function weighPredicateNoun(noun: Word): number {
  if (noun.relation !== 'complement' || noun.parent?.lemma !== 'be') return 0;
  const subject = findSubject(noun);
  const isPerson = hasTrait(subject, 'person') || matchesText(subject, /^(?:i|you|he|she|we)$/);
  if (noun.wordClass === 'Name') return isPerson && hasTrait(noun, 'place') ? 1 : 0;
  if (noun.wordClass !== 'Noun' || subject?.text === 'there') return 0;
  if (hasTrait(noun, 'person')) return matchesText(subject, /^(?:job|work|dream|major)$/) ? 1 : 0;
  if (findDependent(noun, 'determiner')) return isPerson ? 0.4 : 0;
  return isPerson ? 1 : 0.3;
}

/** Each returns how much a word adds to the doubt about its sentence. */
export const WORD_DOUBTS = [
  weighRarity,
  weighWordPair,
  weighAbstractNoun,
  weighPluralPronoun,
  weighReflexive,
  weighCollocation,
  weighDeterminer,
  weighGender,
  weighPredicateNoun,
];
