import { getWordFrequency, getWordPairFrequency } from '../../../../../language/wordPairs';
import { getReadings } from '../../lexicon/getReadings';
import { hasTrait } from '../../lexicon/types';
import type { Token } from '../../parser/types';
import { defineWordRule } from '../defineRule';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
/** In thousands. About 2,000 words are this frequent. */
const MIN_INTENDED_WORD_FREQUENCY = 40_000;
const MIN_LIKELIHOOD_RATIO = 4;

/** Returns the strings that one deletion, transposition, insertion or substitution makes of `text`. */
function listSingleEdits(text: string): Set<string> {
  const edits = new Set<string>();
  for (let index = 1; index <= text.length; index++) {
    const [prefix, suffix] = [text.slice(0, index), text.slice(index)];
    edits.add(prefix + suffix.slice(1)).add(prefix + suffix.charAt(1) + suffix.charAt(0) + suffix.slice(2));
    for (const letter of LETTERS) edits.add(prefix + letter + suffix).add(prefix + letter + suffix.slice(1));
  }
  return edits;
}

function computeLikelihood({ previous, next }: Token, text: string): number {
  const pairProduct =
    getWordPairFrequency(previous?.text ?? '', text) * getWordPairFrequency(text, next?.text ?? '');
  return pairProduct / (getWordFrequency(text) + 1);
}

/** "A lot od people". A word this short resembles many, so only its neighbors can identify it. */
export const mistypedShortWord = defineWordRule((word, { tokens }) => {
  const token = word.first;
  const mayBeName = token.isCapitalized || !tokens.some(({ isCapitalized }) => isCapitalized);
  if (mayBeName || !/^[a-z]{2,4}$/.test(word.text)) return null;
  // WordNet lists many pairs of letters as nouns, such as chemical symbols.
  const isAbbreviation =
    word.wordClass === 'Noun' &&
    word.text.length === 2 &&
    !/^(?:tv|pc|cd|dj|id|ad|ex|km|kg|cm|ox)$/.test(word.text);
  if (!isAbbreviation && !hasTrait(word, 'unknown')) return null;

  const [best, runnerUp] = [...listSingleEdits(word.text)]
    .filter(
      (text) =>
        text === word.text ||
        (getWordFrequency(text) >= MIN_INTENDED_WORD_FREQUENCY && getReadings(text).length > 0),
    )
    .map((text) => ({ text, likelihood: computeLikelihood(token, text) }))
    .sort((first, second) => second.likelihood - first.likelihood);
  const isClear =
    best && best.text !== word.text && best.likelihood > MIN_LIKELIHOOD_RATIO * (runnerUp?.likelihood ?? 0);
  return isClear ? { kind: 'spelling', span: word, replacement: best.text } : null;
});
