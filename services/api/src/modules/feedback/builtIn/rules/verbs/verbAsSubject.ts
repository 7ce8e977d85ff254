import { inflectVerb } from '../../../../../language/inflection/inflectVerb';
import { defineViolationRule } from '../defineRule';

/** "Learn English is hard". */
export const verbAsSubject = defineViolationRule('verbAsSubject', ({ word: verb }, { isComplete }) =>
  isComplete ? { kind: 'verbAsSubject', span: verb, replacement: inflectVerb(verb.lemma, 'gerund') } : null,
);
