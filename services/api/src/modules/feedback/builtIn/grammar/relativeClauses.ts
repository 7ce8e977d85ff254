import { hasTrait } from '../lexicon/types';
import { defineProduction } from '../parser/defineProduction';
import { matchesText } from '../parser/tokenContext';
import type { Outcome, Phrase, Word } from '../parser/types';
import { checkAgreement, isFinite } from './agreement';
import { addCost, addDoubt } from './outcomes';

function canHeadRelativeClause(head: Word): boolean {
  return (
    head.wordClass !== 'Pronoun' || hasTrait(head, 'indefinite') || /^(?:one|those|others)$/.test(head.text)
  );
}

/** Checks the pronoun that follows `antecedent`: "who" for people, "which" for things. */
function checkRelativePronoun({ head, last }: Phrase): Outcome | false {
  const hasComma = last.next?.text === ',';
  const pronoun = hasComma ? last.next?.next : last.next;
  const mayBePerson =
    head.wordClass !== 'Noun' || hasTrait(head, 'person', 'group', 'animal') || head.lemma === 'one';
  const isMismatch = matchesText(pronoun, /^whom?$/)
    ? !mayBePerson
    : pronoun?.text === 'which' && hasTrait(head, 'person');
  if (!canHeadRelativeClause(head)) return false;
  if (isMismatch || (hasComma && pronoun?.text === 'that')) return addDoubt(1, 2.5);
  return addDoubt(hasComma ? 0.4 : 0, head.last === last ? 0.3 : 0.8);
}

function checkSubjectRelative(antecedent: Phrase, verbPhrase: Phrase): Outcome | boolean {
  const pronounOutcome = checkRelativePronoun(antecedent);
  const agreementOutcome = pronounOutcome && checkAgreement(antecedent, verbPhrase.head);
  return agreementOutcome === true ? pronounOutcome : agreementOutcome;
}

/** "The book I bought". Without a pronoun as the subject, the reading is more often a misparse. */
function checkContactRelative({ head }: Phrase, clause: Phrase): Outcome | false {
  const startsWithPronoun =
    /^(?:i|you|he|she|we|they)$/.test(clause.first.text) || clause.first.isCapitalized;
  return canHeadRelativeClause(head) && (startsWithPronoun ? addDoubt(0.1, 1) : addDoubt(1, 3));
}

export const RELATIVE_CLAUSE_PRODUCTIONS = [
  defineProduction('SubjectRelative = who|which|that *VerbPhrase', ({ head }) => isFinite(head)),
  defineProduction('ObjectRelative = who|whom|which|that *Clause/'),
  defineProduction('ObjectRelative = Preposition which|whom *Clause', () => addDoubt(0.25, 0.75)),
  defineProduction('ObjectRelative = whose subject:Nominal *VerbPhrase', (subject, { head }) =>
    checkAgreement(subject, head),
  ),
  defineProduction('ObjectRelative = whose object:Nominal *Clause/'),
  defineProduction('NounPhrase = *NounPhrase [,] relative:SubjectRelative', checkSubjectRelative),
  defineProduction('NounPhrase = *NounPhrase [,] relative:ObjectRelative', checkRelativePronoun),
  defineProduction('NounPhrase = *NounGroup relative:Clause/', checkContactRelative),
  defineProduction('NounPhrase = *NounPhrase [,] where relative:Clause', ({ head }) =>
    addDoubt(head.wordClass === 'Name' || hasTrait(head, 'place', 'artifact', 'group') ? 0.1 : 1),
  ),
  defineProduction('NounPhrase = *NounGroup why relative:Clause', ({ head }) => head.lemma === 'reason'),
  defineProduction(
    'NounPhrase = *NounGroup [that|when] relative:Clause',
    ({ head, first }) => hasTrait(head, 'circumstance') && /^(?:the|a|one)$/.test(first.text) && addCost(1.2),
  ),
];
