import { buildEntry } from '@test/builders';
import { selectSense } from './selectSense';

const ENTRY = buildEntry('key', { pos: 'adjective', def: 'Most important.' });
ENTRY.senses.push(
  ...buildEntry('key', { def: 'It opens a lock.' }).senses,
  ...buildEntry('key', { def: 'A part of a piano.' }).senses,
);

it('selects the sense with def', () => {
  expect(selectSense(ENTRY, { pos: 'noun', def: 'A part of a piano.' }).def).toBe('A part of a piano.');
});

it.each([null, 'A reworded definition.'])('falls back to the first sense of pos when def is %p', (def) => {
  expect(selectSense(ENTRY, { pos: 'noun', def }).def).toBe('It opens a lock.');
});

it('falls back to the first sense when the entry lacks pos', () => {
  expect(selectSense(ENTRY, { pos: 'verb', def: null }).def).toBe('Most important.');
});
