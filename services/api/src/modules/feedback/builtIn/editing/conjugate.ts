import { inflectVerb, VERB_FORMS } from '../../../../language/inflection/inflectVerb';
import { getWordAgreement, isFinite } from '../grammar/agreement';
import { findDependent, findSubject } from '../parser/dependencies';
import type { Agreement, Word } from '../parser/types';

export type Tense = 'present' | 'past';

const FORMS_OF_BE: Record<Tense, Record<Agreement, string>> = {
  present: { first: 'am', singular: 'is', plural: 'are', any: 'is' },
  past: { first: 'was', singular: 'was', plural: 'were', any: 'was' },
};

export function conjugate(lemma: string, tense: Tense, agreement: Agreement): string {
  if (lemma === 'be') return FORMS_OF_BE[tense][agreement];
  if (tense === 'past') return inflectVerb(lemma, 'past');
  return agreement === 'first' || agreement === 'plural' ? lemma : inflectVerb(lemma, 'thirdPerson');
}

export function getTense(verb: Word): Tense {
  return verb.form === 'past' ? 'past' : 'present';
}

/** Returns the agreement of the whole phrase that `subject` heads. */
export function getSubjectAgreement(subject: Word | undefined): Agreement {
  if (!subject) return 'plural';
  const isCoordinated = subject.wordClass !== 'Verb' && findDependent(subject, 'conjunct');
  return isCoordinated ? 'plural' : getWordAgreement(subject);
}

/** Returns the form of `lemma` that can replace `verb`. */
export function conjugateLike(lemma: string, verb: Word): string {
  const subject = verb.relation === 'complement' ? undefined : findSubject(verb);
  if (subject && isFinite(verb)) return conjugate(lemma, getTense(verb), getSubjectAgreement(subject));
  return inflectVerb(lemma, VERB_FORMS.find((form) => form === verb.form) ?? 'base');
}
