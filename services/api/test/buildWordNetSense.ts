import type { WordNetSense } from '../src/admin/dictionary/wordnet/readWordNetSenses';

export function buildWordNetSense(overrides: Partial<WordNetSense> & { spelling: string }): WordNetSense {
  return {
    pos: 'noun',
    definition: 'A base definition.',
    examples: [],
    isOffensive: false,
    tagCount: 0,
    senseNumber: 1,
    ...overrides,
  };
}
