import type { Span } from '@mynah/shared';
import { isFinite } from '../../grammar/agreement';
import { findReading } from '../../lexicon/getReadings';
import { hasTrait } from '../../lexicon/types';
import {
  findDependent,
  findFirstWord,
  findSubject,
  getPhraseSpan,
  listAdjuncts,
  listVerbChain,
} from '../../parser/dependencies';
import type { Word } from '../../parser/types';

/** Years up to this one are in the past for every reader, so no clock is needed. */
const LATEST_PAST_YEAR = 2024;
const PRESENT_TIME_PATTERN =
  /^(?:now|right now|today|nowadays|these days|still|usually|always|often|sometimes|never|every|each)$/;

/** Returns true for the verb that carries a clause's tense. */
export function isTensedVerb(word: Word): boolean {
  if ((word.wordClass !== 'Verb' && word.wordClass !== 'Auxiliary') || !isFinite(word)) return false;
  if (findDependent(word, 'subject')) return true;
  return word.relation === 'conjunct' && word.parent !== undefined && isTensedVerb(word.parent);
}

/** "Put" and "read" are also past forms, so they do not count. */
export function isPresentTense(verb: Word): boolean {
  return (
    isTensedVerb(verb) &&
    verb.form !== 'past' &&
    !hasTrait(verb, 'modal') &&
    !findReading(verb.text, 'Verb', 'past')
  );
}

export function isPerfect(verb: Word): boolean {
  return listVerbChain(verb).some((word) => word.wordClass === 'Auxiliary' && word.lemma === 'have');
}

function isPastTime(adjunct: Word): boolean {
  if (/^(?:yesterday|ago|the other day|the day before yesterday)$/.test(adjunct.text)) return true;
  if (adjunct.text === 'when') return /^(?:was|were)$/.test(findDependent(adjunct, 'clause')?.text ?? '');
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

function findTime(verb: Word, isTime: (adjunct: Word) => boolean): Span | undefined {
  const adjunct = listAdjuncts(verb).find(isTime);
  return adjunct && getPhraseSpan(adjunct);
}

/** Returns the words that place `verb` in the past: "yesterday", "two years ago". */
export function findPastTime(verb: Word): Span | undefined {
  return findTime(verb, isPastTime);
}

export function findFutureTime(verb: Word): Span | undefined {
  return findTime(verb, isFutureTime);
}

export function hasPresentTime(verb: Word): boolean {
  return listAdjuncts(verb).some((adjunct) => PRESENT_TIME_PATTERN.test(findFirstWord(adjunct).text));
}

/** Returns the past time of the clause that a present-tense `verb` continues: "Yesterday I went out and I buy". */
export function findContinuedPastTime(verb: Word): Span | undefined {
  const mainVerb = verb.parent?.wordClass === 'Subordinator' ? verb.parent.parent : verb.parent;
  const continuesClause = verb.relation === 'conjunct' || /^(?:because|when)$/.test(verb.parent?.text ?? '');
  if (!mainVerb || !continuesClause || !findSubject(verb) || !isPresentTense(verb)) return undefined;
  return hasPresentTime(verb) || findFutureTime(verb) ? undefined : findPastTime(mainVerb);
}
