import { describe, expect, it } from 'vitest';
import { CONTENT_DIRECTORY } from '../../../dev/devContent';
import {
  COURSE_PATH,
  COURSE_YAML,
  LESSON_PATH,
  LESSON_YAML,
  listContentProblems,
  writeTestContent,
} from '../../../test/writeTestContent';
import { buildCoreEntry } from '../dictionary/buildCoreEntry';
import { loadContent } from './loadContent';

const SENTENCE = 'I picked my son up.';

async function loadLesson(lessonYaml: string) {
  const { lessons } = await loadContent(writeTestContent({ [LESSON_PATH]: lessonYaml }));
  return lessons[0]!;
}

it('gives every word and phrase of the bundled content a published headword', async () => {
  const { lessons, articles, coreEntries } = await loadContent(CONTENT_DIRECTORY);

  const headwords = new Set(coreEntries.map((entry) => buildCoreEntry(entry).headword));
  const lemmas = [...lessons, ...articles]
    .flatMap(({ sentences }) => sentences)
    .flatMap(({ tokens, phraseSpans }) => [
      ...tokens.filter(({ pos }) => pos !== 'name').map(({ lemma }) => lemma),
      ...phraseSpans.map(({ phrase }) => phrase),
    ]);
  expect(lemmas.length).toBeGreaterThan(20_000);
  expect(lemmas.filter((lemma) => !headwords.has(lemma))).toEqual([]);
});

it('marks each run of a separated target phrase', async () => {
  const lesson = await loadLesson(LESSON_YAML);

  expect(lesson.sentences[1]!.phraseSpans).toEqual([
    { start: 2, end: 8, phrase: 'pick up' },
    { start: 16, end: 18, phrase: 'pick up' },
  ]);
});

it("narrates a sentence's spokenText in its speaker's voice", async () => {
  const sentence = `{ text: ${SENTENCE}, spokenText: I pickt him up., speaker: Mina }`;

  const lesson = await loadLesson(`${LESSON_YAML.replace(SENTENCE, sentence)}speakers: { Mina: female }`);

  expect(lesson.script.utterances).toEqual([
    { text: 'Mina takes her time.', voice: 'male' },
    { text: SENTENCE, spokenText: 'I pickt him up.', voice: 'female' },
  ]);
});

describe('a file as editors save it', () => {
  it.each([
    ['a BOM', `\uFEFF${LESSON_YAML}`],
    ['CRLF', LESSON_YAML.replaceAll('\n', '\r\n')],
    ['trailing spaces', LESSON_YAML.replaceAll('\n', ' \t\n')],
    ['no-break spaces', LESSON_YAML.replaceAll(' ', '\u00a0')],
    ['curly quotes', LESSON_YAML.replaceAll("'", '’').replaceAll('"', '”')],
    ['doubled spaces', LESSON_YAML.replace('my son', 'my  son')],
    ['"Yes" for true', LESSON_YAML.replace('true', 'Yes')],
    ['a blank optional field', `${LESSON_YAML}note:\n`],
    ['a longer blank', LESSON_YAML.replace('___', '______')],
    ['a capitalized phrase', LESSON_YAML.replace('pick up]', 'Pick up]')],
    ['a comment', LESSON_YAML.replace('true', 'true # starter')],
  ])('gives the same lesson with %s', async (_name, lessonYaml) => {
    expect(await loadLesson(lessonYaml)).toEqual(await loadLesson(LESSON_YAML));
  });

  it('keeps a quotation that opens a sentence', async () => {
    const lesson = await loadLesson(LESSON_YAML.replace(SENTENCE, `“Time!” ${SENTENCE}`));

    expect(lesson.sentences[1]!.text).toBe(`"Time!" ${SENTENCE}`);
  });

  it('keeps a numeric title as written', async () => {
    const lesson = await loadLesson(LESSON_YAML.replace('A slow morning', '007'));

    expect(lesson.title).toBe('007');
  });
});

describe('a problem in a lesson', () => {
  it.each([
    ['title: A slow morning\n', '', '1: title: Required'],
    ['names:', 'name: x\nnames:', '4: Unknown field "name"'],
    ['true', 'maybe', '3: free: Must be true or false'],
    ['cover: morning', 'cover: night', '2: The cover covers/night.{svg,png,jpg} does not exist'],
    ['my son', 'my zorblat', '7: "zorblat" has no core dictionary entry'],
    [SENTENCE, 'I picked my son.', '8: The phrase "pick up" does not occur in the text'],
    ['pick up]', 'my son]', '8: The phrase "my son" has no core dictionary entry'],
    [' when ___', '', '11: frames: Must contain a blank (___)'],
    ['Finish this', 'Write two sentences', '12: writingPrompt: Must ask for one sentence'],
    [SENTENCE, 'Mina: I picked my son up.', '7: sentences: Must be a sentence, or have the field "text"'],
    ['A slow morning', 'Room #4', '1: Quote a value that contains " #"'],
    [SENTENCE, 'I picked # up.', '7: Quote a value that contains " #"'],
    [SENTENCE, `{ text: ${SENTENCE}, speaker: Omar }`, '7: The speaker "Omar" is not listed under speakers'],
    [
      SENTENCE,
      `{ text: ${SENTENCE}, lemmas: { sun: son } }`,
      '7: lemmas: "sun" is not a word of this sentence',
    ],
    ['free: true', 'free: true\nfree: false', '4: Invalid YAML at "free: false": Map keys must be unique'],
  ])('is located when "%s" becomes "%s"', async (original, replacement, expectedProblem) => {
    const problems = await listContentProblems({ [LESSON_PATH]: LESSON_YAML.replace(original, replacement) });

    expect(problems).toEqual([expect.stringContaining(`a-slow-morning.yaml:${expectedProblem}`)]);
  });

  it('names an empty file', async () => {
    expect(await listContentProblems({ [LESSON_PATH]: '' })).toEqual([
      'a-slow-morning.yaml:1: The file is empty',
    ]);
  });

  it('names an encoding other than UTF-8', async () => {
    const problems = await listContentProblems({ [LESSON_PATH]: Buffer.from('title: Café', 'latin1') });

    expect(problems).toEqual([expect.stringContaining('not UTF-8')]);
  });
});

it('reports every problem at once, within and across files', async () => {
  const problems = await listContentProblems({
    [COURSE_PATH]: COURSE_YAML.replace('A2', 'D1'),
    [LESSON_PATH]: LESSON_YAML.replace('true', 'maybe')
      .replace('son', 'zorblat')
      .replace(': morning', ': night'),
  });

  expect(problems.map((problem) => problem.split(': ')[0]).sort()).toEqual([
    'a-slow-morning.yaml:2',
    'a-slow-morning.yaml:3',
    'a-slow-morning.yaml:7',
    'course.yaml:2',
  ]);
});

it('reports a listed lesson without a file', async () => {
  expect(await listContentProblems({ [LESSON_PATH]: null })).toEqual([
    'course.yaml:7: The file a-slow-morning.yaml does not exist',
  ]);
});

it('reports a lesson file that its course does not list', async () => {
  const problems = await listContentProblems({ 'courses/general-a2/extra.yaml': LESSON_YAML });

  expect(problems).toEqual([expect.stringContaining('course.yaml:7: lessons: Must list "extra"')]);
});

it('reports a lesson id that two courses use', async () => {
  const problems = await listContentProblems({
    'courses/toeic-a2/course.yaml': COURSE_YAML,
    'courses/toeic-a2/a-slow-morning.yaml': LESSON_YAML,
  });

  expect(problems).toEqual([expect.stringContaining(`already used by ${LESSON_PATH}`)]);
});

it('reports a cover that is not an image', async () => {
  const problems = await listContentProblems({ 'covers/morning.svg': '<svg' });

  expect(problems).toContain('course.yaml:5: The cover covers/morning.svg is not a valid image');
});
