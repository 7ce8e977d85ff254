import { apiErrorResponseSchema } from '@mynah/shared';
import type { Router } from 'express';
import fc from 'fast-check';
import type supertest from 'supertest';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildCard, buildProfile } from '../../dev/buildSyncRecords';
import { createFakeTranscriber } from '../../dev/fakes/fakeTranscriber';
import { encodeAudio } from '../../src/audio/codec';
import { createApp } from '../../src/createApp';
import { rateLimits } from '../../src/db/schema/rateLimits';
import { createSpeechUrl } from '../../src/modules/speech/speechUrl';
import { BEARER, createAccountToken } from '../createTestTokens';
import { setUpTestAdmin } from '../setUpTestAdmin';
import { createTone } from '../testAudio';
import {
  headerValueArbitrary,
  oversizedTextArbitrary,
  replaceOneField,
  textArbitrary,
  urlComponentArbitrary,
  valueArbitrary,
} from './arbitraries';

const SEED = 20_270_113;
const RUN_COUNT = 20;
const MEBIBYTE = 1024 * 1024;
const HEADER_NAMES = [
  'Authorization',
  'Content-Type',
  'Content-Encoding',
  'Accept-Encoding',
  'Range',
  'If-Match',
  'X-Forwarded-For',
];

const BODIES_BY_ENDPOINT: Record<string, object> = {
  'POST /dictionary/lookup': { headwords: ['time'] },
  'POST /feedback': {
    lessonId: 'a-slow-morning',
    mode: 'speak',
    input: 'I go.',
    nativeLang: 'vi',
    level: 'A2',
  },
  'POST /story': { headwords: ['pick', 'son', 'take', 'time'], level: 'A2', recentTitles: [] },
  'POST /reports': { kind: 'correction', input: 'I go.', output: 'I went.' },
  'POST /auth/request': { email: 'mina@example.com', language: 'vi' },
  'POST /auth/verify': { email: 'mina@example.com', code: '123456' },
  'POST /sync': { cursor: 0, cards: [buildCard()] },
  'POST /purchases': { store: 'apple', purchaseToken: 'fake:none:0' },
};
/** A property fills each `:name` with generated input. */
const URL_TEMPLATES = [
  'GET /lessons/:id',
  'GET /dictionary?q=:q',
  'GET /dictionary?q=:q&q=:q',
  'GET /dictionary/completions?q=:q',
  'GET /daily-read/current?date=:date',
  'GET /daily-read/weeks?date=:date',
  'GET /media/covers/:coverFile',
  'GET /media/narration/:audioFile',
  'GET /media/narration/:audioFile?expires=:expires&signature=:signature',
  'GET /speech/:signature.m4a?text=:text',
];
const ENDPOINTS = [
  ...Object.keys(BODIES_BY_ENDPOINT),
  ...URL_TEMPLATES,
  'GET /health',
  'GET /courses',
  'GET /entitlement',
  'POST /transcribe',
  'POST /installations',
  'POST /auth/sign-out',
  'DELETE /account',
];

const api = await setUpTestAdmin();
const config = { ...api.dependencies.config, TRUST_PROXY_HOPS: 1 };
const client = api.createClient({ config, transcriber: createFakeTranscriber(() => true) });
const headersArbitrary = fc.dictionary(fc.constantFrom(...HEADER_NAMES), headerValueArbitrary, {
  minKeys: 1,
  maxKeys: 2,
});
let token: string;

beforeEach(async () => {
  await api.publishFiles();
  token = await createAccountToken(api);
});

function createRequest(endpoint: string) {
  const [method, url] = endpoint.split(' ');
  return client[method!.toLowerCase() as 'get' | 'post' | 'delete'](url!).auth(token, BEARER);
}

function expectRefusal({ status, body }: supertest.Response) {
  expect(String(status), JSON.stringify(body)).toMatch(/^4/);
  expect(apiErrorResponseSchema.parse(body).error.message).toMatch(/^.{10,1000}$/s);
}

/** For input that may be valid by chance. A 416 has no body. */
function expectSuccessOrRefusal(response: supertest.Response) {
  if (!response.ok && response.status !== 416) expectRefusal(response);
}

function assertResponses<T>(
  arbitrary: fc.Arbitrary<T>,
  sendRequest: (value: T) => supertest.Test,
  expectResponse = expectRefusal,
  runCount = RUN_COUNT,
) {
  const property = fc.asyncProperty(arbitrary, async (value) => {
    // A 429 would hide the response to the input.
    await api.database.delete(rateLimits);
    expectResponse(await sendRequest(value));
  });
  return fc.assert(property, { seed: SEED, numRuns: runCount });
}

it('lists every route of the API', () => {
  const listRoutes = ({ stack = [] }: Partial<Router>): string[] =>
    stack.flatMap(({ route, handle }) =>
      route ? `${route.stack[0]!.method.toUpperCase()} ${route.path}` : listRoutes(handle as Router),
    );

  const routes = [...listRoutes(createApp(api.dependencies).router), 'GET /media/covers/:coverFile'];

  expect(new Set(ENDPOINTS.map((endpoint) => endpoint.split('?')[0]))).toEqual(new Set(routes));
});

describe.each(Object.entries(BODIES_BY_ENDPOINT))('%s', (endpoint, validBody) => {
  const validJson = JSON.stringify(validBody);
  const sendText = (text: string) => createRequest(endpoint).type('json').send(text);
  const sendJson = (body: unknown) => sendText(JSON.stringify(body));

  it('parses the body that the properties start from', async () => {
    const response = await sendJson(validBody);

    expect(response.body.error?.code).toBeOneOf([undefined, 'code_invalid', 'code_expired']);
  });

  it('refuses truncated JSON', () =>
    assertResponses(fc.nat(validJson.length - 1), (length) => sendText(validJson.slice(0, length))));

  it('refuses JSON of another shape', () => assertResponses(fc.jsonValue(), sendJson));

  it('refuses an oversized field', () =>
    assertResponses(replaceOneField(validBody, oversizedTextArbitrary), sendJson));

  it('refuses deeply nested JSON', async () => {
    const [field] = Object.keys(validBody);

    expectRefusal(await sendText(`{"${field}":${'['.repeat(30_000)}${']'.repeat(30_000)}}`));
  });

  it('refuses an oversized body, and names the limit', async () => {
    const response = await sendJson({ ...validBody, padding: 'a'.repeat(4 * MEBIBYTE) }).expect(413);

    expect(response.body.error.message).toMatch(/^body: Must be at most \d+ bytes$/);
  });

  it('accepts or refuses any value in any field', () =>
    assertResponses(
      replaceOneField(validBody, valueArbitrary),
      sendJson,
      expectSuccessOrRefusal,
      4 * RUN_COUNT,
    ));
});

it('POST /sync stores or rejects a record with any value in any field', () => {
  const recordsArbitrary = fc.record({
    cards: fc.array(replaceOneField(buildCard(), valueArbitrary)),
    profile: replaceOneField(buildProfile(), valueArbitrary),
  });

  return assertResponses(
    recordsArbitrary,
    (records) => createRequest('POST /sync').send({ cursor: 0, ...records }),
    ({ status }) => expect(status).toBe(200),
  );
});

it.each(URL_TEMPLATES)('%s accepts or refuses any parameter', (template) =>
  assertResponses(
    urlComponentArbitrary,
    (value) => createRequest(template.replace(/:\w+/g, value)),
    expectSuccessOrRefusal,
  ),
);

it('refuses an oversized URL', () => client.get(`/dictionary?q=${'a'.repeat(20_000)}`).expect(431));

it.each(ENDPOINTS)('%s accepts or refuses any header value', (endpoint) =>
  assertResponses(
    headersArbitrary,
    (headers) =>
      createRequest(endpoint)
        .type('json')
        .send(JSON.stringify(BODIES_BY_ENDPOINT[endpoint] ?? {}))
        .set(headers),
    expectSuccessOrRefusal,
  ),
);

it('serves or refuses an existing media file with any header value', async () => {
  const { coverUrl, audioUrl } = (await client.get('/lessons/a-slow-morning')).body;
  const urlArbitrary = fc.constantFrom(coverUrl, audioUrl, createSpeechUrl(config.SERVER_SECRET, 'time'));

  await assertResponses(
    fc.tuple(urlArbitrary, headersArbitrary),
    ([url, headers]) => client.get(url).set(headers),
    expectSuccessOrRefusal,
  );
});

describe('POST /transcribe', async () => {
  /** Each run starts ffmpeg. */
  const DECODING_RUN_COUNT = RUN_COUNT / 4;
  const recording = await encodeAudio(createTone(500));
  const sendAudio = (audio: Uint8Array) =>
    createRequest('POST /transcribe').attach('audio', Buffer.from(audio), 'answer.m4a');

  it('refuses bytes that are not audio', () =>
    assertResponses(fc.uint8Array(), sendAudio, expectRefusal, DECODING_RUN_COUNT));

  it('accepts or refuses a truncated recording', () =>
    assertResponses(
      fc.nat(recording.length),
      (length) => sendAudio(recording.subarray(0, length)),
      expectSuccessOrRefusal,
      DECODING_RUN_COUNT,
    ));

  it('refuses a truncated multipart body', () => {
    const body = '--b\r\nContent-Disposition: form-data; name="audio"; filename="a.m4a"\r\n\r\naudio\r\n';

    return assertResponses(fc.nat(body.length), (length) =>
      createRequest('POST /transcribe').type('multipart/form-data; boundary=b').send(body.slice(0, length)),
    );
  });

  it('refuses an invalid lessonId', () =>
    assertResponses(fc.oneof(textArbitrary, oversizedTextArbitrary), (lessonId) =>
      sendAudio(recording).field('lessonId', lessonId),
    ));

  it('refuses an oversized recording', () => sendAudio(Buffer.alloc(6 * MEBIBYTE)).expect(413));
});
