import path from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { buildTestBase, setUpTestDictionary } from '../../../test/setUpTestDictionary';
import { exportDictionary } from './exportDictionary';
import { loadCoreDictionary } from './loadCoreDictionary';

const { database, writeCsv, publishCsv, importCsv, findEntry } = await setUpTestDictionary();

const HEADER = 'headword,pos,definition,vi\n';
const TEA = `${HEADER}tea,noun,A hot drink.,trà`;

it('serves a core entry in place of the base entry', async () => {
  await publishCsv(TEA);

  expect(await findEntry('tea')).toMatchObject({ source: 'core', senses: [{ def: 'A hot drink.' }] });
  expect(await findEntry('otter')).toMatchObject({ source: 'wordnet' });
});

it('does no work when nothing changed', async () => {
  const base = { version: '1', loadEntries: vi.fn(() => []) };
  await publishCsv(TEA, { base });

  const changes = await publishCsv(TEA, { base });

  expect(changes).toEqual({ added: [], changed: [], removed: [], keptImports: [], isBaseChanged: false });
  expect(base.loadEntries).toHaveBeenCalledOnce();
});

it('reports the changes of a dry run without writing them', async () => {
  const changes = await publishCsv(TEA, { isDryRun: true });

  expect(changes).toMatchObject({ added: ['tea'], isBaseChanged: true });
  expect(await findEntry('tea')).toBeUndefined();
});

it('erases a value that was removed from the content file', async () => {
  await publishCsv(TEA);

  await publishCsv(`${HEADER}tea,noun,A hot drink.,`);

  expect((await findEntry('tea'))?.senses[0].translations).toEqual({});
});

it('restores the base entry when its core entry is removed', async () => {
  await publishCsv(TEA);

  await publishCsv(HEADER);

  expect(await findEntry('tea')).toMatchObject({ source: 'wordnet' });
});

it('replaces the base layer when its version changes', async () => {
  await publishCsv(TEA);

  await publishCsv(TEA, { base: buildTestBase(['tea', 'badger']) });

  const entries = await Promise.all(['tea', 'badger', 'otter'].map(findEntry));
  expect(entries.map((entry) => entry?.source)).toEqual(['core', 'wordnet', undefined]);
});

it('makes one entry of headwords that differ only in case', async () => {
  await publishCsv(`${HEADER}May,noun,A month.,\nmay,modal,Is allowed to.,`);

  expect(await findEntry('may')).toMatchObject({
    headword: 'may',
    senses: [{ def: 'Is allowed to.' }, { def: '(May) A month.' }],
  });
});

it('reports a content row without a definition', async () => {
  const file = writeCsv(`${HEADER}tea,noun,,trà`);

  const { problems } = await loadCoreDictionary(path.dirname(file));

  expect(problems).toEqual([{ file, line: 2, message: '"tea" needs a pos and a definition.' }]);
});

it('reports an unknown column in the content', async () => {
  const file = writeCsv('headword,pos,definition,exmple\ntea,noun,A drink.,Hot tea.');

  const { problems } = await loadCoreDictionary(path.dirname(file));

  expect(problems).toEqual([{ file, line: 1, message: expect.stringContaining('"exmple"') }]);
});

describe('after an import', () => {
  async function importTranslation() {
    await publishCsv(TEA);
    await importCsv('headword,es\ntea,té');
  }

  it('keeps an imported value that the content lacks', async () => {
    await importTranslation();

    const changes = await publishCsv(TEA);

    expect(changes.keptImports).toEqual(['tea']);
    expect((await findEntry('tea'))?.senses[0].translations.es).toBe('té');
  });

  it('keeps an imported entry through a new base version', async () => {
    await publishCsv(TEA);
    await importCsv(`${HEADER}selfie,noun,A photo of yourself.,`);

    await publishCsv(TEA, { base: buildTestBase(['badger']) });

    expect(await findEntry('selfie')).toMatchObject({ source: 'core' });
  });

  it('refuses a content change that would erase an imported value', async () => {
    await importTranslation();

    const publication = publishCsv(`${HEADER}tea,noun,A drink made from leaves.,trà`);

    await expect(publication).rejects.toThrow(
      'words.csv:2: Publishing "tea" would erase its imported es "té"',
    );
  });

  it('follows the content again once the exported rows are published', async () => {
    await importTranslation();
    await publishCsv(await exportDictionary(database));

    await publishCsv(TEA);

    expect((await findEntry('tea'))?.senses[0].translations).toEqual({ vi: 'trà' });
  });
});
