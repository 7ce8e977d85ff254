import { storySchema } from '@mynah/shared';
import { expect, it } from 'vitest';
import { insertTestEntries } from '../../../test/insertTestEntries';
import { setUpTestApi } from '../../../test/setUpTestApi';
import { createSpeechUrl } from '../speech/speechUrl';
import { EASY_OUTLINES } from './builtIn/easyOutlines';

const { client, database, dependencies } = await setUpTestApi();
const HEADWORDS = ['anchor', 'cactus', 'helmet', 'violin'];
await insertTestEntries(database, [
  ...HEADWORDS.map((headword) => ({ headword, example: `Where is my ${headword}?` })),
  { headword: 'anchor', definition: 'A news presenter.', example: 'The anchor read the news.' },
]);

function postStory(overrides = {}) {
  return client.post('/story').send({ headwords: HEADWORDS, level: 'A2', ...overrides });
}

it("weaves the dictionary's example sentences into a story, without a token", async () => {
  const { text } = storySchema.parse((await postStory()).body);

  expect(HEADWORDS.filter((headword) => text.includes(`"Where is my ${headword}?"`))).toEqual(HEADWORDS);
});

it('uses the example of the sense in definitions', async () => {
  const { text } = (await postStory({ definitions: ['A news presenter.'] })).body;

  expect(text).toContain('The anchor read the news');
});

it('uses the first sense for a definition that the entry lacks', async () => {
  const { text } = (await postStory({ definitions: ['A reworded definition.'] })).body;

  expect(text).toContain('Where is my anchor?');
});

it('returns an audio URL for the complete text', async () => {
  const { text, audioUrl } = (await postStory()).body;

  expect(audioUrl).toBe(createSpeechUrl(dependencies.config.SERVER_SECRET, text));
});

it("labels each blank with the request's spelling of its word", async () => {
  const headwords = ['Anchor', 'CACTUS', 'helmets', 'violin'];

  const { blanks } = storySchema.parse((await postStory({ headwords })).body);

  expect(blanks.map(({ headword }) => headword).sort()).toEqual(headwords);
});

it('gives a repeated word one blank', async () => {
  const response = await postStory({ headwords: [...HEADWORDS, 'Violin'] });

  expect(response.body.blanks).toHaveLength(4);
});

it('avoids the stories in recentTitles', async () => {
  const [unreadTitle, ...recentTitles] = EASY_OUTLINES.map(({ title }) => title);

  expect((await postStory({ recentTitles })).body.title).toBe(unreadTitle);
});

it.each([
  ['three words', HEADWORDS.slice(1), '>=4'],
  ['nine words', Array(9).fill('anchor'), '<=8'],
  ['three distinct words', HEADWORDS.with(0, 'Violin'), '4 distinct words'],
  ['an unknown word', [...HEADWORDS, 'zzyzx'], '"zzyzx" is not in the dictionary'],
])('rejects %s and names the cause', async (_description, headwords, expectedMessage) => {
  const response = await postStory({ headwords });

  expect(response.body.error).toEqual({
    code: 'invalid_request',
    message: expect.stringContaining(expectedMessage),
  });
});
