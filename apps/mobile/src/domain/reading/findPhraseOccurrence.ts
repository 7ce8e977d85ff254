import type { Sentence, Span, Token } from '@mynah/shared';

/** Where a word or phrase stands in a text. */
export interface Occurrence extends Span, Partial<Pick<Token, 'pos' | 'def'>> {
  sentence: Sentence;
}

/** Returns the first sentence that has `phrase`. The span runs from the phrase's first word in it to its last. */
export function findPhraseOccurrence(sentences: readonly Sentence[], phrase: string): Occurrence | null {
  for (const sentence of sentences) {
    const firstSpan = sentence.phraseSpans.find((span) => span.phrase === phrase);
    const lastSpan = sentence.phraseSpans.findLast((span) => span.phrase === phrase);
    if (firstSpan && lastSpan) return { sentence, start: firstSpan.start, end: lastSpan.end };
  }
  return null;
}
