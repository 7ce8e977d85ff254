import { buildEntry } from '@test/builders';
import { mayShareMeaning } from './synonyms';

const BIG = buildEntry('big', { def: 'Great in size.', translations: { vi: 'to, lớn' } });

it.each([
  ['share a translation', buildEntry('large', { translations: { vi: 'lớn, rộng' } })],
  ['define one with the other', buildEntry('huge', { def: 'Extremely big.' })],
  ['have similar definitions', buildEntry('vast', { def: 'Of very great size.' })],
  ['contain one in the other', buildEntry('big time')],
])('treats entries as synonyms when they %s', (_, entry) => {
  expect(mayShareMeaning(BIG, entry)).toBe(true);
});

it('ignores the common words of two definitions', () => {
  const borrow = buildEntry('borrow', { def: 'To take something from someone.' });
  const invite = buildEntry('invite', { def: 'To ask someone to do something.' });

  expect(mayShareMeaning(borrow, invite)).toBe(false);
});
