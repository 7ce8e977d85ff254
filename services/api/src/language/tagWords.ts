import { findWordSpans, normalizeQuotes, sliceSpan, type Span } from '@mynah/shared';
import type { ItemToken, ItsFunction } from 'wink-nlp';
import { nlp } from './nlp';

export interface TaggedWord extends Span {
  /** As written, with straight apostrophes. */
  text: string;
  /** A Universal Dependencies part-of-speech tag. */
  tag: string;
  lemma: string;
}

/**
 * Tags the words of `text`. The tagger splits contractions and hyphenated compounds; each stays one word
 * here, with the tag and lemma of its first part.
 */
export function tagWords(text: string): TaggedWord[] {
  const normalizedText = normalizeQuotes(text);
  const tokensByOffset = new Map<number, ItemToken>();
  let offset = 0;
  nlp
    .readDoc(normalizedText)
    .tokens()
    .each((token: ItemToken) => {
      const start = normalizedText.indexOf(token.out(), offset);
      if (start === -1) return;
      tokensByOffset.set(start, token);
      offset = start + token.out().length;
    });

  return findWordSpans(text).map((span) => {
    const token = tokensByOffset.get(span.start);
    const word = sliceSpan(normalizedText, span);
    const lemma = token?.out(nlp.its.lemma as ItsFunction<string>) ?? word;
    return { ...span, text: word, tag: token?.out(nlp.its.pos) ?? 'X', lemma: lemma.toLowerCase() };
  });
}
