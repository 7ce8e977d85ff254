import { inflectVerb } from '../../../../../language/inflection/inflectVerb';
import { conjugate, getSubjectAgreement } from '../../editing/conjugate';

import {
  findDependent,
  findSubject,
  getPhraseSpan,
  listAdjuncts,
  listVerbChain,
} from '../../parser/dependencies';
import type { Word } from '../../parser/types';
import { defineWordRule } from '../defineRule';
import { hasPresentTime, isPerfect, isPresentTense } from './timeReference';

const LASTING_VERB_PATTERN = /^(?:live|work|study|learn|know|play|teach|married|marry|friend)$/;

/** Before a clause, "since" may mean "because"; a clause about an earlier age is about time. */
function isStartingPoint(since: Word): boolean {
  const clause = findDependent(since, 'clause');
  const age = findDependent(clause, 'complement');
  return (
    !clause ||
    (clause.form === 'past' &&
      /^(?:child|kid|young|little|small|old|student|born|\d+)$/.test(age?.text ?? '')) ||
    age?.wordClass === 'Number'
  );
}

/** Returns the adjunct that says how long `verb` has been true: "since 2019", "for ten years". */
export function findTimeUntilNow(verb: Word): Word | undefined {
  const isLasting =
    LASTING_VERB_PATTERN.test(listVerbChain(verb).at(-1)?.lemma ?? '') && !hasPresentTime(verb);
  return listAdjuncts(verb).find((adjunct) => {
    if (adjunct.text === 'since') return isStartingPoint(adjunct);
    const object = findDependent(adjunct, 'object');
    return adjunct.text === 'for' && isLasting && /^(?:year|month|long time)$/.test(object?.lemma ?? '');
  });
}

/** "I live here since 2019". */
export const presentPerfect = defineWordRule((verb) => {
  if (!isPresentTense(verb) || isPerfect(verb) || verb.parent?.wordClass === 'Subordinator') return null;
  const time = findTimeUntilNow(verb);
  const subject = findSubject(verb);
  const isSupportingDo = verb.wordClass === 'Auxiliary' && verb.lemma === 'do';
  // "She has since moved" has the adverb.
  if (verb.lemma === 'have' && time && (verb.next === time || time.previous?.text === 'long')) return null;
  if (!time || !subject || subject.start > verb.start || isSupportingDo || verb.next?.wordClass === 'Negator')
    return null;
  // "It is two years since we met", "This is my first trip since May".
  if (/^(?:it|this|that)$/.test(subject.text) && findDependent(verb, 'complement')?.wordClass === 'Noun')
    return null;
  const have = conjugate('have', 'present', getSubjectAgreement(subject));
  const mainVerb = /^(?:learn|study|wait|rain)$/.test(verb.lemma)
    ? `been ${inflectVerb(verb.lemma, 'gerund')}`
    : inflectVerb(verb.lemma, 'participle');
  return { kind: 'presentPerfect', span: verb, replacement: `${have} ${mainVerb}`, cue: getPhraseSpan(time) };
});
