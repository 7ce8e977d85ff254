import { randomUUID } from 'node:crypto';
import { createFakeMailer } from '../dev/fakes/fakeMailer';
import { type setUpTestApi, TEST_NOW } from './setUpTestApi';

type TestApi = Awaited<ReturnType<typeof setUpTestApi>>;

/** Send a token with `.auth(token, BEARER)`. */
export const BEARER = { type: 'bearer' } as const;

export function createUniqueEmail() {
  return `${randomUUID()}@example.com`;
}

export async function createInstallationToken(client: TestApi['client']): Promise<string> {
  const response = await client.post('/installations').expect(200);
  return response.body.token;
}

/** Returns the token of a new installation with a fake purchase. */
export async function createSubscriberToken(
  client: TestApi['client'],
  status: 'trial' | 'active' = 'active',
  startedAt = TEST_NOW,
) {
  const token = await createInstallationToken(client);
  const purchase = { store: 'apple', purchaseToken: `fake:${status}:${startedAt.getTime()}` };
  await client.post('/purchases').auth(token, BEARER).send(purchase).expect(200);
  return token;
}

/** Signs in, and then advances the clock by a minute so that `email` can sign in again. */
export async function createAccountToken(
  { createClient, clock }: TestApi,
  email = createUniqueEmail(),
  installationToken?: string,
): Promise<string> {
  const mailer = createFakeMailer(() => undefined);
  const client = createClient({ mailer });
  await client.post('/auth/request').send({ email }).expect(204);
  const request = client.post('/auth/verify').send({ email, code: mailer.findLastCode(email) });
  if (installationToken) request.auth(installationToken, BEARER);
  const response = await request.expect(200);
  clock.now = new Date(clock.now.getTime() + 60_000);
  return response.body.token;
}
