import { sliceSpan } from '@mynah/shared';
import { expect, it } from 'vitest';
import { createRecordingLogger } from '../../../test/createRecordingLogger';
import { insertTestEntries } from '../../../test/insertTestEntries';
import { replyWithJson, replyWithOutput, setUpMockEndpoint } from '../../../test/setUpMockEndpoint';
import { setUpTestApi } from '../../../test/setUpTestApi';
import { createStoryGenerator } from './createStoryGenerator';

const { createClient, database, dependencies } = await setUpTestApi();
const endpoint = await setUpMockEndpoint();
const storyGenerator = createStoryGenerator(
  { LLM_BASE_URL: endpoint.baseUrl, LLM_MODEL: 'test-model' },
  dependencies,
);
await insertTestEntries(database, [
  { headword: 'buy', pos: 'verb', definition: 'To pay for something.' },
  { headword: 'ticket' },
  { headword: 'pick up', pos: 'phrase' },
  { headword: 'umbrella' },
]);

const FIRST_PARAGRAPH =
  'On a wet Monday, Ana [[buy|bought]] a [[ticket|ticket]] for the last ferry to the island.';
const SECOND_PARAGRAPH = 'She [[pick up|picked up]] her [[umbrella|umbrella]] and ran.';
const STORY = { title: 'The Last Ferry', paragraphs: [FIRST_PARAGRAPH, SECOND_PARAGRAPH] };

function replaceInStory(searchText: string, replacement: string) {
  return {
    ...STORY,
    paragraphs: STORY.paragraphs.map((paragraph) => paragraph.replace(searchText, replacement)),
  };
}

function postStory(overrides = {}) {
  const request = { headwords: ['buy', 'ticket', 'pick up', 'umbrella'], level: 'B1' };
  return createClient({ storyGenerator, ...overrides })
    .post('/story')
    .send(request);
}

it("converts the model's markers to blanks", async () => {
  endpoint.queueReplies(replyWithOutput(STORY));

  const { text, blanks } = (await postStory()).body;

  expect(text).toBe(
    'On a wet Monday, Ana bought a ticket for the last ferry to the island.\n\nShe picked up her umbrella and ran.',
  );
  expect(blanks.map((blank) => [blank.headword, sliceSpan(text, blank)])).toEqual([
    ['buy', 'bought'],
    ['ticket', 'ticket'],
    ['pick up', 'picked up'],
    ['umbrella', 'umbrella'],
  ]);
});

it("gives the model the level and each word's definition", async () => {
  await postStory();

  const { level, words } = endpoint.getUserData(0);
  expect([level, words[0]]).toMatchObject(['B1', { headword: 'buy', definition: 'To pay for something.' }]);
});

it.each([
  ['a missing word', replaceInStory('[[ticket|ticket]]', 'pass'), 'words[1] must be marked exactly once'],
  [
    'a word with two blanks',
    replaceInStory('ferry', '[[ticket|ticket]]'),
    'words[1] must be marked exactly once',
  ],
  [
    'a blank that holds another word',
    replaceInStory('|bought', '|sold'),
    'words[0] must be marked with the headword',
  ],
  ['a word revealed in the text', replaceInStory('ran', 'kept buying'), 'words[0] must not appear outside'],
  ['a word revealed in the title', { ...STORY, title: 'The Umbrella' }, 'words[3] must not appear outside'],
  ['an extra blank', replaceInStory('ferry', '[[ferry|ferry]]'), 'marker count is 5, expected 4'],
  ['a malformed marker', replaceInStory('ferry', '[[ferry]]'), 'not in the format'],
  ['a blank title', { ...STORY, title: ' ' }, 'title length is 0'],
  ['too much text', replaceInStory('ran', 'ran and '.repeat(250)), 'text length'],
])(
  'requests the story again after %s, with the reason',
  async (_description, invalidStory, expectedProblem) => {
    endpoint.queueReplies(replyWithOutput(invalidStory), replyWithOutput(STORY));

    const response = await postStory();

    expect(response.status).toBe(200);
    expect(endpoint.getUserData(1).previousProblems[0]).toContain(expectedProblem);
  },
);

it.each([
  ['two invalid stories', Array(2).fill(replyWithOutput({ ...STORY, title: '' }))],
  ['a failed call', [replyWithJson({}, 500)]],
])('answers story_unavailable after %s', async (_description, replies) => {
  endpoint.queueReplies(...replies, replyWithOutput(STORY));

  expect(await postStory()).toMatchObject({ status: 503, body: { error: { code: 'story_unavailable' } } });
});

it("logs a rejected story without the learner's words", async () => {
  const { logger, getLog } = createRecordingLogger();
  endpoint.queueReplies(...Array(2).fill(replyWithOutput({ ...STORY, title: 'The umbrella' })));

  await postStory({ logger });

  expect(getLog()).toContain('story is invalid');
  expect(getLog()).not.toContain('umbrella');
});
