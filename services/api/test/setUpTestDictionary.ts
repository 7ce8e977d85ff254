import { mkdtempSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pino } from 'pino';
import { afterAll, beforeEach } from 'vitest';
import { createTemporaryStorage } from '../dev/temporaryStorage';
import type { BaseDictionary } from '../src/admin/dictionary/baseDictionary';
import { importDictionary } from '../src/admin/dictionary/importDictionary';
import { loadCoreDictionary } from '../src/admin/dictionary/loadCoreDictionary';
import { publishDictionary } from '../src/admin/dictionary/publishDictionary';
import { buildBaseEntry } from '../src/admin/dictionary/wordnet/buildBaseEntry';
import { openDatabase, runTransaction } from '../src/db/database';
import { baseVersions, coreEntries, dictionaryEntries } from '../src/db/schema/dictionary';
import { selectEntriesByKey } from '../src/modules/dictionary/queries';
import { buildWordNetSense } from './buildWordNetSense';

export function buildTestBase(headwords: string[]): BaseDictionary {
  return {
    version: headwords.join(),
    loadEntries: () =>
      headwords.map((spelling) => buildBaseEntry(spelling, [buildWordNetSense({ spelling })])),
  };
}

/** Gives each test of one file an empty dictionary, whose base layer will be "tea" and "otter". */
export async function setUpTestDictionary() {
  const storage = await createTemporaryStorage();
  const database = await openDatabase(storage.config.DATABASE_URL, pino({ level: 'silent' }));
  beforeEach(async () => {
    for (const table of [baseVersions, coreEntries, dictionaryEntries]) await database.delete(table);
  });
  afterAll(async () => {
    await database.$client.end();
    await storage.remove();
  });

  function writeCsv(csv: string | Buffer) {
    const file = path.join(mkdtempSync(path.join(storage.config.MEDIA_DIRECTORY, 'csv-')), 'words.csv');
    writeFileSync(file, csv);
    return file;
  }

  async function publishCsv(csv: string, options: Parameters<typeof publishDictionary>[2] = {}) {
    const { entries } = await loadCoreDictionary(path.dirname(writeCsv(csv)));
    const base = buildTestBase(['tea', 'otter']);
    return runTransaction(database, (transaction) =>
      publishDictionary(transaction, entries, { base, ...options }),
    );
  }

  return {
    database,
    writeCsv,
    publishCsv,
    importCsv: (csv: string | Buffer) => importDictionary(database, writeCsv(csv)),
    findEntry: async (key: string) => (await selectEntriesByKey(database, [key])).get(key),
  };
}
