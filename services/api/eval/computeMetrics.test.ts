import { expect, it } from 'vitest';
import { computeMetrics, type ScoredRow } from './computeMetrics';

const ERROR = { start: 4, end: 8, suggestion: 'likes' };

function buildRow(overrides: Partial<ScoredRow>): ScoredRow {
  return {
    id: 1,
    source: 'test-error',
    text: '',
    edits: [],
    verified: true,
    isCorrect: false,
    errors: [],
    ...overrides,
  };
}

it.each([
  ['an overlapping edit', 6, 10, 100],
  ['a touching edit', 8, 10, 100],
  ['an insertion one character away', 9, 9, 100],
  ['a replacement one character away', 9, 10, 0],
])('scores an error against %s', (_description, start, end, expectedPrecision) => {
  const row = buildRow({ errors: [ERROR], edits: [{ start, end, type: 'R:VERB' }] });

  expect(computeMetrics([row]).precision).toBe(expectedPrecision);
});

it('leaves spelling edits out of grammarRecall', () => {
  const edits = [
    { start: 4, end: 8, type: 'R:VERB' },
    { start: 20, end: 25, type: 'R:SPELL' },
  ];

  expect(computeMetrics([buildRow({ errors: [ERROR], edits })]).grammarRecall).toBe(100);
});

it('computes each rate over the rows of its own source', () => {
  const metrics = computeMetrics([
    buildRow({ isCorrect: true }),
    buildRow({ source: 'test-native', isCorrect: true }),
    buildRow({ source: 'test-native', errors: [ERROR] }),
  ]);

  expect(metrics).toMatchObject({
    falseAcceptRate: 100,
    trueAcceptRate: 50,
    falsePositiveRate: 50,
    learnerAcceptRate: null,
  });
});
