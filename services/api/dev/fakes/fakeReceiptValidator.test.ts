import { addHours } from 'date-fns/addHours';
import { expect, it } from 'vitest';
import {
  BEARER,
  createAccountToken,
  createSubscriberToken,
  createUniqueEmail,
} from '../../test/createTestTokens';
import { setUpTestApi, TEST_NOW } from '../../test/setUpTestApi';

const api = await setUpTestApi();
const { client, clock } = api;

const postPurchase = (token: string, purchaseToken: string) =>
  client.post('/purchases').auth(token, BEARER).send({ store: 'apple', purchaseToken });
const getStatus = async (token: string) => (await client.get('/entitlement').auth(token, BEARER)).body.status;

it.each([
  ['fake:none:0', 'none'],
  ['fake:active:0', 'expired'],
  [`fake:trial:${TEST_NOW.getTime()}`, 'trial'],
])('lets %s change a signed-in subscriber to %s', async (purchaseToken, expectedStatus) => {
  const token = await createAccountToken(api, createUniqueEmail(), await createSubscriberToken(client));

  await postPurchase(token, purchaseToken);

  expect(await getStatus(token)).toBe(expectedStatus);
});

it('keeps installations that use the same fake token apart', async () => {
  const [resetToken, ...otherTokens] = await Promise.all(
    Array.from({ length: 12 }, () => createSubscriberToken(client)),
  );

  await postPurchase(resetToken!, 'fake:none:0');

  expect(await Promise.all(otherTokens.map(getStatus))).toEqual(Array(11).fill('active'));
});

it('restores a trial when the dev clock moves back', async () => {
  const token = await createSubscriberToken(client, 'trial');
  clock.now = addHours(TEST_NOW, 8 * 24);
  await getStatus(token);

  clock.now = TEST_NOW;

  expect(await getStatus(token)).toBe('trial');
});

it('refuses any other token', async () => {
  const response = await postPurchase(await createSubscriberToken(client), 'fake:lifetime:0');

  expect(response.body.error.code).toBe('purchase_invalid');
});
