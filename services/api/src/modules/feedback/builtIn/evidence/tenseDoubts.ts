import { hasTrait } from '../lexicon/types';
import {
  findDependent,
  findSubject,
  listAdjuncts,
  listDependents,
  listVerbChain,
} from '../parser/dependencies';
import { hasEarlierToken } from '../parser/tokenContext';
import type { Word } from '../parser/types';
import type { SentenceInContext } from '../rules/defineRule';
import { findTimeUntilNow } from '../rules/verbs/presentPerfect';
import {
  findFutureTime,
  findPastTime,
  findStoryTime,
  hasPresentTime,
  isAction,
  isOccasion,
  isPastTense,
  isPerfect,
  isPresentTense,
  isTensedVerb,
} from '../rules/verbs/timeReference';

function isPresentOrFuture(verb: Word): boolean {
  return isPresentTense(verb) || /^(?:will|can)$/.test(verb.lemma);
}

function hasAdverb(verb: Word, pattern: RegExp): boolean {
  return listAdjuncts(verb).some(({ text, dependents }) => dependents.length === 0 && pattern.test(text));
}

/** Returns true for a present-tense action that nothing marks as a habit or as happening now. */
function isUnmarkedPresent(verb: Word): boolean {
  return isPresentTense(verb) && isAction(verb) && !hasPresentTime(verb);
}

/** "Yesterday I went out. I buy a hat." The second sentence is right alone, but the story has lost its tense. */
function weighStoryTense(verb: Word, sentence: SentenceInContext): number {
  const time = isPresentTense(verb) && findStoryTime(sentence, verb);
  if (!time) return 0;
  return isAction(verb) || (isOccasion(time) && /^(?:be|have|feel)$/.test(verb.lemma)) ? 1 : 0;
}

function weighTimeExpression(verb: Word): number {
  if (!isTensedVerb(verb)) return 0;
  const isSimplePresent =
    isPresentTense(verb) && verb.wordClass === 'Verb' && !hasTrait(verb, 'stative', 'copular');

  const isStatement = (findSubject(verb)?.start ?? 0) < verb.start;
  const conflicts = [
    isPresentOrFuture(verb) && findPastTime(verb),
    verb.form === 'past' && findFutureTime(verb),
    !isPerfect(verb) &&
      (isPresentTense(verb) ? findTimeUntilNow(verb) : findTimeUntilNow(verb)?.text === 'since'),
    isSimplePresent &&
      hasAdverb(verb, /^(?:right now|already|before|recently|so far|yet|lately|tomorrow|once)$/),
    isSimplePresent && findFutureTime(verb) && !/^(?:start|leave|begin|open|end|arrive)$/.test(verb.lemma),
    isSimplePresent &&
      listAdjuncts(verb).some(
        (adjunct) =>
          findDependent(adjunct, 'determiner')?.text === 'this' || /^(?:today|tonight)$/.test(adjunct.text),
      ),
    isStatement && hasAdverb(verb, /^ever$/) && verb.relation !== 'relative' && verb.relation !== 'clause',
  ];
  return conflicts.some(Boolean) ? 1 : 0;
}

/** "When I was young, I like candy", "she said that she is tired". */
function weighTenseSequence(verb: Word): number {
  const subordinator = verb.parent?.wordClass === 'Subordinator' ? verb.parent : undefined;
  const mainVerb = subordinator ? subordinator.parent : verb.parent;
  if (!mainVerb || !isTensedVerb(verb) || !isTensedVerb(mainVerb)) return 0;
  if (mainVerb.lemma === 'wish') return isPresentOrFuture(verb) ? 1 : 0;
  if (isPastTense(mainVerb) && isPresentOrFuture(verb)) {
    const isLastingOpinion =
      verb.relation === 'conjunct' && /^(?:like|love|miss)$/.test(verb.lemma) && hasAdverb(verb, /^here$/);
    return isLastingOpinion || hasPresentTime(verb) || findFutureTime(verb) ? 0 : 1;
  }
  const isSimultaneous = /^(?:when|while|after|before|until|as soon as)$/.test(subordinator?.text ?? '');
  if (!isPresentOrFuture(mainVerb) || !isPastTense(verb)) return 0;
  if (isSimultaneous || isUnmarkedPresent(mainVerb)) return 1;
  return verb.relation === 'conjunct' && !findPastTime(verb) ? 0.6 : 0.1;
}

/** A real condition goes with "will", and an unreal one with "would". */
function weighCondition(verb: Word): number {
  const condition = findDependent(
    listDependents(verb, 'adjunct').find(({ text }) => /^(?:if|unless|even if)$/.test(text)),
    'clause',
  );
  const isUnreal = /^(?:would|could|might)$/.test(verb.lemma);
  if (!condition) {
    const isPolite =
      /^(?:like|love|prefer|say|recommend)$/.test(listVerbChain(verb).at(-1)?.lemma ?? '') ||
      !hasEarlierToken(verb.first, /^(?!wh|how)/);
    return verb.lemma === 'would' && !isPolite ? 0.4 : 0;
  }
  if (/^(?:would|will)$/.test(condition.lemma)) return 1;
  if (!isPastTense(condition) && condition.text !== 'could')
    return verb.lemma === 'would' || verb.form === 'past' ? 1 : 0;
  return isUnreal && isPerfect(verb) === isPerfect(condition) ? 0 : 1;
}

/** Each returns how much a verb's tense adds to the doubt about its sentence. */
export const TENSE_DOUBTS = [weighTimeExpression, weighStoryTense, weighTenseSequence, weighCondition];
