import { findWordSpans, type MistakeCard, normalizeQuotes, sliceSpan } from '@mynah/shared';
import { computeEditDistance, containsSequence, countContextTokens } from './compareTokens';
import { expandPerfectContractions, hasAmbiguousContraction, normalizeContractions } from './contractions';

type RetypeVerdict = 'correct' | 'wrong' | 'inconclusive';
type Tokenizer = (text: string) => string[];

function normalizeTypography(text: string): string {
  return normalizeQuotes(text)
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .replace(/ ?' ?(?=(?:t|s|d|m|re|ve|ll)\b)/gi, "'")
    .trim();
}

const listWords: Tokenizer = (text) => findWordSpans(text).map((span) => sliceSpan(text, span));
const listCanonicalWords: Tokenizer = (text) => listWords(normalizeContractions(text));
const listLowerCaseWords: Tokenizer = (text) => listWords(text.toLowerCase());
const listWordsAndMarks: Tokenizer = (text) => normalizeContractions(text).match(/[\p{L}\p{N}]+|\S/gu) ?? [];
const splitAtSpaces: Tokenizer = (text) =>
  text
    .toLowerCase()
    .replace(/\b[.!?]+$/, '')
    .split(' ');
/** iOS types a curly apostrophe for a straight one. */
const listCharacters: Tokenizer = (text) => [...text.trim().toLowerCase().replaceAll('’', "'")];

/** Returns the most tolerant tokenizer that distinguishes `wrong` from `correct`. */
function selectTokenizer(wrong: string, correct: string): Tokenizer {
  const tokenizers = [listCanonicalWords, listLowerCaseWords, listWordsAndMarks, listWords];
  return (
    tokenizers.find((tokenize) => tokenize(wrong).join(' ') !== tokenize(correct).join(' ')) ?? splitAtSpaces
  );
}

/** Splits a card's sentence into the range that differs from `otherTokens`, and its context. */
function splitAtDifference(
  tokens: string[],
  otherTokens: string[],
): Record<'range' | 'rangeWithNeighbours' | 'context', string[]> {
  const { prefixCount: start, suffixCount } = countContextTokens(tokens, otherTokens);
  const end = tokens.length - suffixCount;
  return {
    range: tokens.slice(start, end),
    rangeWithNeighbours: tokens.slice(Math.max(start - 1, 0), end + 1),
    context: [...tokens.slice(0, start), ...tokens.slice(end)],
  };
}

function checkTokens(wrong: string[], correct: string[], retype: string[]): RetypeVerdict {
  const equalsIgnoringSpaces = (tokens: string[]): boolean => tokens.join('') === retype.join('');
  if (equalsIgnoringSpaces(correct) !== equalsIgnoringSpaces(wrong))
    return equalsIgnoringSpaces(correct) ? 'correct' : 'wrong';

  // Rewording adds to both distances, so only the tokens at the mistake's position separate them.
  const distanceToCorrect = computeEditDistance(retype, correct);
  const distanceToWrong = computeEditDistance(retype, wrong);
  const mistake = splitAtDifference(wrong, correct);
  if (distanceToWrong < distanceToCorrect && containsSequence(retype, mistake.rangeWithNeighbours))
    return 'wrong';

  const fix = splitAtDifference(correct, wrong);
  const keptTokenCount = fix.context.filter((token) => retype.includes(token)).length;
  const hasFixInContext =
    containsSequence(retype, fix.rangeWithNeighbours) ||
    (containsSequence(retype, fix.range) && keptTokenCount >= fix.context.length / 3);
  return distanceToCorrect < distanceToWrong && hasFixInContext ? 'correct' : 'inconclusive';
}

/**
 * Returns `correct` if `text` has the card's fix at the mistake's position, and `wrong` if it has the unchanged
 * mistake. Spacing, quote style, case, punctuation and contractions are ignored unless they are the mistake.
 */
export function checkRetype(card: Pick<MistakeCard, 'wrong' | 'correct'>, text: string): RetypeVerdict {
  const wrong = normalizeTypography(card.wrong);
  const correct = normalizeTypography(card.correct);
  // The mistake is in the typography itself, so characters are compared.
  if (wrong === correct)
    return checkTokens(listCharacters(card.wrong), listCharacters(card.correct), listCharacters(text));

  const retype = normalizeTypography(text);
  const tokenize = selectTokenizer(wrong, correct);
  const checkReading = (reading: string): RetypeVerdict =>
    checkTokens(tokenize(wrong), tokenize(correct), tokenize(reading));

  const hasSecondReading = hasAmbiguousContraction(retype) && !hasAmbiguousContraction(wrong);
  if (hasSecondReading && checkReading(expandPerfectContractions(retype)) === 'correct') return 'correct';
  return checkReading(retype);
}

/** True if `text` has other words than `sentence`. `checkRetype` does not check such words. */
export function isReworded(sentence: string, text: string): boolean {
  const joinWords = (value: string): string => listCanonicalWords(normalizeTypography(value)).join('');
  return joinWords(sentence) !== joinWords(text);
}
