import { defineProduction } from '../parser/defineProduction';
import { hasLaterToken, isBoundary } from '../parser/tokenContext';
import type { Outcome, Phrase } from '../parser/types';
import { hasTrait } from '../lexicon/types';
import { addCost, addDoubt } from './outcomes';

function checkImperative({ head: verb, content, parts }: Phrase): Outcome | boolean {
  // "Learn English is hard" is not "Learn that English is hard".
  const clause = parts[0]?.parts[1];
  if (clause?.category === 'ThatClause' && !/^(?:that|i|you|we|he|she|they|there)$/.test(clause.first.text))
    return false;
  if (verb.form !== 'base' || (verb.wordClass === 'Auxiliary' && verb.lemma === 'have')) return false;
  // "Like music" and "Don't know" are statements that lack their subject.
  const isState =
    hasTrait(content, 'stative') && !/^(?:remember|think|believe|guess|miss)$/.test(content.lemma);
  const isWish =
    verb.lemma === 'have' &&
    hasLaterToken(verb.first, /^(?:day|evening|night|weekend|time|trip|flight|fun|seat|look)$/);
  return isState && !isWish ? addDoubt(1, 2.5) : addDoubt(0.2, 1);
}

function checkQuestionEnd({ last }: Phrase): Outcome | boolean {
  return last.next?.text === '.' ? addDoubt(1, 3) : true;
}

function checkStatementEnd({ last }: Phrase): Outcome | boolean {
  return last.next?.text === '?' ? addDoubt(1, 1.5) : true;
}

export const SENTENCE_PRODUCTIONS = [
  defineProduction('Imperative = *VerbPhrase', checkImperative),
  defineProduction("Imperative = let 's [not] *VerbPhrase", ({ head }) => head.form === 'base'),
  defineProduction('Imperative = adjunct:Opener [,] [please] *Imperative', (opener) =>
    opener.head.wordClass === 'Subordinator' || opener.head.wordClass === 'Adverb'
      ? addDoubt(0.2, 1)
      : addDoubt(1, 2),
  ),

  defineProduction('Imperative = *Imperative [,] adjunct:Subordinate', () => addCost(0.2)),

  defineProduction('Main = *Clause', checkStatementEnd),
  defineProduction('Main = *Imperative', checkStatementEnd),
  defineProduction('Main = *Question', checkQuestionEnd),
  defineProduction('Main = *Interjection', () => addCost(0.5)),
  defineProduction('Main = *Interjection [,] modifier:Name', () => addDoubt(0.3, 1.5)),
  defineProduction(
    'Main = *Interjection adjunct:PrepositionalPhrase',
    (interjection, { head }) => /^(?:thank|sorry)/.test(interjection.head.text) && head.text === 'for',
  ),
  defineProduction('Main = what *NounGroup', ({ first }) => /^an?$/.test(first.text)),
  // A fronted negative or a condition inverts a statement: "Never have I seen it", "Had I known".
  defineProduction('Clause = never|rarely|seldom|little *InvertedClause', () => addDoubt(0.3, 1.5)),
  defineProduction('Clause = nor|only|hardly *InvertedClause', () => addDoubt()),
  defineProduction('Clause = not|no only|sooner|once *InvertedClause', () => addDoubt(0.4, 1.5)),
  defineProduction(
    'Opener = *InvertedClause',
    ({ head }) => /^(?:had|should|were)$/.test(head.text) && addDoubt(1, 2.5),
  ),

  defineProduction('Utterance = *Main'),
  defineProduction(
    'Utterance = [not] *NounPhrase|AdjectivePhrase|Opener|Gerund',
    ({ head, last }) =>
      isBoundary(last.next) && !(last.next?.text === '?' && /^wh/.test(head.text)) && addDoubt(1, 3.5),
  ),
  defineProduction(
    'Utterance = *Nominal|WhClause',
    ({ last }) => isBoundary(last.next) && last.next?.text !== '?' && addDoubt(1, 4.5),
  ),
  defineProduction('Utterance = because *Clause', () => addDoubt(0.6, 2)),
  defineProduction(
    'Utterance = Conjunction [,] *Utterance',
    ({ first }) => isBoundary(first.previous) && addCost(0.5),
  ),
  defineProduction('Utterance = Interjection , *Utterance'),
  defineProduction(
    'Utterance = Name , *Main',
    ({ head }) => !hasTrait(head, 'place', 'language', 'month', 'weekday') && addDoubt(0.4, 2),
  ),
  defineProduction(
    'Utterance = Interjection *Utterance',
    ({ head }) =>
      /^(?:please|yes|yeah|no|oh|ok|okay|well|hi|hello|sorry|wow|thanks|thank you|sure)$/.test(head.text) &&
      addCost(head.text === 'please' ? 0 : 2),
  ),
  defineProduction('Utterance = *Utterance , Interjection|Name', () => addCost(1)),
  defineProduction('Utterance = *Utterance please', () => addCost(0.5)),
  defineProduction('Utterance = *Utterance [,] Conjunction conjunct:Main', (first, _conjunction, second) =>
    second.parts[0]?.category === 'Imperative' && first.last.next?.text !== ','
      ? addDoubt(1, 4.5)
      : addDoubt(0.2, 1.2),
  ),
  defineProduction('Utterance = *Utterance ;|.|? conjunct:Main', () => addDoubt(0.2, 0.5)),
  defineProduction('Utterance = *Utterance :|-|–|— conjunct:Main|NounPhrase|NounList', () =>
    addDoubt(0.7, 2),
  ),
  defineProduction('RunOn = *Utterance , conjunct:Main', () => addCost(2.5)),
  defineProduction(
    'RunOn = *Utterance conjunct:Clause',
    (_first, { first }) =>
      /^(?:i|we|he|she|they|it|my|there|then|now|sometimes|after|every|last|yesterday)$/.test(first.text) &&
      addCost(3),
  ),
  defineProduction('Utterance = *RunOn'),

  defineProduction('Sentence = *Utterance [.|?]'),
];
