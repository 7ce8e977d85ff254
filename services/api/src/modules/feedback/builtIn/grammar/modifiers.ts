import { isAttestedWordPair } from '../../../../language/wordPairs';
import { hasTrait } from '../lexicon/types';
import { defineProduction } from '../parser/defineProduction';
import { hasEarlierToken, matchesText } from '../parser/tokenContext';
import type { Outcome, Phrase } from '../parser/types';
import { addCost, addDoubt, flagViolation } from './outcomes';
import { selectsPreposition } from './prepositionEvidence';

function checkDegree({ head: adverb }: Phrase, { head, first }: Phrase): Outcome | boolean {
  const isComparative =
    head.form === 'comparative' || hasTrait(head, 'comparative') || /^(?:more|less|too)$/.test(first.text);
  if (isComparative)
    return hasTrait(adverb, 'comparativeDegree') || (hasTrait(adverb, 'degree') && addDoubt(1, 2));
  if (hasTrait(adverb, 'degree')) {
    const isStacked = first !== head.first && adverb.text !== 'really';
    if (isStacked || head.form === 'superlative') return addDoubt();
    return /^(?:that|all)$/.test(adverb.text) ? addDoubt(0.6, 2) : true;
  }
  return hasTrait(adverb, 'manner') && addDoubt(isAttestedWordPair(adverb.text, head.text) ? 0.1 : 0.7);
}

function checkAdverbDegree(degree: Phrase, adverb: Phrase): Outcome | boolean {
  const isGradable =
    hasTrait(adverb.head, 'manner', 'comparative') ||
    /^(?:close|early|far|far away|fast|hard|late|long|loud|often|rarely|soon|well)$/.test(adverb.head.text);
  return isGradable ? checkDegree(degree, adverb) : degree.head.text === 'almost';
}

function checkInfinitiveComplement({ head: adjective, first, last }: Phrase): Outcome | boolean {
  if (hasTrait(adjective, 'infinitive') || first.text === 'too' || last.text === 'enough') return true;
  return hasEarlierToken(first, /^it$/) ? addCost(0.1) : addDoubt();
}

function checkToughComplement({ head: adjective, first, last }: Phrase): Outcome | boolean {
  return (hasTrait(adjective, 'tough') || first.text === 'too' || last.text === 'enough') && addCost(0.3);
}

function checkClauseComplement({ head: adjective, first }: Phrase, clause: Phrase): Outcome | boolean {
  if (hasTrait(adjective, 'clause')) return addCost(0.3);
  return clause.first.text === 'that' && (first.text === 'so' || addDoubt(1, 2));
}

/** "Ten years old", "two years older". */
function checkMeasure({ head: unit, first }: Phrase, { head: adjective }: Phrase): boolean {
  const isMeasurable =
    adjective.form === 'comparative' || /^(?:old|tall|long|wide|high|deep|late|early)$/.test(adjective.text);
  return hasTrait(unit, 'duration', 'unit') && first !== unit.first && isMeasurable;
}

export const MODIFIER_PRODUCTIONS = [
  defineProduction('AdjectiveGroup = *Adjective'),
  defineProduction('AdjectiveGroup = dark|light|bright *Adjective', ({ head }) => hasTrait(head, 'colour')),
  defineProduction('AdjectiveGroup = modifier:Adverb *AdjectiveGroup', checkDegree),
  defineProduction('AdjectiveGroup = *AdjectiveGroup and|or|but conjunct:AdjectiveGroup', () => addCost(0.2)),
  defineProduction(
    'AdjectiveGroup = *AdjectiveGroup , conjunct:AdjectiveGroup [,] and|or conjunct:AdjectiveGroup',
  ),
  defineProduction('AdjectivePhrase = *AdjectiveGroup [enough]', ({ head, first }) => {
    if (hasTrait(head, 'attributive')) return addDoubt(1, 3);
    // "I am live in Hue" has the verb.
    if (head.text === 'live' && hasEarlierToken(first, /^(?:i|we|he|she|they|my)$/)) return addDoubt(1, 6);
    const isSuperlative = (head.form === 'superlative' && head.text !== 'best') || first.text === 'most';
    return isSuperlative ? addDoubt() : true;
  }),
  defineProduction('AdjectivePhrase = modifier:NounGroup *Adjective', checkMeasure),
  defineProduction('AdjectivePhrase = *AdjectivePhrase adjunct:PrepositionalPhrase~', (adjective, { head }) =>
    selectsPreposition(adjective.head, head.text),
  ),
  defineProduction(
    'AdjectivePhrase = *AdjectivePhrase complement:Infinitive|ForInfinitive~',
    checkInfinitiveComplement,
  ),
  defineProduction(
    'AdjectivePhrase = *AdjectivePhrase complement:Infinitive|ForInfinitive/',
    checkToughComplement,
  ),
  defineProduction(
    'AdjectivePhrase = *AdjectiveGroup complement:VerbCore',
    ({ head: adjective }, { head: verb }) =>
      verb.form === 'base' &&
      hasTrait(adjective, 'infinitive', 'tough') && {
        ...flagViolation('verbComplement', verb, adjective),
        cost: 6,
      },
  ),
  defineProduction('AdjectivePhrase = *AdjectiveGroup clause:ThatClause', checkClauseComplement),
  defineProduction('AdjectivePhrase = *AdjectiveGroup clause:WhClause', ({ head }) =>
    /^(?:sure|certain|clear|unclear|curious|amazing)$/.test(head.text),
  ),
  defineProduction(
    'AdjectivePhrase = *Adjective complement:Object|Gerund',
    ({ head }) => head.text === 'worth',
  ),
  defineProduction('AdjectivePhrase = *Adjective complement:Gerund/', ({ head }) => head.text === 'worth'),
  defineProduction('AdjectivePhrase = *AdjectiveGroup complement:Gerund', ({ head }) => head.text === 'busy'),
  defineProduction(
    'AdjectivePhrase = [twice] as *Adjective adjunct:Comparison',
    ({ head }) => head.form === 'base',
  ),

  defineProduction('Comparison = *as object:NounPhrase|Clause'),
  defineProduction('Comparison = *as clause:Clause/'),
  defineProduction('Comparison = *as possible|usual|ever|before'),
  defineProduction('NounPhrase = as many|much *Nominal adjunct:Comparison'),

  defineProduction('AdverbPhrase = *Adverb'),
  defineProduction('AdverbPhrase = modifier:Adverb *AdverbPhrase', checkAdverbDegree),
  defineProduction('AdverbPhrase = *Adverb enough', ({ head }) => hasTrait(head, 'final')),
  defineProduction('AdverbPhrase = right *Adverb', ({ head }) => matchesText(head, /^(?:here|there|back)$/)),
  defineProduction(
    'AdverbPhrase = *Adverb and|or conjunct:AdverbPhrase',
    (first, second) =>
      [first, second].every(({ head }) => hasTrait(head, 'manner', 'place', 'comparative')) && addCost(0.5),
  ),
  defineProduction(
    'AdverbPhrase = as *Adverb adjunct:Comparison',
    ({ head }) => !hasTrait(head, 'comparative'),
  ),
  defineProduction(
    'AdverbPhrase = modifier:NounGroup *Adverb',
    ({ head: unit }, { head: adverb }) => hasTrait(unit, 'duration', 'unit') && adverb.text === 'away',
  ),
];
