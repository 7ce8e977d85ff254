import { readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { setUpTestAdmin } from '../../test/setUpTestAdmin';
import { createStreamedWav, toneSynthesizer } from '../../test/testAudio';
import {
  COURSE_PATH,
  LESSON_PATH,
  LESSON_YAML,
  WEEK_PATH,
  buildWeekYaml,
  writeTestContent,
} from '../../test/writeTestContent';
import { MissingProgramError } from '../audio/runProgram';
import { getContentVersion } from '../modules/catalog/contentCache';

const { client, database, environment, runAdmin, publishFiles } = await setUpTestAdmin();

const LESSON_URL = '/lessons/a-slow-morning';

const editLesson = (original: string, replacement: string) => ({
  [LESSON_PATH]: LESSON_YAML.replace(original, replacement),
});
const createFailingSynthesizer = (error: Error) => ({
  ...toneSynthesizer,
  synthesizeSpeech: () => Promise.reject(error),
});

it('validate counts valid content', async () => {
  const lines = await runAdmin(['validate', '--content', writeTestContent()]);

  expect(lines).toEqual([
    'No problems. Courses: 1, lessons: 1, Daily Read weeks: 1, dictionary entries: 10.',
  ]);
});

describe('publish', () => {
  it('publishes the core dictionary with the lessons', async () => {
    await publishFiles();

    const response = await client.get('/dictionary').query({ q: 'pick up' });

    expect(response.body.entries).toMatchObject([{ headword: 'pick up' }]);
  });

  it('writes nothing the second time', async () => {
    await publishFiles();
    const version = await getContentVersion(database);

    const lines = await publishFiles();

    expect(lines.at(-1)).toBe('Already up to date.');
    expect(await getContentVersion(database)).toBe(version);
  });

  it('narrates only an edited text, and shows its progress', async () => {
    await publishFiles();

    const lines = await publishFiles(editLesson('takes', 'took'));

    expect(lines.filter((line) => line.startsWith('Narrated'))).toEqual(['Narrated 1/1: a-slow-morning']);
  });

  it('publishes nothing if one file has a problem', async () => {
    await expect(publishFiles({ [WEEK_PATH]: buildWeekYaml([1, 2]) })).rejects.toThrow('5 problems found');

    await client.get(LESSON_URL).expect(404);
  });

  it('publishes nothing if narration fails', async () => {
    const synthesizer = createFailingSynthesizer(new Error('HTTP 500'));
    const directory = writeTestContent(editLesson('Mina takes', 'My son takes'));

    const publication = runAdmin(['publish', '--content', directory], { synthesizer });

    await expect(publication).rejects.toThrow('Cannot narrate a-slow-morning: HTTP 500');
    await client.get(LESSON_URL).expect(404);
  });

  it('rolls the lessons back if the dictionary fails', async () => {
    const baseDictionary = {
      version: 'unreadable',
      loadEntries: () => {
        throw new Error('Unreadable');
      },
    };

    const publication = runAdmin(['publish', '--content', writeTestContent()], { baseDictionary });

    await expect(publication).rejects.toThrow('Unreadable');
    await client.get(LESSON_URL).expect(404);
  });

  it('lets one of two concurrent runs make the changes', async () => {
    const outputs = await Promise.all([publishFiles(), publishFiles()]);

    expect(outputs.map((lines) => lines.at(-1)).sort()).toEqual(['Already up to date.', 'Published.']);
  });

  it('restores media files that were lost', async () => {
    await publishFiles();
    rmSync(path.join(environment.MEDIA_DIRECTORY, 'narration'), { recursive: true });

    await publishFiles();

    await client.get((await client.get(LESSON_URL)).body.audioUrl).expect(200);
  });

  it('keeps, and points out, a lesson whose file is gone', async () => {
    await publishFiles();

    const lines = await publishFiles({ [COURSE_PATH]: null, [LESSON_PATH]: null });

    expect(lines).toContainEqual(expect.stringContaining('"unpublish a-slow-morning"'));
    await client.get(LESSON_URL).expect(200);
  });

  it('keeps the id of a renumbered week', async () => {
    await publishFiles();

    const lines = await publishFiles({ [WEEK_PATH]: null, 'daily-reads/09-rest.yaml': buildWeekYaml() });

    expect(lines.at(-1)).toBe('Already up to date.');
  });

  it("serves a human recording with its cues' timings", async () => {
    await publishFiles({
      [LESSON_PATH]: `${LESSON_YAML}recording: { audio: take.wav, timings: take.vtt }`,
      'courses/general-a2/take.wav': await createStreamedWav(4),
      'courses/general-a2/take.vtt':
        'WEBVTT\n\n00:00.250 --> 00:01.500\nMina takes her time.\n\n00:02.000 --> 00:03.750\nI picked my son up.',
    });

    expect((await client.get(LESSON_URL)).body).toMatchObject({
      durationMs: 4000,
      sentences: [
        { audioStartMs: 250, audioEndMs: 1500 },
        { audioStartMs: 2000, audioEndMs: 3750 },
      ],
    });
  });

  it('names MEDIA_DIRECTORY when it cannot be written', async () => {
    const directory = writeTestContent();
    const mediaDirectory = path.join(directory, LESSON_PATH);

    const publication = runAdmin(['publish', '--content', directory], { mediaDirectory });

    await expect(publication).rejects.toThrow('Cannot write to MEDIA_DIRECTORY (ENOTDIR');
  });

  it('refuses a --first-monday that is not a Monday', async () => {
    await expect(publishFiles({}, '--first-monday', '2027-01-13')).rejects.toThrow('such as 2027-01-11');
  });
});

describe('publish without Flite', () => {
  function publishEditWithoutFlite() {
    const synthesizer = createFailingSynthesizer(new MissingProgramError('flite'));
    return runAdmin(['publish', '--content', writeTestContent(editLesson('Mina takes her', 'I take my'))], {
      synthesizer,
    });
  }

  it('names the program and the fix in one line', async () => {
    const lines = await publishEditWithoutFlite();

    expect(lines.filter((line) => line.includes('flite'))).toEqual([
      'Audio is unavailable: flite is not on PATH. Install the "flite" system package.',
    ]);
  });

  it('never serves new text with old narration', async () => {
    await publishFiles();

    await publishEditWithoutFlite();

    const { body: lesson } = await client.get(LESSON_URL);
    expect(lesson.audioUrl).toBeNull();
    expect(lesson.sentences[0]).toMatchObject({ text: 'I take my time.', audioEndMs: 0, waveform: [] });
  });

  it('is reported by show-status', async () => {
    await publishEditWithoutFlite();

    expect(await runAdmin(['show-status'])).toContainEqual(
      expect.stringMatching(/no narration for a-slow-morning/),
    );
  });
});

describe('publish --dry-run', () => {
  it('lists what would change, and leaves it unpublished', async () => {
    await publishFiles();

    const lines = await publishFiles(editLesson('A slow morning', 'A new title'), '--dry-run');

    expect(lines).toEqual(['update lesson a-slow-morning (title)', 'Dry run: nothing was changed.']);
    expect((await client.get(LESSON_URL)).body.title).toBe('A slow morning');
  });

  it('writes no media file', async () => {
    const listMediaFiles = () => readdirSync(environment.MEDIA_DIRECTORY, { recursive: true });
    const expectedFiles = listMediaFiles();

    await publishFiles(editLesson('my son', 'her son'), '--dry-run');

    expect(listMediaFiles()).toEqual(expectedFiles);
  });
});

describe('unpublish', () => {
  it.each([
    ['a-slow-morning', LESSON_URL],
    ['general-a2', LESSON_URL],
    ['rest', '/daily-read/current'],
  ])('of %s removes %s', async (id, url) => {
    await publishFiles();
    await client.get(url).expect(200);

    await runAdmin(['unpublish', id]);

    await client.get(url).expect(404);
  });

  it('removes nothing if one id is unknown', async () => {
    await publishFiles();

    await expect(runAdmin(['unpublish', 'a-slow-morning', 'typo'])).rejects.toThrow('week: typo.');

    await client.get(LESSON_URL).expect(200);
  });
});

describe('show-status', () => {
  it('warns when next week is empty', async () => {
    await publishFiles();

    expect(await runAdmin(['show-status'])).toEqual([
      'Courses: 1',
      'Lessons: 1 (1 free)',
      'Daily Read weeks: 1',
      '  2027-01-11 rest (this week)',
      'Warning: no Daily Read is scheduled for next week (2027-01-18).',
    ]);
  });

  it('gives no warning when next week is scheduled', async () => {
    await publishFiles({ 'daily-reads/02-home.yaml': buildWeekYaml() });

    expect((await runAdmin(['show-status'])).at(-1)).toBe('  2027-01-18 home');
  });
});
