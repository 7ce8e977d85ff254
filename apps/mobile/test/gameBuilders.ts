import type { DictEntry, Story } from '@mynah/shared';
import { createGameWords } from '@/domain/games/GameWord';
import type { RoundInput } from '@/domain/games/Round';
import { buildWordCard } from './builders';

export const FUTURE_DUE = '2027-06-01T00:00:00.000Z';

export function createSeededRandom(seed = 1) {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

/** Only the first card is due, so a round starts with it. */
export function buildGameCards(headwords = ['ticket', 'habit', 'quiet', 'tired']) {
  return headwords.map((headword, index) =>
    buildWordCard({ headword, ...(index > 0 && { due: FUTURE_DUE }) }),
  );
}

export function buildRoundInput(
  entries: readonly DictEntry[],
  overrides: Partial<RoundInput> = {},
): RoundInput {
  const cards = entries.map(({ headword }) => buildWordCard({ headword }));
  return {
    words: createGameWords(cards, entries),
    starterEntries: [],
    random: createSeededRandom(),
    ...overrides,
  };
}

const STORY_TEXT =
  'Lina has a ticket.\n\nOld habits keep her quiet.\n\nShe is tired.\n\nThen the tram comes.';

export const STORY: Story = {
  title: 'The Late Tram',
  text: STORY_TEXT,
  blanks: Object.entries({ ticket: 'ticket', habit: 'habits', quiet: 'quiet', tired: 'tired' }).map(
    ([headword, form]) => ({
      headword,
      start: STORY_TEXT.indexOf(form),
      end: STORY_TEXT.indexOf(form) + form.length,
    }),
  ),
  audioUrl: '/speech/story.m4a',
};
