import { findSpan } from '@test/feedbackBuilders';
import { type AnswerSegment, splitAnswer } from './splitAnswer';

/** Writes each group as one string, with its errors in brackets. */
function formatGroups(groups: AnswerSegment[][]) {
  return groups.map((segments) =>
    segments.map(({ text, errorIndex }) => (errorIndex === null ? text : `[${text}]`)).join(''),
  );
}

it('reads spans as end-exclusive UTF-16 offsets', () => {
  const groups = splitAnswer('😀😀 She don’t like coffee.', [{ start: 9, end: 14 }]);

  expect(formatGroups(groups)).toEqual(['😀😀', 'She', '[don’t]', 'like', 'coffee.']);
});

it.each([
  ['keeps punctuation on the line of its error', 'Two "brother".', ['brother'], ['Two', '"[brother]".']],
  ['keeps an error of several words whole', 'I am agree now', ['am agree'], ['I', '[am agree]', 'now']],
  ['separates adjacent errors', 'Him have', ['Him', 'have'], ['[Him]', '[have]']],
  ['ignores repeated and outer whitespace', '  He\n\nhave  it ', ['have'], ['He', '[have]', 'it']],
])('%s', (_title, input, wrongTexts, expectedGroups) => {
  const errors = wrongTexts.map((text) => findSpan(input, text));

  expect(formatGroups(splitAnswer(input, errors))).toEqual(expectedGroups);
});

it('marks only the flagged occurrence of a repeated word', () => {
  const groups = splitAnswer('I go, he go', [{ start: 9, end: 11 }]);

  expect(formatGroups(groups)).toEqual(['I', 'go,', 'he', '[go]']);
});
