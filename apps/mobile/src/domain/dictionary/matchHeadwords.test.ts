import { matchHeadwords } from './matchHeadwords';

const CANDIDATES = [
  { key: 'sawdust', forms: [] },
  { key: 'sawyer', forms: [] },
  { key: 'see', forms: ['saw', 'seen'] },
  { key: 'saw', forms: ['saws'] },
  { key: 'jigsaw', forms: [] },
];

it('lists the word, then what it is a form of, then longer words, shortest first', () => {
  expect(matchHeadwords(CANDIDATES, 'saw')).toEqual(['saw', 'see', 'sawyer', 'sawdust']);
});

it.each(['  SEEN ', '“seen”.', 'ｓｅｅｎ'])('reads %j as the clean word', (query) => {
  expect(matchHeadwords(CANDIDATES, query)).toEqual(['see']);
});

it('matches nothing for punctuation alone', () => {
  expect(matchHeadwords(CANDIDATES, '?')).toEqual([]);
});
