import { buildWordCard } from '@test/builders';
import { createFakeKeyValueStore } from '@test/fakes/fakeKeyValueStore';
import { createAppStorage } from './appStorage';
import { openCardRepository } from './cardRepository';

async function openRepository(cardCount: number) {
  const keyValueStore = createFakeKeyValueStore();
  const repository = await openCardRepository(createAppStorage(keyValueStore));
  const cards = Array.from({ length: cardCount }, (_, index) => buildWordCard({ headword: `word ${index}` }));
  await repository.writeRecords(() => cards.map((card) => ({ card, isDirty: true })));
  return { keyValueStore, repository, cards };
}

it('reopens 20,000 cards within Android’s storage limits', async () => {
  const { keyValueStore } = await openRepository(20_000);

  const reopenedRepository = await openCardRepository(createAppStorage(keyValueStore));

  expect(reopenedRepository.listRecords()).toHaveLength(20_000);
});

it('writes one shard for an edit', async () => {
  const { keyValueStore, repository, cards } = await openRepository(200);
  const setItem = jest.spyOn(keyValueStore, 'setItem');

  await repository.writeRecords(() => [{ card: { ...cards[40]!, reps: 1 }, isDirty: true }]);

  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['mynah/cards/1']);
});

it('keeps the previous card when a write fails', async () => {
  const { keyValueStore, repository, cards } = await openRepository(1);
  keyValueStore.isWriteFailing = true;

  const write = repository.writeRecords(() => [{ card: { ...cards[0]!, reps: 1 }, isDirty: true }]);

  await expect(write).rejects.toThrow('Cannot write "cards/0"');
  expect(repository.findRecord(cards[0]!.id)?.card.reps).toBe(0);
});

it('keeps both of two concurrent writes to one shard', async () => {
  const { keyValueStore, repository } = await openRepository(0);
  const writeCard = (headword: string) =>
    repository.writeRecords(() => [{ card: buildWordCard({ headword }), isDirty: true }]);

  await Promise.all([writeCard('first'), writeCard('second')]);

  expect((await openCardRepository(createAppStorage(keyValueStore))).listRecords()).toHaveLength(2);
});

describe('listDirtyCards', () => {
  it('omits a card once it is stored as clean', async () => {
    const { repository, cards } = await openRepository(2);

    await repository.writeRecords(() => [{ card: cards[0]!, isDirty: false }]);

    expect(repository.listDirtyCards()).toEqual([cards[1]]);
  });

  it('is empty after clearRecords', async () => {
    const { repository } = await openRepository(2);

    await repository.clearRecords();

    expect(repository.listDirtyCards()).toEqual([]);
  });
});
