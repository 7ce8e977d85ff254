import { IRREGULAR_VERBS } from './irregularVerbs';
import { appendS, appendSuffix } from './suffixes';

export const VERB_FORMS = ['base', 'thirdPerson', 'past', 'participle', 'gerund'] as const;
export type VerbForm = (typeof VERB_FORMS)[number];

function getThirdPerson(lemma: string): string {
  if (lemma === 'be') return 'is';
  if (lemma === 'have') return 'has';
  return /(?:do|go|echo|veto)$/.test(lemma) ? `${lemma}es` : appendS(lemma);
}

/** British spelling doubles a final "l" after an unstressed vowel: "travelled". */
function listRegularSpellings(lemma: string, suffix: 'ed' | 'ing'): string[] {
  const britishSpellings = /(?:[^aeiou][aeiou]|ue|ia|ua)l$/.test(lemma) ? [`${lemma}l${suffix}`] : [];
  return [...new Set([appendSuffix(lemma, suffix), ...britishSpellings])];
}

/** Returns every accepted spelling of `form`, the preferred one first. */
export function listVerbSpellings(lemma: string, form: VerbForm): string[] {
  switch (form) {
    case 'base':
      return [lemma];
    case 'thirdPerson':
      return [getThirdPerson(lemma)];
    case 'gerund':
      return listRegularSpellings(lemma, 'ing');
    case 'past':
    case 'participle':
      return IRREGULAR_VERBS.get(lemma)?.[form] ?? listRegularSpellings(lemma, 'ed');
  }
}

export function inflectVerb(lemma: string, form: VerbForm): string {
  return listVerbSpellings(lemma, form)[0] ?? lemma;
}
