import type { Span } from '@mynah/shared';
import { findMistakeSpans } from './findMistakeSpans';

const removeBrackets = (text: string) => text.replace(/[[\]]/g, '');
const bracketSpan = (text: string, { start, end }: Span) =>
  `${text.slice(0, start)}[${text.slice(start, end)}]${text.slice(end)}`;

it.each([
  ['a replaced word', "She [don't] like coffee.", "She [doesn't] like coffee."],
  ['the whole word when only its ending differs', 'My sister [make] coffee.', 'My sister [makes] coffee.'],
  ['a last word without the full stop', 'I have two [cat].', 'I have two [cats].'],
  ['a quoted word without its quotes', 'He said "[goed]".', 'He said "[went]".'],
  ['swapped words', 'I [go always] by bus.', 'I [always go] by bus.'],
  ['a missing word with the next one', 'I am [teacher].', 'I am [a teacher].'],
  ['an extra word with the next one', 'I [am agree] with you.', 'I [agree] with you.'],
  ['a missing last word with the previous one', 'Yes, I [like].', 'Yes, I [like it].'],
  ['an extra last word of a fragment with the previous one', 'we [returned back]', 'we [returned]'],
  ['a missing first word', '[Is] raining.', '[It is] raining.'],
  ['a doubled word', 'I saw the [the film].', 'I saw the [film].'],
  ['a wrong capital', 'Now [i] know.', 'Now [I] know.'],
  ['missing punctuation with its word', '[However] it rained.', '[However,] it rained.'],
  ['wrong final punctuation with its word', 'Where are [you.]', 'Where are [you?]'],
  ['a space before a comma', '[Well ,] yes.', '[Well,] yes.'],
  ['a word that is split in two', 'I [can not] swim.', 'I [cannot] swim.'],
  ['the mistake, and not a different apostrophe style', 'It’s [a] apple.', "It's [an] apple."],
  ['UTF-16 offsets after emoji', '😀😀 She [don’t] like it.', '😀😀 She [doesn’t] like it.'],
])('finds %s', (_title, expectedWrong, expectedCorrect) => {
  const wrong = removeBrackets(expectedWrong);
  const correct = removeBrackets(expectedCorrect);

  const { wrongSpan, correctSpan } = findMistakeSpans({ wrong, correct });

  expect(bracketSpan(wrong, wrongSpan)).toBe(expectedWrong);
  expect(bracketSpan(correct, correctSpan)).toBe(expectedCorrect);
});
