import { isAttestedWordPair } from '../../../../../language/wordPairs';
import { findReading } from '../../lexicon/getReadings';
import { hasTrait } from '../../lexicon/types';
import { joinSpans } from '../../parser/dependencies';
import { matchesText } from '../../parser/tokenContext';
import { defineViolationRule, defineWordRule } from '../defineRule';

/** "I want to going", "she decided to bought it". */
export const formAfterTo = defineViolationRule('infinitiveForm', ({ word: verb }) => {
  const to = verb.previous;
  if (to?.text !== 'to' || !isAttestedWordPair('to', verb.lemma)) return null;
  const isSelected =
    verb.relation === 'complement' &&
    (hasTrait(verb.parent, 'infinitive', 'objectInfinitive', 'tough') || verb.parent?.text === 'used');
  // Elsewhere "to" may be a preposition, and the word a noun: "the key to learning", "from cups to plates".
  if (
    !isSelected &&
    (verb.form === 'gerund' || findReading(verb.text, 'Noun') || findReading(verb.text, 'Adjective'))
  )
    return null;
  return {
    kind: 'baseForm',
    span: verb,
    replacement: verb.lemma,
    cue: to.previous === verb.parent && to.previous ? joinSpans(to.previous, to) : to,
  };
});

/** "I use to play tennis when I was young". */
export const usedTo = defineWordRule((use, { words }) => {
  const isHabit =
    use.text === 'use' && use.next?.text === 'to' && matchesText(use.previous, /^(?:i|we|he|she|they|you)$/);
  if (
    !isHabit ||
    use.relation === 'relative' ||
    words.some(({ text }) => /^(?:did|do|what|that|which)$/.test(text))
  )
    return null;
  return words.some(({ form, text }) => form === 'past' || text === 'now')
    ? { kind: 'pastHabit', span: use, replacement: 'used' }
    : null;
});
