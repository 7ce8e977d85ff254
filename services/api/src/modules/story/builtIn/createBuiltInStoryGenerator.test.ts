import path from 'node:path';
import { MAX_STORY_WORD_COUNT, sliceSpan } from '@mynah/shared';
import { chunk } from 'es-toolkit';
import { expect, it } from 'vitest';
import { CONTENT_DIRECTORY } from '../../../../dev/devContent';
import { buildStoryWord } from '../../../../test/buildStoryWord';
import { buildCoreEntry } from '../../../admin/dictionary/buildCoreEntry';
import { loadCoreDictionary } from '../../../admin/dictionary/loadCoreDictionary';
import { buildDictEntry } from '../../dictionary/buildDictEntry';
import type { StoryTask } from '../types';
import { createBuiltInStoryGenerator } from './createBuiltInStoryGenerator';
import { EASY_OUTLINES } from './easyOutlines';
import { RICH_OUTLINES } from './richOutlines';

function buildWords(...headwords: string[]) {
  return headwords.map((headword) => buildStoryWord(headword, { example: `Spell ${headword} aloud.` }));
}

function generateStory(overrides: Partial<StoryTask> = {}) {
  const words = buildWords('anchor', 'violin', 'cactus', 'helmet');
  return createBuiltInStoryGenerator().generateStory({ words, level: 'A2', recentTitles: [], ...overrides });
}

it.each([...EASY_OUTLINES, ...RICH_OUTLINES])(
  '$title has spare beats, each with one placeholder',
  ({ beats }) => {
    expect(beats.length).toBeGreaterThan(MAX_STORY_WORD_COUNT);
    expect(beats.filter((beat) => beat.split('{}').length !== 2)).toEqual([]);
  },
);

it("quotes each word's example in its own paragraph, between an opening and an ending", async () => {
  const { title, text } = await generateStory();

  const { opening, ending } = EASY_OUTLINES.find((outline) => outline.title === title)!;
  expect(text.split('\n\n')).toEqual([
    opening,
    ...Array(4).fill(expect.stringMatching(/"Spell \w+ aloud\."/)),
    ending,
  ]);
});

it('returns the span of each word, in text order', async () => {
  const { text, blanks } = await generateStory();

  const wordsInTextOrder = text.match(/anchor|violin|cactus|helmet/g)!;
  expect(blanks.map((blank) => [blank.headword, sliceSpan(text, blank)])).toEqual(
    wordsInTextOrder.map((word) => [word, word]),
  );
});

it.each([
  ['A1', EASY_OUTLINES],
  ['A2', EASY_OUTLINES],
  ['B1', RICH_OUTLINES],
  ['C2', RICH_OUTLINES],
] as const)('selects an outline that suits level %s', async (level, outlines) => {
  const story = await generateStory({ level });

  expect(outlines.map(({ title }) => title)).toContain(story.title);
});

it('keeps common saved words out of the title and the narration', async () => {
  const headwords = ['day', 'old', 'time', 'book', 'with', 'that', 'small', 'for'];

  const { title, text } = await generateStory({ words: buildWords(...headwords) });

  expect(`${title} ${text}`.match(new RegExp(`\\b(${headwords.join('|')})\\b`, 'gi'))).toHaveLength(
    headwords.length,
  );
});

it('uses every outline at the level before it repeats the oldest', async () => {
  const recentTitles: string[] = [];

  for (let round = 0; round <= EASY_OUTLINES.length; round += 1) {
    recentTitles.unshift((await generateStory({ recentTitles })).title);
  }

  expect(new Set(recentTitles).size).toBe(EASY_OUTLINES.length);
  expect(recentTitles[0]).toBe(recentTitles.at(-1));
});

it('writes different stories for identical requests', async () => {
  const stories = await Promise.all(Array.from({ length: 10 }, () => generateStory()));

  expect(new Set(stories.map(({ text }) => text)).size).toBeGreaterThan(8);
});

it('gives every core dictionary entry exactly one blank', async () => {
  const { entries } = await loadCoreDictionary(path.join(CONTENT_DIRECTORY, 'dictionary'));
  const allWords = entries.map((entry) => buildDictEntry(buildCoreEntry(entry), 'secret'));

  const stories = await Promise.all(
    chunk(allWords, MAX_STORY_WORD_COUNT).map((words) => generateStory({ words })),
  );

  const blankHeadwords = stories.flatMap(({ blanks }) => blanks.map(({ headword }) => headword));
  expect(blankHeadwords.sort()).toEqual(allWords.map(({ headword }) => headword).sort());
});
