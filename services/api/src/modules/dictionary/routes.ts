import {
  createTextSchema,
  type DictEntry,
  type DictionaryResponse,
  type EntriesResponse,
  lookupRequestSchema,
  MAX_HEADWORD_LENGTH,
} from '@mynah/shared';
import { Router } from 'express';
import { z } from 'zod';
import type { CoreDependencies } from '../../dependencies';
import { parseRequest } from '../../middleware/parseRequest';
import { buildDictEntry } from './buildDictEntry';
import { findCompletions } from './findCompletions';
import { findSuggestions } from './findSuggestions';
import { findEntries, searchEntries } from './queries';
import type { StoredEntry } from './types';

const searchQuerySchema = z.object({ q: createTextSchema(MAX_HEADWORD_LENGTH) });

export function createDictionaryRouter(dependencies: CoreDependencies): Router {
  const { database, config } = dependencies;
  const buildEntry = (entry: StoredEntry): DictEntry => buildDictEntry(entry, config.SERVER_SECRET);

  return Router()
    .get('/dictionary', async (request, response) => {
      const { q } = parseRequest(searchQuerySchema, request.query);
      const [entries = []] = await searchEntries(database, [q]);
      const suggestions = entries.length === 0 ? await findSuggestions(database, q) : [];
      response.json({ entries: entries.map(buildEntry), suggestions } satisfies DictionaryResponse);
    })
    .get('/dictionary/completions', async (request, response) => {
      const { q } = parseRequest(searchQuerySchema, request.query);
      const entries = await findCompletions(database, q);
      response.json({ entries: entries.map(buildEntry) } satisfies EntriesResponse);
    })
    .post('/dictionary/lookup', async (request, response) => {
      const { headwords } = parseRequest(lookupRequestSchema, request.body);
      response.json({ entries: await findEntries(dependencies, headwords) } satisfies EntriesResponse);
    });
}
