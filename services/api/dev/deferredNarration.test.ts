import { randomUUID } from 'node:crypto';
import express from 'express';
import supertest from 'supertest';
import { expect, it } from 'vitest';
import { loadContent } from '../src/admin/content/loadContent';
import { publishContent } from '../src/admin/publication/publishContent';
import { MissingProgramError } from '../src/audio/runProgram';
import { createApp } from '../src/createApp';
import { createCachingSpeechService } from '../src/modules/speech/createCachingSpeechService';
import { EMPTY_BASE_DICTIONARY, setUpTestAdmin } from '../test/setUpTestAdmin';
import { toneSynthesizer } from '../test/testAudio';
import { LESSON_PATH, LESSON_YAML, writeTestContent } from '../test/writeTestContent';
import { createDeferredNarration } from './deferredNarration';

const api = await setUpTestAdmin();

const LESSON_URL = '/lessons/a-slow-morning';

async function startWithoutNarration(synthesizeSpeech = toneSynthesizer.synthesizeSpeech) {
  const lines: string[] = [];
  // A new synthesizer id starts with an empty cache.
  const speech = createCachingSpeechService(
    { ...toneSynthesizer, id: randomUUID(), synthesizeSpeech },
    api.environment.MEDIA_DIRECTORY,
  );
  const dependencies = {
    ...api.dependencies,
    speech,
    lowPrioritySpeech: speech,
    baseDictionary: EMPTY_BASE_DICTIONARY,
    print: (line: string) => lines.push(line),
  };
  const content = await loadContent(writeTestContent());
  const { router, narrateRemaining } = await createDeferredNarration(content, dependencies);
  await publishContent(dependencies, content, { isNarrationSkipped: true });
  return { client: supertest(express().use(router, createApp(dependencies))), narrateRemaining, lines };
}

it('gives a lesson its audio in the first response', async () => {
  const { client } = await startWithoutNarration();

  const { body: lesson } = await client.get(LESSON_URL);

  await client.get(lesson.audioUrl).expect(200);
});

it("gives today's article its audio in the first response", async () => {
  const { client } = await startWithoutNarration();

  const { body: week } = await client.get('/daily-read/current');

  await client.get(week.days.at(-1).audioUrl).expect(200);
});

it('narrates every remaining text in the background', async () => {
  const { narrateRemaining } = await startWithoutNarration();

  await narrateRemaining();

  expect((await api.runAdmin(['show-status'])).join()).not.toContain('no narration');
});

it('does not attach narration to a text that was edited meanwhile', async () => {
  const { narrateRemaining } = await startWithoutNarration();
  await api.publishFiles({ [LESSON_PATH]: LESSON_YAML.replace('takes', 'took') });
  const { body: expectedLesson } = await api.client.get(LESSON_URL);

  await narrateRemaining();

  await api.client.get(LESSON_URL).expect(200, expectedLesson);
});

it('serves the text, and prints one line, when a program is missing', async () => {
  const { client, narrateRemaining, lines } = await startWithoutNarration(() =>
    Promise.reject(new MissingProgramError('flite')),
  );

  const [response] = await Promise.all([client.get(LESSON_URL).expect(200), narrateRemaining()]);

  expect(response.body.audioUrl).toBeNull();
  expect(lines.filter((line) => line.includes('flite'))).toHaveLength(1);
});
