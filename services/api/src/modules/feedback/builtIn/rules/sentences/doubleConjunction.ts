import { isBoundary } from '../../parser/tokenContext';
import { defineWordRule } from '../defineRule';

const CONJUNCTIONS_BY_SUBORDINATOR = new Map([
  ['although', 'but'],
  ['even though', 'but'],
  ['though', 'but'],
  ['because', 'so'],
]);

/** "Although it rained, but we went out". */
export const doubleConjunction = defineWordRule((subordinator, { words }) => {
  const conjunctionText = CONJUNCTIONS_BY_SUBORDINATOR.get(subordinator.text);
  if (!conjunctionText || subordinator.previous || isBoundary(subordinator.next)) return null;
  const commas = words.filter(({ text }) => text === ',');
  const conjunction = words.find(
    ({ text, wordClass }) => text === conjunctionText && wordClass === 'Conjunction',
  );
  const subjectCount = words.filter(({ relation }) => relation === 'subject').length;
  if (!conjunction || commas.length > 1 || (commas[0] ? commas[0].next !== conjunction : subjectCount > 2))
    return null;
  return { kind: 'doubleConjunction', span: conjunction, replacement: '', cue: subordinator };
});
