import { conjugate, getSubjectAgreement, getTense } from '../../editing/conjugate';
import { agreesWith } from '../../grammar/agreement';
import { findCompoundReading } from '../../lexicon/contentReadings';
import { findReading } from '../../lexicon/getReadings';
import { hasTrait } from '../../lexicon/types';
import { findSenses } from '../../lexicon/wordNet';
import { findDependent, findFirstWord, findLastWord, joinSpans } from '../../parser/dependencies';
import { matchesText } from '../../parser/tokenContext';
import type { Word } from '../../parser/types';
import { defineViolationRule } from '../defineRule';
import { followsInvertedAuxiliary } from './timeReference';

/** "Adams" and "Mars" look like plurals when their capital letter also starts the sentence. */
function mayBeName(subject: Word): boolean {
  if (hasTrait(subject, 'unknown')) return subject.text.length < 3;
  const isListedAsWritten = findSenses(subject.text, 'Noun').length > 0;
  return (
    subject.form === 'plural' &&
    subject.first.tag === 'PROPN' &&
    isListedAsWritten &&
    !hasTrait(subject, 'countOnly')
  );
}

/** "Ten years is a long time", "a number of us are", "fish and chips is": meaning overrides the noun's form. */
function allowsEitherNumber(subject: Word, verb: Word): boolean {
  const conjunct = findDependent(subject, 'conjunct');
  if (conjunct)
    return (
      subject.start > verb.start ||
      !(subject.wordClass !== 'Noun' || hasTrait(subject, 'person') || subject.form === 'plural')
    );
  if (hasTrait(subject, 'duration', 'unit') && subject.form === 'plural') return true;
  return (
    hasTrait(subject, 'quantity') && subject.form !== 'plural' && !/^th/.test(findFirstWord(subject).text)
  );
}

/** A relative clause can refer to an earlier noun, or to the whole clause, and still be right. */
function hasUncertainAntecedent(antecedent: Word, verb: Word): boolean {
  if (verb.relation !== 'relative') return false;
  const isAfterOtherNoun =
    antecedent.parent?.wordClass === 'Preposition' || findFirstWord(antecedent).previous?.text === 'of';
  return antecedent.next?.text !== 'who' && (isAfterOtherNoun || antecedent.next?.text === ',');
}

/** "The amount of air travel for business": the "verb" may be the last noun of a compound. */
function mayBeCompound(subject: Word, verb: Word): boolean {
  const hasComplement = verb.dependents.some(
    ({ relation }) => relation !== 'subject' && relation !== 'adjunct' && relation !== 'marker',
  );
  const isListedCompound = findCompoundReading(`${verb.first.previous?.text} ${verb.lemma}`, 'Noun', 'base');
  if (isListedCompound && !hasTrait(verb.previous, 'person')) return true;
  const isUsualNoun = (findReading(verb.text, 'Noun')?.cost ?? Infinity) < 1.5;
  return (
    verb.previous?.wordClass === 'Noun' &&
    isUsualNoun &&
    !hasComplement &&
    !hasTrait(subject, 'person', 'animal') &&
    !findDependent(subject, 'determiner')?.traits.has('definite')
  );
}

/** In "travelling by plane is fast" and "until you know it", the word belongs to the one before it. */
function followsOtherGovernor(subject: Word, { previous, first }: Word): boolean {
  if (first.previous?.text === 'by') return true;
  if (!previous || previous === subject || subject.start > first.start) return false;
  return (
    previous.wordClass === 'Preposition' ||
    (previous.wordClass === 'Pronoun' && !hasTrait(previous, 'objectOnly'))
  );
}

/** A subject with a clause or a list inside it is easily misread. */
function isComplexSubject(words: Word[], subject: Word, verb: Word): boolean {
  return words.some(
    ({ start, wordClass, text }) =>
      start > subject.start && start < verb.start && (/Verb|Auxiliary/.test(wordClass) || text === ','),
  );
}

function mayBeMisparsed(words: Word[], subject: Word, verb: Word): boolean {
  return (
    matchesText(verb.previous, /^(?:to|not)$/) ||
    findFirstWord(subject).previous?.text === 'all' ||
    followsInvertedAuxiliary(verb) ||
    followsOtherGovernor(subject, verb) ||
    isComplexSubject(words, subject, verb) ||
    mayBeName(subject) ||
    mayBeCompound(subject, verb)
  );
}

/** "She like coffee", "there is many cars". */
export const subjectVerbAgreement = defineViolationRule(
  'agreement',
  ({ word: verb, trigger: subject }, { violations, words }) => {
    // In "student are busy", the noun is as likely to be wrong as the verb.
    const isSubjectWrong = violations.some(({ word }) => word === subject) && subject.start < verb.start;
    if (isSubjectWrong || mayBeMisparsed(words, subject, verb)) return null;

    const agreement = getSubjectAgreement(subject);
    if (/^(?:'s|wanna)$/.test(verb.text) || agreesWith(verb, agreement)) return null;
    if (allowsEitherNumber(subject, verb) || hasUncertainAntecedent(subject, verb)) return null;

    const conjunct = findDependent(subject, 'conjunct');
    return {
      kind: agreement === 'singular' && verb.lemma !== 'be' ? 'thirdPerson' : 'agreement',
      span: verb,
      replacement: conjugate(verb.lemma, getTense(verb), agreement),
      cue: joinSpans(findFirstWord(subject), conjunct ? findLastWord(conjunct) : subject),
    };
  },
);
