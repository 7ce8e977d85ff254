import type { Span } from '@mynah/shared';
import { conjugate, getSubjectAgreement } from '../../editing/conjugate';
import {
  findDependent,
  findFirstWord,
  findSubject,
  joinSpans,
  listAdjuncts,
  listVerbChain,
} from '../../parser/dependencies';
import { matchesText } from '../../parser/tokenContext';
import type { Word } from '../../parser/types';
import { defineWordRule, type Edit, type SentenceInContext } from '../defineRule';
import {
  findPastTime,
  findStoryTime,
  followsInvertedAuxiliary,
  hasPresentTime,
  isAction,
  isOccasion,
  isPastTense,
  isPerfect,
  isPresentTense,
  isTensedVerb,
} from './timeReference';

/** These look back from the present: "I remember meeting her last year". */
const RECALLING_PATTERN =
  /^(?:remember|recall|think|believe|miss|know|forget|regret|say|admit|deny|appreciate|thank|apologi[sz]e)$/;
/** A costlier reading as a verb is a misread noun. */
const MAX_READING_COST = 2;
const SEQUENCE_PATTERN = /^(?:then|finally|suddenly|later|afterwards?|after)$/;

/** Returns true if `time` may belong to a word between it and the verb: "I like the cake from yesterday". */
function mayBelongElsewhere({ words }: SentenceInContext, verb: Word, time: Span): boolean {
  if (time.start < verb.start) return listAdjuncts(verb).some(({ text }) => /^(?:now|still)$/.test(text));
  return (
    hasPresentTime(verb) ||
    words
      .filter((word) => word.start >= verb.start && word.end <= time.start)
      .some(
        ({ lemma, wordClass }) =>
          RECALLING_PATTERN.test(lemma) ||
          /^(?:than|as|about|since|from)$/.test(lemma) ||
          (wordClass === 'Preposition' && verb.wordClass === 'Verb' && !isAction(verb)),
      )
  );
}

function findOwnTime(sentence: SentenceInContext, verb: Word): Span | undefined {
  const time = findPastTime(verb);
  // "I feel better after I moved" describes the result, which lasts.
  const isResult = time && /^after/i.test(sentence.text.slice(time.start));
  return time && !isResult && !mayBelongElsewhere(sentence, verb, time) ? time : undefined;
}

/** Returns the past clause or the earlier time expression whose story `verb` continues. */
function findInheritedTime(sentence: SentenceInContext, verb: Word): Edit['cue'] {
  if (!isAction(verb) || hasPresentTime(verb)) return undefined;
  const mainVerb = matchesText(verb.parent, /^(?:when|while)$/) ? verb.parent?.parent : undefined;
  const mainSubject = mainVerb && findDependent(mainVerb, 'subject');
  if (mainSubject && isPastTense(mainVerb))
    return joinSpans(findFirstWord(mainSubject), listVerbChain(mainVerb).at(-1) ?? mainVerb);
  const isNextEvent =
    (verb.relation === 'conjunct' &&
      isPastTense(verb.parent) &&
      matchesText(findFirstWord(verb).previous, /^(?:and|so)$/)) ||
    listAdjuncts(verb).some(({ text, start }) => SEQUENCE_PATTERN.test(text) && start < verb.start) ||
    sentence.violations.some(({ word, kind }) => word === verb && kind === 'agreement');
  const time = isNextEvent ? findStoryTime(sentence, verb) : undefined;
  return time && isOccasion(time) ? time : undefined;
}

/** "Yesterday I go to school", "I have seen it last week". */
export const pastTense = defineWordRule((verb, sentence) => {
  if (!isPresentTense(verb) && !(verb.text === 'can' && isTensedVerb(verb))) return null;
  const cue = findOwnTime(sentence, verb) ?? findInheritedTime(sentence, verb);
  if (!cue || verb.cost > MAX_READING_COST || followsInvertedAuxiliary(verb)) return null;
  if (verb.text === 'can') {
    const not = verb.next?.text === 'not' ? verb.next : undefined;
    return {
      kind: 'pastTense',
      span: joinSpans(verb, not ?? verb),
      replacement: not ? 'could not' : 'could',
      cue,
    };
  }
  const subject = findSubject(verb);
  const complement = findDependent(verb, 'complement');
  // "This is me when I was five" describes a photo.
  if (
    verb.lemma === 'be' &&
    matchesText(subject, /^(?:this|that|these|it)$/) &&
    complement?.wordClass !== 'Adjective' &&
    complement?.wordClass !== 'Verb'
  )
    return null;
  const agreement = getSubjectAgreement(subject?.text === 'there' ? complement : subject);
  if (!isPerfect(verb))
    return { kind: 'pastTense', span: verb, replacement: conjugate(verb.lemma, 'past', agreement), cue };
  if (!complement || verb.next !== complement) return null;
  const lemma = complement.text === 'been' && complement.next?.text === 'to' ? 'go' : complement.lemma;
  return {
    kind: 'pastTense',
    span: joinSpans(verb, complement),
    replacement: conjugate(lemma, 'past', agreement),
    cue,
  };
});
