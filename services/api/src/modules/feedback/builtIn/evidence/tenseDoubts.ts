import { DEMAND_PATTERN } from '../grammar/agreement';
import { hasTrait } from '../lexicon/types';
import { parseWordSet } from '../lexicon/wordList';
import {
  findDependent,
  findFirstWord,
  findLastWord,
  findSubject,
  listAdjuncts,
  listDependents,
  listVerbChain,
} from '../parser/dependencies';
import { hasEarlierToken, matchesText } from '../parser/tokenContext';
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

const ONE_TIME_VERBS = parseWordSet(
  'become begin choose decide die finish graduate join lose marry move receive start',
);

/** Something that is still owned after the event: "I got a new job, and I like it". */
const ACQUISITION_PATTERN = /^(?:job|car|bike|phone|laptop|house|flat|apartment|dog|cat|puppy)$/;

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

/** "I will go yesterday", "I am here since May". */
function weighTimeExpression(verb: Word): number {
  if (!isTensedVerb(verb)) return 0;
  const isStatement = (findSubject(verb)?.start ?? 0) < verb.start;
  const timeUntilNow = isPerfect(verb) ? undefined : findTimeUntilNow(verb);
  const conflicts = [
    isPresentOrFuture(verb) && findPastTime(verb),
    verb.form === 'past' && findFutureTime(verb),
    isPastTense(verb) && hasAdverb(verb, /^(?:nowadays|these days|so far)$/),
    timeUntilNow && (isPresentTense(verb) || timeUntilNow.text === 'since'),
    !isPerfect(verb) && hasAdverb(verb, isPresentTense(verb) ? /^(?:recently|lately)$/ : /^lately$/),
    isStatement && hasAdverb(verb, /^ever$/) && verb.relation !== 'relative' && verb.relation !== 'clause',
  ];
  return conflicts.some(Boolean) ? 1 : 0;
}

/** Returns true for "today", "this morning" and "three times", but not for "three times a week". */
function namesParticularOccasion(adjunct: Word): boolean {
  if (/^(?:times|twice|once)$/.test(adjunct.text)) return findLastWord(adjunct) === adjunct;
  return findDependent(adjunct, 'determiner')?.text === 'this' || /^(?:today|tonight)$/.test(adjunct.text);
}

/** The simple present of an action describes a habit: "I just finish it" and "I buy a car" lack their tense. */
function weighSimplePresent(verb: Word): number {
  if (!isPresentTense(verb) || verb.wordClass !== 'Verb' || hasTrait(verb, 'stative', 'copular')) return 0;
  const isScheduled = /^(?:start|leave|begin|open|end|arrive)$/.test(verb.lemma);
  const isSingleEvent =
    hasAdverb(verb, /^(?:right now|already|before|just|so far|yet)$/) ||
    (findFutureTime(verb) && !isScheduled) ||
    listAdjuncts(verb).some(namesParticularOccasion) ||
    (hasAdverb(verb, /^never$/) && /^(?:try|hear|see)$/.test(verb.lemma));
  if (isSingleEvent && !matchesText(verb.parent, /^(?:if|unless|until|before|by the time|as soon as)$/))
    return 1;

  const hasSetting =
    verb.parent || listAdjuncts(verb).some(({ text }) => /^(?:when|if|after|before|at|on)$/.test(text));
  if (hasSetting || !isUnmarkedPresent(verb) || !hasTrait(findSubject(verb), 'subjectOnly')) return 0;
  return ONE_TIME_VERBS.has(verb.lemma) ? 1 : 0.15;
}

/** "I am watching TV every day". */
function weighContinuous(verb: Word): number {
  const isContinuous = isPresentTense(verb) && findDependent(verb, 'complement')?.form === 'gerund';
  const isHabit = listAdjuncts(verb).some((adjunct) =>
    /^(?:every|usually|often|sometimes)$/.test(findFirstWord(adjunct).text),
  );
  return verb.lemma === 'be' && isContinuous && isHabit ? 1 : 0;
}

/** "He suggested that we leave". */
function isSubjunctive(verb: Word): boolean {
  return verb.form === 'base' && verb.relation === 'clause' && matchesText(verb.parent, DEMAND_PATTERN);
}

/** Returns true if `verb` says what is true today, after an event: "I was born in Lima, but I live in Madrid". */
function isContrastOfTimes(verb: Word, mainVerb: Word): boolean {
  const event = listVerbChain(mainVerb).at(-1);
  return (
    verb.relation === 'conjunct' &&
    /^(?:live|work|study|speak|like|love)$/.test(verb.lemma) &&
    matchesText(event, /^(?:born|grew|moved|graduated|joined|started)$/)
  );
}

/** "When I was young, I like candy", "she said that she is tired". */
function weighTenseSequence(verb: Word): number {
  const subordinator = verb.parent?.wordClass === 'Subordinator' ? verb.parent : undefined;
  const mainVerb = subordinator ? subordinator.parent : verb.parent;
  if (!mainVerb || !isTensedVerb(verb) || !isTensedVerb(mainVerb)) return 0;
  if (mainVerb.lemma === 'wish') return isPresentOrFuture(verb) ? 1 : 0;
  if (isSubjunctive(verb) || isContrastOfTimes(verb, mainVerb)) return 0;
  if (isPastTense(mainVerb) && isPresentOrFuture(verb)) {
    const isLastingOpinion =
      /^(?:like|love|enjoy)$/.test(verb.lemma) &&
      (hasAdverb(verb, /^(?:here|so far)$/) ||
        matchesText(findDependent(mainVerb, 'object'), ACQUISITION_PATTERN) ||
        subordinator?.text === 'because');
    const isUntilNow = isPerfect(verb) && hasAdverb(verb, /^(?:ever since|since then)$/);
    return isLastingOpinion || isUntilNow || hasPresentTime(verb) || findFutureTime(verb) ? 0 : 1;
  }
  const isSimultaneous = /^(?:when|while|after|before|until|as soon as)$/.test(subordinator?.text ?? '');
  if (!isPresentOrFuture(mainVerb) || !isPastTense(verb)) return 0;
  if (isSimultaneous || isUnmarkedPresent(mainVerb)) return 1;
  // "Mum hates flying, so we took the ferry".
  const isConsequence =
    findFirstWord(verb).previous?.text === 'so' &&
    /^(?:like|love|hate)$/.test(listVerbChain(mainVerb).at(-1)?.lemma ?? '');
  return verb.relation === 'conjunct' && !isConsequence && !findPastTime(verb) ? 0.6 : 0.1;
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
    return verb.lemma === 'would' && !isPolite ? 0.1 : 0;
  }
  if (/^(?:would|will)$/.test(condition.lemma)) return 1;
  if (!isPastTense(condition) && condition.text !== 'could')
    return verb.lemma === 'would' || verb.form === 'past' ? 1 : 0;
  return isUnreal && isPerfect(verb) === isPerfect(condition) ? 0 : 1;
}

/** Each returns how much a verb's tense adds to the doubt about its sentence. */
export const TENSE_DOUBTS = [
  weighTimeExpression,
  weighSimplePresent,
  weighContinuous,
  weighStoryTense,
  weighTenseSequence,
  weighCondition,
];
