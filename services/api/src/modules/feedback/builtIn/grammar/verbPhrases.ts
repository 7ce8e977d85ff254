import { findReading } from '../lexicon/getReadings';
import { hasTrait } from '../lexicon/types';
import { defineProduction } from '../parser/defineProduction';
import { hasEarlierToken, isBoundary, matchesText } from '../parser/tokenContext';
import type { Outcome, Phrase, Word } from '../parser/types';
import { isFinite } from './agreement';
import { addCost, addDoubt, flagViolation, setContent } from './outcomes';
import { checkAttachment } from './prepositionEvidence';

/** "It is said that". */
const IMPERSONAL_PASSIVE_PATTERN =
  /^(?:agree|argue|believe|claim|consider|decide|estimate|expect|know|note|report|say|see|think)$/;

/** Checks the form of the verb that follows `auxiliary`. What rightly follows "be" is a `Predicate`. */
export function checkAuxiliaryComplement(
  { head: auxiliary }: Phrase,
  { head: verb }: Phrase,
): Outcome | boolean {
  if (hasTrait(verb, 'modal') || (verb.wordClass === 'Auxiliary' && verb.lemma === 'do')) return false;
  if (auxiliary.lemma === 'be') {
    return (
      verb.form !== 'gerund' && verb.wordClass === 'Verb' && flagViolation('verbAfterBe', verb, auxiliary)
    );
  }
  if (auxiliary.lemma === 'do' && verb.wordClass === 'Auxiliary')
    return verb.text === 'be' && !hasEarlierToken(auxiliary.first, /^(?:i|you|we|they|he|she|it)$/);
  const expectedForm = auxiliary.lemma === 'have' ? 'participle' : 'base';
  return (
    verb.form === expectedForm || (auxiliary.text !== "'s" && flagViolation('auxiliaryForm', verb, auxiliary))
  );
}

function checkAuxiliaryPhrase(auxiliary: Phrase, verbPhrase: Phrase): Outcome | boolean {
  const result = checkAuxiliaryComplement(auxiliary, verbPhrase);
  const isEmphatic = auxiliary.head.lemma === 'do' && auxiliary.parts.length === 0;
  return setContent(isEmphatic && result === true ? addDoubt(0.7, 2) : result, verbPhrase.content);
}

function checkMedialAdverb({ head: adverb }: Phrase, { head: verb }: Phrase): Outcome | boolean {
  if (!hasTrait(adverb, 'medial'))
    return adverb.text === 'very' && hasTrait(verb, 'stative') && addDoubt(1, 4);
  const precedesAuxiliary =
    verb.wordClass === 'Auxiliary' &&
    isFinite(verb) &&
    !matchesText(verb.last.next, /^n[o']t$/) &&
    !matchesText(adverb.first.previous, /^(?:would|could|should|might|'d)$/);
  if (precedesAuxiliary && !/^(?:really|probably|certainly)$/.test(adverb.text)) return addDoubt(1, 1);
  return hasTrait(adverb, 'manner') ? addDoubt(0.05, 0.3) : addCost(0.1);
}

function isPresent(verb: Word): boolean {
  return verb.form === 'base' || verb.form === 'thirdPerson';
}

function checkCoordination({ head: first }: Phrase, { head: second }: Phrase): Outcome | boolean {
  if (first.form === second.form) return addCost(0.3);
  if (!isFinite(first) || !isFinite(second))
    return second.wordClass === 'Verb' && flagViolation('parallelForm', second, first);
  if (second.wordClass === 'Auxiliary') return addDoubt(0.3, 0.7);
  if (first.form === 'present') return second.form === 'base' ? addDoubt(0.3, 0.7) : addDoubt(1, 2);
  if (isPresent(first) && second.form === 'past') return addDoubt(1, 2.5);
  return flagViolation('parallelForm', second, first);
}

/** After "be", a bare word that can be a verb usually is one: "I am work", "my dream is travel". */
function checkPredicateNoun({ head, first }: Phrase): Outcome {
  if (hasTrait(head, 'subjectOnly')) return addDoubt(1, 3);
  const isOccupation =
    hasTrait(head, 'person') && (isBoundary(head.last.next) || head.last.next?.tag === 'ADP');
  const mayBeVerb =
    head.wordClass === 'Noun' &&
    !isOccupation &&
    head.first === first &&
    (findReading(head.text, 'Verb')?.cost ?? Infinity) < 0.6;
  if (
    mayBeVerb &&
    head.form === 'base' &&
    matchesText(first.previous?.previous, /^(?:i|you|he|she|we|they)$/)
  )
    return addDoubt(1, 6.5);
  return mayBeVerb && head.cost > 0.8 ? addDoubt(1, 4.5) : addCost(0.2);
}

/** "Yes, I do", "but she isn't". */
function checkEllipsis({ head, last }: Phrase): Outcome | boolean {
  if (!isFinite(head) || last.text.startsWith("'")) return false;
  const isAtEnd = isBoundary(last.next) || matchesText(last.next, /^(?:too|either|but|and|now)$/);
  return isAtEnd ? addDoubt(0.3, 1.5) : addDoubt(1, 6);
}

export const VERB_PHRASE_PRODUCTIONS = [
  defineProduction(
    'Auxiliary = *Auxiliary [also|really|still|just|probably|certainly|definitely|simply|usually|actually] Negator [yet]',
    ({ head, parts }) => parts.length === 0 && isFinite(head),
  ),
  defineProduction('VerbPhrase = *VerbCore~'),
  defineProduction('VerbPhrase = *Auxiliary complement:VerbPhrase~', checkAuxiliaryPhrase),
  defineProduction('VerbPhrase = *Auxiliary complement:Predicate~', ({ head }, predicate) => {
    if (head.lemma === 'be') return { content: predicate.content };
    return (
      hasTrait(head, 'modal') &&
      predicate.head.wordClass === 'Adjective' &&
      flagViolation('missingBe', predicate.head, head)
    );
  }),
  defineProduction('VerbPhrase = *Auxiliary Gap', ({ head }) => head.lemma === 'be' && addCost(0.5)),
  defineProduction('VerbPhrase = *Auxiliary [too|either|now]', checkEllipsis),
  defineProduction('VerbPhrase = adjunct:AdverbPhrase *VerbPhrase~', checkMedialAdverb),
  defineProduction('VerbPhrase = all|both|each *VerbPhrase~', () => addDoubt(0.3, 1.5)),
  defineProduction('VerbPhrase = Negator|Determiner *VerbCore', ({ head: negator }, { head: verb }) => {
    if (!/^not?$/.test(negator.text)) return false;
    return verb.form === 'gerund'
      ? negator.text === 'not' && addCost(1)
      : flagViolation('missingDo', negator, verb);
  }),
  defineProduction('VerbPhrase = *VerbPhrase [,] and|or|but conjunct:VerbPhrase', checkCoordination),
  defineProduction(
    'VerbPhrase = *VerbPhrase , conjunct:VerbPhrase',
    (first, second) =>
      first.head.form === second.head.form &&
      addDoubt(second.parts.length > 2 || second.first.text === 'then' ? 0.2 : 1, 2),
  ),
  defineProduction('VerbPhrase = not only *VerbPhrase [,] but conjunct:VerbPhrase', checkCoordination),
  defineProduction(
    'VerbPhrase = conjunct:Verb and|or *VerbCore~',
    (first, second) => first.head.form === second.head.form && addDoubt(0.3, 1),
  ),

  defineProduction(
    'Infinitive = [not|never] to *VerbPhrase~',
    ({ head: verb }) =>
      verb.form === 'base' || (verb.wordClass === 'Verb' && flagViolation('infinitiveForm', verb)),
  ),
  defineProduction('Infinitive = *Infinitive [,] and|or|but conjunct:Infinitive', () => addCost(0.3)),
  defineProduction('ForInfinitive = for modifier:Object *Infinitive~'),
  defineProduction('Gerund = *VerbPhrase~', ({ head }) => head.form === 'gerund'),
  defineProduction('Participial = *VerbPhrase', ({ head }) => head.form === 'gerund'),
  defineProduction(
    'Participial = *VerbPhrase/',
    ({ head }) =>
      head.form === 'participle' &&
      head.wordClass === 'Verb' &&
      !(hasTrait(head, 'intransitiveOnly') && hasTrait(head, 'motion', 'stative')),
  ),

  defineProduction('Attribute = *AdjectivePhrase~'),
  defineProduction('Attribute = *NounPhrase~', checkPredicateNoun),
  defineProduction('Attribute = *PrepositionalPhrase~', (phrase) =>
    phrase.hasGap ||
    (phrase.first.previous?.text === 'been' && phrase.head.text === 'to') ||
    /^(?:about|for|against|into)$/.test(phrase.head.text)
      ? addCost(0.5)
      : checkAttachment(phrase.head, phrase),
  ),
  defineProduction('Attribute = *AdverbPhrase', ({ head }) => hasTrait(head, 'place') && addCost(0.2)),
  defineProduction('Attribute = *up|down|on|off|in', () => addDoubt(0.3, 2)),
  defineProduction('Predicate = *Attribute~'),
  defineProduction('Predicate = *Gerund~'),
  // "It is against the law to park here", "it is up to you to decide".
  defineProduction(
    'Predicate = *PrepositionalPhrase complement:Infinitive',
    ({ head, first }) =>
      /^(?:against|up to)$/.test(head.text) && hasEarlierToken(first, /^it$/) && addCost(0.5),
  ),
  defineProduction('Predicate = *gonna complement:VerbPhrase~', (_gonna, { head }) => head.form === 'base'),
  defineProduction('VerbPhrase = *wanna complement:VerbPhrase~', (_wanna, { head }) => head.form === 'base'),
  defineProduction(
    'Predicate = *Verb that clause:Clause',
    ({ head }) =>
      head.form === 'participle' &&
      IMPERSONAL_PASSIVE_PATTERN.test(head.lemma) &&
      hasEarlierToken(head.first, /^it$/),
  ),
  // "She is said to be rich".
  defineProduction(
    'Predicate = *Verb complement:Infinitive',
    ({ head }, infinitive) =>
      head.form === 'participle' &&
      /^(?:know|say|think)$/.test(head.lemma) &&
      infinitive.head.wordClass === 'Auxiliary',
  ),
  defineProduction('Predicate = about *Infinitive~'),
  defineProduction(
    'Predicate = *Participial',
    ({ head }) => head.form === 'participle' && addDoubt(0.1, 0.3),
  ),
  defineProduction('Predicate = *Infinitive', () => addDoubt(0.2, 1.5)),
  defineProduction('Predicate = *WhClause', () => addDoubt(0.1, 1.5)),
  defineProduction('Predicate = that|because *Clause', () => addDoubt(0.2, 0.7)),
  defineProduction(
    'Predicate = adjunct:Adverb *Predicate~',
    ({ head }) => hasTrait(head, 'medial', 'focus') && addDoubt(hasTrait(head, 'manner') ? 0.6 : 0, 0.4),
  ),
  defineProduction('Predicate = all|both *Predicate', () => addCost(1)),
  defineProduction('Predicate = *Predicate [,] and|or|but [not] conjunct:Predicate', (first, second) =>
    addDoubt(first.head.wordClass === second.head.wordClass ? 0.2 : 0.7, 1.2),
  ),
];
