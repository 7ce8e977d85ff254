import { buildEntry, buildWordCard } from '@test/builders';
import { createGameWords } from './GameWord';

const SOURCE = { sentence: 'Old habits die hard.', title: 'A lesson', start: 4, end: 10 };

it('omits a card without an entry', () => {
  expect(createGameWords([buildWordCard({ headword: 'zzyzx' })], [buildEntry('habit')])).toEqual([]);
});

it('makes one word of two cards with the same headword', () => {
  const cards = [buildWordCard(), buildWordCard({ headword: 'Habit' })];

  expect(createGameWords(cards, [buildEntry('habit')])).toHaveLength(1);
});

it('hides the word in its own definition', () => {
  const entry = buildEntry('habit', { def: 'One of your habits.' }, ['habits']);

  expect(createGameWords([buildWordCard()], [entry])[0]?.definition).toBe('One of your ….');
});

it('uses the source sentence when the entry has no example', () => {
  const [word] = createGameWords([buildWordCard({ source: SOURCE })], [buildEntry('habit', {}, ['habits'])]);

  expect(word?.sentence).toEqual({ before: 'Old ', answer: 'habits', after: ' die hard.' });
});

it('ignores a source sentence that may hold another sense', () => {
  const entry = buildEntry('habit', {}, ['habits']);
  entry.senses.push({ ...entry.senses[0], def: 'The clothing of a monk.' });

  expect(createGameWords([buildWordCard({ source: SOURCE })], [entry])[0]?.sentence).toBeNull();
});

it('defines the saved sense', () => {
  const def = 'The clothing of a monk.';
  const entry = buildEntry('habit');
  entry.senses.push({ ...entry.senses[0], def });

  expect(createGameWords([buildWordCard({ pos: 'noun', def })], [entry])[0]?.definition).toBe(def);
});
