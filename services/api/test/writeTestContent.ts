import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { loadContent } from '../src/admin/content/loadContent';
import { ContentProblemsError } from '../src/admin/contentProblem';

export const COURSE_PATH = 'courses/general-a2/course.yaml';
export const COURSE_YAML = `track: general
level: A2
title: Everyday life
description: Mornings and evenings
cover: morning
order: 1
lessons: [a-slow-morning]
`;

export const LESSON_PATH = 'courses/general-a2/a-slow-morning.yaml';
export const LESSON_YAML = `title: A slow morning
cover: morning
free: true
names: [Mina]
sentences:
  - Mina takes her time.
  - I picked my son up.
targetPhrases: [take my time, pick up]
speakingPrompt: Talk about your morning.
frames:
  - I take my time when ___.
writingPrompt: 'Finish this: "I don''t hurry when"'
`;

export const WEEK_PATH = 'daily-reads/01-rest.yaml';

/** The first day starts on line 4, and each day has 5 lines. */
export function buildWeekYaml(days = [1, 2, 3, 4, 5, 6, 7]) {
  const dayBlocks = days.map(
    (day) => `  - day: ${day}
    title: Article ${day}
    perspective: history
    keyPhrases: [take my time]
    sentences: [I took my time.]
`,
  );
  return `question: Why rest?\ncover: morning\ndays:\n${dayBlocks.join('')}`;
}

const DICTIONARY_CSV = `headword,pos,definition
her,determiner,Belonging to a woman.
I,pronoun,The speaker.
my,determiner,Belonging to me.
pick,verb,To choose.
pick up,phrase,To collect.
son,noun,A male child.
take,verb,To carry.
take my time,phrase,To not hurry.
time,noun,Minutes and hours.
up,adverb,Higher.
`;

/** By relative path. Null omits a default file. */
export type ContentFiles = Record<string, string | Buffer | null>;

/** Writes a valid content directory, with one course, lesson and week, for the current test. */
export function writeTestContent(overrides: ContentFiles = {}) {
  const directory = mkdtempSync(path.join(tmpdir(), 'mynah-content-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const files: ContentFiles = {
    [COURSE_PATH]: COURSE_YAML,
    [LESSON_PATH]: LESSON_YAML,
    [WEEK_PATH]: buildWeekYaml(),
    'covers/morning.svg':
      '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 360 240"><rect width="180" height="240"/></svg>',
    'dictionary/core.csv': DICTIONARY_CSV,
    ...overrides,
  };
  for (const [relativePath, content] of Object.entries(files)) {
    if (content === null) continue;
    mkdirSync(path.dirname(path.join(directory, relativePath)), { recursive: true });
    writeFileSync(path.join(directory, relativePath), content);
  }
  return directory;
}

/** Validates the test content with `overrides`. Returns `file name:line: message` for each problem. */
export async function listContentProblems(overrides: ContentFiles) {
  const directory = writeTestContent(overrides);
  try {
    await loadContent(directory);
    return [];
  } catch (error) {
    if (!(error instanceof ContentProblemsError)) throw error;
    return error.problems.map(
      ({ file, line, message }) =>
        `${path.basename(file)}:${line}: ${message.replaceAll(directory + path.sep, '')}`,
    );
  }
}
