import { hasTrait } from '../lexicon/types';
import { defineProduction } from '../parser/defineProduction';
import { hasEarlierToken, hasLaterToken, isBoundary, matchesText } from '../parser/tokenContext';
import type { Outcome, Phrase } from '../parser/types';
import { checkAgreement, checkExistentialAgreement, isFinite } from './agreement';
import { addCost, addDoubt, flagViolation } from './outcomes';
import { checkAttachment, followsComparative } from './prepositionEvidence';

function checkSubjectCase({ head, last, agreement }: Phrase): Outcome | boolean {
  if (hasTrait(head, 'objectOnly')) {
    return { ...flagViolation('pronounCase', head), agreement: agreement === 'plural' ? 'plural' : 'any' };
  }
  return last.text === 'me' && last.previous?.text === 'and' ? addDoubt() : true;
}

function checkClause(subject: Phrase, { head: verb, content }: Phrase): Outcome | boolean {
  if (subject.head.text === 'there') return isFinite(verb) && checkExistentialAgreement(verb, content);
  const result = checkAgreement(subject, verb);
  // After a noun, "'s" is far more often a possessive.
  return result === true && verb.text === "'s" && subject.head.wordClass === 'Noun'
    ? addDoubt(0.3, 2)
    : result;
}

/** "She very kind", "I going home". */
function checkVerblessClause(subject: Phrase, { head, first }: Phrase): Outcome | boolean {
  const isAfterPronoun =
    hasTrait(subject.head, 'subjectOnly') || /^(?:it|you|there|name)$/.test(subject.head.text);
  const isDescription = head.wordClass === 'Adjective' || (head.wordClass === 'Verb' && !isFinite(head));
  const isClause = head.wordClass === 'Auxiliary' || (head.wordClass === 'Verb' && !isDescription);
  return (
    !isClause &&
    (isAfterPronoun || isDescription || /^an?$/.test(first.text)) &&
    flagViolation('missingBe', head, subject.head)
  );
}

/** "Is raining", "because was late". */
function checkSubjectlessClause({ head: verb, first }: Phrase): Outcome | boolean {
  const startsClause =
    isBoundary(first.previous) ||
    matchesText(
      first.previous,
      /^(?:because|but|so|and|when|if|think|that|sometimes|now|then|here|yesterday|today)$/,
    );
  return startsClause && isFinite(verb) && flagViolation('missingSubject', verb);
}

function checkOpeningAdverb({ head: adverb }: Phrase): Outcome | boolean {
  if (adverb.text === 'there' && matchesText(adverb.last.next, /^(?:is|are|was|were)$/)) return false;
  if (!hasTrait(adverb, 'initial')) return hasTrait(adverb, 'place', 'final') && addDoubt(1, 2.5);
  return /^t?here$/.test(adverb.text) ? addDoubt(0.3, 1.5) : addCost(0.2);
}

export const CLAUSE_PRODUCTIONS = [
  defineProduction('Subject = *NounPhrase', checkSubjectCase),
  defineProduction('Subject = *NounPhrase ,', ({ first, last }) => {
    const hasOpeningComma = hasEarlierToken(last, /^,$/) && last.index - first.index > 1;
    return hasOpeningComma ? addDoubt(0.4, 1) : addDoubt(1, 4);
  }),
  defineProduction('Subject = *NounPhrase , adjunct:Opener ,', () => addDoubt(0.5, 1.5)),
  defineProduction('Subject = not *NounPhrase', ({ first }) => /^(?:all|every|many|much)/.test(first.text)),
  defineProduction('Subject = *there'),
  defineProduction(
    'Subject = *now',
    ({ last }) =>
      hasLaterToken(last, /^(?:time|moment)$/) &&
      matchesText(last.next?.next, /^(?:a|the|not)$/) && { cost: 1, agreement: 'singular' },
  ),
  defineProduction('Subject = *Gerund', ({ parts }) => ({
    ...addCost(0.8),
    agreement: (parts[0]?.parts.length ?? 0) > 2 ? 'any' : 'singular',
  })),
  defineProduction('Subject = *Infinitive', () => ({ ...addDoubt(0.7, 2.5), agreement: 'singular' })),
  defineProduction('Subject = *WhClause', ({ first }) => ({
    ...(first.text === 'what' ? addDoubt(0.2, 1.5) : addDoubt(1, 3)),
    agreement: 'any',
  })),
  defineProduction(
    'Subject = *VerbCore',
    ({ head: verb, last }) =>
      verb.form === 'base' &&
      matchesText(last.next, /^(?:is|was|makes|helps|can)$/) && {
        ...flagViolation('verbAsSubject', verb),
        agreement: 'singular',
      },
  ),

  defineProduction('Clause = subject:Subject *VerbPhrase~', checkClause),
  defineProduction('Clause = subject:Subject [not] *Predicate', checkVerblessClause),
  defineProduction('Clause = *VerbPhrase', checkSubjectlessClause),
  defineProduction(
    'Clause = here *Auxiliary subject:NounPhrase',
    ({ head: verb }, subject) => verb.lemma === 'be' && checkAgreement(subject, verb),
  ),
  defineProduction(
    'Clause = adjunct:PrepositionalPhrase *Auxiliary subject:NounPhrase',
    (_place, { head: verb }) => verb.lemma === 'be' && isFinite(verb) && addDoubt(1, 3.5),
  ),
  defineProduction('Clause = so|neither|nor *Inversion', () => addCost(1)),
  defineProduction('Clause = adjunct:Opener [,] *Clause'),
  // "The more I practise, the easier it gets".
  defineProduction('Proportion = the adjunct:Adverb *Clause', ({ head }) => hasTrait(head, 'comparative')),
  defineProduction('Proportion = the modifier:Adjective *Clause/', ({ head }) => head.form === 'comparative'),
  defineProduction('Clause = adjunct:Proportion [,] *Proportion', () => addCost(0.5)),
  defineProduction('Clause = *Clause~ [,] adjunct:Subordinate', () => addCost(0.2)),
  defineProduction('Clause = *Clause , adjunct:Afterthought'),
  defineProduction('Clause = *Clause [,] Conjunction conjunct:Clause', () => addDoubt(0.05, 0.3)),

  defineProduction('ThatClause = that *Clause~'),
  defineProduction('ThatClause = *Clause~', () => addCost(0.6)),
  defineProduction(
    'ThatClause = Gap *VerbPhrase',
    ({ head, first }) =>
      isFinite(head) &&
      matchesText(first.previous, /^(?:think|thinks|thought|believe|say|said|know|knew)$/) &&
      addDoubt(0.3, 2),
  ),
  defineProduction('Subordinate = [just|only|even|especially] *Subordinator clause:Clause', ({ head }) => {
    if (head.text === 'than') return followsComparative(head) || addDoubt();
    return /^(?:like|as|where|once)$/.test(head.text) ? addDoubt(0.4, 1.2) : true;
  }),
  defineProduction('Subordinate = *as|than clause:Clause/', () => addDoubt(0.3, 1.5)),
  defineProduction(
    'Subordinate = *while|when|if|once|though|although|unless clause:Participial|AdjectivePhrase',
    ({ head }, clause) =>
      addDoubt(
        (clause.head.form === 'gerund' && /^wh/.test(head.text)) ||
          /^(?:possible|necessary)$/.test(clause.head.text)
          ? 0.2
          : 1,
        1.5,
      ),
  ),
  defineProduction('Subordinate = no *matter clause:WhClause'),
  defineProduction('Subordinate = *whether clause:Clause or not', () => addCost(0.5)),

  defineProduction('Opener = *AdverbPhrase', checkOpeningAdverb),
  defineProduction('Opener = *TimePhrase', () => addCost(0.2)),
  defineProduction('Opener = *Subordinate', () => addCost(0.2)),
  defineProduction('Opener = *PrepositionalPhrase', (phrase) => {
    const result = checkAttachment(phrase.head, phrase);
    return result === true || { ...result, cost: (result.cost ?? 0) + 0.4 };
  }),
  defineProduction('Opener = [in] [order] *Infinitive', () => addDoubt(0.3, 1.5)),
  defineProduction(
    'Opener = *Participial|AdjectivePhrase',
    ({ last }) => last.next?.text === ',' && addDoubt(0.7, 2.5),
  ),
  defineProduction(
    'Afterthought = *Adverb',
    ({ head }) => hasTrait(head, 'initial', 'final') && addCost(0.5),
  ),
  defineProduction('Afterthought = *PrepositionalPhrase|Participial|TimePhrase|Infinitive', ({ first }) =>
    addDoubt(/^(?:such|including|especially)$/.test(first.text) ? 0.1 : 0.6, 2),
  ),
  defineProduction(
    'Afterthought = which *VerbPhrase',
    ({ head }) => isFinite(head) && head.form !== 'base' && addDoubt(0.4, 1.5),
  ),
];
