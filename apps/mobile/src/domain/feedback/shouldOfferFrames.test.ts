import { buildAttempt, buildFeedback, buildFeedbackError } from '@test/feedbackBuilders';
import { shouldOfferFrames } from './shouldOfferFrames';

const INPUT = 'Him have two brother at home.';
const ERRORS = [
  buildFeedbackError(INPUT, 'Him', 'He'),
  buildFeedbackError(INPUT, 'have', 'has'),
  buildFeedbackError(INPUT, 'brother', 'brothers'),
];

/** A null `errorCount` gives an unverified attempt. */
function buildAttemptWithErrors(errorCount: number | null) {
  const feedback = errorCount === null ? null : buildFeedback({ errors: ERRORS.slice(0, errorCount) });
  return buildAttempt({ input: INPUT, feedback });
}

it.each([
  ['I like green tea.', true],
  ['I can’t work part-time ...', true],
  ['I like hot green tea.', false],
])('counts the words of "%s" without any feedback', (input, expected) => {
  expect(shouldOfferFrames(buildAttempt({ input }), [])).toBe(expected);
});

it.each([
  { errorCount: 3, earlierErrorCounts: [3], expected: true },
  { errorCount: 3, earlierErrorCounts: [null, 3], expected: true },
  { errorCount: 3, earlierErrorCounts: [], expected: false },
  { errorCount: 3, earlierErrorCounts: [2, 3], expected: false },
  { errorCount: 2, earlierErrorCounts: [3], expected: false },
  { errorCount: null, earlierErrorCounts: [3, 3], expected: false },
])(
  'returns $expected for $errorCount errors after $earlierErrorCounts',
  ({ errorCount, earlierErrorCounts, expected }) => {
    const attempt = buildAttemptWithErrors(errorCount);
    const history = [attempt, ...earlierErrorCounts.map(buildAttemptWithErrors)];

    expect(shouldOfferFrames(attempt, history)).toBe(expected);
  },
);
