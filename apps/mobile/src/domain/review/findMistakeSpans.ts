import { type MistakeCard, normalizeQuotes, type Span } from '@mynah/shared';
import { countCommonPrefix, countCommonSuffix, countContextTokens } from './compareTokens';

interface MistakeSpans {
  wrongSpan: Span;
  correctSpan: Span;
}

/** A word with the punctuation that is attached to it. */
interface Token extends Span {
  text: string;
}

function listTokens(sentence: string): Token[] {
  return Array.from(sentence.matchAll(/\S+/g), ({ 0: text, index }) => ({
    text,
    start: index,
    end: index + text.length,
  }));
}

function findDifferingTokens(wrong: string, correct: string): MistakeSpans {
  const wrongTokens = listTokens(wrong);
  const correctTokens = listTokens(correct);
  const { prefixCount, suffixCount } = countContextTokens(
    wrongTokens.map(({ text }) => text),
    correctTokens.map(({ text }) => text),
  );

  const getSpan = (tokens: readonly Token[]): Span => ({
    start: tokens[prefixCount]?.start ?? 0,
    end: tokens.at(-suffixCount - 1)?.end ?? 0,
  });
  return { wrongSpan: getSpan(wrongTokens), correctSpan: getSpan(correctTokens) };
}

function listOuterPunctuation(sentence: string, span: Span): { leading: string[]; trailing: string[] } {
  const [, leading = '', trailing = ''] =
    /^(\p{P}*)[^\p{P}\s](?:.*[^\p{P}\s])?(\p{P}*)$/su.exec(sentence.slice(span.start, span.end)) ?? [];
  return { leading: leading.split(''), trailing: trailing.split('') };
}

/**
 * Returns the whole words that differ between `wrong` and `correct`, with punctuation only where it differs.
 * A missing or extra word takes a neighbour into both spans: the next word, or else the previous one.
 */
export function findMistakeSpans(mistake: Pick<MistakeCard, 'wrong' | 'correct'>): MistakeSpans {
  const wrong = normalizeQuotes(mistake.wrong);
  const correct = normalizeQuotes(mistake.correct);
  const { wrongSpan, correctSpan } = findDifferingTokens(wrong, correct);
  const wrongPunctuation = listOuterPunctuation(wrong, wrongSpan);
  const correctPunctuation = listOuterPunctuation(correct, correctSpan);

  const trimSpan = ({ start, end }: Span): Span => ({
    start: start + countCommonPrefix(wrongPunctuation.leading, correctPunctuation.leading),
    end: end - countCommonSuffix(wrongPunctuation.trailing, correctPunctuation.trailing),
  });
  return { wrongSpan: trimSpan(wrongSpan), correctSpan: trimSpan(correctSpan) };
}
