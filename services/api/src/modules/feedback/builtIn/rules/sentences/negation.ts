import { conjugateLike } from '../../editing/conjugate';
import { DEMAND_PATTERN } from '../../grammar/agreement';
import { hasTrait } from '../../lexicon/types';
import { findDependent, joinSpans } from '../../parser/dependencies';
import { hasEarlierToken } from '../../parser/tokenContext';
import { definePatternRule, defineViolationRule } from '../defineRule';

/** "I no like fish", "she not went". */
export const missingDo = defineViolationRule('missingDo', ({ word: negator, trigger: verb }) => {
  if (
    !findDependent(verb, 'subject') ||
    hasEarlierToken(negator.first, DEMAND_PATTERN) ||
    (negator.previous?.wordClass === 'Noun' && !hasTrait(negator.previous, 'person', 'animal')) ||
    negator.previous?.text === 'don' ||
    (verb.form === 'past' && verb.text.endsWith('ed') && !findDependent(verb, 'object'))
  )
    return null;
  return {
    kind: 'negation',
    span: joinSpans(negator, verb),
    replacement: `${conjugateLike('do', verb)}n't ${verb.lemma}`,
  };
});

/** "I don't can swim", "it is no expensive". */
export const negatorPosition = definePatternRule(
  'negation',
  `
  [do|does n't|not can] => can't
  [did n't|not can|could] => couldn't
  [do|does n't|not should] => shouldn't
  [do|does n't|not must] => mustn't
  [do|does n't|not will] => won't
  i|you|he|she|we|they [no|not can] => can't
  i|you|he|she|we|they [no|not will] => won't
  i|you|he|she|it|we|they [no|not am|is|are|was|were] => $3 not
  will|would|should|must [be not] !only|just => not be
  am|'m|is|'s|are|was|were [no] very|so|too|a|my|the => not
  am|'m|is|'s|are|was|were [no] easy|difficult|expensive|big|happy|sure|true|possible|bad|ready $|to|for => not
  `,
);

/** "I don't have no money". */
export const doubleNegative = definePatternRule(
  'doubleNegative',
  `
  n't|not|never <Verb> [nothing] => anything
  n't|not|never <Verb> to|with? [nobody] => anybody
  n't|not|never <Verb> to|with? [no one] => anyone
  n't|not|never <Verb> [nowhere] => anywhere
  n't|not|never @have|@want|@need|@see|@eat|@buy [no] <Noun> !one => any
  do|does|did n't|not [never] <Verb> => ever
  `,
);
