import { expect, it } from 'vitest';
import { parseDictionaryCsv } from './parseDictionaryCsv';

const parseCsv = (text: string) => parseDictionaryCsv('words.csv', text);

it.each([
  ['commas', 'headword,pos,es\ntea,noun,"té, infusión"'],
  ['semicolons', 'headword;pos;es\ntea;noun;té, infusión'],
  ['tabs around a blank cell', 'headword\tipa\tpos\tes\ntea\t\tnoun\tté, infusión'],
  ['capitals and padding', ' Headword ; POS ; Es \n tea ; Noun ; "té, infusión" '],
  ['another column order', '"es","headword","pos"\n"té, infusión","tea","noun"'],
  ['blank rows and columns', '\n;headword;pos;es;\n;;;;\n\n;tea;noun;té, infusión;\n'],
  ['a title', 'New words, March\n\nheadword;pos;es\ntea;noun;té, infusión'],
  ['the banner of npm run', '\n> mynah admin\n\n\uFEFFheadword;pos;es\ntea;noun;té, infusión'],
])('reads a file with %s', (_case, text) => {
  expect(parseCsv(text)).toMatchObject({
    rows: [{ cells: { headword: 'tea', pos: 'noun', es: 'té, infusión' } }],
    problems: [],
  });
});

it('keeps a quoted newline and counts it as a line', () => {
  const { rows } = parseCsv('headword,example\ntea,"Tea?\nYes."\nmilk,');

  expect(rows).toMatchObject([{ line: 2, cells: { example: 'Tea?\nYes.' } }, { line: 4 }]);
});

it('restores a word that a spreadsheet saved as a boolean', () => {
  expect(parseCsv('headword\nTRUE').rows[0]?.cells.headword).toBe('true');
});

it('normalizes apostrophes, IPA slashes and collocation separators', () => {
  const { rows } = parseCsv('headword,ipa,collocations\ncan’t,/kænt/,a b | c d |');

  expect(rows[0]?.cells).toMatchObject({ headword: "can't", ipa: 'kænt', collocations: 'a b|c d' });
});

it.each([
  ['', 1, 'No header row'],
  ['headword,es,ES\ntea,té,té', 1, 'Column "es" appears twice'],
  ['headword,es\ntea,té, infusión', 2, 'Cell "infusión" has no column'],
  ['headword,pos\ntea,thing', 2, 'pos ("thing") must be one of noun'],
  ['headword,es\n,té', 2, 'headword must contain a letter'],
  ['headword,es\ntea,t\0', 2, 'es has unreadable characters'],
  ['headword,es\ntea,té\nmilk,"leche\nrice,arroz', 3, 'Invalid quoting'],
])('reports the problem in %j', (text, line, expectedMessage) => {
  expect(parseCsv(text).problems).toEqual([
    { file: 'words.csv', line, message: expect.stringContaining(expectedMessage) },
  ]);
});

it('straightens curly quotes in English cells alone', () => {
  const { rows } = parseDictionaryCsv('words.csv', 'headword,example,zh\ntea,It’s “tea”.,“茶”');

  expect(rows[0]?.cells).toMatchObject({ example: 'It\'s "tea".', zh: '“茶”' });
});
