import type { Span } from '@mynah/shared';
import { isFinite } from '../../grammar/agreement';
import { findReading } from '../../lexicon/getReadings';
import { hasTrait } from '../../lexicon/types';
import {
  findDependent,
  findFirstWord,
  getPhraseSpan,
  listAdjuncts,
  listVerbChain,
  quoteSpan,
} from '../../parser/dependencies';
import type { Word } from '../../parser/types';
import type { SentenceInContext } from '../defineRule';

/** Years up to this one are in the past for every reader, so no clock is needed. */
const LATEST_PAST_YEAR = 2024;
const PRESENT_TIME_PATTERN =
  /^(?:now|right now|today|nowadays|these days|still|usually|always|often|sometimes|rarely|seldom|hardly ever|never|every|each|since)$/;
/** After a longer period, the present can be meant: "Last year I moved here, and I work in a bank." */
const OCCASION_PATTERN = /^(?:yesterday|last (?:night|week|weekend|\w+day))\b/i;

/** Returns true for the verb that carries a clause's tense. */
export function isTensedVerb(word: Word): boolean {
  if ((word.wordClass !== 'Verb' && word.wordClass !== 'Auxiliary') || !isFinite(word)) return false;
  if (findDependent(word, 'subject')) return true;
  return word.relation === 'conjunct' && word.parent !== undefined && isTensedVerb(word.parent);
}

/** Returns true for "tell" in "only then did she tell me", where the auxiliary carries the tense. */
export function followsInvertedAuxiliary(verb: Word): boolean {
  const subject = findDependent(verb, 'subject');
  const previous = subject && findFirstWord(subject).previous;
  return verb.form === 'base' && (previous?.lemma === 'do' || hasTrait(previous, 'modal'));
}

/** "Put" and "read" are also past forms, so they count as neither present nor past. */
export function isPresentTense(verb: Word): boolean {
  return (
    isTensedVerb(verb) &&
    verb.form !== 'past' &&
    !hasTrait(verb, 'modal') &&
    !findReading(verb.text, 'Verb', 'past')
  );
}

export function isPastTense(verb: Word | undefined): boolean {
  return verb?.form === 'past' && verb.text !== verb.lemma;
}

export function isPerfect(verb: Word): boolean {
  return listVerbChain(verb).some((word) => word.wordClass === 'Auxiliary' && word.lemma === 'have');
}

/** Returns true for an event, as opposed to a state or an occupation, which can outlast a story. */
export function isAction(verb: Word): boolean {
  const mainWord = listVerbChain(verb).at(-1) ?? verb;
  const isLasting =
    hasTrait(mainWord, 'stative') || /^(?:live|work|plan|feel|look|learn|keep)$/.test(mainWord.lemma);
  return mainWord.wordClass === 'Verb' && (mainWord === verb || verb.lemma === 'do') && !isLasting;
}

export function isOccasion(time: string): boolean {
  return OCCASION_PATTERN.test(time);
}

function isPastTime(adjunct: Word): boolean {
  if (/^(?:yesterday|ago|the other day|the day before yesterday)$/.test(adjunct.text)) return true;
  if (/^(?:when|while|after)$/.test(adjunct.text)) return isPastTense(findDependent(adjunct, 'clause'));
  const object = findDependent(adjunct, 'object');
  if (adjunct.text === 'in') return hasTrait(object, 'year') && Number(object?.text) <= LATEST_PAST_YEAR;
  return findDependent(adjunct, 'determiner')?.text === 'last';
}

function isFutureTime(adjunct: Word): boolean {
  return (
    adjunct.text === 'tomorrow' ||
    (findDependent(adjunct, 'determiner')?.text === 'next' &&
      /^(?:week|weekend|month|year|summer)$/.test(adjunct.text))
  );
}

/** Returns the words that place `verb` in the past, also from behind a second verb: "go fishing last Sunday". */
export function findPastTime(verb: Word): Span | undefined {
  const adjunct = listAdjuncts(verb).find(isPastTime);
  if (adjunct) return getPhraseSpan(adjunct);
  const mainWord = listVerbChain(verb).at(-1) ?? verb;
  const secondVerb = mainWord.dependents.find(
    ({ wordClass, relation }) =>
      wordClass === 'Verb' && (relation === 'complement' || relation === 'adjunct'),
  );
  return mainWord.wordClass === 'Verb' && secondVerb ? findPastTime(secondVerb) : undefined;
}

export function findFutureTime(verb: Word): Span | undefined {
  const adjunct = listAdjuncts(verb).find(isFutureTime);
  return adjunct && getPhraseSpan(adjunct);
}

export function hasPresentTime(verb: Word): boolean {
  return listAdjuncts(verb).some((adjunct) => PRESENT_TIME_PATTERN.test(findFirstWord(adjunct).text));
}

/** Returns the past time that the answer last named, up to `lastWord`, unless it has since left the past. */
export function findStoryTime(sentence: SentenceInContext, lastWord?: Word): string | undefined {
  let { storyTime } = sentence;
  for (const verb of sentence.words.filter(
    (word) => word.start <= (lastWord?.start ?? Infinity) && isTensedVerb(word),
  )) {
    const pastTime = findPastTime(verb);
    if (pastTime) storyTime = quoteSpan(sentence, pastTime);
    else if (verb.form !== 'past' && (hasPresentTime(verb) || findFutureTime(verb))) storyTime = undefined;
  }
  return storyTime;
}
