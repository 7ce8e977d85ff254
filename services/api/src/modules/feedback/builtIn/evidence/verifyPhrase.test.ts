import { expect, it } from 'vitest';
import { checkAnswer } from '../../../../../test/checkAnswer';

it.each([
  ['a long rare word', 'I used to skip breakfast, but now I make porridge every day.'],
  ['an uncounted noun with an adjective', "I'm in charge of training new staff."],
  ['a family title as a name', 'Grandpa grows tomatoes.'],
  ['an unlisted name with a possessive', "Takahiro's sister is a nurse."],
  ['"much of a"', "I'm not much of a cook."],
  ['uncounted "room"', 'There is room for a piano.'],
  ['paired comparatives', 'The more I read, the easier it gets.'],
  ['"whether or not" as a condition', 'I walk to work whether it rains or not.'],
  ['an adverb between auxiliaries', 'I would never have guessed.'],
  ['a passive with an object', 'She was offered a job.'],
  ['a passive with an infinitive', 'He is said to be rich.'],
  ['a clause after "keep in mind"', 'Keep in mind that the shop is closed.'],
  ['an object after "take into account"', 'We took into account the price of the tickets.'],
  ['a clause after a recipient', 'It seems to me that you are tired.'],
  ['a clause after "cross my mind"', 'It never crossed my mind that he was ill.'],
  ['a gerund after "take turns"', 'We take turns walking the dog.'],
  ['a lone question word', "I don't know why."],
  ['an infinitive after a prepositional phrase', 'It is against the law to smoke here.'],
  ['an approximate amount', 'We waited for an hour or so.'],
  ['an approximate time', 'We left at around noon.'],
  ['a hyphenated clock time', 'I get up at seven-thirty.'],
  ['an optional hyphen', 'I bought a second-hand bike.'],
  ['"now" as a subject', 'Now is a good time to leave.'],
  ['"please" after a condition', 'If you have a question, please call me.'],
  ['a subjunctive after a past verb', 'She suggested that we take a taxi.'],
  ['a present fact after a life event', 'I was born in Lima, but I live in Madrid.'],
  ['a present opinion of an acquisition', 'I bought a new bike, and I love it.'],
  ['a past consequence of a preference', 'My son hates buses, so we walked.'],
  ['a present tense in a time clause', 'Call me before you go home today.'],
  ['"any" in a comparison', 'This film is better than any book.'],
  ['"a" before an ordinal', 'Everyone deserves a second chance.'],
  ['"the" before a relational noun', 'I take the kids to school on my way to work.'],
])('verifies %s', async (_description, input) => {
  expect((await checkAnswer(input))?.isCorrect).toBe(true);
});

it.each([
  ['a plural inside a hyphenated modifier', "It's a ten-minutes walk."],
  ['a past tense with "nowadays"', 'Nowadays phones became cheap.'],
  ['a counted noun with an adjective and no article', 'She has strong personality.'],
  ['an unknown first word before "of"', 'Membrs of the club pay less.'],
  ['"like" before an occupation', 'I work like a waiter.'],
  ['a gerund of purpose', 'We went to the mall for buying shoes.'],
])('does not verify %s', async (_description, input) => {
  expect((await checkAnswer(input))?.isCorrect).not.toBe(true);
});

it('requires a comma after an opening connective in writing', async () => {
  expect(await checkAnswer('For example I walk to work.', { mode: 'write' })).toBeNull();
});

it('requires no comma after an opening connective in speech', async () => {
  expect((await checkAnswer('For example I walk to work.', { mode: 'speak' }))?.isCorrect).toBe(true);
});
