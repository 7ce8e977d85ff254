import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { afterAll, beforeEach, expect, it, onTestFinished } from 'vitest';
import { requestSignInCode } from '@/api/auth';
import { buildCard } from '../../services/api/dev/buildSyncRecords';
import { createFakeMailer } from '../../services/api/dev/fakes/fakeMailer';
import { createApp } from '../../services/api/src/createApp';
import { createUniqueEmail } from '../../services/api/test/createTestTokens';
import { setUpTestApi } from '../../services/api/test/setUpTestApi';
import { openSyncClient, type SyncClient } from '../harness/openSyncClient';

const { clock, dependencies } = await setUpTestApi();
const mailer = createFakeMailer(() => undefined);
const server = createApp({ ...dependencies, mailer }).listen(0, '127.0.0.1');
await once(server, 'listening');
afterAll(() => void server.close());

let email: string;
beforeEach(() => {
  email = createUniqueEmail();
});

function advanceClock(minuteCount: number) {
  clock.now = new Date(clock.now.getTime() + minuteCount * 60_000);
}

async function openSignedInClient(headwords: readonly string[] = []) {
  const client = await openSyncClient(`http://127.0.0.1:${(server.address() as AddressInfo).port}`, clock);
  onTestFinished(client.closeClient);
  await addCards(client, headwords);
  await requestSignInCode(client.api, { email, language: 'vi' });
  await client.accountStore.signIn({ email, code: mailer.findLastCode(email)! });
  await client.completeSync();
  // The API sends one code a minute to an address.
  advanceClock(1);
  return client;
}

function addCards({ cardRepository }: SyncClient, headwords: readonly string[]) {
  return cardRepository.writeRecords(() =>
    headwords.map((headword) => ({ card: buildCard({ headword }), isDirty: true })),
  );
}

const buildHeadwords = (prefix: string, count: number) =>
  Array.from({ length: count }, (_, index) => `${prefix} ${index}`);
const indexRecords = ({ cardRepository }: SyncClient) =>
  Object.fromEntries(cardRepository.listRecords().map((record) => [record.card.id, record]));

async function syncInOrder(...clients: SyncClient[]) {
  for (const client of clients) await client.completeSync();
}

it('merges 40 account cards and 2 local ones into 42', async () => {
  await openSignedInClient(buildHeadwords('account', 40));

  const { cardStore } = await openSignedInClient(buildHeadwords('local', 2));

  expect(cardStore.listCards()).toHaveLength(42);
});

it('converges when two clients push overlapping words in several batches at once', async () => {
  const phone = await openSignedInClient();
  const tablet = await openSignedInClient();
  await addCards(phone, [...buildHeadwords('shared', 600), ...buildHeadwords('phone', 600)]);
  await addCards(tablet, [...buildHeadwords('shared', 600), ...buildHeadwords('tablet', 600)]);

  await Promise.all([phone.completeSync(), tablet.completeSync()]);
  await syncInOrder(phone, tablet, phone);

  expect(phone.cardStore.listCards()).toHaveLength(1800);
  expect(indexRecords(tablet)).toEqual(indexRecords(phone));
});

it('converges when two clients keep editing one card while they sync', async () => {
  const phone = await openSignedInClient(['habit']);
  const tablet = await openSignedInClient();
  const { id } = phone.cardStore.findWordCard('habit')!;
  async function editRepeatedly({ cardStore, completeSync }: SyncClient, intervalDays: number) {
    for (let reps = 1; reps <= 25; reps += 1) {
      await Promise.all([
        completeSync(),
        cardStore.editCard(id, (card) => ({ ...card, reps, intervalDays })),
      ]);
    }
  }

  await Promise.all([editRepeatedly(phone, 3), editRepeatedly(tablet, 8)]);
  await syncInOrder(phone, tablet, phone);

  expect(indexRecords(tablet)).toEqual(indexRecords(phone));
});

it('delivers a rating made offline an hour before the other client’s last sync', async () => {
  const phone = await openSignedInClient(['habit']);
  const tablet = await openSignedInClient();
  await phone.cardStore.editCard(phone.cardStore.findWordCard('habit')!.id, (card) => ({ ...card, reps: 1 }));
  advanceClock(60);
  await tablet.cardStore.saveWord({ headword: 'ticket' });
  await tablet.completeSync();
  advanceClock(60);

  await syncInOrder(phone, tablet);

  expect(tablet.cardStore.findWordCard('habit')?.reps).toBe(1);
});

it('gives a new phone the account’s profile', async () => {
  const phone = await openSignedInClient();
  await phone.profileStore.editProfile({ level: 'C1' });
  await phone.completeSync();
  advanceClock(60);

  const { profileStore } = await openSignedInClient();

  expect(profileStore.getState()?.level).toBe('C1');
});

it('revokes the token at sign-out', async () => {
  const { accountStore, api } = await openSignedInClient();
  const headers = { Authorization: `Bearer ${await api.session.getToken()}` };

  await accountStore.signOut();

  expect((await fetch(api.resolveUrl('/entitlement'), { headers })).status).toBe(401);
});

it('signs the other client out, with its cards, when the account is deleted', async () => {
  const phone = await openSignedInClient(['habit']);
  const tablet = await openSignedInClient();

  await phone.accountStore.deleteAccount();
  await tablet.accountStore.syncNow();

  expect(tablet.accountStore.getState()?.status).toBe('revoked');
  expect(tablet.cardStore.listCards()).toHaveLength(1);
});
