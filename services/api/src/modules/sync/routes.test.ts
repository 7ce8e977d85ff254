import { type Card, MAX_SYNC_BATCH_SIZE, selectNewest, syncResponseSchema } from '@mynah/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildCard, buildCards, buildProfile } from '../../../dev/buildSyncRecords';
import {
  BEARER,
  createAccountToken,
  createInstallationToken,
  createUniqueEmail,
} from '../../../test/createTestTokens';
import { setUpTestApi } from '../../../test/setUpTestApi';

const EARLIER = '2027-01-13T09:00:00.000Z';
const LATER = '2027-01-13T09:30:00.000Z';

const api = await setUpTestApi();

const postSync = (token: string, body: object) => api.client.post('/sync').auth(token, BEARER).send(body);

/** Returns a signed-in client that tracks its cursor and the last version of each card that it pulled. */
async function createDevice(email = createUniqueEmail()) {
  const token = await createAccountToken(api, email);
  const pulledCards = new Map<string, Card>();
  let cursor = 0;
  async function syncOnce(cards: unknown[] = [], profile: unknown = null) {
    const response = await postSync(token, { cursor, cards, profile }).expect(200);
    const page = syncResponseSchema.parse(response.body);
    cursor = page.cursor;
    for (const card of page.cards) pulledCards.set(card.id, card);
    return page;
  }
  return { token, pulledCards, syncOnce };
}

let phone: Awaited<ReturnType<typeof createDevice>>;
let tablet: typeof phone;
beforeEach(async () => {
  const email = createUniqueEmail();
  phone = await createDevice(email);
  tablet = await createDevice(email);
});

it("syncs a card's sense", async () => {
  const card = buildCard({ def: 'A notice of a fine.' });

  await phone.syncOnce([card]);

  expect((await tablet.syncOnce()).cards).toEqual([card]);
});

describe('conflicts', () => {
  const olderCard = buildCard({ updatedAt: EARLIER });
  const newerCard = { ...olderCard, reps: 1, updatedAt: LATER };

  it('replaces a card with a newer version', async () => {
    await phone.syncOnce([olderCard]);

    await tablet.syncOnce([newerCard]);

    expect((await phone.syncOnce()).cards).toEqual([newerCard]);
  });

  it('returns the winner to a losing client whose cursor has passed it', async () => {
    await phone.syncOnce([newerCard]);
    await tablet.syncOnce();

    const page = await tablet.syncOnce([olderCard]);

    expect(page.cards).toEqual([newerCard]);
  });

  it('keeps a tombstone against an older live version', async () => {
    const tombstone = { ...newerCard, deleted: true };
    await phone.syncOnce([tombstone]);

    const page = await tablet.syncOnce([olderCard]);

    expect(page.cards).toEqual([tombstone]);
  });

  it.each([
    [1, 2],
    [2, 1],
  ])('breaks a tie as the app does (reps %i, then %i)', async (firstReps, secondReps) => {
    const firstCard = { ...olderCard, reps: firstReps };
    const secondCard = { ...olderCard, reps: secondReps };
    await phone.syncOnce([firstCard]);

    const page = await tablet.syncOnce([secondCard]);

    expect(page.cards).toEqual([selectNewest(firstCard, secondCard)]);
  });

  it('compares instants, whatever their UTC offset', async () => {
    await phone.syncOnce([newerCard]);

    const page = await tablet.syncOnce([{ ...olderCard, updatedAt: '2027-01-13T16:00:00+07:00' }]);

    expect(page.cards).toEqual([newerCard]);
  });

  it('keeps the newest of duplicates within a batch', async () => {
    const page = await phone.syncOnce([olderCard, newerCard, olderCard]);

    expect(page.cards).toEqual([newerCard]);
  });
});

describe('cursor', () => {
  it('delivers an edit made at 09:00 and uploaded at 11:00 to a device that synced at 10:00', async () => {
    await tablet.syncOnce([buildCard({ updatedAt: '2027-01-13T10:00:00.000Z' })]);
    const offlineEdit = buildCard({ updatedAt: '2027-01-13T09:00:00.000Z' });
    api.clock.now = new Date('2027-01-13T11:00:00Z');

    await phone.syncOnce([offlineEdit]);

    expect((await tablet.syncOnce()).cards).toEqual([offlineEdit]);
  });

  it('does not advance when a batch is sent again', async () => {
    const cards = buildCards(3);
    const { cursor } = await phone.syncOnce(cards);

    expect(await phone.syncOnce(cards)).toMatchObject({ cursor, cards: [], hasMore: false });
  });

  it('pages a pull that exceeds one batch', async () => {
    const [fullBatch, remainingCards] = [buildCards(MAX_SYNC_BATCH_SIZE), buildCards(2)];
    await phone.syncOnce(fullBatch);
    await phone.syncOnce(remainingCards);

    const pages = [await tablet.syncOnce(), await tablet.syncOnce()];

    expect(pages).toMatchObject([
      { cards: fullBatch, hasMore: true },
      { cards: remainingCards, hasMore: false },
    ]);
  });

  it('reports no further page after exactly one full batch', async () => {
    expect((await phone.syncOnce(buildCards(MAX_SYNC_BATCH_SIZE))).hasMore).toBe(false);
  });

  it('restarts the pull for a cursor beyond the account’s', async () => {
    const { cards, cursor } = await phone.syncOnce(buildCards(2));

    const response = await postSync(tablet.token, { cursor: 99, cards: [] });

    expect(response.body).toMatchObject({ cards, cursor });
  });

  it('merges 2 local cards with 40 account cards into 42', async () => {
    await phone.syncOnce(buildCards(40));

    expect((await tablet.syncOnce(buildCards(2))).cards).toHaveLength(42);
  });

  it('converges two clients that sync concurrently', async () => {
    const sharedCard = buildCard();
    async function pushEdits(device: typeof phone, lapses: number) {
      for (let reps = 0; reps < 20; reps++) {
        const updatedAt = new Date(Date.parse(LATER) + reps).toISOString();
        await device.syncOnce([...buildCards(10), { ...sharedCard, lapses, reps, updatedAt }]);
      }
    }

    await Promise.all([pushEdits(phone, 1), pushEdits(tablet, 2)]);
    await Promise.all([phone.syncOnce(), tablet.syncOnce()]);

    expect(phone.pulledCards.size).toBe(401);
    expect(phone.pulledCards.get(sharedCard.id)).toMatchObject({ reps: 19, lapses: 2 });
    expect(Object.fromEntries(tablet.pulledCards)).toEqual(Object.fromEntries(phone.pulledCards));
  });
});

describe('profile', () => {
  const olderProfile = buildProfile({ updatedAt: EARLIER });
  const newerProfile = buildProfile({ level: 'B2', updatedAt: LATER });

  it.each([
    ['none', newerProfile, null],
    ['an older one', newerProfile, olderProfile],
    ['a newer one', olderProfile, newerProfile],
  ])('returns the newest profile to a client that pushes %s', async (_name, storedProfile, pushedProfile) => {
    await phone.syncOnce([], storedProfile);

    expect((await tablet.syncOnce([], pushedProfile)).profile).toEqual(newerProfile);
  });

  it('reports an invalid profile and stores the cards sent with it', async () => {
    const cards = buildCards(1);
    await phone.syncOnce([], olderProfile);

    const page = await phone.syncOnce(cards, { ...newerProfile, level: 'Z9' });

    expect(page).toMatchObject({ cards, profile: olderProfile, isProfileRejected: true });
  });
});

describe('validation', () => {
  it.each([
    ['null', null],
    ['an ease under 1.3', buildCard({ ease: 1 })],
    ['a NUL character', buildCard({ headword: 'a\0b' })],
    ['a lone surrogate', buildCard({ headword: 'a\ud83d' })],
    ['a date that normalizes to the year 10000', buildCard({ due: '9999-12-31T23:00:00-10:00' })],
  ])('rejects %s by index and stores the rest', async (_name, invalidRecord) => {
    const cards = buildCards(2);

    const page = await phone.syncOnce([cards[0], invalidRecord, cards[1]]);

    expect(page).toMatchObject({ cards, rejectedIndexes: [1] });
  });

  it('returns learner text unchanged', async () => {
    const cards = [buildCard({ headword: `'); DROP TABLE cards; -- "\\u0000 😀 phở` })];

    expect((await phone.syncOnce(cards)).cards).toEqual(cards);
  });

  it('refuses an oversized batch', async () => {
    const response = await postSync(phone.token, { cursor: 0, cards: buildCards(MAX_SYNC_BATCH_SIZE + 1) });

    expect(response.body.error).toMatchObject({
      code: 'invalid_request',
      message: expect.stringMatching(/^cards/),
    });
  });
});

describe('account isolation', () => {
  it('returns nothing of another account', async () => {
    await phone.syncOnce(buildCards(1), buildProfile());
    const otherDevice = await createDevice();

    expect(await otherDevice.syncOnce()).toMatchObject({ cards: [], profile: null });
  });

  it('keeps cards with the same id apart', async () => {
    const card = buildCard();
    const otherCard = { ...card, deleted: true, updatedAt: LATER };
    const otherDevice = await createDevice();
    await phone.syncOnce([card]);

    const otherPage = await otherDevice.syncOnce([otherCard]);

    expect(otherPage.cards).toEqual([otherCard]);
    expect((await tablet.syncOnce()).cards).toEqual([card]);
  });

  it('refuses a token without an account', async () => {
    const response = await postSync(await createInstallationToken(api.client), { cursor: 0, cards: [] });

    expect(response.status).toBe(401);
  });
});
