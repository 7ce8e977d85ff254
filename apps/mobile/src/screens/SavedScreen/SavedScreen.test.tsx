import type { Card } from '@mynah/shared';
import { screen } from '@testing-library/react-native';
import { buildMistakeCard, buildWordCard } from '@test/builders';
import { pressControl, pressText, renderApp, typeText } from '@test/renderApp';

const SEARCH_LABEL = 'Search saved words and mistakes';

const openSaved = (cards: Card[]) => renderApp({ cards, route: ['Saved'] });

it('lists each word with its meaning and next due date', async () => {
  await openSaved([buildWordCard({ due: '2027-01-20T23:00:00.000Z' })]);

  expect(await screen.findByText('thói quen · Something you do often.')).toBeOnTheScreen();
  expect(screen.getByText('Due January 21')).toBeOnTheScreen();
});

it('opens a word with the sentence that it was saved from', async () => {
  const source = { title: 'A slow morning', sentence: 'It is a quiet habit.', start: 14, end: 19 };
  await openSaved([buildWordCard({ source })]);

  await pressText('habit');

  expect(await screen.findByText('It is a quiet habit.')).toBeOnTheScreen();
});

it('finds a saved word by an inflected form', async () => {
  await openSaved([buildWordCard(), buildWordCard({ headword: 'buy' })]);

  await typeText(SEARCH_LABEL, 'Bought ');

  expect(await screen.findByText('buy')).toBeOnTheScreen();
  expect(screen.queryByText('habit')).toBeNull();
});

it('finds a mistake by its correction, typed with a curly apostrophe', async () => {
  await openSaved([buildMistakeCard(), buildMistakeCard({ wrong: 'He go.', correct: 'He goes.' })]);

  await typeText(SEARCH_LABEL, 'doesn’t');

  expect(await screen.findByText("She don't like coffee.")).toBeOnTheScreen();
  expect(screen.queryByText('He go.')).toBeNull();
});

it('explains a mistake on tap', async () => {
  const card = buildMistakeCard();
  await openSaved([buildWordCard(), card]);
  await pressControl(/Mistakes/, 'tab');

  await pressText(card.wrong);

  for (const text of [card.correct, card.explanation, card.tip, 'He doesn’t eat meat.']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

it('shows a fixed mistake as its corrected sentence, with nothing to review', async () => {
  await openSaved([buildMistakeCard({ state: 'fixed' })]);

  expect(await screen.findByRole('heading', { name: 'Fixed' })).toBeOnTheScreen();
  expect(screen.getByText("She doesn't like coffee.")).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Review/ })).toBeNull();
});

it('deletes a card, with undo', async () => {
  await openSaved([buildWordCard()]);

  await pressControl('Delete “habit”');
  expect(screen.queryByText('habit')).toBeNull();
  await pressControl('Undo');

  expect(await screen.findByText('habit')).toBeOnTheScreen();
});

it('keeps a card whose deletion cannot be stored, and says so', async () => {
  const { keyValueStore } = await openSaved([buildWordCard()]);
  keyValueStore.isWriteFailing = true;

  await pressControl('Delete “habit”');

  expect(await screen.findByText(/That wasn’t saved/)).toBeOnTheScreen();
  expect(screen.getByText('habit')).toBeOnTheScreen();
});

it('leads to the dictionary when no word is saved', async () => {
  await openSaved([]);

  await pressControl('Look up a word');

  expect(await screen.findByLabelText('Search the dictionary')).toBeOnTheScreen();
});
