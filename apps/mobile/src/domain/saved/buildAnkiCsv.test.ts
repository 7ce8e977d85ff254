import { parse } from 'papaparse';
import { buildEntry, buildWordCard } from '@test/builders';
import { buildAnkiCsv } from './buildAnkiCsv';

const ENTRY = buildEntry('habit', {
  def: 'Something you do often.',
  ipa: 'ˈhæbɪt',
  translations: { vi: 'thói quen' },
});

const parseRows = (csv: string) => parse<string[]>(csv, { comments: '#', delimiter: ',' }).data;
const buildSource = (sentence: string) => ({ sentence, title: 'A slow morning', start: 0, end: 1 });

it('starts with a byte order mark and Anki’s headers', () => {
  expect(buildAnkiCsv([], [], null)).toBe('\uFEFF#separator:comma\r\n#html:false\r\n');
});

it('puts the word on the front, and its meaning and sentence on the back', () => {
  const card = buildWordCard({ source: buildSource('I built a new habit.') });

  expect(parseRows(buildAnkiCsv([card], [ENTRY], 'vi'))).toEqual([
    ['habit', 'thói quen · Something you do often. · /ˈhæbɪt/ · “I built a new habit.”'],
  ]);
});

it('describes the saved sense', () => {
  const def = 'The clothing of a monk.';
  const entry = buildEntry('habit');
  entry.senses.push({ ...entry.senses[0], def });

  expect(buildAnkiCsv([buildWordCard({ pos: 'noun', def })], [entry], null)).toContain(def);
});

it('omits the translation in English-only mode', () => {
  expect(buildAnkiCsv([buildWordCard()], [ENTRY], null)).not.toContain('thói quen');
});

it('keeps commas, quotes and line breaks within one cell', () => {
  const card = buildWordCard({ source: buildSource('"Yes,"\nshe said.') });

  expect(parseRows(buildAnkiCsv([card], [], null))).toEqual([['habit', '“"Yes," she said.”']]);
});

it.each(['=1+1', '+1', '-ing', '@SUM(A1)', '=1\n+1'])('writes %j as text, not as a formula', (text) => {
  const entry = buildEntry(text, { def: text });

  const [row] = parseRows(buildAnkiCsv([buildWordCard({ headword: text })], [entry], null));

  expect(row?.map((cell) => cell[0])).toEqual(["'", "'"]);
});

it('does not turn a word that starts with # into a comment', () => {
  expect(parseRows(buildAnkiCsv([buildWordCard({ headword: '#1' })], [], null))).toEqual([['#1', '']]);
});
