import { expect, it } from 'vitest';
import { createRecordingLogger } from '../test/createRecordingLogger';
import { setUpTestApi } from '../test/setUpTestApi';

const { client, createClient } = await setUpTestApi();

it('answers GET /health when the database answers', async () => {
  const response = await client.get('/health');

  expect(response.status).toBe(200);
});

it('answers an unknown route with not_found', async () => {
  const response = await client.get('/unknown');

  expect(response).toMatchObject({ status: 404, body: { error: { code: 'not_found' } } });
});

it('answers malformed JSON with invalid_request', async () => {
  const response = await client.post('/feedback').type('json').send('{');

  expect(response).toMatchObject({ status: 400, body: { error: { code: 'invalid_request' } } });
});

it('answers an oversized body with payload_too_large', async () => {
  const response = await client.post('/feedback').send({ input: 'a'.repeat(100_000) });

  expect(response).toMatchObject({ status: 413, body: { error: { code: 'payload_too_large' } } });
});

it('logs a request without its query string', async () => {
  const { logger, getLog } = createRecordingLogger();

  await createClient({ logger }).get('/health?q=private');

  expect(JSON.parse(getLog()).req).toEqual({ method: 'GET', path: '/health' });
});
