import { hasTrait } from '../../lexicon/types';
import { hasLaterToken } from '../../parser/tokenContext';
import { defineWordRule } from '../defineRule';
import { findFutureTime, isTensedVerb } from './timeReference';

/** A past action that arranges a future one: "I booked a table tomorrow". */
const ARRANGING_PATTERN = /^(?:arrange|ask|book|get|invite|order|plan|promise|reserve|schedule|move)$/;

/** "Tomorrow I went to the dentist". */
export const futureTense = defineWordRule((verb) => {
  if (verb.wordClass !== 'Verb' || verb.form !== 'past' || verb.text === verb.lemma || !isTensedVerb(verb))
    return null;
  const cue = findFutureTime(verb);
  const hasVerbalDependent = verb.dependents.some(
    ({ wordClass }) => wordClass === 'Verb' || wordClass === 'Auxiliary',
  );
  // In "I baked a cake for the party tomorrow", the time belongs to the party.
  const mayDescribeEvent = cue && cue.start > verb.start && hasLaterToken(verb.last, /^(?:for|about)$/);
  if (
    !cue ||
    mayDescribeEvent ||
    hasVerbalDependent ||
    hasTrait(verb, 'clause') ||
    ARRANGING_PATTERN.test(verb.lemma)
  )
    return null;
  return { kind: 'futureTense', span: verb, replacement: `will ${verb.lemma}`, cue };
});
