import { findDependent } from '../../parser/dependencies';
import { hasEarlierToken, isBoundary, matchesText } from '../../parser/tokenContext';
import { defineViolationRule } from '../defineRule';

/** "I like very much", "we really enjoyed". */
export const missingObject = defineViolationRule('missingObject', ({ word: verb }, { words, isComplete }) => {
  if (!/^(?:like|love|enjoy|hate|recommend)$/.test(verb.lemma) || !isComplete) return null;
  const clauseHead = verb.relation === 'complement' ? verb.parent : verb;
  const last = matchesText(verb.next, /^(?:very much|a lot|so much)$/) ? verb.next : verb;
  const mayReferToPlural = words.some((word) => word.form === 'plural' || word.traits.has('person'));
  if (
    !findDependent(clauseHead, 'subject') ||
    mayReferToPlural ||
    hasEarlierToken(verb.first, /^(?:wh\w+|that|as|if|how|way)$/)
  )
    return null;
  return isBoundary(last?.next) || last?.next?.text === 'because'
    ? { kind: 'missingObject', span: verb, replacement: `${verb.text} it` }
    : null;
});
