import { computeEditCost } from '../../../../../language/spelling/computeEditCost';
import { isKnownWord } from '../../../../../language/spelling/isKnownWord';
import { suggestSpellings } from '../../../../../language/spelling/suggestSpellings';
import { getWordFrequency, isAttestedWordPair } from '../../../../../language/wordPairs';
import { getReadings } from '../../lexicon/getReadings';
import { hasTrait } from '../../lexicon/types';
import { parseWordMap } from '../../lexicon/wordList';
import { hasEarlierToken, matchesText } from '../../parser/tokenContext';
import type { Token } from '../../parser/types';
import { defineWordRule } from '../defineRule';

/** Misspellings whose correction is not the nearest word, or that word lists accept as rare words. */
const COMMON_MISSPELLINGS = parseWordMap(`alot:a_lot aswell:as_well atleast:at_least belive:believe
  eachother:each_other everytime:every_time hisself:himself infact:in_fact infront:in_front inspite:in_spite
  noone:no_one ofcourse:of_course thankyou:thank_you theirselves:themselves unpossible:impossible wich:which
  whit:with wether:whether`);
/** Chat spellings, which are deliberate. */
const INFORMAL_PATTERN =
  /^(?:gonna|wanna|gotta|kinda|sorta|dunno|lol|omg|btw|idk|a?(?:ha|he|ja)+h?|[hmu]+|.*(.)\1\1.*)$/;
const BEFORE_NAME_PATTERN =
  /^(?:called|named|in|from|to|at|near|visit|visited|friend|sister|brother|cat|dog|eat|ate|cook|mr\.?|mrs\.?|ms\.?)$/;
const MIN_WORD_FREQUENCY = 300;
const MIN_SCORE_MARGIN = 1;

interface Candidate {
  spelling: string;
  editCost: number;
  /** Lower is likelier. */
  score: number;
}

function rankCandidates({ text, previous, next }: Token): Candidate[] {
  return suggestSpellings(text)
    .filter(
      (spelling) => getReadings(spelling).length > 0 && getWordFrequency(spelling) >= MIN_WORD_FREQUENCY,
    )
    .map((spelling) => {
      const editCost = computeEditCost(text, spelling);
      const pairCount =
        Number(isAttestedWordPair(previous?.text ?? '', spelling)) +
        Number(isAttestedWordPair(spelling, next?.text ?? ''));
      return {
        spelling,
        editCost,
        score: editCost - Math.log10(getWordFrequency(spelling)) - 1.5 * pairCount,
      };
    })
    .sort((first, second) => first.score - second.score);
}

/** A short word, or one where a name can stand, must be nearer to its correction. */
function getMaxEditCost(token: Token): number {
  const mayBeName =
    token.isCapitalized ||
    matchesText(token.previous, BEFORE_NAME_PATTERN) ||
    hasEarlierToken(token, /^name$/);
  return mayBeName ? 0.9 * (token.text.length - 3) : 1.1 * token.text.length;
}

/** "Becouse", "freind". A word with no clear correction is left alone: it may be a name or a loanword. */
export const misspelling = defineWordRule((word) => {
  const token = word.first;
  if (token.isCapitalized && token.previous) return null;
  const commonCorrection = COMMON_MISSPELLINGS.get(word.text);
  if (commonCorrection) return { kind: 'spelling', span: word, replacement: commonCorrection };
  if (
    !hasTrait(word, 'unknown') ||
    !/^[a-z]{3,}$/.test(word.text) ||
    isKnownWord(word.text) ||
    INFORMAL_PATTERN.test(word.text)
  )
    return null;
  const [best, runnerUp] = rankCandidates(token);
  if (
    !best ||
    best.editCost > getMaxEditCost(token) ||
    (runnerUp && runnerUp.score - best.score < MIN_SCORE_MARGIN)
  )
    return null;
  return { kind: 'spelling', span: word, replacement: best.spelling };
});
