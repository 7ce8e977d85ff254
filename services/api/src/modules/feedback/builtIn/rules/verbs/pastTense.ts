import { sliceSpan, type Span } from '@mynah/shared';
import { conjugate, getSubjectAgreement } from '../../editing/conjugate';
import { hasTrait } from '../../lexicon/types';
import { findDependent, findSubject, joinSpans, listVerbChain } from '../../parser/dependencies';
import type { ParsedSentence, Word } from '../../parser/types';
import { defineWordRule } from '../defineRule';
import {
  findPastTime,
  hasPresentTime,
  findContinuedPastTime,
  isPerfect,
  isPresentTense,
  isTensedVerb,
} from './timeReference';

/** After a longer period, the present can be meant: "Last year I moved here, and I work in a bank." */
const SHORT_PERIOD_PATTERN = /^(?:yesterday|last (?:night|weekend|\w+day))/i;

/** Another verb or a preposition between the two may be what the time belongs to: "I like the cake from yesterday". */
function isSeparated(sentence: ParsedSentence, verb: Word, time: Span): boolean {
  const mainWord = listVerbChain(verb).at(-1) ?? verb;
  const wordsBetween = sentence.words.filter((word) => word.start > mainWord.start && word.end <= time.start);
  const isState = hasTrait(mainWord, 'stative') || mainWord.wordClass !== 'Verb';
  return wordsBetween.some(
    (word) =>
      ['Verb', 'Auxiliary'].includes(word.wordClass) ||
      /^(?:than|as|from|about|since)$/.test(word.text) ||
      (isState && word.wordClass === 'Preposition'),
  );
}

function findNarrativeTime(sentence: ParsedSentence, verb: Word): Span | undefined {
  const time = findContinuedPastTime(verb);
  const isAction =
    verb.wordClass === 'Verb' &&
    !hasTrait(verb, 'stative', 'copular') &&
    !/^(?:live|work|plan)$/.test(verb.lemma);
  return time && isAction && SHORT_PERIOD_PATTERN.test(sliceSpan(sentence.text, time)) ? time : undefined;
}

/** "Yesterday I go to school", "I have seen it last week". */
export const pastTense = defineWordRule((verb, sentence) => {
  if (!isPresentTense(verb) && !(verb.text === 'can' && isTensedVerb(verb))) return null;
  const cue = findPastTime(verb) ?? findNarrativeTime(sentence, verb);
  if (!cue || isSeparated(sentence, verb, cue)) return null;
  if (
    listVerbChain(verb).some(({ lemma }) =>
      /^(?:remember|recall|think|believe|miss|know|forget|regret|say)$/.test(lemma),
    ) &&
    cue.start > verb.start
  )
    return null;
  if (hasPresentTime(verb) && cue.start > verb.start) return null;
  if (verb.text === 'can')
    return {
      kind: 'pastTense',
      span: verb,
      replacement: verb.last.next?.text === 'not' && verb.last.next.start === verb.end ? 'could ' : 'could',
      cue,
    };

  const subject = findSubject(verb);
  const complement = findDependent(verb, 'complement');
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
