import {
  containsSpan,
  type PhraseSpan,
  type Sentence,
  sliceSpan,
  type Span,
  type Token,
} from '@mynah/shared';
import { curlQuotes } from './curlQuotes';
import { findSavedPhraseSpans } from './findSavedPhraseSpans';
import type { SavedWords } from './savedWords';

/** A word of a sentence, or the spaces and punctuation between two words. */
export interface Segment extends Span {
  /** As displayed, with typographic quotes. */
  text: string;
  /** Null between words. */
  token: Token | null;
  /** The reading's own phrase that contains the segment. */
  targetPhrase: string | null;
  /** Every target or saved phrase that contains the segment. */
  phrases: string[];
  isSaved: boolean;
}

const NO_SAVED_WORDS: SavedWords = { isSaved: () => false, phrases: [] };

function listSpans({ text, tokens }: Sentence): Pick<Segment, 'start' | 'end' | 'token'>[] {
  const spans = tokens.flatMap((token, index) => [
    { start: tokens[index - 1]?.end ?? 0, end: token.start, token: null },
    { start: token.start, end: token.end, token },
  ]);
  const trailingSpan = { start: tokens.at(-1)?.end ?? 0, end: text.length, token: null };
  return [...spans, trailingSpan].filter(({ start, end }) => start < end);
}

function listContainingPhrases(phraseSpans: readonly PhraseSpan[], span: Span): string[] {
  return phraseSpans.filter((phraseSpan) => containsSpan(phraseSpan, span)).map(({ phrase }) => phrase);
}

/** Splits each sentence into segments that cover its whole text, and marks phrases and saved words. */
export function splitSentences(sentences: readonly Sentence[], savedWords = NO_SAVED_WORDS): Segment[][] {
  const savedPhraseSpans = findSavedPhraseSpans(sentences, savedWords.phrases);
  return sentences.map((sentence, index) => {
    const displayText = curlQuotes(sentence.text);
    return listSpans(sentence).map((span) => {
      const targetPhrases = listContainingPhrases(sentence.phraseSpans, span);
      const savedPhrases = listContainingPhrases(savedPhraseSpans[index] ?? [], span);
      const phrases = [...new Set([...targetPhrases, ...savedPhrases])];
      const lemmas = span.token && span.token.pos !== 'name' ? [span.token.lemma] : [];
      return {
        ...span,
        text: sliceSpan(displayText, span),
        targetPhrase: targetPhrases[0] ?? null,
        phrases,
        isSaved: [...lemmas, ...phrases].some(savedWords.isSaved),
      };
    });
  });
}
