import { buildMistakeCard, buildWordCard, NOW } from '@test/builders';
import { buildGameCards, createSeededRandom, FUTURE_DUE } from '@test/gameBuilders';
import { countMissingWords, selectGameCards } from './selectGameCards';

it('counts only live word cards toward the four', () => {
  const cards = [
    ...buildGameCards(['ticket', 'quiet', 'tired']),
    buildWordCard({ deleted: true }),
    buildMistakeCard(),
  ];

  expect(countMissingWords(cards)).toBe(1);
});

it('orders due cards first, and recently played ones last within their group', () => {
  const recentCards = [buildWordCard(), buildWordCard({ due: FUTURE_DUE })] as const;
  const expectedCards = [buildWordCard(), recentCards[0], buildWordCard({ due: FUTURE_DUE }), recentCards[1]];
  const recentCardIds = recentCards.map(({ id }) => id);

  const cards = selectGameCards([...expectedCards].reverse(), {
    now: NOW,
    recentCardIds,
    random: createSeededRandom(),
  });

  expect(cards).toEqual(expectedCards);
});
