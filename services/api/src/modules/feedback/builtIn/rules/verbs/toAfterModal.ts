import { findReading } from '../../lexicon/getReadings';
import { joinSpans } from '../../parser/dependencies';
import { hasEarlierToken, matchesText } from '../../parser/tokenContext';
import { defineWordRule } from '../defineRule';

/** "I can to swim". In "I do what I can to help" and "the will to win", the words are right. */
export const toAfterModal = defineWordRule((to) => {
  const { previous, next: verb } = to.first;
  if (to.text !== 'to' || !previous || !verb) return null;
  const modal = /^n[o']t$/.test(previous.text) ? previous.previous : previous;
  if (!modal || !/^(?:can|could|must|should|will|would|may|might)$/.test(modal.text)) return null;
  if (
    matchesText(modal.previous, /^(?:a|the|no|my|his|her|our|their|your|from|in|of)$/) ||
    modal.previous?.tag === 'ADJ'
  )
    return null;
  if (hasEarlierToken(modal, /^(?:what|whatever|all|everything|anything|best|as)$/)) return null;
  if (verb.text !== 'be' && !findReading(verb.text, 'Verb', 'base')) return null;
  return {
    kind: 'baseForm',
    span: joinSpans(to, verb),
    replacement: verb.text,
    cue: joinSpans(modal, previous),
  };
});
