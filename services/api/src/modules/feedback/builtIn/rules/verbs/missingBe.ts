import { conjugate, getSubjectAgreement } from '../../editing/conjugate';
import { isFinite } from '../../grammar/agreement';
import { findReading, getReadings } from '../../lexicon/getReadings';
import { hasTrait } from '../../lexicon/types';
import { findDependent, findFirstWord, findLastWord, joinSpans, quoteSpan } from '../../parser/dependencies';
import { isBoundary, matchesText } from '../../parser/tokenContext';
import type { ParsedSentence, Word } from '../../parser/types';
import { defineViolationRule } from '../defineRule';
import { findPastTime, isPastTense } from './timeReference';

/** Elsewhere the words can be an object and its complement: "I saw Tom angry". */
function isClearSubject(subject: Word): boolean {
  if (hasTrait(subject, 'subjectOnly')) return true;
  const { previous } = findFirstWord(subject);
  const startsClause = isBoundary(previous) || matchesText(previous, /^(?:because|but|if|when|that|think)$/);
  if (!startsClause || findLastWord(subject) !== subject) return false;
  if (subject.wordClass === 'Name') return !findReading(subject.text, 'Verb');
  if (subject.wordClass !== 'Noun') return /^(?:it|you|there|this)$/.test(subject.text);
  return subject.form === 'plural' || hasTrait(findDependent(subject, 'determiner'), 'definite');
}

/** A word that can be a finite verb probably is one, in a construction that the grammar lacks. */
function mayBeFiniteVerb(word: Word): boolean {
  return getReadings(word.text).some(
    (reading) =>
      reading.cost < 0.5 && /Verb|Auxiliary/.test(reading.wordClass) && isFinite({ ...word, ...reading }),
  );
}

function isClearPredicate(first: Word, predicate: Word): boolean {
  if (/^(?:everyday|major)$/.test(first.text) || /^(?:more|less|by|plus)$/.test(predicate.text)) return false;
  if (predicate.text.endsWith('ed') && predicate.next?.text === 'to') return false;
  if (predicate.wordClass === 'Adjective' || findDependent(predicate, 'adjunct')?.text === 'by') return true;
  return ![first, predicate].some(mayBeFiniteVerb);
}

function selectFormOfBe({ words }: ParsedSentence, subject: Word, predicate: Word): string {
  const isPast = predicate.text === 'born' || findPastTime(predicate) || words.some(isPastTense);
  return conjugate(
    'be',
    isPast ? 'past' : 'present',
    getSubjectAgreement(subject.text === 'there' ? predicate : subject),
  );
}

/** "My sister very kind", "I going home", "it will fine". */
export const missingBe = defineViolationRule('missingBe', ({ word: predicate, trigger }, sentence) => {
  const isAfterModal = hasTrait(trigger, 'modal');
  const first = isAfterModal ? findFirstWord(predicate) : findLastWord(trigger).next;
  if (!first || !sentence.isComplete || !isClearPredicate(first, predicate)) return null;
  if (!isAfterModal && (!isClearSubject(trigger) || sentence.tokens.at(-1)?.text === '?')) return null;

  const be = isAfterModal ? 'be' : selectFormOfBe(sentence, trigger, predicate);
  return {
    kind: 'missingBe',
    span: first,
    replacement: `${be} ${quoteSpan(sentence, first)}`,
    cue: joinSpans(first, predicate),
  };
});
