import type { Lesson } from '@mynah/shared';

/** Returns every headword that a learner can look up from the lesson: its words, names aside, and its phrases. */
export function listHeadwords({ sentences, targetPhrases }: Lesson): string[] {
  const lemmas = sentences
    .flatMap(({ tokens }) => tokens)
    .filter(({ pos }) => pos !== 'name')
    .map(({ lemma }) => lemma);
  const phrases = sentences.flatMap(({ phraseSpans }) => phraseSpans).map(({ phrase }) => phrase);
  return [...new Set([...lemmas, ...phrases, ...targetPhrases])];
}
