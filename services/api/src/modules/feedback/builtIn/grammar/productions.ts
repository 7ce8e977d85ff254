import type { Production } from '../parser/types';
import { ADJUNCT_PRODUCTIONS } from './adjuncts';
import { CLAUSE_PRODUCTIONS } from './clauses';
import { DETERMINER_PRODUCTIONS } from './determiners';
import { MODIFIER_PRODUCTIONS } from './modifiers';
import { NOMINAL_PRODUCTIONS } from './nominals';
import { NOUN_PHRASE_PRODUCTIONS } from './nounPhrases';
import { PHRASAL_VERB_PRODUCTIONS } from './phrasalVerbs';
import { PREPOSITIONAL_PRODUCTIONS } from './prepositionalPhrases';
import { QUESTION_PRODUCTIONS } from './questions';
import { RELATIVE_CLAUSE_PRODUCTIONS } from './relativeClauses';
import { SENTENCE_PRODUCTIONS } from './sentences';
import { TIME_PRODUCTIONS } from './timePhrases';
import { VERB_COMPLEMENT_PRODUCTIONS } from './verbComplements';
import { VERB_PHRASE_PRODUCTIONS } from './verbPhrases';

export const PRODUCTIONS: readonly Production[] = [
  ...NOMINAL_PRODUCTIONS,
  ...DETERMINER_PRODUCTIONS,
  ...NOUN_PHRASE_PRODUCTIONS,
  ...RELATIVE_CLAUSE_PRODUCTIONS,
  ...MODIFIER_PRODUCTIONS,
  ...TIME_PRODUCTIONS,
  ...PREPOSITIONAL_PRODUCTIONS,
  ...VERB_COMPLEMENT_PRODUCTIONS,
  ...PHRASAL_VERB_PRODUCTIONS,
  ...ADJUNCT_PRODUCTIONS,
  ...VERB_PHRASE_PRODUCTIONS,
  ...CLAUSE_PRODUCTIONS,
  ...QUESTION_PRODUCTIONS,
  ...SENTENCE_PRODUCTIONS,
].flat();
