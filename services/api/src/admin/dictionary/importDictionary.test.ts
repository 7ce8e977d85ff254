import { readFileSync } from 'node:fs';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { setUpTestDictionary } from '../../../test/setUpTestDictionary';
import { createDictionaryCommand } from './createDictionaryCommand';
import { exportDictionary } from './exportDictionary';

const { database, writeCsv, publishCsv, importCsv, findEntry } = await setUpTestDictionary();

const CONTENT = `headword,pos,definition,example,collocations,vi,ko
book,noun,Pages to read.,I read a book.,read a book|good book,sách,
book,verb,To reserve.,"Book a table, please.",book a table,đặt,
of,preposition,"Means ""belonging to"".","A cup
of tea.",,=của,-의`;

const findSenses = async (key: string) => (await findEntry(key))?.senses;

beforeEach(async () => {
  await publishCsv(CONTENT);
});

it('adds a new entry, with IPA from CMUdict', async () => {
  await importCsv('headword,pos,definition\nbanana,noun,A yellow fruit.');

  expect(await findSenses('banana')).toMatchObject([{ def: 'A yellow fruit.', ipa: 'bəˈnænə' }]);
});

it.each(['true', 'null'])('treats "%s" as a word', async (word) => {
  await importCsv(`headword,pos,definition\n${word},adjective,${word}`);

  expect(await findEntry(word)).toMatchObject({ headword: word, senses: [{ def: word }] });
});

it('erases nothing for a blank cell, an absent column or an absent row', async () => {
  await importCsv('headword,pos,vi,es\nBook,noun,,libro');

  expect(await findSenses('book')).toMatchObject([
    {
      def: 'Pages to read.',
      collocations: ['read a book', 'good book'],
      translations: { vi: 'sách', es: 'libro' },
    },
    { def: 'To reserve.' },
  ]);
});

it('appends a sense with a new definition', async () => {
  await importCsv('headword,pos,definition\nbook,noun,A set of stamps.');

  expect((await findSenses('book'))?.map(({ def }) => def)).toEqual([
    'Pages to read.',
    'To reserve.',
    'A set of stamps.',
  ]);
});

it('corrects the definition of the sense with the same example', async () => {
  await importCsv('headword,pos,definition,example\nbook,noun,Printed pages.,I read a book.');

  expect((await findSenses('book'))?.map(({ def }) => def)).toEqual(['Printed pages.', 'To reserve.']);
});

it('keeps the definition of a base entry that gains a translation', async () => {
  await importCsv('headword,es\notter,nutria');

  expect(await findSenses('otter')).toMatchObject([
    { def: 'A base definition.', translations: { es: 'nutria' } },
  ]);
});

it('overrides a base entry with a new definition', async () => {
  await importCsv('headword,pos,definition\notter,noun,A river animal.');

  expect(await findSenses('otter')).toMatchObject([{ def: 'A river animal.' }]);
});

it('skips an unknown column and says so', async () => {
  const result = await importCsv('headword,notes,es\nof,check this,de');

  expect(result).toMatchObject({
    changedCount: 1,
    warnings: [{ message: expect.stringContaining('"notes"') }],
  });
});

it('makes one sense of identical rows', async () => {
  await importCsv('headword,pos,definition\ncat,noun,A pet.\ncat,noun,A pet.');

  expect(await findSenses('cat')).toHaveLength(1);
});

it('keeps both of two simultaneous imports', async () => {
  await Promise.all([importCsv('headword,es\nof,de'), importCsv('headword,ja\nof,の')]);

  expect(await findSenses('of')).toMatchObject([{ translations: { es: 'de', ja: 'の' } }]);
});

it.each([
  [
    'conflicting rows',
    'headword,pos,definition,es\ncat,noun,A pet.,gato\n\ncat,noun,A pet.,perro',
    /words\.csv:4: "cat" conflicts with .*words\.csv:2: es is "perro" here and "gato" there/,
  ],
  ['conflicting updates', 'headword,pos,es\nof,,de\nof,preposition,por', /csv:3: .*csv:2: es is/],
  ['an ambiguous row', 'headword,es\nbook,libro', /csv:2: "book" matches 2 senses/],
  ['a new word without a definition', 'headword,es\ncat,gato', /csv:2: .*needs a pos and a definition/],
  ['another encoding', Buffer.from('headword,es\ntea,té\n', 'latin1'), /UTF-8/],
])('names the cause of rejecting %s', async (_case, csv, expectedMessage) => {
  await expect(importCsv(csv)).rejects.toThrow(expectedMessage);
});

it('imports no row of a file that has a problem', async () => {
  await expect(importCsv('headword,pos,definition\ncat,noun,A pet.\ndog,animal,A pet.')).rejects.toThrow();

  expect(await findEntry('cat')).toBeUndefined();
});

describe('export', () => {
  const runCommand = (commandArguments: string[], print = vi.fn()) =>
    createDictionaryCommand((action) => action(database), print).parseAsync(commandArguments, {
      from: 'user',
    });

  it('changes nothing when it is imported', async () => {
    const csv = await exportDictionary(database);

    const counts = await importCsv(csv);

    expect(counts).toMatchObject({ addedCount: 0, changedCount: 0, unchangedCount: 2 });
  });

  it('escapes cells that a spreadsheet would evaluate', async () => {
    expect(await exportDictionary(database)).toContain(",'=của,,,,,'-의\n");
  });

  it('writes a file with a BOM and every column', async () => {
    const file = `${writeCsv('')}.new`;

    await runCommand(['export', file]);

    expect(readFileSync(file, 'utf8')).toMatch(
      /^\uFEFFheadword,pos,ipa,definition,example,collocations,vi,es,pt,zh,ja,ko\nbook,/,
    );
  });

  it('prints the CSV when no file is named', async () => {
    const print = vi.fn();

    await runCommand(['export'], print);

    expect(`${print.mock.lastCall![0]}\n`).toBe(await exportDictionary(database));
  });

  it('does not overwrite a file', async () => {
    await expect(runCommand(['export', writeCsv('edits')])).rejects.toThrow('already exists');
  });
});
