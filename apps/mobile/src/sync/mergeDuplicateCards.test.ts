import type { Card } from '@mynah/shared';
import { openSignedInRuntime } from '@test/accountHelpers';
import { buildMistakeCard, buildWordCard } from '@test/builders';
import { createFakeAccountApi } from '@test/fakes/fakeAccountApi';

const getTimestamp = (time: string) => `2027-01-13T${time}:00.000Z`;
const buildTimestamps = (time: string) => ({ createdAt: getTimestamp(time), updatedAt: getTimestamp(time) });

/** Returns the cards of the first of two phones after both have synced. */
async function syncTwoPhones(firstCard: Card, secondCard: Card) {
  const server = createFakeAccountApi();
  const firstPhone = await openSignedInRuntime(server, { cards: [firstCard] });
  await openSignedInRuntime(server, { cards: [secondCard] });
  await firstPhone.accountStore.syncNow();
  return firstPhone.cardStore.listCards();
}

it('keeps the earliest card of a word, with the more advanced schedule', async () => {
  const schedule = {
    state: 'review',
    intervalDays: 8,
    reps: 3,
    ease: 2.65,
    due: '2027-01-21T00:00:00.000Z',
  } as const;
  const earlierCard = buildWordCard(buildTimestamps('07:00'));

  const cards = await syncTwoPhones(earlierCard, buildWordCard({ ...buildTimestamps('08:00'), ...schedule }));

  expect(cards).toMatchObject([{ id: earlierCard.id, createdAt: earlierCard.createdAt, ...schedule }]);
});

it.each(['07:00', '09:00'])(
  'keeps the sense of a card saved at %s over a duplicate without one',
  async (time) => {
    const sense = { pos: 'noun', def: 'The clothing of a monk.' } as const;
    const cardWithSense = buildWordCard({ ...buildTimestamps(time), ...sense });

    expect(await syncTwoPhones(buildWordCard(buildTimestamps('08:00')), cardWithSense)).toMatchObject([
      sense,
    ]);
  },
);

it('does not reset a schedule when the word is saved again on a new phone', async () => {
  const practisedCard = buildWordCard({ ...buildTimestamps('07:00'), intervalDays: 50 });

  expect(await syncTwoPhones(practisedCard, buildWordCard())).toMatchObject([{ intervalDays: 50 }]);
});

it('merges headwords that differ in case and apostrophe', async () => {
  const cards = await syncTwoPhones(
    buildWordCard({ headword: 'O’clock' }),
    buildWordCard({ headword: "o'clock" }),
  );

  expect(cards).toHaveLength(1);
});

it('starts a fixed mistake again when it is saved on another phone', async () => {
  const fixedCard = buildMistakeCard({ ...buildTimestamps('07:00'), state: 'fixed' });

  expect(await syncTwoPhones(fixedCard, buildMistakeCard())).toMatchObject([
    { id: fixedCard.id, state: 'learning' },
  ]);
});

it('keeps two mistakes with different corrections', async () => {
  const cards = await syncTwoPhones(
    buildMistakeCard(),
    buildMistakeCard({ correct: "They don't like coffee." }),
  );

  expect(cards).toHaveLength(2);
});

it.each([
  ['07:30', 1],
  ['08:30', 0],
])(
  'after a save elsewhere at 08:00, an unsave at %s that syncs last leaves %i card(s)',
  async (time, expectedCount) => {
    const server = createFakeAccountApi();
    const card = buildWordCard(buildTimestamps('07:00'));
    const phone = await openSignedInRuntime(server, { cards: [card] });
    phone.services.clock.now = new Date(getTimestamp(time));
    await phone.cardStore.deleteCard(card.id);

    await openSignedInRuntime(server, { cards: [buildWordCard(buildTimestamps('08:00'))] });
    await phone.accountStore.syncNow();

    expect(phone.cardStore.listCards()).toHaveLength(expectedCount);
  },
);
