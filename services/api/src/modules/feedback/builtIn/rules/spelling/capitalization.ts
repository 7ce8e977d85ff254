import { capitalize } from '../../editing/createCorrection';
import { hasTrait } from '../../lexicon/types';
import { defineWordRule } from '../defineRule';

/** These are also common words: "fine china", "french fries". */
const AMBIGUOUS_PATTERN = /^(?:may|march|august|china|french|dutch|swiss|latin|new year)$/;

/** "i", "english", "monday". */
export const capitalization = defineWordRule((word, { text }) => {
  const isProperName =
    hasTrait(word, 'weekday', 'month', 'language', 'nationality') ||
    (word.wordClass === 'Name' && hasTrait(word, 'place', 'festival'));
  const isLowerCase = text.slice(word.start, word.end) === word.text;
  if (
    !isLowerCase ||
    AMBIGUOUS_PATTERN.test(word.text) ||
    !(isProperName || (word.text === 'i' && word.wordClass === 'Pronoun'))
  )
    return null;
  return { kind: 'capitalization', span: word, replacement: word.text.split(' ').map(capitalize).join(' ') };
});
