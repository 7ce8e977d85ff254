import type { Span } from '@mynah/shared';
import type { ViolationKind } from '../grammar/outcomes';
import type { Reading } from '../lexicon/types';

/** A word, a clitic such as "n't", or a punctuation mark. Offsets index the sentence's text. */
export interface Token extends Span {
  index: number;
  /** Lower case, with straight apostrophes. */
  text: string;
  isCapitalized: boolean;
  /** The tagger's Universal Dependencies tag. */
  tag: string;
  previous?: Token;
  next?: Token;
}

export type Relation =
  | 'adjunct'
  | 'clause'
  | 'complement'
  | 'conjunct'
  | 'determiner'
  | 'marker'
  | 'modifier'
  | 'object'
  | 'particle'
  | 'recipient'
  | 'relative'
  | 'subject';

/** A reading of one token, or of several that form one entry, such as "a lot of". */
export interface Word extends Reading, Span {
  text: string;
  first: Token;
  last: Token;
  /** The remaining fields are set only on the words of the chosen parse. */
  previous?: Word;
  next?: Word;
  parent?: Word;
  relation?: Relation;
  dependents: Word[];
}

/** A broken grammatical constraint: `word` has the wrong form or position for `trigger`. */
export interface Violation {
  kind: ViolationKind;
  word: Word;
  trigger: Word;
}

/** The verb forms that a subject takes. `first` is "I". */
export type Agreement = 'first' | 'singular' | 'plural' | 'any';

export interface Outcome {
  /** The parse with the lowest total cost is chosen. */
  cost?: number;
  /** Evidence that is missing for the construction. A total of 1 keeps a sentence from being verified. */
  doubt?: number;
  violation?: Violation;
  /** Overrides the value that the phrase inherits from its head. */
  agreement?: Agreement;
  /** Overrides the value that the phrase inherits from its head. */
  content?: Word;
}

/** Receives the head and the other non-literal parts, in order. Returns false to reject the combination. */
export type Check = (...parts: Phrase[]) => Outcome | boolean;

export interface Production {
  category: string;
  symbols: ProductionSymbol[];
  /** The production itself leaves a noun phrase out. */
  hasGap: boolean;
  check: Check;
}

export interface ProductionSymbol {
  /** A capitalized category, or a literal token. */
  name: string;
  relation: Relation;
  isHead: boolean;
  isLiteral: boolean;
  gap: 'forbidden' | 'inherited' | 'filled';
}

export interface Phrase {
  category: string;
  first: Token;
  last: Token;
  head: Word;
  /** The word that carries the meaning: the noun after a preposition, the main verb after an auxiliary. */
  content: Word;
  agreement: Agreement;
  /** A noun phrase is left out, as after "bought" in "the book that I bought". */
  hasGap: boolean;
  /** Includes the costs of `parts`. */
  cost: number;
  parts: Phrase[];
  production?: Production;
  outcome: Outcome;
}

export interface ParsedSentence {
  text: string;
  tokens: Token[];
  words: Word[];
  /** Each token's text and each word's "@lemma", as patterns write them. */
  vocabulary: ReadonlySet<string>;
  /** The fewest, cheapest phrases that cover the text. */
  fragments: Phrase[];
  /** Every phrase of `fragments`, parents first. */
  phrases: Phrase[];
  /** The text is one phrase of the category `Sentence`. */
  isComplete: boolean;
  cost: number;
  violations: Violation[];
}
