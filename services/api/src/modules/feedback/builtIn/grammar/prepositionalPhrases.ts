import { hasTrait } from '../lexicon/types';
import { defineProduction } from '../parser/defineProduction';
import { hasEarlierToken, matchesText } from '../parser/tokenContext';
import type { Outcome, Phrase, Token } from '../parser/types';
import { addCost, addDoubt, flagViolation, setContent } from './outcomes';
import { isBareNounPhrase } from './prepositionEvidence';

/** The words after which "to" is a preposition, and so takes a gerund: "look forward to seeing". */
const BEFORE_PREPOSITIONAL_TO_PATTERN =
  /^(?:forward|used|accustomed|addicted|committed|dedicated|devoted|opposed|close|key|back|alternatives?|approach|attention|tantamount|down|way|(?:admit|amount|contribute|lead|object|adjust|switch|resort)\w*|led)$/;

function takesGerund(preposition: Token): boolean {
  if (preposition.text !== 'to') return true;
  return (
    matchesText(preposition.previous, BEFORE_PREPOSITIONAL_TO_PATTERN) ||
    hasEarlierToken(preposition, /^(?:prefer|from$|devot)/)
  );
}

function checkVerbalObject({ head: preposition }: Phrase, { head: verb }: Phrase): Outcome | boolean {
  if (verb.form === 'gerund') return takesGerund(preposition.first) ? addCost(0.2) : addDoubt(1, 4);
  if (verb.form !== 'base' || /^(?:to|like|up|down|off|as|past|over|around)$/.test(preposition.text))
    return false;
  if (/than|except/.test(preposition.text)) return addDoubt(0.5, 1.5);
  return flagViolation('verbAfterPreposition', verb, preposition);
}

function checkNominalObject({ head: preposition }: Phrase, object: Phrase): Outcome | boolean {
  const isBareTime = object.head.wordClass === 'TimeWord' || /^(?:last|next)$/.test(object.first.text);
  return isBareTime && /^(?:in|on|at)$/.test(preposition.text) ? addDoubt() : true;
}

function checkAdverbObject({ head: preposition }: Phrase, { head: adverb }: Phrase): boolean {
  if (/^(?:now|then|later|recently|before|ever|late)$/.test(adverb.text))
    return /^(?:until|till|than)$/.test(preposition.text);
  if (/^t?here$/.test(adverb.text))
    return /^(?:from|near|around|out of|in|up|down|than)$/.test(preposition.text);
  return hasTrait(adverb, 'place') && preposition.text === 'from';
}

export const PREPOSITIONAL_PRODUCTIONS = [
  defineProduction('PrepositionalPhrase = *Preposition object:Object', (preposition, object) =>
    setContent(checkNominalObject(preposition, object), object.head),
  ),
  defineProduction(
    'PrepositionalPhrase = *Preposition object:Noun',
    ({ head: preposition }, { head: noun }) =>
      isBareNounPhrase(preposition, noun) && { cost: -noun.cost, content: noun },
  ),
  defineProduction('PrepositionalPhrase = *Preposition object:VerbPhrase~', (preposition, verbPhrase) =>
    setContent(checkVerbalObject(preposition, verbPhrase), verbPhrase.head),
  ),
  defineProduction('PrepositionalPhrase = *Preposition object:WhClause', (_preposition, clause) =>
    setContent(addDoubt(0.2, 1), clause.head),
  ),
  defineProduction('PrepositionalPhrase = *Preposition object:Adverb', (preposition, adverb) =>
    setContent(checkAdverbObject(preposition, adverb), adverb.head),
  ),
  defineProduction(
    'PrepositionalPhrase = *Preposition object:PrepositionalPhrase|AdjectivePhrase',
    ({ head }, object) =>
      /^(?:than|as|rather than|from|except|until)$/.test(head.text) &&
      addDoubt(object.head.text === 'usual' ? 0 : 0.7, 2),
  ),
  defineProduction(
    'PrepositionalPhrase = *Preposition Gap',
    ({ head }) =>
      /^(?:about|after|at|by|for|from|in|into|like|of|on|through|to|with)$/.test(head.text) && addCost(0.5),
  ),
  defineProduction(
    'PrepositionalPhrase = modifier:Adverb *PrepositionalPhrase',
    ({ head }) =>
      (hasTrait(head, 'focus') || /^(?:right|soon|long|shortly|early|late)$/.test(head.text)) && addCost(0.7),
  ),
  defineProduction(
    'PrepositionalPhrase = *PrepositionalPhrase [,] and|or|but conjunct:PrepositionalPhrase',
    () => addDoubt(0.3),
  ),
  defineProduction(
    'PrepositionalPhrase = not only *PrepositionalPhrase [,] but [also] conjunct:PrepositionalPhrase',
  ),
];
