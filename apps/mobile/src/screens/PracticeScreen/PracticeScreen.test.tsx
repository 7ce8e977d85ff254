import type { Card } from '@mynah/shared';
import { screen } from '@testing-library/react-native';
import { buildMistakeCard, buildWordCard } from '@test/builders';
import { buildGameCards } from '@test/gameBuilders';
import { pressControl, renderApp } from '@test/renderApp';

const renderPractice = (cards: Card[]) => renderApp({ cards, route: ['Tabs', { screen: 'Practice' }] });

it('counts the due words and mistakes', async () => {
  await renderPractice([...buildGameCards(), buildMistakeCard()]);

  expect(screen.getByText('2 cards today')).toBeOnTheScreen();
  expect(screen.getByText('1 word · 1 mistake')).toBeOnTheScreen();
});

it('says when the next card is due, with nothing due now', async () => {
  await renderPractice([buildWordCard({ due: '2027-01-13T23:00:00.000Z' })]);

  expect(screen.getByText('Next card · Due tomorrow')).toBeOnTheScreen();
});

it('says that there is nothing to review yet, with no cards', async () => {
  await renderPractice([]);

  expect(screen.getByText('Nothing to review yet')).toBeOnTheScreen();
});

it.each([
  ['Start review', 'Review'],
  ['Saved', 'Saved'],
])('“%s” opens %s', async (label, title) => {
  await renderPractice([buildWordCard()]);

  await pressControl(label);

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});
