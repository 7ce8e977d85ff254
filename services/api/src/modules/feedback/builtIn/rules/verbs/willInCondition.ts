import { conjugate, getSubjectAgreement } from '../../editing/conjugate';
import { hasTrait } from '../../lexicon/types';
import { findDependent, joinSpans } from '../../parser/dependencies';
import { hasEarlierToken } from '../../parser/tokenContext';
import { defineWordRule } from '../defineRule';

/** After these, "if" and "when" start an indirect question, which can have "will". */
const ASKING_PATTERN =
  /^(?:know|ask|wonder|sure|see|tell|doubt|check|decid|idea|matter|care|question|time$|day$)/;

/** "If it will rain, I will stay home". "If you will" is left alone, as a polite request. */
export const willInCondition = defineWordRule((will) => {
  const { parent: subordinator, next: verb } = will;
  if (will.lemma !== 'will' || !hasTrait(will, 'modal') || subordinator?.wordClass !== 'Subordinator')
    return null;
  if (!/^(?:if|when|unless|until|before|after|as soon as)$/.test(subordinator.text)) return null;
  const subject = findDependent(will, 'subject');
  if (
    !subject ||
    !verb ||
    verb !== findDependent(will, 'complement') ||
    hasEarlierToken(subordinator.first, ASKING_PATTERN)
  )
    return null;
  if (subordinator.previous?.text === ',' && subordinator.text === 'when') return null;
  if (subject.text === 'you' && subordinator.text === 'if' && !/^(?:be|have)$/.test(verb.text)) return null;
  const agreement = getSubjectAgreement(
    subject.text === 'there' ? findDependent(verb, 'complement') : subject,
  );
  return {
    kind: 'willInCondition',
    span: joinSpans(will, verb),
    replacement: conjugate(verb.lemma, 'present', agreement),
    cue: subordinator,
  };
});
