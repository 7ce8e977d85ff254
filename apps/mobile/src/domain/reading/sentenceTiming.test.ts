import { buildSentences } from '@test/builders';
import { findSentenceIndex, getRepeatEndMs } from './sentenceTiming';

const SENTENCES = buildSentences(['One.', 'Two.', 'Three.']);

it.each([
  ['at the start', 0, 0],
  ['in the silence after the first sentence', 2800, 0],
  ['at the second sentence’s start', 3000, 1],
  ['1 ms short of it, as Android reports after a seek', 2999, 1],
  ['after the end', 20_000, 2],
])('finds the sentence %s', (_description, positionMs, expectedIndex) => {
  expect(findSentenceIndex(SENTENCES, positionMs)).toBe(expectedIndex);
});

it('restarts a repeated sentence halfway through the silence after it', () => {
  expect(getRepeatEndMs(SENTENCES, 0)).toBe(2750);
});
