import { beforeEach, expect, it } from 'vitest';
import { BEARER, createInstallationToken } from '../../../test/createTestTokens';
import { setUpTestApi, TEST_NOW } from '../../../test/setUpTestApi';
import { reports } from '../../db/schema/reports';

const { client, database } = await setUpTestApi();

const REPORT = { kind: 'correction', input: 'I\'m at the café 😀; it\'s 100% "fine".', output: 'at → in' };

beforeEach(async () => {
  await database.delete(reports);
});

it('stores a report verbatim, without a link to its sender', async () => {
  const token = await createInstallationToken(client);

  await client.post('/reports').auth(token, BEARER).send(REPORT);

  expect(await database.select().from(reports)).toEqual([
    { ...REPORT, id: expect.any(Number), createdAt: TEST_NOW },
  ]);
});

it('accepts a report without a token', async () => {
  const response = await client.post('/reports').send(REPORT);

  expect(response.status).toBe(204);
});

it.each([
  ['an unknown kind', { kind: 'other' }],
  ['an empty output', { output: '' }],
  ['a NUL character', { input: 'a\0b' }],
])('rejects a report with %s', async (_description, overrides) => {
  const response = await client.post('/reports').send({ ...REPORT, ...overrides });

  expect(response.status).toBe(400);
});

it("refuses an installation's 21st report in a day", async () => {
  const token = await createInstallationToken(client);
  const postReport = () => client.post('/reports').auth(token, BEARER).send(REPORT);
  for (let index = 0; index < 20; index += 1) await postReport();

  const response = await postReport();

  expect(response.body.error.code).toBe('rate_limited');
  expect(await database.$count(reports)).toBe(20);
});
