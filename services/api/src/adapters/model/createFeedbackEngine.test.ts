import type { ServerResponse } from 'node:http';
import { setImmediate } from 'node:timers/promises';
import { describe, expect, it, vi } from 'vitest';
import { buildTask } from '../../../test/feedbackBuilders';
import {
  replyWithJson,
  replyWithMessage,
  replyWithOutput,
  setUpMockEndpoint,
} from '../../../test/setUpMockEndpoint';
import { runFeedbackPipeline } from '../../modules/feedback/runFeedbackPipeline';
import { CALL_TIMEOUT_MS } from '../../modules/generation/runWithTimeout';
import { createFeedbackEngine } from './createFeedbackEngine';

const endpoint = await setUpMockEndpoint();
const ENVIRONMENT = { LLM_BASE_URL: endpoint.baseUrl, LLM_MODEL: 'test-model' };
const engine = createFeedbackEngine(ENVIRONMENT);

const TASK = buildTask('I pick Ana up. She don’t like coffee.', {
  mode: 'speak',
  targetPhrases: ['pick up', 'stay in'],
});
const TEACHING = {
  explanation: 'Con «she» se usa «doesn’t».',
  tip: 'He, she, it: -s.',
  example: "He doesn't drive.",
};
const ERROR = { quote: "don't", occurrence: 1, suggestion: "doesn't", ...TEACHING };
const UPGRADE = { original: "She doesn't like coffee.", improved: "She isn't a fan of coffee." };
const DRAFT = {
  errors: [ERROR],
  phrasesUsed: [{ phrase: 'pick up', quote: 'pick Ana up' }],
  upgrade: UPGRADE,
};
const RULING = {
  index: 0,
  isMistake: true,
  isSuggestionCorrect: true,
  isTeachingCorrect: true,
  isSentenceCorrectAfterFixes: true,
  contextQuote: '',
};
const VERIFICATION = {
  isEnglish: true,
  analysis: 'One agreement mistake.',
  errors: [RULING],
  phrases: [
    { phrase: 'pick up', isUsedWell: true },
    { phrase: 'stay in', isUsedWell: false },
  ],
  isUpgradeConfirmed: true,
  verdict: 'incorrect',
};

function runWithVerification(overrides = {}) {
  endpoint.queueReplies(replyWithOutput(DRAFT), replyWithOutput({ ...VERIFICATION, ...overrides }));
  return runFeedbackPipeline(engine, TASK);
}

async function runAndRecordFailure() {
  const onFailure = vi.fn();
  const feedback = await runFeedbackPipeline(engine, TASK, { onFailure });
  return { feedback, reason: onFailure.mock.calls[0]?.[0] };
}

describe('configuration', () => {
  it('requires LLM_BASE_URL by default, and names the alternative', () => {
    expect(() => createFeedbackEngine({})).toThrow(/LLM_BASE_URL is required.*FEEDBACK_ENGINE=rules/);
  });

  it('rejects an unknown FEEDBACK_ENGINE', () => {
    expect(() => createFeedbackEngine({ FEEDBACK_ENGINE: 'other' })).toThrow(/FEEDBACK_ENGINE: .*"model"/);
  });

  it('calls no model when FEEDBACK_ENGINE is rules', async () => {
    await runFeedbackPipeline(createFeedbackEngine({ ...ENVIRONMENT, FEEDBACK_ENGINE: 'rules' }), TASK);

    expect(endpoint.requests).toEqual([]);
  });

  it.each([
    ['test-key', 'Bearer test-key'],
    [undefined, undefined],
  ])('with LLM_API_KEY %s, sends the Authorization header %s', async (apiKey, expectedHeader) => {
    await runFeedbackPipeline(createFeedbackEngine({ ...ENVIRONMENT, LLM_API_KEY: apiKey }), TASK);

    expect(endpoint.requests.map(({ headers }) => headers.authorization)).toEqual([expectedHeader]);
  });
});

describe('requests', () => {
  it('asks the configured model for output in a strict schema', async () => {
    await runWithVerification();

    expect(JSON.parse(endpoint.requests[0]!.body)).toMatchObject({
      model: 'test-model',
      response_format: {
        type: 'json_schema',
        json_schema: {
          strict: true,
          schema: { required: ['errors', 'phrasesUsed', 'upgrade'], additionalProperties: false },
        },
      },
    });
  });

  it.each([0, 1])('passes the answer as data, outside the instructions, in call %i', async (index) => {
    await runWithVerification();

    expect(endpoint.getUserData(index)).toMatchObject({
      answer: TASK.input,
      explanationLanguage: 'Spanish',
      level: 'A2',
    });
    expect(JSON.parse(endpoint.requests[index]!.body).messages[0].content).not.toContain(TASK.input);
  });

  it('gives the verifier the proposed errors and upgrade', async () => {
    await runWithVerification();

    expect(endpoint.getUserData(1)).toMatchObject({
      proposedErrors: [{ index: 0, textBefore: 'I pick Ana up. She ', quote: 'don’t', ...TEACHING }],
      proposedUpgrade: UPGRADE,
    });
  });
});

describe('rulings', () => {
  it('returns the confirmed feedback, with spans computed from the quotes', async () => {
    expect(await runWithVerification()).toEqual({
      errors: [{ start: 19, end: 24, suggestion: "doesn't", ...TEACHING, context: { start: 15, end: 37 } }],
      phrasesUsed: ['pick up'],
      phrasesMissed: ['stay in'],
      upgrade: UPGRADE,
      isCorrect: false,
      isPartial: false,
    });
  });

  it.each(['isMistake', 'isSuggestionCorrect', 'isTeachingCorrect'])(
    'drops an error whose %s is false',
    async (field) => {
      const feedback = await runWithVerification({ errors: [{ ...RULING, [field]: false }] });

      expect(feedback).toMatchObject({ errors: [], isCorrect: false, isPartial: true });
    },
  );

  it.each([
    ["She don't like", { start: 15, end: 29 }],
    ['absent words', { start: 19, end: 24 }],
  ])(
    'in an unconfirmed sentence, narrows the context quoted as "%s" to %j',
    async (contextQuote, context) => {
      const ruling = { ...RULING, isSentenceCorrectAfterFixes: false, contextQuote };

      expect(await runWithVerification({ errors: [ruling] })).toMatchObject({ errors: [{ context }] });
    },
  );

  it.each([
    ['is unsure', { verdict: 'unsure' }],
    ['says that the answer is not English', { isEnglish: false }],
    [
      'calls the answer correct despite a mistake',
      { verdict: 'correct', errors: [{ ...RULING, isTeachingCorrect: false }] },
    ],
    ['omits a ruling', { errors: [] }],
    ['rules twice on one error', { errors: [RULING, { ...RULING, isMistake: false }] }],
  ])('returns nothing when the verifier %s', async (_description, overrides) => {
    expect(await runWithVerification(overrides)).toBeNull();
  });
});

describe.each([
  ['generator', [], DRAFT],
  ['verifier', [replyWithOutput(DRAFT)], VERIFICATION],
])('a failing %s call', (_name, earlierReplies, validOutput) => {
  const content = JSON.stringify(validOutput);
  const echoedError = { error: { message: `Cannot process ${TASK.input}` } };

  it.each([
    ['status 429', replyWithJson(echoedError, 429), 'The endpoint answered with status 429'],
    ['status 500', replyWithJson(echoedError, 500), 'The endpoint answered with status 500'],
    ['a dropped connection', (response: ServerResponse) => response.destroy(), 'The endpoint is unreachable'],
    ['a refusal', replyWithMessage({ content, refusal: 'No.' }), 'The model refused the request'],
    ['truncation', replyWithMessage({ content }, 'length'), 'finish_reason is "length", expected "stop"'],
    ['invalid JSON', replyWithMessage({ content: TASK.input }), 'The message content is not JSON'],
    [
      'JSON of another shape',
      replyWithOutput({ score: 9 }),
      expect.stringContaining('does not match schema'),
    ],
    ['no choices', replyWithJson({ choices: [] }), 'The response is not a chat completion'],
  ])('fails closed on %s, without a retry', async (_description, reply, reason) => {
    endpoint.queueReplies(...earlierReplies, reply);

    const result = await runAndRecordFailure();

    expect(result).toEqual({ feedback: null, reason });
    expect(endpoint.requests).toHaveLength(earlierReplies.length + 1);
  });

  it.each([
    ['no response', () => undefined],
    [
      'a slow body',
      (response: ServerResponse) => response.setHeader('Content-Type', 'application/json').write('{'),
    ],
  ])('fails closed on %s, and closes the connection', async (_description, reply) => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    endpoint.queueReplies(...earlierReplies, async (response) => {
      reply(response);
      // Two turns of the event loop let the client read what the endpoint wrote.
      await setImmediate();
      await setImmediate();
      vi.advanceTimersByTime(CALL_TIMEOUT_MS);
    });

    const result = await runAndRecordFailure();

    expect(result).toEqual({ feedback: null, reason: 'The call exceeded its timeout of 15000 ms' });
    await expect.poll(() => endpoint.requests[earlierReplies.length]?.response.closed).toBe(true);
  });
});

it.each([
  ['an error', { errors: [{ ...ERROR, quote: 'does not likes' }] }],
  ['a phrase', { phrasesUsed: [{ phrase: 'stay in', quote: 'stayed in' }] }],
])('fails closed when the quote of %s is absent from the input', async (_description, overrides) => {
  endpoint.queueReplies(replyWithOutput({ ...DRAFT, ...overrides }), replyWithOutput(VERIFICATION));

  expect(await runAndRecordFailure()).toEqual({
    feedback: null,
    reason: expect.stringContaining('quote is absent'),
  });
});
