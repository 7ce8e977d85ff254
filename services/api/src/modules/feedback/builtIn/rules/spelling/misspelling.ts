import { isKnownWord } from '../../../../../language/spelling/isKnownWord';
import { hasTrait } from '../../lexicon/types';
import { parseWordMap } from '../../lexicon/wordList';
import { hasEarlierToken, matchesText } from '../../parser/tokenContext';
import type { Word } from '../../parser/types';
import { defineWordRule } from '../defineRule';
import { selectSpelling } from './selectSpelling';

/** Misspellings whose correction is not the nearest word, or that word lists accept as rare words. */
const COMMON_MISSPELLINGS =
  parseWordMap(`airplain:airplane airplains:airplanes alot:a_lot aswell:as_well atleast:at_least
  belive:believe borned:born decreasement:decrease dicide:decide eachother:each_other everytime:every_time
  hight:high hisself:himself increasement:increase infact:in_fact infront:in_front inspite:in_spite
  morden:modern noone:no_one nowdays:nowadays ofcourse:of_course okey:okay pleasent:pleasant preper:prepare
  puples:pupils stadion:stadium teh:the thankyou:thank_you theirselves:themselves thier:their todays:today's
  undoubtfully:undoubtedly undoubtly:undoubtedly uneffective:ineffective unpolite:impolite
  unpossible:impossible wether:whether wich:which widespreaded:widespread`);
/** Chat spellings, which are deliberate. */
const INFORMAL_PATTERN =
  /^(?:gonna|wanna|gotta|kinda|sorta|dunno|lol|omg|btw|idk|pls|plz|thx|a?(?:ha|he|ja)+h?|[hmu]+|.*(.)\1\1)$/;
const BEFORE_FOREIGN_WORD_PATTERN =
  /^(?:ad|cum|il|pro|viva|call|called|named|word|say|eat|eats|ate|eating|cook|cooks|cooked|cooking)$/;
const BEFORE_NAME_PATTERN =
  /^(?:in|from|to|at|near|with|visit|visited|friend|sister|brother|cat|dog|am|'m|mr\.?|mrs\.?|ms\.?)$/;
const MAX_EDIT_COST = 8;

function mayBeNameOrLoanword({ first: token, previous, next }: Word, isUncapitalizedText: boolean): boolean {
  if (token.isCapitalized) return next?.text !== 'of' && (next?.text !== ',' || token.text.length < 7);
  const isInForeignPhrase = [previous, next].some(
    (word) => hasTrait(word, 'unknown') && word?.wordClass !== 'Name',
  );
  return (
    isInForeignPhrase ||
    hasEarlierToken(token, /^name$/) ||
    matchesText(previous, BEFORE_FOREIGN_WORD_PATTERN) ||
    (isUncapitalizedText && (!previous || matchesText(previous, BEFORE_NAME_PATTERN)))
  );
}

/** "Becouse", "freind". A word with no clear correction is left alone: it may be a name or a loanword. */
export const misspelling = defineWordRule((word, sentence) => {
  const { text, first: token } = word;
  if (token.isCapitalized && token.previous) return null;
  const commonCorrection = COMMON_MISSPELLINGS.get(text);
  if (commonCorrection) return { kind: 'spelling', span: word, replacement: commonCorrection };
  if (
    !hasTrait(word, 'unknown') ||
    !/^[a-z]{3,}$/.test(text) ||
    isKnownWord(text) ||
    INFORMAL_PATTERN.test(text)
  )
    return null;
  // The shorter the word, the more English words it resembles by chance.
  const isUncapitalizedText = sentence.tokens.every(({ isCapitalized }) => !isCapitalized);
  const maxEditCost =
    text.length - (isUncapitalizedText ? 1 : 0) - (mayBeNameOrLoanword(word, isUncapitalizedText) ? 3 : 0);
  const replacement = selectSpelling(token, sentence, Math.min(MAX_EDIT_COST, maxEditCost));
  return replacement ? { kind: 'spelling', span: word, replacement } : null;
});
