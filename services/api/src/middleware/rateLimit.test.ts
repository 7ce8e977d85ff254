import { randomUUID } from 'node:crypto';
import { addSeconds } from 'date-fns/addSeconds';
import express from 'express';
import supertest from 'supertest';
import { expect, it } from 'vitest';
import { setUpTestApi, TEST_NOW } from '../../test/setUpTestApi';
import { rateLimits } from '../db/schema/rateLimits';
import { createErrorHandler } from './errorHandler';
import { consumeRateLimit, createIpRateLimiter, type RateLimit, refundRateLimit } from './rateLimit';

const { dependencies, database, clock } = await setUpTestApi();

function buildRateLimit(overrides: Partial<RateLimit> = {}) {
  return { name: randomUUID(), subject: 'subject', limit: 1, windowSeconds: 60, ...overrides };
}

/** Returns 'allowed' or the error code. */
function tryConsume(rateLimit: RateLimit) {
  return consumeRateLimit(dependencies, rateLimit).then(
    () => 'allowed',
    (error) => error.code,
  );
}

it('allows exactly the limit among parallel uses', async () => {
  const rateLimit = buildRateLimit({ limit: 7 });

  const outcomes = await Promise.all(Array.from({ length: 30 }, () => tryConsume(rateLimit)));

  expect(outcomes.filter((outcome) => outcome === 'allowed')).toHaveLength(7);
});

it.each([
  [59, 'rate_limited'],
  [60, 'allowed'],
])('answers a second use %i s into a 60 s window with %s', async (elapsedSeconds, expectedOutcome) => {
  const rateLimit = buildRateLimit();
  await tryConsume(rateLimit);

  clock.now = addSeconds(TEST_NOW, elapsedSeconds);

  expect(await tryConsume(rateLimit)).toBe(expectedOutcome);
});

it('throws the given error code', async () => {
  const rateLimit = buildRateLimit({ errorCode: 'quota_exceeded' });
  await tryConsume(rateLimit);

  expect(await tryConsume(rateLimit)).toBe('quota_exceeded');
});

it('allows another use after a refund', async () => {
  const rateLimit = buildRateLimit();
  await tryConsume(rateLimit);

  await refundRateLimit(dependencies, rateLimit);

  expect(await tryConsume(rateLimit)).toBe('allowed');
});

it('deletes the expired windows of other subjects', async () => {
  await tryConsume(buildRateLimit({ subject: 'earlier' }));
  clock.now = addSeconds(TEST_NOW, 3600);

  await tryConsume(buildRateLimit({ subject: 'later' }));

  expect(await database.select().from(rateLimits)).toMatchObject([{ subject: 'later' }]);
});

it.each([
  ['192.0.2.1', '192.0.2.1', 429],
  ['192.0.2.1', '192.0.2.2', 204],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', 204],
  ['2001:db8:0:1::1', '2001:db8:0:1::2', 429],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', 204],
])('after a request from %s, answers %s with %i', async (firstIp, secondIp, expectedStatus) => {
  const app = express()
    .set('trust proxy', 1)
    .use(createIpRateLimiter(dependencies, buildRateLimit()))
    .get('/', (_request, response) => response.sendStatus(204))
    .use(createErrorHandler(dependencies.logger));
  await supertest(app).get('/').set('X-Forwarded-For', firstIp);

  const response = await supertest(app).get('/').set('X-Forwarded-For', secondIp);

  expect(response.status).toBe(expectedStatus);
});
