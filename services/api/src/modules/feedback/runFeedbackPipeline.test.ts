import { describe, expect, it, vi } from 'vitest';
import { buildError, buildTask, createStubEngine } from '../../../test/feedbackBuilders';
import { runFeedbackPipeline } from './runFeedbackPipeline';

const INPUT = 'He have two brother.';
const TASK = buildTask(INPUT);
const WHOLE_INPUT = { start: 0, end: INPUT.length };
const VERB_ERROR = buildError(INPUT, 'have', 'has');
const PLURAL_ERROR = buildError(INPUT, 'brother', 'brothers');
const ERRORS = [VERB_ERROR, PLURAL_ERROR];

describe('verdicts', () => {
  it('sets isCorrect for a correct verdict', async () => {
    const feedback = await runFeedbackPipeline(createStubEngine({}), buildTask('He has two brothers.'));

    expect(feedback).toMatchObject({ errors: [], isCorrect: true, isPartial: false });
  });

  it('returns nothing for an unsure verdict, even with confirmed errors', async () => {
    const engine = createStubEngine({ errors: ERRORS }, { verdict: 'unsure' });

    expect(await runFeedbackPipeline(engine, TASK)).toBeNull();
  });

  it('returns nothing for a correct verdict that also confirms an error', async () => {
    const engine = createStubEngine({ errors: ERRORS }, { verdict: 'correct' });

    expect(await runFeedbackPipeline(engine, TASK)).toBeNull();
  });

  it('marks the confirmed errors of a partial verdict as partial', async () => {
    const engine = createStubEngine({ errors: [VERB_ERROR] }, { verdict: 'partial' });

    expect(await runFeedbackPipeline(engine, TASK)).toMatchObject({
      errors: [VERB_ERROR],
      isCorrect: false,
      isPartial: true,
    });
  });

  it.each(['partial', 'incorrect'] as const)(
    'returns nothing when a %s verdict confirms nothing',
    async (verdict) => {
      const engine = createStubEngine({ errors: ERRORS }, { verdict, confirmedErrors: [] });

      expect(await runFeedbackPipeline(engine, TASK)).toBeNull();
    },
  );

  it.each(['我喜欢咖啡。', '😀😀', '12345'])(
    'returns nothing for "%s", which has no English letter',
    async (input) => {
      expect(await runFeedbackPipeline(createStubEngine({}), buildTask(input))).toBeNull();
    },
  );
});

describe('errors', () => {
  it('drops an error that the verifier disputes', async () => {
    const engine = createStubEngine(
      { errors: ERRORS },
      { confirmedErrors: [{ index: 1, context: WHOLE_INPUT }] },
    );

    const feedback = await runFeedbackPipeline(engine, TASK);

    expect(feedback?.errors).toEqual([{ ...PLURAL_ERROR, context: WHOLE_INPUT }]);
  });

  it('returns errors in input order', async () => {
    const feedback = await runFeedbackPipeline(createStubEngine({ errors: ERRORS.toReversed() }), TASK);

    expect(feedback?.errors).toMatchObject(ERRORS);
  });

  it('drops an error that overlaps an earlier one', async () => {
    const engine = createStubEngine({ errors: [VERB_ERROR, buildError(INPUT, 'have two', 'had two')] });

    expect((await runFeedbackPipeline(engine, TASK))?.errors).toMatchObject([VERB_ERROR]);
  });

  it('drops an error that only straightens an apostrophe', async () => {
    const input = 'My sister’s bike is here.';
    const engine = createStubEngine({ errors: [buildError(input, 'sister’s', "sister's")] });

    expect((await runFeedbackPipeline(engine, buildTask(input)))?.errors).toEqual([]);
  });

  it.each([
    ['an empty span', { end: VERB_ERROR.start }],
    ['a span past the input', { end: INPUT.length + 1 }],
    ['a negative start', { start: -1 }],
    ['an empty suggestion', { suggestion: '' }],
    ['a blank explanation', { explanation: ' ' }],
  ])('returns nothing for a draft with %s', async (_description, overrides) => {
    const engine = createStubEngine({ errors: [{ ...VERB_ERROR, ...overrides }] });

    expect(await runFeedbackPipeline(engine, TASK)).toBeNull();
  });

  it.each([
    ['excludes the error', { start: 8, end: 11 }],
    ['extends past the input', { start: 0, end: 99 }],
    ['cuts through another error', { start: 0, end: PLURAL_ERROR.start + 2 }],
  ])('narrows a context that %s to the error', async (_description, context) => {
    const confirmedErrors = [
      { index: 0, context },
      { index: 1, context: WHOLE_INPUT },
    ];

    const feedback = await runFeedbackPipeline(
      createStubEngine({ errors: ERRORS }, { confirmedErrors }),
      TASK,
    );

    expect(feedback?.errors[0]?.context).toEqual({ start: VERB_ERROR.start, end: VERB_ERROR.end });
  });

  it.each([
    ['speak', 0],
    ['write', 4],
  ] as const)('in mode %s, keeps %i of 4 case and punctuation errors', async (mode, expectedCount) => {
    const input = 'Well on monday I dont work part time';
    const errors = [
      buildError(input, 'Well', 'Well,'),
      buildError(input, 'monday', 'Monday'),
      buildError(input, 'dont', "don't"),
      buildError(input, 'part time', 'part-time'),
    ];

    const feedback = await runFeedbackPipeline(createStubEngine({ errors }), buildTask(input, { mode }));

    expect(feedback?.errors).toHaveLength(expectedCount);
  });
});

describe('upgrade', () => {
  const upgrade = { original: 'He has two brothers.', improved: 'He has a couple of brothers.' };

  it('keeps a confirmed upgrade of the corrected sentence', async () => {
    const feedback = await runFeedbackPipeline(createStubEngine({ errors: ERRORS, upgrade }), TASK);

    expect(feedback?.upgrade).toEqual(upgrade);
  });

  it('drops a disputed upgrade and keeps the errors', async () => {
    const engine = createStubEngine({ errors: ERRORS, upgrade }, { isUpgradeConfirmed: false });

    expect(await runFeedbackPipeline(engine, TASK)).toMatchObject({ errors: ERRORS, upgrade: null });
  });

  it('drops an upgrade that starts from the uncorrected sentence', async () => {
    const engine = createStubEngine({ errors: ERRORS, upgrade: { ...upgrade, original: INPUT } });

    expect((await runFeedbackPipeline(engine, TASK))?.upgrade).toBeNull();
  });

  it('drops an upgrade that applies a disputed correction', async () => {
    const engine = createStubEngine(
      { errors: ERRORS, upgrade },
      { confirmedErrors: [{ index: 0, context: WHOLE_INPUT }] },
    );

    expect((await runFeedbackPipeline(engine, TASK))?.upgrade).toBeNull();
  });

  it('matches one sentence of a spoken answer whatever its case and punctuation', async () => {
    const task = buildTask('My friend is Tom. he has two brothers', { mode: 'speak' });

    expect((await runFeedbackPipeline(createStubEngine({ upgrade }), task))?.upgrade).toEqual(upgrade);
  });
});

describe('failures', () => {
  it('reports an unexpected error without its message', async () => {
    const engine = createStubEngine({});
    engine.verifier.verifyFeedback = () => Promise.reject(new TypeError(`Cannot parse ${INPUT}`));
    const onFailure = vi.fn();

    await runFeedbackPipeline(engine, TASK, { onFailure });

    expect(onFailure).toHaveBeenCalledExactlyOnceWith('Unexpected TypeError');
  });

  it.each([
    [14_999, true],
    [15_001, false],
  ])('gives each call 15 s: with two calls of %i ms, verified is %s', async (durationMs, isVerified) => {
    vi.useFakeTimers();
    const { generator, verifier } = createStubEngine({});
    const waitForCall = () => new Promise((resolve) => setTimeout(resolve, durationMs));

    const result = runFeedbackPipeline(
      {
        generator: {
          generateFeedback: (...args) => waitForCall().then(() => generator.generateFeedback(...args)),
        },
        verifier: { verifyFeedback: (...args) => waitForCall().then(() => verifier.verifyFeedback(...args)) },
      },
      TASK,
    );
    await vi.runAllTimersAsync();

    expect((await result) !== null).toBe(isVerified);
  });
});
