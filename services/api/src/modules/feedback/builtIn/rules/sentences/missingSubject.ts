import { hasTrait } from '../../lexicon/types';
import { findDependent, findFirstWord } from '../../parser/dependencies';
import { matchesText } from '../../parser/tokenContext';
import type { ParsedSentence, Word } from '../../parser/types';
import { definePatternRule, defineViolationRule } from '../defineRule';

/** Adjectives that describe a person, for whom "it" would be the wrong subject. */
const PERSONAL_PATTERN =
  /ed$|^(?:happy|sad|angry|hungry|thirsty|sick|ill|busy|kind|friendly|tall|smart|intelligent|afraid|nervous|young|lazy|shy)$/;

function isImpersonal(verb: Word): boolean {
  const complement = findDependent(verb, 'complement');
  if (verb.lemma !== 'be') return /^(?:rains|snows|rained|snowed|depends|seems)$/.test(verb.text);
  if (!complement || !/^(?:is|was)$/.test(verb.text)) return false;
  if (complement.wordClass === 'Verb') return /^(?:rain|snow)$/.test(complement.lemma);
  return complement.wordClass === 'Adjective'
    ? !PERSONAL_PATTERN.test(complement.text)
    : complement.wordClass === 'Noun' && !hasTrait(complement, 'person');
}

function findIntendedSubject(verb: Word, { words }: ParsedSentence): string | undefined {
  if (verb.text === 'am') return 'I';
  if (isImpersonal(verb)) return 'it';
  const subjects = words.filter(({ relation }) => relation === 'subject');
  const [subject] = subjects;
  const sharesSubject =
    verb.parent?.wordClass === 'Subordinator' && subjects.length === 1 && hasTrait(subject, 'subjectOnly');
  const fitsSubject = verb.form !== 'thirdPerson' || matchesText(subject, /he$/);
  return sharesSubject && fitsSubject && !verb.text.endsWith('ed')
    ? subject?.text.replace(/^i$/, 'I')
    : undefined;
}

/** "Is very hot today", "I stayed home because was tired". */
export const missingSubject = defineViolationRule('missingSubject', ({ word: verb }, sentence) => {
  const isQuestion =
    sentence.tokens.at(-1)?.text === '?' || matchesText(verb.next, /^(?:it|this|that|there|he|she|your)$/);
  const isAfterAside =
    verb.previous?.text === ',' &&
    (verb.parent !== undefined || findFirstWord(verb).wordClass !== 'Preposition') &&
    verb.previous.previous?.wordClass !== 'Interjection';
  if (
    isQuestion ||
    isAfterAside ||
    !sentence.isComplete ||
    matchesText(verb.previous, /^(?:that|here|and|["')–—-])$/)
  )
    return null;
  const subject = findIntendedSubject(verb, sentence);
  return subject ? { kind: 'missingSubject', span: verb, replacement: `${subject} ${verb.text}` } : null;
});

/** "For me is important". */
export const missingSubjectAfterOpener = definePatternRule(
  'missingSubject',
  `
  ^|and|but|because for me|us ,? [is|was] very|so|really|not? important|difficult|easy|hard|good|better|impossible|necessary => it $5
  `,
);
