import { hasTrait } from '../lexicon/types';
import { defineProduction } from '../parser/defineProduction';
import { hasLaterToken, isBoundary } from '../parser/tokenContext';
import type { Outcome, Phrase } from '../parser/types';
import { agreesWith, checkAgreement, checkExistentialAgreement, isFinite } from './agreement';
import { addCost, addDoubt, flagViolation, setContent } from './outcomes';
import { checkAuxiliaryComplement } from './verbPhrases';

function checkInversion({ head: auxiliary }: Phrase, subject: Phrase): Outcome | boolean {
  if (!isFinite(auxiliary) || subject.head.wordClass === 'Auxiliary') return false;
  if (subject.head.wordClass === 'Verb') return addDoubt(1, 3);
  return setContent(subject.head.text === 'there' || checkAgreement(subject, auxiliary), subject.head);
}

function checkInvertedPredicate(inversion: Phrase, { content }: Phrase): Outcome | boolean {
  if (inversion.head.lemma !== 'be') return false;
  return inversion.content.text !== 'there' || checkExistentialAgreement(inversion.head, content);
}

/** "How many books", "which bus". */
function checkWhDeterminer({ head: whWord }: Phrase, { head: noun }: Phrase): Outcome | boolean {
  const isMismatch =
    (whWord.text === 'how many' && noun.form !== 'plural') ||
    (whWord.text === 'how much' && (noun.form === 'plural' || !hasTrait(noun, 'mass')));
  return hasTrait(whWord, 'attributive') && (!isMismatch || flagViolation('determinerNumber', noun, whWord));
}

/** "Who called?", "what happened". */
function checkWhSubject(subject: Phrase, { head: verb }: Phrase): Outcome | boolean {
  if (subject.head.wordClass === 'Noun') return checkAgreement(subject, verb);
  return isFinite(verb) && (agreesWith(verb, 'singular') ? addCost(0.8) : addDoubt(1, 3));
}

function isBe({ head }: Phrase): boolean {
  return head.lemma === 'be';
}

/** "Where you live?" Without a question mark, the words are as likely to be a fragment. */
function checkUninvertedQuestion(whPhrase: Phrase, clause: Phrase): Outcome | boolean {
  return hasLaterToken(clause.last, /^\?$/) && flagViolation('missingInversion', clause.head, whPhrase.head);
}

function flagEmbeddedInversion(whPhrase: Phrase, question: Phrase): Outcome {
  return flagViolation('embeddedInversion', question.head, whPhrase.head);
}

export const QUESTION_PRODUCTIONS = [
  defineProduction('Inversion = *Auxiliary subject:Subject', checkInversion),
  defineProduction(
    'InvertedClause = *Inversion [not|please] complement:VerbPhrase~',
    checkAuxiliaryComplement,
  ),
  defineProduction('InvertedClause = *Inversion [not] complement:Predicate~', checkInvertedPredicate),
  defineProduction('InvertedClause = *InvertedClause~ [,] adjunct:Subordinate', () => addCost(0.2)),
  defineProduction('BeQuestion = *Inversion [now|today|then]', isBe),
  defineProduction('BeQuestion = *Inversion adjunct:TimePhrase|Subordinate', isBe),

  defineProduction('WhNominal = *WhWord [exactly]', ({ head }) => hasTrait(head, 'nominal')),
  defineProduction('WhNominal = determiner:WhWord *Nominal', checkWhDeterminer),
  defineProduction('WhNominal = *WhWord of complement:Object', ({ head }) => hasTrait(head, 'attributive')),
  defineProduction('WhAdverbial = *WhWord [else|exactly]', ({ head }) => hasTrait(head, 'circumstance')),
  defineProduction(
    'WhAdverbial = *how modifier:Adverb',
    (_how, { head }) => hasTrait(head, 'final') && addCost(0.5),
  ),
  defineProduction('WhAdverbial = Preposition *WhNominal', () => addDoubt(0.6, 2)),
  defineProduction('WhNominal = *how modifier:Adjective'),

  defineProduction('Question = *InvertedClause'),
  defineProduction('Question = *InvertedClause or not'),
  defineProduction('Question = *InvertedClause , too'),
  defineProduction('Question = *Inversion', ({ content }) => content.wordClass === 'Pronoun' && addCost(1.5)),
  defineProduction('Question = modifier:WhNominal *InvertedClause/'),
  defineProduction('Question = adjunct:WhAdverbial *InvertedClause'),
  defineProduction('Question = where *InvertedClause/', ({ last }) => /^(?:from|to)$/.test(last.text)),
  defineProduction('Question = modifier:WhNominal|WhAdverbial *BeQuestion'),
  defineProduction('Question = subject:WhNominal *VerbPhrase', checkWhSubject),
  defineProduction('Question = *what|how about object:Object|Gerund'),
  defineProduction('Question = *why [not]', ({ last }) => isBoundary(last.next) || last.next?.text === 'not'),
  defineProduction('Question = and *you', ({ last }) => isBoundary(last.next)),
  defineProduction('Question = modifier:WhNominal *Clause/', checkUninvertedQuestion),
  defineProduction('Question = adjunct:WhAdverbial *Clause', checkUninvertedQuestion),
  defineProduction(
    'Question = *Clause , conjunct:Inversion',
    (_clause, { content }) => content.wordClass !== 'Noun' && addDoubt(0.5, 0.5),
  ),
  defineProduction('Question = adjunct:Opener [,] *Question', () => addCost(0.5)),

  defineProduction('WhClause = modifier:WhNominal *Clause|Infinitive/'),
  defineProduction('WhClause = adjunct:WhAdverbial *Clause|Infinitive'),
  defineProduction('WhClause = where|how|when *Clause/', ({ last }) =>
    /^(?:from|is|are|was|were|am|be)$/.test(last.text),
  ),
  defineProduction('WhClause = subject:WhNominal *VerbPhrase', checkWhSubject),
  defineProduction('WhClause = if|whether *Clause', () => addCost(0.1)),
  defineProduction('WhClause = if|whether *Clause|Infinitive or not'),
  defineProduction('WhClause = whether *Infinitive'),
  defineProduction('WhClause = whether or not *Clause|Infinitive'),
  defineProduction('WhClause = adjunct:WhAdverbial *InvertedClause|BeQuestion', flagEmbeddedInversion),
  defineProduction('WhClause = modifier:WhNominal *InvertedClause/', flagEmbeddedInversion),
];
