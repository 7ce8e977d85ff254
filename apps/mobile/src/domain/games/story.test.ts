import { storyRequestSchema } from '@mynah/shared';
import { buildEntry, NOW } from '@test/builders';
import { buildRoundInput, STORY } from '@test/gameBuilders';
import type { GameRound } from './GameRound';
import { buildStoryRound, listRecentTitles, selectStoryWords, splitParagraphs } from './story';

const BEFORE_DUE = new Date('2027-01-01T00:00:00Z');

function buildWords(count: number, sharedDefinition?: string) {
  const entries = Array.from({ length: count }, (_, index) =>
    buildEntry(`word${index}`, { def: sharedDefinition ?? `Meaning${index}.` }),
  );
  return buildRoundInput(entries).words;
}

it('takes up to eight due words', () => {
  expect(selectStoryWords(buildWords(12), NOW)).toHaveLength(8);
});

it('takes five words when none is due', () => {
  expect(selectStoryWords(buildWords(12), BEFORE_DUE)).toHaveLength(5);
});

it('takes synonyms only to reach four words', () => {
  expect(selectStoryWords(buildWords(6, 'Very big.'), NOW)).toHaveLength(4);
});

it('selects nothing from fewer than four words', () => {
  expect(selectStoryWords(buildWords(3), NOW)).toBeNull();
});

it('keeps the recent titles within the limits of the request', () => {
  const round: GameRound = {
    id: '',
    game: 'story',
    cardIds: [],
    story: '',
    storyTitle: 'x'.repeat(200),
    completedAt: '',
  };

  const titles = listRecentTitles(Array(30).fill(round));

  expect(storyRequestSchema.shape.recentTitles.parse(titles)).toHaveLength(20);
});

it('numbers the blanks of a paragraph through the whole story', () => {
  expect(splitParagraphs(STORY)[1]).toEqual({
    blanks: [
      { index: 1, before: 'Old ', answer: 'habits' },
      { index: 2, before: ' keep her ', answer: 'quiet' },
    ],
    after: '.',
  });
});

it('defines a word by the sense whose example the story quotes', () => {
  const entry = buildEntry('order', { def: 'A request for food.' });
  entry.senses.push({
    ...entry.senses[0],
    pos: 'verb',
    def: 'To ask for food.',
    example: "Let's order tea.",
  });
  const story = { ...STORY, text: '“Let’s order tea.”', blanks: [{ headword: 'order', start: 7, end: 12 }] };

  const round = buildStoryRound(story, buildRoundInput([entry]).words, Math.random);

  expect(round.words).toMatchObject([{ definition: 'To ask for food.' }]);
});
