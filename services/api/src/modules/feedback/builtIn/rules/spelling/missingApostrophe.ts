import { parseWordList } from '../../lexicon/wordList';
import { defineWordRule } from '../defineRule';

const CONTRACTIONS = new Map(
  parseWordList(`aren't can't couldn't didn't doesn't don't hadn't hasn't haven't he's I'm I've isn't o'clock she's
    shouldn't that's there's they're they've wasn't weren't what's won't wouldn't you're you've`).map(
    (contraction) => [contraction.replace("'", '').toLowerCase(), contraction],
  ),
);

/** "I dont know". "Cant" and "wont" are also rare nouns, which follow a determiner or "be". */
export const missingApostrophe = defineWordRule((word) => {
  const replacement = CONTRACTIONS.get(word.text);
  const isNoun =
    /^(?:cant|wont)$/.test(word.text) &&
    /^(?:his|her|my|their|the|is|was|are|were|of)$/.test(word.previous?.text ?? '');
  const isName = word.first.isCapitalized && word.previous !== undefined && !word.text.startsWith('i');
  return replacement && !isNoun && !isName ? { kind: 'apostrophe', span: word, replacement } : null;
});
