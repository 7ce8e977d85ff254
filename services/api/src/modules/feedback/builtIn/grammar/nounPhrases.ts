import { hasTrait } from '../lexicon/types';
import { defineProduction } from '../parser/defineProduction';
import { isBoundary, matchesText } from '../parser/tokenContext';
import type { Outcome, Phrase } from '../parser/types';
import { addCost, addDoubt, flagViolation } from './outcomes';
import { checkAttachment } from './prepositionEvidence';

function checkBareName({ head: name, last }: Phrase): Outcome | boolean {
  if (hasTrait(name, 'definitePlace')) return flagViolation('missingArticle', name);
  if (hasTrait(name, 'nationality')) return addDoubt();
  return last.text.endsWith('s') ? { agreement: 'any' } : true;
}

function checkNameWithDeterminer({ head: determiner }: Phrase, { head: name, parts }: Phrase): Outcome {
  const isSkill = hasTrait(name, 'language') && hasTrait(determiner, 'possessive');
  const takesArticle = isSkill || hasTrait(name, 'definitePlace', 'nationality') || parts.length > 0;
  return { ...addDoubt(takesArticle ? 0 : 1), agreement: 'any' };
}

/** "The best", "the same", "the rich". */
function checkNominalAdjective({ head: adjective }: Phrase): Outcome {
  const isUsual =
    adjective.form === 'superlative' || hasTrait(adjective, 'selective', 'nominal', 'nationality');
  const isAfterMost = matchesText(adjective.first.previous, /^(?:most|least)$/);
  return { ...(isUsual || isAfterMost ? addCost(1) : addDoubt(1, 5)), agreement: 'any' };
}

function checkPronounModifier({ head: pronoun }: Phrase): boolean {
  return hasTrait(pronoun, 'indefinite');
}

function checkPostmodifier(nounPhrase: Phrase, modifier: Phrase): Outcome | boolean {
  const { head } = nounPhrase;
  if (head.wordClass === 'Pronoun' && !hasTrait(head, 'indefinite') && !/^(?:one|those)$/.test(head.text))
    return false;
  return checkAttachment(head, modifier);
}

function isNoun({ head }: Phrase): boolean {
  return head.wordClass === 'Noun' || hasTrait(head, 'indefinite');
}

function checkObjectCase({ head, first, last }: Phrase): Outcome | boolean {
  if (hasTrait(head, 'subjectOnly')) return first === last && flagViolation('pronounCase', head);
  return matchesText(last, /^(?:i|he|she|we|they)$/) ? addDoubt(1, 4) : true;
}

export const NOUN_PHRASE_PRODUCTIONS = [
  defineProduction('NounGroup = *Pronoun', ({ head, last }) =>
    /^(?:his|that|one)$/.test(head.text) ? addCost(0.6) : head.text !== 'a lot' || last.next?.text !== 'of',
  ),
  defineProduction('NounGroup = *Pronoun all|both', ({ head }) =>
    /^(?:we|us|you|they|them|it)$/.test(head.text),
  ),
  defineProduction('NounGroup = *Pronoun guys', ({ head }) => head.text === 'you'),
  defineProduction('NounGroup = all *Pronoun', ({ head }) => /^th(?:is|at|ese)$/.test(head.text)),
  defineProduction('NounGroup = *Pronoun but complement:Object', checkPronounModifier),
  defineProduction('NounGroup = *Pronoun else', checkPronounModifier),
  defineProduction('NounGroup = *Pronoun modifier:AdjectivePhrase', checkPronounModifier),
  defineProduction('NounGroup = *Name', checkBareName),
  defineProduction('NounGroup = determiner:Specifier *Name', checkNameWithDeterminer),
  defineProduction('NounGroup = determiner:Specifier modifier:Nominal|AdjectiveGroup *Name', () => ({
    ...addDoubt(1, 2),
    agreement: 'any',
  })),
  defineProduction('NounGroup = determiner:the *AdjectiveGroup', checkNominalAdjective),
  defineProduction(
    'NounGroup = determiner:Specifier *own|best|favorite|favourite',
    ({ head }) => hasTrait(head, 'possessive') && addCost(0.5),
  ),
  defineProduction(
    'NounGroup = *NounGroup modifier:Name',
    ({ head }, name) =>
      hasTrait(head, 'person', 'animal') && !hasTrait(name.head, 'place', 'language') && addCost(1),
  ),
  defineProduction('NounGroup = *Noun modifier:Number', ({ head }) =>
    /^(?:age|bus|chapter|class|day|flight|gate|grade|lesson|level|line|number|page|platform|room|size|track|unit|year)$/.test(
      head.text,
    ),
  ),
  defineProduction(
    'NounGroup = *NounGroup modifier:AdjectiveGroup',
    ({ head: noun, last }, { head: adjective }) =>
      noun.wordClass === 'Noun' && noun.last === last && flagViolation('adjectiveOrder', adjective, noun),
  ),
  defineProduction('NounGroup = " *Sentence|Nominal|AdjectivePhrase|Verb|Adverb [,|.] "', () => ({
    ...addDoubt(0.5),
    agreement: 'any',
  })),

  defineProduction('NounPhrase = *NounGroup'),
  defineProduction('NounPhrase = *NounGroup or so', ({ head }) => hasTrait(head, 'duration', 'unit')),
  defineProduction(
    'NounPhrase = modifier:Adverb *NounGroup',
    ({ head }) => hasTrait(head, 'focus') && addDoubt(0.2, 1),
  ),
  defineProduction('NounPhrase = *NounPhrase adjunct:PrepositionalPhrase~', checkPostmodifier),
  defineProduction(
    'NounPhrase = *NounGroup adjunct:Adverb|TimeWord',
    (nounGroup, { head }) =>
      isNoun(nounGroup) && (hasTrait(head, 'place') || head.wordClass === 'TimeWord') && addDoubt(0.2, 1.5),
  ),
  defineProduction(
    'NounPhrase = *NounGroup modifier:Pronoun',
    (_nounGroup, { head }) => hasTrait(head, 'reflexive') && addDoubt(0.5, 2),
  ),
  defineProduction('NounPhrase = *NounGroup complement:Infinitive|ForInfinitive', ({ head }) => {
    if (hasTrait(head, 'infinitive', 'selective')) return addCost(0.2);
    return head.wordClass === 'Noun' && addDoubt(1, 2.5);
  }),
  defineProduction(
    'NounPhrase = *NounGroup relative:Infinitive|ForInfinitive/',
    (nounGroup) =>
      (isNoun(nounGroup) || hasTrait(nounGroup.head, 'partitive', 'collective')) && addDoubt(0.2, 1),
  ),
  defineProduction('NounPhrase = no *Noun clause:WhClause', ({ head }) => head.text === 'idea'),
  defineProduction('NounPhrase = *NounGroup that clause:Clause', ({ head }) => hasTrait(head, 'clause')),
  defineProduction(
    'NounPhrase = *NounPhrase relative:Participial',
    (nounPhrase) =>
      isNoun(nounPhrase) &&
      addDoubt(nounPhrase.first === nounPhrase.last && nounPhrase.head.form === 'base' ? 1 : 0.5, 2),
  ),
  defineProduction(
    'NounPhrase = *NounGroup relative:AdjectivePhrase',
    (nounGroup, { head, last }) => isNoun(nounGroup) && head.last !== last && addDoubt(0.7, 2.5),
  ),
  defineProduction(
    'NounPhrase = *NounPhrase , modifier:NounPhrase',
    ({ head }, { last }) =>
      head.wordClass !== 'Pronoun' && isBoundary(last.next) && addDoubt(last.isCapitalized ? 0.3 : 1, 2.5),
  ),
  defineProduction('NounPhrase = *NounPhrase ( modifier:Utterance )', () => addDoubt(1, 0)),

  defineProduction('NounList = *NounPhrase , conjunct:NounPhrase', () => addCost(0.5)),
  defineProduction('NounList = *NounList , conjunct:NounPhrase'),
  defineProduction('NounPhrase = *NounPhrase and conjunct:NounPhrase', (first, second) => ({
    cost: 0.4,
    // Two uncounted things can be one idea: "Peace and quiet is all I want."
    agreement: hasTrait(first.head, 'mass') && hasTrait(second.head, 'mass') ? 'any' : 'plural',
  })),
  defineProduction('NounPhrase = *NounPhrase or conjunct:NounPhrase', () => ({
    cost: 0.4,
    agreement: 'any',
  })),
  defineProduction('NounPhrase = *NounList [,] and|or conjunct:NounPhrase', () => ({ agreement: 'any' })),
  defineProduction('NounPhrase = *NounList [,] and so on', () => ({ agreement: 'any' })),
  defineProduction('NounPhrase = *NounList [,] etc|etc.', () => ({ agreement: 'any' })),
  defineProduction('NounPhrase = both *NounPhrase and conjunct:NounPhrase', () => ({ agreement: 'plural' })),
  defineProduction('NounPhrase = either *NounPhrase or conjunct:NounPhrase', () => ({ agreement: 'any' })),
  defineProduction('NounPhrase = neither *NounPhrase nor conjunct:NounPhrase', () => ({ agreement: 'any' })),
  defineProduction('NounPhrase = not only *NounPhrase [,] but [also] conjunct:NounPhrase', () => ({
    agreement: 'any',
  })),
  defineProduction('NounPhrase = *NounPhrase , not conjunct:NounPhrase', () => addDoubt(0.3, 1)),

  defineProduction('Object = *NounPhrase~', checkObjectCase),
];
