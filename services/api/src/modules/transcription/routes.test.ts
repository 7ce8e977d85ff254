import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createFakeTranscriber } from '../../../dev/fakes/fakeTranscriber';
import { BEARER, createSubscriberToken } from '../../../test/createTestTokens';
import { insertTestLesson } from '../../../test/insertTestLesson';
import { replyWithJson, setUpMockEndpoint } from '../../../test/setUpMockEndpoint';
import { setUpTestApi } from '../../../test/setUpTestApi';
import { createTranscriber } from '../../adapters/transcription/createTranscriber';
import { runFfmpeg } from '../../audio/runFfmpeg';
import { withTemporaryFile } from '../../audio/withTemporaryFile';

const { createClient, database, dependencies } = await setUpTestApi();
const endpoint = await setUpMockEndpoint();
const ENVIRONMENT = { TRANSCRIPTION_BASE_URL: endpoint.baseUrl, TRANSCRIPTION_MODEL: 'test-model' };
const client = createClient({ transcriber: createTranscriber(ENVIRONMENT, dependencies) });
const paidLesson = await insertTestLesson(database, { free: false });

/** Encodes the output of an ffmpeg filter graph. */
function createRecording(filterGraph: string, codec = 'aac', format = 'ipod') {
  return withTemporaryFile(async (outputPath) => {
    await runFfmpeg([
      '-f',
      'lavfi',
      '-i',
      filterGraph,
      '-ar',
      '8000',
      '-c:a',
      codec,
      '-f',
      format,
      outputPath,
    ]);
    return readFile(outputPath);
  });
}

const RECORDING = await createRecording('sine=duration=1');

function postRecording(recording = RECORDING, apiClient = client) {
  endpoint.queueReplies(replyWithJson({ text: ' I like\ntea. ' }));
  return apiClient.post('/transcribe').attach('audio', recording, 'answer.m4a');
}

async function createTestDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'mynah-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

describe('recordings', () => {
  it.each([
    ["a phone's M4A recording", () => createRecording('sine=duration=1')],
    ["a browser's WebM recording", () => createRecording('sine=duration=1', 'libopus', 'webm')],
    ['a recording that stopped just after 90 s', () => createRecording('sine=duration=90.5')],
    [
      'a short, quiet sound between pauses',
      () => createRecording('sine=duration=0.3,volume=-18dB,adelay=2000,apad=pad_dur=2'),
    ],
  ])('transcribes %s', async (_description, getRecording) => {
    const response = await postRecording(await getRecording());

    expect(response.body).toEqual({ text: 'I like tea.' });
  });

  it.each([
    ['digital silence', () => createRecording('anullsrc=duration=2'), 'audio_silent'],
    [
      'faint room noise',
      () => createRecording('anoisesrc=duration=2:amplitude=0.003:seed=1'),
      'audio_silent',
    ],
    ['a single click', () => createRecording('sine=duration=0.03,apad=pad_dur=2'), 'audio_silent'],
    ['95 s of audio', () => createRecording('sine=duration=95'), 'audio_too_long'],
    ['a file over 5 MB', () => Buffer.alloc(5 * 1024 * 1024 + 1), 'payload_too_large'],
    ['an empty file', () => Buffer.alloc(0), 'audio_invalid'],
    ['a truncated file', () => RECORDING.subarray(0, 500), 'audio_invalid'],
    ['another container', () => createRecording('sine=duration=1', 'aac', 'adts'), 'audio_invalid'],
    ['another codec', () => createRecording('sine=duration=1', 'alac'), 'audio_invalid'],
  ])('rejects %s without calling the endpoint', async (_description, getRecording, expectedCode) => {
    const response = await postRecording(await getRecording());

    expect(response.body.error.code).toBe(expectedCode);
    expect(endpoint.requests).toEqual([]);
  });

  it('rejects a playlist that names another file', async () => {
    const otherPath = path.join(await createTestDirectory(), 'other.aac');
    await writeFile(otherPath, await createRecording('sine=duration=1', 'aac', 'adts'));
    const playlist = `#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\n${otherPath}\n#EXT-X-ENDLIST\n`;

    const response = await postRecording(Buffer.from(playlist));

    expect(response.body.error.code).toBe('audio_invalid');
  });

  it.each([
    ['a valid', RECORDING],
    ['an invalid', Buffer.from('not audio')],
  ])('leaves no file after %s recording', async (_description, recording) => {
    const directory = await createTestDirectory();
    vi.stubEnv('TMPDIR', directory);

    await postRecording(recording);

    expect(await readdir(directory)).toEqual([]);
  });
});

describe('requests', () => {
  it.each([
    ['a JSON body', () => client.post('/transcribe').send({ audio: 'text' })],
    [
      'a file under another field name',
      () => client.post('/transcribe').attach('file', RECORDING, 'answer.m4a'),
    ],
    [
      'an unterminated body',
      () => client.post('/transcribe').type('multipart/form-data; boundary=x').send('--x\r\n'),
    ],
  ])('answers %s with invalid_request', async (_description, sendRequest) => {
    expect((await sendRequest()).body.error.code).toBe('invalid_request');
  });

  it('refuses a paid lesson without a purchase', async () => {
    const response = await postRecording().field('lessonId', paidLesson.id);

    expect(response.body.error.code).toBe('access_required');
  });

  it('accepts a paid lesson from a subscriber', async () => {
    const token = await createSubscriberToken(client);

    const response = await postRecording().field('lessonId', paidLesson.id).auth(token, BEARER);

    expect(response.status).toBe(200);
  });
});

describe('the endpoint', () => {
  const UNAVAILABLE = { status: 503, body: { error: { code: 'transcription_unavailable' } } };

  it('receives a WAV file, the model and the language, and no prompt', async () => {
    await postRecording();

    const { headers, body } = endpoint.requests[0]!;
    const form = await new Response(body, {
      headers: { 'Content-Type': headers['content-type']! },
    }).formData();
    const { file, ...fields } = Object.fromEntries(form);
    expect(fields).toEqual({ model: 'test-model', language: 'en', response_format: 'json' });
    expect(await (file as File).text()).toMatch(/^RIFF/);
  });

  it.each([
    ['status 500', replyWithJson({}, 500)],
    ['a response without text', replyWithJson({})],
    ['a transcript over 2,000 characters', replyWithJson({ text: 'word '.repeat(401) })],
  ])('gives 503 for %s', async (_description, reply) => {
    endpoint.queueReplies(reply);

    expect(await postRecording()).toMatchObject(UNAVAILABLE);
  });

  it('gives audio_silent for a transcript without words', async () => {
    endpoint.queueReplies(replyWithJson({ text: ' ... ' }));

    expect((await postRecording()).body.error.code).toBe('audio_silent');
  });

  it('counts against the model call budget', async () => {
    await postRecording();
    const config = { ...dependencies.config, DAILY_MODEL_CALL_BUDGET: 1 };
    const transcriber = createTranscriber(ENVIRONMENT, { ...dependencies, config });

    const response = await postRecording(RECORDING, createClient({ transcriber }));

    expect(response.body.error.code).toBe('quota_exceeded');
  });

  it('gives 503 when TRANSCRIPTION_BASE_URL is unset', async () => {
    expect(await postRecording(RECORDING, createClient())).toMatchObject(UNAVAILABLE);
  });

  it('gives 503 when ffmpeg is not installed', async () => {
    vi.stubEnv('PATH', await createTestDirectory());

    expect(await postRecording()).toMatchObject(UNAVAILABLE);
  });
});

it.each([
  [true, 200],
  [false, 503],
])('with the fake transcriber and isEnabled %s, answers %i', async (isEnabled, expectedStatus) => {
  const transcriber = createFakeTranscriber(() => isEnabled);

  expect((await postRecording(RECORDING, createClient({ transcriber }))).status).toBe(expectedStatus);
});
