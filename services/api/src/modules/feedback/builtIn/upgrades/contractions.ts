import { parsePatterns } from '../patterns/parsePatterns';

/** The short forms of speech. They suit every level but teach the least, so they are tried last. */
export const CONTRACTION_PATTERNS = parsePatterns(`
  i|we|you|they [do not] <Verb> => don't
  he|she|it [does not] <Verb> => doesn't
  [did not] <Verb> => didn't
  [can not] <Verb> => can't
  [could not] <Verb> => couldn't
  [would not] <VerbPhrase> => wouldn't
  [will not] <VerbPhrase> => won't
  [was not] <Predicate> => wasn't
  !and [i am] not? <Predicate> => I'm
  ^|and|but|because|so [it is] not? <Predicate> => it's
  [we are] not? <Predicate> => we're
  [they are] not? <Predicate> => they're
  ^ [there is] a|an => there's
  !and [i will] <Verb> => I'll
  !and [i would] like|love => I'd
  !and [i have] never|always|already? <Verb.participle>|been => I've
`);
