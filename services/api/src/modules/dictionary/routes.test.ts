import { dictionaryResponseSchema, type EntriesResponse, MAX_LOOKUP_BATCH_SIZE } from '@mynah/shared';
import { describe, expect, it } from 'vitest';
import { insertTestEntries } from '../../../test/insertTestEntries';
import { setUpTestApi } from '../../../test/setUpTestApi';
import { buildTestBase } from '../../../test/setUpTestDictionary';
import { insertAbsentEntries } from '../../admin/dictionary/queries';
import { runTransaction } from '../../db/database';
import { createSpeechUrl } from '../speech/speechUrl';

const { client, database, dependencies } = await setUpTestApi();

await insertTestEntries(database, [
  {
    headword: 'book',
    definition: 'Pages to read.',
    example: 'A good book.',
    collocations: 'read a book',
    vi: 'sách',
  },
  { headword: 'book', pos: 'verb', definition: 'To reserve.', collocations: 'book a table', vi: 'đặt' },
  ...['be', 'buy', 'care', 'read', 'see'].map((headword) => ({ headword, pos: 'verb' as const })),
  ...['new', 'part-time'].map((headword) => ({ headword, pos: 'adjective' as const })),
  ...['in fact', 'pick up', 'take care of', 'take my time'].map((headword) => ({
    headword,
    pos: 'phrase' as const,
  })),
  ...['cafe', 'car', 'card', 'child', 'information', 'Monday', 'water', 'boo'].map((headword) => ({
    headword,
  })),
  { headword: "can't", pos: 'contraction' },
]);
const base = buildTestBase([
  'saw',
  'bought',
  'carbon',
  'carbuncle',
  'credit card',
  'larva',
  'wa',
  'a.m.',
  'ship',
  'shit',
]);
await runTransaction(database, (transaction) => insertAbsentEntries(transaction, base.loadEntries()));

const listHeadwords = ({ entries }: EntriesResponse) => entries.map(({ headword }) => headword);

describe('GET /dictionary', () => {
  const searchDictionary = async (q: string) =>
    dictionaryResponseSchema.parse((await client.get('/dictionary').query({ q })).body);

  it('summarizes an entry by its first sense and all of its collocations', async () => {
    expect(await searchDictionary('book')).toMatchObject({
      entries: [
        {
          headword: 'book',
          ipa: 'bʊk',
          pos: 'noun',
          source: 'core',
          senses: [
            { def: 'Pages to read.', example: 'A good book.' },
            { def: 'To reserve.', example: null },
          ],
          collocations: ['read a book', 'book a table'],
          translations: { vi: 'sách' },
        },
      ],
      suggestions: [],
    });
  });

  it.each([
    ['  BOOK ', 'book'],
    ['“book,”', 'book'],
    ['ｂｏｏｋ\u200B', 'book'],
    ['Can’t', "can't"],
    ['monday', 'Monday'],
    ['café', 'cafe'],
    ['a.m', 'a.m.'],
    ['part time', 'part-time'],
    ['children’s', 'child'],
    ['to buy', 'buy'],
    ['caring', 'care'],
    ['was', 'be'],
    ['larvae', 'larva'],
    ['watered', 'water'],
    ['took  care of', 'take care of'],
    ['credit cards', 'credit card'],
    ['takes her time', 'take my time'],
    ['picked it up', 'pick up'],
  ])('resolves %j to "%s" alone', async (query, expectedHeadword) => {
    expect(listHeadwords(await searchDictionary(query))).toEqual([expectedHeadword]);
  });

  it.each([
    ['saw', ['see', 'saw']],
    ['bought', ['buy', 'bought']],
  ])('gives both readings of "%s", the core one first', async (query, expectedHeadwords) => {
    expect(listHeadwords(await searchDictionary(query))).toEqual(expectedHeadwords);
  });

  it.each([
    ['buy', ['buys', 'bought', 'buying']],
    ['new', ['newer', 'newest']],
    ['information', []],
    ['pick up', ['picks up', 'picked up', 'picking up']],
    ['in fact', []],
    ['credit card', ['credit cards']],
  ])('lists the real forms of "%s"', async (query, expectedForms) => {
    expect((await searchDictionary(query)).entries[0]?.forms).toEqual(expectedForms);
  });

  it('speaks a heteronym as its first sense', async () => {
    const { entries } = await searchDictionary('read');

    expect(entries[0]?.audioUrl).toBe(createSpeechUrl(dependencies.config.SERVER_SECRET, 'read', 'reed'));
  });

  it.each([
    ['chidren', 'children'],
    ['mondey', 'Monday'],
    ['infact', 'in fact'],
    ['take crae of', 'take care of'],
    ['purple carbuncle', 'carbuncle'],
  ])('suggests for %j first "%s"', async (query, expectedSuggestion) => {
    expect((await searchDictionary(query)).suggestions[0]).toBe(expectedSuggestion);
  });

  it('suggests no word that has no entry', async () => {
    expect((await searchDictionary('elefant')).suggestions).toEqual([]);
  });

  it('defines an obscenity that the learner typed in full', async () => {
    expect(listHeadwords(await searchDictionary('shit'))).toEqual(['shit']);
  });

  it.each(['', '?!', '你好', '{"\\', 'constructor'])('finds nothing for %j', async (query) => {
    expect(await searchDictionary(query)).toEqual({ entries: [], suggestions: [] });
  });

  it.each(['', '?q=a&q=b', '?q=%00', `?q=${'a'.repeat(81)}`])(
    'rejects the query string %j',
    async (queryString) => {
      const response = await client.get(`/dictionary${queryString}`);

      expect(response).toMatchObject({ status: 400, body: { error: { code: 'invalid_request' } } });
    },
  );
});

describe('GET /dictionary/completions', () => {
  const listCompletions = async (q: string) =>
    listHeadwords((await client.get('/dictionary/completions').query({ q })).body);

  it('lists common words first', async () => {
    expect(await listCompletions(' Car')).toEqual(['car', 'care', 'card', 'carbon', 'carbuncle']);
  });

  it('lists a fully typed core word before a more common one', async () => {
    expect(await listCompletions('boo')).toEqual(['boo', 'book']);
  });

  it('lists at most 12 entries', async () => {
    await insertTestEntries(
      database,
      Array.from({ length: 13 }, (_value, index) => ({ headword: `zone ${index}` })),
    );

    expect(await listCompletions('zone')).toHaveLength(12);
  });

  it('completes an inflected form to its entry', async () => {
    expect(await listCompletions('children')).toEqual(['child']);
  });

  it.each([
    ['shi', ['ship']],
    ['shit', []],
  ])('completes %j to no obscenity', async (prefix, expectedHeadwords) => {
    expect(await listCompletions(prefix)).toEqual(expectedHeadwords);
  });

  it.each(['', '%', 'c_r'])('lists nothing for %j', async (prefix) => {
    expect(await listCompletions(prefix)).toEqual([]);
  });
});

describe('POST /dictionary/lookup', () => {
  const postLookup = (headwords: string[]) => client.post('/dictionary/lookup').send({ headwords });

  it('returns each known headword once, in order', async () => {
    const response = await postLookup(['Water', 'xyzzy', 'book', 'books']);

    expect(listHeadwords(response.body)).toEqual(['water', 'book']);
  });

  it('prefers the entry of the headword itself', async () => {
    expect(listHeadwords((await postLookup(['saw'])).body)).toEqual(['saw']);
  });

  it('accepts an empty batch', async () => {
    expect((await postLookup([])).body).toEqual({ entries: [] });
  });

  it('rejects an oversized batch', async () => {
    expect((await postLookup(Array(MAX_LOOKUP_BATCH_SIZE + 1).fill('book'))).status).toBe(400);
  });
});
