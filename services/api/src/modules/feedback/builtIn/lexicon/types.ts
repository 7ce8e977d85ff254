import type { VerbForm } from '../../../../language/inflection/inflectVerb';
import type { ADJECTIVE_TRAITS } from './data/adjectives';
import type { ADVERB_TRAITS } from './data/adverbs';
import type { DETERMINER_TRAITS, PRONOUN_TRAITS, WH_WORD_TRAITS } from './data/functionWords';
import type { NAME_TRAITS } from './data/names';
import type { NOUN_TRAITS } from './data/nouns';
import type { VERB_TRAITS } from './data/verbs';

export type WordClass =
  | 'Adjective'
  | 'Adverb'
  | 'Auxiliary'
  | 'Conjunction'
  | 'Determiner'
  | 'Interjection'
  | 'Literal'
  | 'Name'
  | 'Negator'
  | 'Noun'
  | 'Number'
  | 'Particle'
  | 'Possessive'
  | 'Preposition'
  | 'Pronoun'
  | 'Subordinator'
  | 'TimeWord'
  | 'Verb'
  | 'WhWord';

/** `present` is "am", "are" or a modal. Any other verb's `base` form doubles as its plain present. */
export type WordForm = VerbForm | 'present' | 'plural' | 'comparative' | 'superlative';

export type SemanticClass =
  'person' | 'animal' | 'artifact' | 'body' | 'food' | 'group' | 'place' | 'substance';

/** The classes of the things that can be touched, other than people. */
export const CONCRETE_TRAITS: readonly SemanticClass[] = ['animal', 'artifact', 'body', 'food', 'substance'];

type DerivedTrait =
  | SemanticClass
  | 'count'
  | 'countOnly'
  | 'transitive'
  | 'intransitive'
  | 'modal'
  | 'manner'
  | 'year'
  | 'clock'
  | 'ordinal'
  | 'unknown';

export type Trait =
  | DerivedTrait
  | keyof typeof ADJECTIVE_TRAITS
  | keyof typeof ADVERB_TRAITS
  | keyof typeof DETERMINER_TRAITS
  | keyof typeof NAME_TRAITS
  | keyof typeof NOUN_TRAITS
  | keyof typeof PRONOUN_TRAITS
  | keyof typeof VERB_TRAITS
  | keyof typeof WH_WORD_TRAITS;

/** One way to read a word: "works" is a plural noun or a third-person verb. */
export interface Reading {
  wordClass: WordClass;
  lemma: string;
  form: WordForm;
  traits: ReadonlySet<Trait>;
  /** How unusual the reading is for the word; 0 for its usual one. */
  cost: number;
}

export function createReading(
  wordClass: WordClass,
  lemma: string,
  traits: Iterable<Trait> = [],
  form: WordForm = 'base',
  cost = 0,
): Reading {
  return { wordClass, lemma, form, traits: new Set(traits), cost };
}

export function hasTrait(reading: Reading | undefined, ...traits: Trait[]): boolean {
  return reading !== undefined && traits.some((trait) => reading.traits.has(trait));
}
