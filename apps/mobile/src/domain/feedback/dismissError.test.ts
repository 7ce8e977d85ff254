import { sliceSpan } from '@mynah/shared';
import {
  buildFeedback,
  buildFeedbackError,
  findSpan,
  SPOKEN_ANSWER,
  SPOKEN_FEEDBACK,
} from '@test/feedbackBuilders';
import { dismissError } from './dismissError';

const INPUT = 'He have two brother at home.';
const VERB_ERROR = buildFeedbackError(INPUT, 'have', 'has');
const NOUN_ERROR = buildFeedbackError(INPUT, 'brother', 'brothers');
const FEEDBACK = buildFeedback({ errors: [VERB_ERROR, NOUN_ERROR] });

it('removes only the dismissed error', () => {
  const { errors } = dismissError(INPUT, FEEDBACK, VERB_ERROR);

  expect(errors.map(({ suggestion }) => suggestion)).toEqual(['brothers']);
});

it('does not call the answer correct once its last error is dismissed', () => {
  const feedback = dismissError(INPUT, buildFeedback({ errors: [VERB_ERROR] }), VERB_ERROR);

  expect(feedback).toMatchObject({ errors: [], isCorrect: false });
});

it.each([
  ['earlier', VERB_ERROR, 'two brother at home.'],
  ['later', NOUN_ERROR, 'He have two'],
])('cuts the %s dismissed error out of the remaining context', (_position, error, expectedContext) => {
  const { errors } = dismissError(INPUT, FEEDBACK, error);

  expect(errors.map(({ context }) => sliceSpan(INPUT, context))).toEqual([expectedContext]);
});

it('drops an upgrade that starts from the dismissed correction', () => {
  const { upgrade } = dismissError(SPOKEN_ANSWER, SPOKEN_FEEDBACK, findSpan(SPOKEN_ANSWER, 'waking'));

  expect(upgrade).toBeNull();
});

it('keeps the upgrade of another sentence', () => {
  const { upgrade } = dismissError(SPOKEN_ANSWER, SPOKEN_FEEDBACK, findSpan(SPOKEN_ANSWER, 'make'));

  expect(upgrade).toEqual(SPOKEN_FEEDBACK.upgrade);
});
