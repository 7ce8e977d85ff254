import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import express from 'express';
import supertest from 'supertest';
import { expect, it } from 'vitest';
import { BEARER, createInstallationToken, createSubscriberToken } from '../../../test/createTestTokens';
import { setUpTestApi, TEST_NOW } from '../../../test/setUpTestApi';
import { createErrorHandler } from '../../middleware/errorHandler';
import { requireLessonAccess } from './access';

const PAID_LESSON = { free: false };
const TRIAL_END = addHours(TEST_NOW, 168);

const { client, clock, dependencies } = await setUpTestApi();

/** Returns 'granted' or the error code. */
async function checkAccess(lesson: { free: boolean }, token?: string) {
  const app = express()
    .get('/', async (request, response) => {
      await requireLessonAccess(dependencies, request, lesson);
      response.sendStatus(204);
    })
    .use(createErrorHandler(dependencies.logger));
  const request = supertest(app).get('/');
  const response = await (token ? request.auth(token, BEARER) : request);
  return response.ok ? 'granted' : response.body.error.code;
}

it.each([undefined, 'revoked'])('grants a free lesson with token %s', async (token) => {
  expect(await checkAccess({ free: true }, token)).toBe('granted');
});

it('refuses a paid lesson without a token', async () => {
  expect(await checkAccess(PAID_LESSON)).toBe('access_required');
});

it('refuses a paid lesson without a purchase', async () => {
  expect(await checkAccess(PAID_LESSON, await createInstallationToken(client))).toBe('access_required');
});

it('grants a paid lesson to a subscriber', async () => {
  expect(await checkAccess(PAID_LESSON, await createSubscriberToken(client))).toBe('granted');
});

it.each([
  ['1 ms before', 'granted', subMilliseconds(TRIAL_END, 1)],
  ['exactly at', 'access_required', TRIAL_END],
])('answers a trial %s 168 hours with %s', async (_name, expectedOutcome, now) => {
  const token = await createSubscriberToken(client, 'trial');

  clock.now = now;

  expect(await checkAccess(PAID_LESSON, token)).toBe(expectedOutcome);
});

it('refuses a trial that started 8 days ago', async () => {
  const token = await createSubscriberToken(client, 'trial', subHours(TEST_NOW, 8 * 24));

  expect(await checkAccess(PAID_LESSON, token)).toBe('access_required');
});
