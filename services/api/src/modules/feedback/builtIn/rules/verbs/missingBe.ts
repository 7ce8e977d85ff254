import { conjugate, getSubjectAgreement } from '../../editing/conjugate';
import { getReadings } from '../../lexicon/getReadings';
import { hasTrait } from '../../lexicon/types';
import { findDependent, findFirstWord, findLastWord, joinSpans, quoteSpan } from '../../parser/dependencies';
import { defineViolationRule } from '../defineRule';
import { findPastTime } from './timeReference';

/** "My sister very kind", "I going home", "it will fine". */
export const missingBe = defineViolationRule('missingBe', ({ word: predicate, trigger }, sentence) => {
  const isAfterModal = hasTrait(trigger, 'modal');
  const first = isAfterModal ? findFirstWord(predicate) : findLastWord(trigger).next;
  if (!first || !sentence.isComplete) return null;
  const following = quoteSpan(sentence, first);
  if (isAfterModal)
    return {
      kind: 'missingBe',
      span: first,
      replacement: `be ${following}`,
      cue: joinSpans(first, predicate),
    };

  // After a verb or a comma, the words can be an object with its complement: "I saw Tom angry".
  const isPersonalPronoun = hasTrait(trigger, 'subjectOnly');
  const isMainClause =
    !predicate.parent ||
    predicate.parent.wordClass === 'Subordinator' ||
    findFirstWord(trigger).previous?.text === 'that' ||
    predicate.parent.lemma === 'think';
  const isSimpleSubject =
    findLastWord(trigger) === trigger &&
    (trigger.wordClass !== 'Noun' || trigger.form === 'plural' || findDependent(trigger, 'determiner'));
  if (!isPersonalPronoun && !(isMainClause && isSimpleSubject) && trigger.text !== 'it') return null;
  // A word that can be a finite verb probably is one, in a construction that the grammar lacks.
  const mayBeFinite = [first, predicate].some((word) =>
    getReadings(word.text).some(
      (reading) =>
        reading.cost < 0.5 &&
        /Verb|Auxiliary/.test(reading.wordClass) &&
        reading.form !== 'gerund' &&
        reading.form !== 'participle',
    ),
  );
  if (
    mayBeFinite &&
    predicate.wordClass !== 'Adjective' &&
    findDependent(predicate, 'adjunct')?.text !== 'by'
  )
    return null;
  if (
    !['Noun', 'Name', 'Pronoun', 'Literal'].includes(trigger.wordClass) ||
    findFirstWord(trigger).previous?.lemma === 'be'
  )
    return null;
  if (sentence.tokens.at(-1)?.text === '?') return null;
  const hasPastVerb = sentence.words.some(({ form }) => form === 'past');
  const isPast = predicate.text === 'born' || findPastTime(predicate) !== undefined || hasPastVerb;
  const be = conjugate(
    'be',
    isPast ? 'past' : 'present',
    getSubjectAgreement(trigger.text === 'there' ? predicate : trigger),
  );
  return {
    kind: 'missingBe',
    span: first,
    replacement: `${be} ${following}`,
    cue: joinSpans(first, predicate),
  };
});
