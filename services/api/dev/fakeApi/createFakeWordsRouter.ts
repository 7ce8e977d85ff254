import {
  type DictEntry,
  type DictionaryResponse,
  type EntriesResponse,
  lookupRequestSchema,
  MAX_HEADWORD_LENGTH,
  normalizeHeadword,
  type Story,
  storyRequestSchema,
} from '@mynah/shared';
import { Router } from 'express';
import { z } from 'zod';
import { buildCoreEntry } from '../../src/admin/dictionary/buildCoreEntry';
import { ApiError } from '../../src/errors';
import { suggestSpellings } from '../../src/language/spelling/suggestSpellings';
import { parseRequest } from '../../src/middleware/parseRequest';
import { buildDictEntry } from '../../src/modules/dictionary/buildDictEntry';
import { createSpeechUrl } from '../../src/modules/speech/speechUrl';
import { createBuiltInStoryGenerator } from '../../src/modules/story/builtIn/createBuiltInStoryGenerator';
import type { FakeApiDependencies } from './types';

const MAX_COMPLETION_COUNT = 10;

const searchQuerySchema = z.object({ q: z.string().max(MAX_HEADWORD_LENGTH).overwrite(normalizeHeadword) });

/** The core dictionary alone, and stories made from its words. */
export function createFakeWordsRouter({ content, config }: FakeApiDependencies): Router {
  const storyGenerator = createBuiltInStoryGenerator();
  const entries = content.coreEntries.map((entry) =>
    buildDictEntry(buildCoreEntry(entry), config.SERVER_SECRET),
  );
  const entriesByKey = new Map(entries.map((entry) => [normalizeHeadword(entry.headword), entry]));
  const findEntries = (headwords: string[]): DictEntry[] =>
    [...new Set(headwords.map(normalizeHeadword))].flatMap((key) => entriesByKey.get(key) ?? []);

  return Router()
    .get('/dictionary', (request, response) => {
      const { q } = parseRequest(searchQuerySchema, request.query);
      const matches = [...findEntries([q]), ...entries.filter(({ forms }) => forms.includes(q))];
      const suggestions =
        matches.length === 0 ? suggestSpellings(q).filter((word) => entriesByKey.has(word)) : [];
      response.json({ entries: matches, suggestions } satisfies DictionaryResponse);
    })
    .get('/dictionary/completions', (request, response) => {
      const { q } = parseRequest(searchQuerySchema, request.query);
      const keys = [...entriesByKey.keys()].filter((key) => key.startsWith(q));
      response.json({ entries: findEntries(keys.slice(0, MAX_COMPLETION_COUNT)) } satisfies EntriesResponse);
    })
    .post('/dictionary/lookup', (request, response) => {
      const { headwords } = parseRequest(lookupRequestSchema, request.body);
      response.json({ entries: findEntries(headwords) } satisfies EntriesResponse);
    })
    .post('/story', async (request, response) => {
      const { headwords, level, recentTitles = [] } = parseRequest(storyRequestSchema, request.body);
      const words = findEntries(headwords);
      if (words.length < headwords.length) {
        throw new ApiError('invalid_request', 'headwords: Must be distinct core headwords');
      }
      const story = await storyGenerator.generateStory({ words, level, recentTitles });
      response.json({
        ...story,
        audioUrl: createSpeechUrl(config.SERVER_SECRET, story.text),
      } satisfies Story);
    });
}
