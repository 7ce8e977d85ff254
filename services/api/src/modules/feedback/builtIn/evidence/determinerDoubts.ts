import { CONCRETE_TRAITS, hasTrait } from '../lexicon/types';
import { parseWordSet } from '../lexicon/wordList';
import { findDependent, findSubject } from '../parser/dependencies';
import { hasEarlierToken, matchesText } from '../parser/tokenContext';
import type { ParsedSentence, Word } from '../parser/types';

const ABSTRACTIONS = parseWordSet(
  'art crime education freedom friendship happiness health history life love nature science society sport success technology',
);

/** These imply an owner, which makes them definite: "the benefits" of whatever is being discussed. */
const RELATIONAL_NOUNS = parseWordSet(
  'advantage benefit bill consequence cost detail disadvantage drawback family kid neighbor neighbour opportunity reason result rule ticket',
);

function hasDeterminer(noun: Word, pattern: RegExp): boolean {
  return noun.wordClass === 'Noun' && matchesText(findDependent(noun, 'determiner'), pattern);
}

/** Returns true if a word such as "first" or "best" singles `noun` out. */
function isSingledOut(noun: Word): boolean {
  return noun.dependents.some(
    (word) => hasTrait(word, 'selective') || word.form === 'superlative' || word.previous?.text === 'most',
  );
}

/** "A best friend", "I don't have a time". */
function weighIndefiniteArticle(noun: Word): number {
  if (!hasDeterminer(noun, /^an?$/)) return 0;
  const isUnmodifiedMass = hasTrait(noun, 'mass') && noun.dependents.length === 1;
  if (isUnmodifiedMass) return /^(?:time|nature|rain|snow|sleep|fish|meat)$/.test(noun.text) ? 1 : 0.2;
  const isIndefinite = noun.dependents.some(({ text }) => /^(?:second|third|whole)$/.test(text));
  return isSingledOut(noun) && !isIndefinite ? 0.8 : 0;
}

/** Learners add "the" to things in general: "The life is hard", "I like the animals". */
function weighDefiniteArticle(noun: Word, { words }: ParsedSentence): number {
  if (!hasDeterminer(noun, /^the$/) || isSingledOut(noun) || hasTrait(noun, 'unique')) return 0;
  const isPredicate = noun.relation === 'complement' && noun.parent?.lemma === 'be';
  if (isPredicate) return findSubject(noun)?.text === 'there' || findDependent(noun, 'modifier') ? 0.9 : 0.3;
  const mayBeGeneric = noun.form === 'plural' || hasTrait(noun, 'mass');
  if (
    !mayBeGeneric ||
    RELATIONAL_NOUNS.has(noun.lemma) ||
    noun.dependents.some((word) => word.start > noun.start)
  )
    return 0;
  const isPreference =
    noun.relation === 'object' && matchesText(noun.parent, /^(?:like|love|hate|prefer)s?$/);
  if (isPreference || ABSTRACTIONS.has(noun.text)) return 1;
  // "Do the dishes", "play the guitar".
  if (noun.relation === 'object' && /^(?:do|play|wash)$/.test(noun.parent?.lemma ?? '')) return 0;
  // A story about the past is about particular things.
  if (words.some(({ form }) => form === 'past')) return 0.2;
  return hasTrait(noun, ...CONCRETE_TRAITS, 'period', 'event') ? 0.4 : 0.8;
}

/** "Any" and "much" belong in negatives and questions, and "some" outside negatives. */
function weighQuantifier(noun: Word, { tokens }: ParsedSentence): number {
  if (hasDeterminer(noun, /^some$/)) return hasEarlierToken(noun.first, /^n[o']t$/) ? 0.6 : 0;
  if (!hasDeterminer(noun, /^(?:any|much)$/)) return 0;
  // "Any kind of music", "better than any book".
  if (
    hasDeterminer(noun, /^any$/) &&
    (hasTrait(noun, 'classifier') || matchesText(noun.parent, /^(?:than|as)$/))
  )
    return 0;
  if (noun.form !== 'plural' && !hasTrait(noun, 'mass') && noun.text !== 'idea') return 1;
  const isQuestion = tokens.at(-1)?.text === '?';
  return isQuestion || hasEarlierToken(noun.first, /^(?:not|n't|never|if|without|hardly)$/) ? 0 : 0.9;
}

export const DETERMINER_DOUBTS = [weighIndefiniteArticle, weighDefiniteArticle, weighQuantifier];
