import { getWordFrequency, isAttestedWordPair } from '../../../../language/wordPairs';
import { getReadings } from '../lexicon/getReadings';
import type { ParsedSentence, Token } from '../parser/types';

const MIN_COMMON_WORD_FREQUENCY = 1000;
const MIN_ENGLISH_SHARE = 0.55;

/** Short words such as "la", "de" and "mi" are in the lexicon too, so they need an English neighbour. */
function isEnglishWord({ text, previous, next }: Token): boolean {
  const readings = getReadings(text);
  if (readings.some(({ wordClass }) => !['Noun', 'Verb', 'Adjective'].includes(wordClass))) return true;
  if (readings.length === 0 || getWordFrequency(text) < MIN_COMMON_WORD_FREQUENCY) return false;
  return (
    text.length > 3 ||
    isAttestedWordPair(previous?.text ?? '', text) ||
    isAttestedWordPair(text, next?.text ?? '')
  );
}

/** Returns false for text in another language, whose words must not be "corrected" into English ones. */
export function isEnglish({ tokens }: ParsedSentence): boolean {
  const words = tokens.filter(
    (token) => /\p{L}/u.test(token.text) && !(token.isCapitalized && token.previous),
  );
  return words.filter(isEnglishWord).length >= MIN_ENGLISH_SHARE * words.length;
}
