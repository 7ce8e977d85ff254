import type { Outcome, Word } from '../parser/types';

/** The mistakes that the grammar can parse. A rarer mistake costs more, so it needs clearer evidence. */
const VIOLATION_COSTS = {
  adjectiveAsAdverb: 6,
  adjectiveOrder: 5.8,
  adverbBeforeObject: 5,
  agreement: 4,
  auxiliaryForm: 4.5,
  determinerNumber: 4,
  embeddedInversion: 5,
  infinitiveForm: 5,
  missingArticle: 3.2,
  missingBe: 5.5,
  missingDo: 5,
  missingInversion: 5,
  missingObject: 5,
  missingPossessive: 5.5,
  missingPreposition: 5,
  missingSubject: 6,
  parallelForm: 4.5,
  pronounCase: 7,
  verbAfterBe: 5,
  verbAfterPreposition: 5.5,
  verbAsSubject: 6,
  verbComplement: 4.5,
};
const COST_PER_DOUBT = 1.5;

export type ViolationKind = keyof typeof VIOLATION_COSTS;

/** Accepts a construction as a mistake: `word` does not fit `trigger`. */
export function flagViolation(kind: ViolationKind, word: Word, trigger: Word = word): Outcome {
  return { cost: VIOLATION_COSTS[kind], violation: { kind, word, trigger } };
}

/** Accepts a construction that may be right but lacks evidence. */
export function addDoubt(doubt = 1, cost = doubt * COST_PER_DOUBT): Outcome {
  return { cost, doubt };
}

/** Accepts a construction that is right but less usual than the alternative parses. */
export function addCost(cost: number): Outcome {
  return { cost };
}

/** Sets the content word of an accepted construction. */
export function setContent(result: Outcome | boolean, content: Word): Outcome | false {
  return result && (result === true ? { content } : { ...result, content });
}
