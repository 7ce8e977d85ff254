import { inflectAdjective } from './inflectAdjective';
import { listVerbSpellings, VERB_FORMS } from './inflectVerb';
import { listPlurals } from './pluralizeNoun';

function listForms(lemma: string, pos: string): (string | null)[] {
  switch (pos) {
    case 'noun':
      return listPlurals(lemma);
    case 'verb': {
      const forms = VERB_FORMS.flatMap((form) => listVerbSpellings(lemma, form));
      return lemma === 'be' ? ['am', 'are', ...forms] : forms;
    }
    case 'adjective':
    case 'adverb':
      return [inflectAdjective(lemma, 'comparative'), inflectAdjective(lemma, 'superlative')];
    default:
      return [];
  }
}

/**
 * Returns the lower-case word `lemma`, followed by its distinct inflected forms.
 * Only the `pos` values "noun", "verb", "adjective" and "adverb" inflect.
 */
export function listInflections(lemma: string, pos: string): string[] {
  return [...new Set([lemma, ...listForms(lemma, pos).filter((form) => form !== null)])];
}
