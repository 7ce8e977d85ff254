import { conjugate, getSubjectAgreement, getTense } from '../../editing/conjugate';
import { agreesWith } from '../../grammar/agreement';
import { hasTrait } from '../../lexicon/types';
import { findDependent, findFirstWord, findLastWord, joinSpans } from '../../parser/dependencies';
import type { Word } from '../../parser/types';
import { defineViolationRule } from '../defineRule';
import { findContinuedPastTime } from './timeReference';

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
    antecedent.parent?.wordClass === 'Preposition' || antecedent.relation === 'complement';
  return antecedent.next?.text !== 'who' && (isAfterOtherNoun || antecedent.next?.text === ',');
}

/** "She like coffee", "there is many cars". */
export const subjectVerbAgreement = defineViolationRule('agreement', ({ word: verb, trigger: subject }) => {
  const agreement = getSubjectAgreement(subject);
  if (verb.text === "'s" || agreesWith(verb, agreement)) return null;
  if (allowsEitherNumber(subject, verb) || hasUncertainAntecedent(subject, verb)) return null;
  const pastVerb = findContinuedPastTime(verb);
  if (pastVerb)
    return {
      kind: 'pastTense',
      span: verb,
      replacement: conjugate(verb.lemma, 'past', agreement),
      cue: pastVerb,
    };
  const conjunct = findDependent(subject, 'conjunct');
  return {
    kind: agreement === 'singular' && verb.lemma !== 'be' ? 'thirdPerson' : 'agreement',
    span: verb,
    replacement: conjugate(verb.lemma, getTense(verb), agreement),
    cue: joinSpans(findFirstWord(subject), conjunct ? findLastWord(conjunct) : subject),
  };
});
