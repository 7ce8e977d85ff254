import { hasTrait } from '../lexicon/types';
import { parseWordMap } from '../lexicon/wordList';
import { findSubject } from '../parser/dependencies';
import { matchesText } from '../parser/tokenContext';
import type { ParsedSentence, Word } from '../parser/types';

const REFLEXIVE_ANTECEDENTS = parseWordMap('myself:i/me yourself:you ourselves:we/us itself:it');

const FEMALE_PATTERN =
  /^(?:mother|mom|mum|sister|wife|daughter|grandmother|grandma|aunt|girlfriend|girl|woman)$/;

const MALE_PATTERN = /^(?:father|dad|brother|husband|son|grandfather|grandpa|uncle|boyfriend|boy|man)$/;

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

/** A plural pronoun with nothing plural before it may refer to a singular noun. */
function weighPluralPronoun(pronoun: Word, { words }: ParsedSentence): number {
  if (!/^(?:them|their|themselves)$/.test(pronoun.text)) return 0;
  const earlierWords = words.filter(({ end }) => end < pronoun.start);
  const hasAntecedent = earlierWords.some(
    (word) =>
      word.form === 'plural' ||
      hasTrait(word, 'indefinite', 'collective') ||
      /^(?:they|and|of)$/.test(word.text),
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

export const PRONOUN_DOUBTS = [weighGender, weighPluralPronoun, weighReflexive];
