import { applyCorrections } from '@mynah/shared';
import { expect, it } from 'vitest';
import { buildStoryWord } from '../../../../test/buildStoryWord';
import type { StoryWord } from '../types';
import { selectClues } from './selectClues';

/** Returns the clues as a learner sees them. */
function renderClues(...words: StoryWord[]) {
  return selectClues(words).map(({ text, blanks }) =>
    applyCorrections(
      text,
      blanks.map((blank) => ({ ...blank, suggestion: '___' })),
    ),
  );
}

it.each([
  ['buy', ['bought'], 'She bought a hat.', 'She ___ a hat.'],
  ['pick up', [], 'He picked up the phone.', 'He ___ the phone.'],
  ["can't", [], 'I can’t swim.', 'I ___ swim.'],
  ['car', [], 'A careful driver locks the car.', 'A careful driver locks the ___.'],
  ['hello', [], 'She said "hello" to me.', "She said '___' to me."],
])('blanks "%s" in its example sentence', (headword, forms, example, expectedClue) => {
  expect(renderClues(buildStoryWord(headword, { example, forms }))).toEqual([expectedClue]);
});

it('punctuates an unpunctuated example that is a sentence', () => {
  const word = buildStoryWord('punctual', { example: 'she is always punctual and never late' });

  expect(renderClues(word)).toEqual(['She is always ___ and never late.']);
});

it.each([
  ['is absent', 'time', undefined],
  ['is a fragment', 'time', 'a long time'],
  ['lacks the word', 'time', 'The clock stopped.'],
  ['holds the word twice', 'time', 'Time after time, he forgot.'],
  ['holds the word in a compound', 'time', 'She works part-time.'],
  ['separates the phrase', 'pick up', 'Please pick it up.'],
])('quotes the definition when the example %s', (_description, headword, example) => {
  const [clue] = renderClues(buildStoryWord(headword, { example, def: 'A meaning.' }));

  expect(clue).toContain("'A meaning.'");
  expect(clue).toMatch(/'___[.,]?'/);
});

it("quotes a definition's first clause, without labels", () => {
  const word = buildStoryWord('ion', {
    def: '(physics) a charged particle (such as sodium); see also anion.',
  });

  expect(renderClues(word)[0]).toContain("'A charged particle.'");
});

it('hides a word inside its own definition', () => {
  const word = buildStoryWord('camphor', { def: 'A resin from the camphor tree.' });

  expect(renderClues(word)[0]).toContain("'A resin from the … tree.'");
});

it('avoids an example that reveals another of the words', () => {
  const passenger = buildStoryWord('passenger', { example: 'No passenger had tickets.', def: 'A traveler.' });
  const ticket = buildStoryWord('ticket', { example: 'I lost my bus ticket.', forms: ['tickets'] });

  expect(renderClues(passenger, ticket)).toEqual([
    expect.stringContaining("'A traveler.'"),
    'I lost my bus ___.',
  ]);
});

it('blanks two words in one line when every clue for one mentions the other', () => {
  const ticket = buildStoryWord('ticket', { example: 'I lost my bus ticket.' });
  const passenger = buildStoryWord('passenger', {
    example: 'Every passenger needs a ticket.',
    def: 'A ticket holder.',
  });

  expect(renderClues(ticket, passenger)).toEqual(['Every ___ needs a ___.']);
});

it("does not count a word inside another word's blank as revealed", () => {
  const phrase = buildStoryWord('take care of', { example: 'I take care of my aunt.' });
  const word = buildStoryWord('care', { example: 'Handle the glass with care.' });

  expect(renderClues(phrase, word)).toEqual(['I ___ my aunt.', 'Handle the glass with ___.']);
});
