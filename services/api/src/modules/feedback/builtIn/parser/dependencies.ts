import type { Span } from '@mynah/shared';
import type { ParsedSentence, Relation, Word } from './types';

export function listDependents(word: Word | undefined, relation: Relation): Word[] {
  return word?.dependents.filter((dependent) => dependent.relation === relation) ?? [];
}

export function findDependent(word: Word | undefined, relation: Relation): Word | undefined {
  return word?.dependents.find((dependent) => dependent.relation === relation);
}

/** Returns the subject of `verb`, also when it shares one with an earlier verb or a relative pronoun. */
export function findSubject(verb: Word): Word | undefined {
  const subject = findDependent(verb, 'subject');
  if (subject || !verb.parent) return subject;
  if (verb.relation === 'relative') return verb.parent;
  return verb.relation === 'conjunct' || verb.relation === 'complement'
    ? findSubject(verb.parent)
    : undefined;
}

/** Returns `verb` and what each auxiliary governs: "has", "been", "waiting". The last item is the main word. */
export function listVerbChain(verb: Word): Word[] {
  const complement = verb.wordClass === 'Auxiliary' && findDependent(verb, 'complement');
  return complement ? [verb, ...listVerbChain(complement)] : [verb];
}

export function listAdjuncts(verb: Word): Word[] {
  return listVerbChain(verb).flatMap((word) => listDependents(word, 'adjunct'));
}

/** Returns the first word of the phrase that `word` heads. */
export function findFirstWord(word: Word): Word {
  return word.dependents
    .map(findFirstWord)
    .reduce((first, other) => (other.start < first.start ? other : first), word);
}

export function findLastWord(word: Word): Word {
  return word.dependents
    .map(findLastWord)
    .reduce((last, other) => (other.end > last.end ? other : last), word);
}

export function getPhraseSpan(word: Word): Span {
  return joinSpans(findFirstWord(word), findLastWord(word));
}

export function joinSpans(first: Span, last: Span): Span {
  return { start: first.start, end: last.end };
}

/** Returns the text of `span`, without the capital letter that it has only for starting the sentence. */
export function quoteSpan({ text, words: [firstWord] }: ParsedSentence, span: Span): string {
  const quote = text.slice(span.start, span.end);
  const keepsCapital =
    firstWord?.wordClass === 'Name' || firstWord?.text === 'i' || firstWord?.traits.has('nationality');
  return span.start === firstWord?.start && !keepsCapital
    ? quote.charAt(0).toLowerCase() + quote.slice(1)
    : quote;
}
