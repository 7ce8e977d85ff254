import { conjugateLike } from '../../editing/conjugate';
import { parseWordSet } from '../../lexicon/wordList';
import { joinSpans } from '../../parser/dependencies';
import { matchesText } from '../../parser/tokenContext';
import { defineWordRule } from '../defineRule';
import { isTensedVerb } from './timeReference';

const SIMPLE_ONLY_VERBS = parseWordSet('agree believe belong know need own prefer understand want');

/** "I am knowing the answer". */
export const stativeContinuous = defineWordRule((verb) => {
  const be = verb.previous;
  if (!verb.text.endsWith('ing') || be?.lemma !== 'be' || !isTensedVerb(be)) return null;
  if (!SIMPLE_ONLY_VERBS.has(verb.lemma) || !matchesText(be.previous, /^(?:i|you|he|she|we|they)$/))
    return null;
  return { kind: 'stativeContinuous', span: joinSpans(be, verb), replacement: conjugateLike(verb.lemma, be) };
});
