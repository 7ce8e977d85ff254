import { buildMistakeCard, buildWordCard, NOW } from '@test/builders';
import { openTestRuntime } from '@test/openTestRuntime';

const { wrong, correct, explanation, tip, example } = buildMistakeCard();
const MISTAKE = { wrong, correct, explanation, tip, example };

it('makes a saved word due now', async () => {
  const { cardStore } = await openTestRuntime();

  await cardStore.saveWord({ headword: 'habit' });

  expect(cardStore.findWordCard('habit')?.due).toBe(NOW.toISOString());
});

it('makes one card when a word is saved twice at once', async () => {
  const { cardStore } = await openTestRuntime();

  await Promise.all([cardStore.saveWord({ headword: 'habit' }), cardStore.saveWord({ headword: 'Habit' })]);

  expect(cardStore.listCards()).toHaveLength(1);
});

it('restores a card’s history when its word is unsaved and saved again', async () => {
  const card = buildWordCard({ intervalDays: 8, reps: 3 });
  const { cardStore } = await openTestRuntime({ cards: [card] });

  await cardStore.deleteCard(card.id);
  await cardStore.saveWord({ headword: card.headword });

  expect(cardStore.listCards()).toMatchObject([{ id: card.id, intervalDays: 8, reps: 3 }]);
});

it('takes the new meaning when an unsaved word is saved as another part of speech', async () => {
  const card = buildWordCard({ headword: 'key', pos: 'adjective', reps: 3, deleted: true });
  const { cardStore } = await openTestRuntime({ cards: [card] });

  await cardStore.saveWord({ headword: 'key', pos: 'noun' });

  expect(cardStore.listCards()).toMatchObject([{ id: card.id, pos: 'noun', reps: 3 }]);
});

it('makes one card when a mistake is saved twice', async () => {
  const { cardStore } = await openTestRuntime();

  await cardStore.saveMistake(MISTAKE);
  await cardStore.saveMistake(MISTAKE);

  expect(cardStore.listCards()).toHaveLength(1);
});

it('returns a fixed mistake to review when it is saved again', async () => {
  const { cardStore } = await openTestRuntime({ cards: [buildMistakeCard({ state: 'fixed' })] });

  await cardStore.saveMistake(MISTAKE);

  expect(cardStore.listCards()).toMatchObject([{ state: 'learning' }]);
});

it('advances updatedAt when the clock was set back', async () => {
  const card = buildWordCard({ updatedAt: '2030-01-01T00:00:00.000Z' });
  const { cardStore } = await openTestRuntime({ cards: [card] });

  await cardStore.editCard(card.id, (currentCard) => ({ ...currentCard, reps: 1 }));

  expect(cardStore.listCards()[0]?.updatedAt).toBe('2030-01-01T00:00:00.001Z');
});

it('finds stored and newly saved headwords by their first word', async () => {
  const cards = [buildWordCard({ headword: 'take' }), buildWordCard({ headword: 'ticket' })];
  const { cardStore } = await openTestRuntime({ cards });

  await cardStore.saveWord({ headword: 'Take care of' });

  expect(cardStore.findHeadwords(['take', 'care'])).toEqual(['take', 'Take care of']);
});

it('does not find the headword of a deleted card', async () => {
  const card = buildWordCard({ headword: 'take' });
  const { cardStore } = await openTestRuntime({ cards: [card] });

  await cardStore.deleteCard(card.id);

  expect(cardStore.findHeadwords(['take'])).toEqual([]);
});

it('takes another sense of the same part of speech', async () => {
  const card = buildWordCard({ headword: 'key', pos: 'noun', reps: 3 });
  const { cardStore } = await openTestRuntime({ cards: [card] });

  await cardStore.saveWord({ headword: 'key', pos: 'noun', def: 'A part of a piano.' });

  expect(cardStore.listCards()).toMatchObject([{ id: card.id, def: 'A part of a piano.', reps: 3 }]);
});
