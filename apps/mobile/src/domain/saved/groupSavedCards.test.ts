import { buildMistakeCard, buildWordCard, NOW } from '@test/builders';
import { groupSavedCards } from './groupSavedCards';

it('separates due, later and fixed cards', () => {
  const dueCard = buildMistakeCard();
  const laterCard = buildMistakeCard({ due: '2027-01-14T09:00:00.000Z' });
  const fixedCard = buildMistakeCard({ state: 'fixed' });

  const sections = groupSavedCards([fixedCard, laterCard, dueCard], NOW);

  expect(sections).toMatchObject([
    { name: 'due', cards: [dueCard] },
    { name: 'later', cards: [laterCard] },
    { name: 'fixed', cards: [fixedCard] },
  ]);
});

it('lists the newest due card first', () => {
  const oldCard = buildWordCard({ createdAt: '2026-05-01T00:00:00.000Z' });
  const newCard = buildWordCard();

  expect(groupSavedCards([oldCard, newCard], NOW)).toMatchObject([{ cards: [newCard, oldCard] }]);
});

it('lists later cards by due date', () => {
  const marchCard = buildWordCard({ due: '2027-03-01T00:00:00.000Z' });
  const februaryCard = buildWordCard({ due: '2027-02-01T00:00:00.000Z' });

  expect(groupSavedCards([marchCard, februaryCard], NOW)).toMatchObject([
    { cards: [februaryCard, marchCard] },
  ]);
});
