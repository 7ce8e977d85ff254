import type { Card } from '@mynah/shared';
import { StorageWriteError } from '@/storage/errors';
import { buildMistakeCard, buildWordCard } from '@test/builders';
import { openTestRuntime } from '@test/openTestRuntime';
import { createReviewSession } from './reviewSession';

const HABIT = buildWordCard({ headword: 'habit', state: 'review', intervalDays: 3, reps: 2 });
const TICKET = buildWordCard({ headword: 'ticket' });
const MISTAKE = buildMistakeCard();
const FUTURE_TIMESTAMP = '2027-02-01T00:00:00.000Z';

async function openSession(cards: readonly Card[]) {
  const { cardStore, services } = await openTestRuntime({ cards });
  return { cardStore, services, session: createReviewSession(cardStore, services.clock) };
}

it('queues only due cards, the longest overdue first', async () => {
  const overdueCard = buildWordCard({ headword: 'quiet', due: '2027-01-01T00:00:00.000Z' });

  const { session } = await openSession([
    HABIT,
    overdueCard,
    { ...TICKET, due: FUTURE_TIMESTAMP },
    { ...MISTAKE, state: 'fixed' },
    buildWordCard({ headword: 'tired', deleted: true }),
  ]);

  expect(session.getState().queue).toEqual([overdueCard, HABIT]);
});

it('ignores a second rating while the first is being stored', async () => {
  const { session, cardStore } = await openSession([HABIT, TICKET]);

  await Promise.all([session.rateWord('good'), session.rateWord('good')]);

  expect(cardStore.listCards().map(({ intervalDays }) => intervalDays)).toEqual([8, 0]);
});

it('ignores a second rating of a card that has not left yet', async () => {
  const { session, cardStore } = await openSession([HABIT, TICKET]);

  await session.rateWord('good');
  await session.rateWord('good');

  expect(cardStore.listCards().map(({ intervalDays }) => intervalDays)).toEqual([8, 0]);
});

it('accepts the rating again after a failed write', async () => {
  const { session, cardStore, services } = await openSession([HABIT]);
  services.keyValueStore.isWriteFailing = true;
  await expect(session.rateWord('good')).rejects.toThrow(StorageWriteError);
  services.keyValueStore.isWriteFailing = false;

  await session.rateWord('good');

  expect(cardStore.findCard(HABIT.id)?.intervalDays).toBe(8);
});

it('rates the latest version of a card that changed after it was queued', async () => {
  const { session, cardStore } = await openSession([HABIT]);
  await cardStore.editCard(HABIT.id, (card) => ({ ...card, intervalDays: 8 }));

  await session.rateWord('good');

  expect(cardStore.findCard(HABIT.id)?.intervalDays).toBe(20);
});

it('advances once when called twice for one card', async () => {
  const { session } = await openSession([HABIT, TICKET]);

  session.advancePastCard(HABIT.id);
  session.advancePastCard(HABIT.id);

  expect(session.getState().queueIndex).toBe(1);
});

it.each([{ deleted: true }, { due: FUTURE_TIMESTAMP }])(
  'skips a queued card that changed to %j',
  async (changes) => {
    const { session, cardStore } = await openSession([HABIT, TICKET, MISTAKE]);
    await cardStore.editCard(TICKET.id, (card) => ({ ...card, ...changes }));

    session.advancePastCard(HABIT.id);

    expect(session.getState().queueIndex).toBe(2);
  },
);

describe('undoRating', () => {
  async function rateFirstCard() {
    const context = await openSession([HABIT, MISTAKE]);
    await context.session.rateWord('again');
    context.session.advancePastCard(HABIT.id);
    return context;
  }

  it('restores the schedule', async () => {
    const { session, cardStore } = await rateFirstCard();

    await session.undoRating();

    expect(cardStore.findCard(HABIT.id)).toEqual({ ...HABIT, updatedAt: expect.any(String) });
  });

  it('stores a newer version than the rating, so that it wins a sync', async () => {
    const { session, cardStore } = await rateFirstCard();
    const ratedAtMs = Date.parse(cardStore.findCard(HABIT.id)!.updatedAt);

    await session.undoRating();

    expect(Date.parse(cardStore.findCard(HABIT.id)!.updatedAt)).toBeGreaterThan(ratedAtMs);
  });

  it('does not undo a retype, whose answer has been shown', async () => {
    const { session, cardStore } = await rateFirstCard();
    await session.answerMistake('wrong');
    session.advancePastCard(MISTAKE.id);

    await session.undoRating();

    expect(cardStore.listCards().map(({ lapses }) => lapses)).toEqual([1, 1]);
  });
});
