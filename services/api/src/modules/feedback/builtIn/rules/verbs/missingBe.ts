import { conjugate, getSubjectAgreement } from '../../editing/conjugate';
import { findReading } from '../../lexicon/getReadings';
import { hasTrait } from '../../lexicon/types';
import { findFirstWord, findLastWord, joinSpans, quoteSpan } from '../../parser/dependencies';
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
  if (!isPersonalPronoun && !isMainClause && trigger.text !== 'it') return null;
  if (
    sentence.tokens.at(-1)?.text === '?' ||
    (predicate.form === 'participle' && findReading(predicate.text, 'Verb', 'past') && isPersonalPronoun)
  )
    return null;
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
