import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { replyWithJson, setUpMockEndpoint } from '../../../test/setUpMockEndpoint';
import { createStreamedWav, findAudibleRanges } from '../../../test/testAudio';
import { decodeAudioFile } from '../../audio/codec';
import { computeRms, convertToSampleCount } from '../../audio/pcm';
import { getMediaPath } from '../../modules/media/mediaFiles';
import { VOICES } from '../../modules/speech/types';
import { createFliteSynthesizer } from './createFliteSynthesizer';
import { createSpeechService } from './createSpeechService';

const config = { MEDIA_DIRECTORY: mkdtempSync(path.join(tmpdir(), 'mynah-media-')) };
const endpoint = await setUpMockEndpoint();

afterAll(() => rmSync(config.MEDIA_DIRECTORY, { recursive: true }));

/** The two voices alternate, the female one first. */
function buildDialogue(texts: string[]) {
  return { utterances: texts.map((text, index) => ({ text, voice: VOICES[index % 2]! })), recording: null };
}

describe('a Flite narration of 30 sentences', async () => {
  const texts = Array.from(
    { length: 30 },
    (_, index) => `She bought ${index + 2} tickets for the evening train.`,
  );
  const narration = await createSpeechService({}, config).createNarration(buildDialogue(texts));
  const audio = await decodeAudioFile(getMediaPath(config.MEDIA_DIRECTORY, 'narration', narration.audioFile));

  it.each([0, 29])('times sentence %i within 50 ms of the encoded audio', (index) => {
    const publishedRange = narration.sentences[index]!;

    const audibleRange = findAudibleRanges(audio)[index]!;

    expect(Math.abs(publishedRange.audioStartMs - audibleRange.audioStartMs)).toBeLessThanOrEqual(50);
    expect(Math.abs(publishedRange.audioEndMs - audibleRange.audioEndMs)).toBeLessThanOrEqual(50);
  });

  it('keeps every sentence of both voices within 1 dB', () => {
    const getIndex = (positionMs: number) => convertToSampleCount(positionMs, audio.sampleRate);

    const levelsDb = narration.sentences.map(
      ({ audioStartMs, audioEndMs }) =>
        20 * Math.log10(computeRms(audio.samples.subarray(getIndex(audioStartMs), getIndex(audioEndMs)))),
    );

    expect(Math.max(...levelsDb) - Math.min(...levelsDb)).toBeLessThan(1);
  });
});

describe('Flite', () => {
  const { getInputText, synthesizeSpeech } = createFliteSynthesizer({});
  const countSamples = async (text: string, voice = VOICES[0]) =>
    (await synthesizeSpeech({ text, voice })).samples.length;

  it('has two different voices', async () => {
    expect(await countSamples('Good morning.', 'female')).not.toBe(
      await countSamples('Good morning.', 'male'),
    );
  });

  it('reads typographic text like plain text', async () => {
    expect(await countSamples('The café isn’t open.')).toBe(await countSamples("The cafe isn't open."));
  });

  it.each([
    ['It isn’t late.', 'It izent late.'],
    ["We're sure they haven't.", 'weer sure they have-unt.'],
    ["Ms. Park hasn't called.", 'Miz Park haz-unt called.'],
    ['They were 5 ms. late.', 'They were 5 ms. late.'],
  ])('reads "%s" as "%s"', (text, expectedText) => {
    expect(getInputText({ text })).toBe(expectedText);
  });

  it('reads spokenText in place of text', async () => {
    const speech = createSpeechService({}, config);

    const fileName = await speech.createSpeechFile({ text: 'read', spokenText: 'reed' });

    expect(fileName).toBe(await speech.createSpeechFile({ text: 'reed' }));
  });

  it('speaks text that looks like an option', async () => {
    expect(await countSamples('--version')).toBeGreaterThan(4000);
  });

  it('names the program and the fix when it is not installed', async () => {
    vi.stubEnv('PATH', config.MEDIA_DIRECTORY);

    await expect(countSamples('Hello.')).rejects.toThrow(
      'flite is not on PATH. Install the "flite" system package.',
    );
  });
});

describe('TTS_BASE_URL', async () => {
  const environment = {
    TTS_BASE_URL: endpoint.baseUrl,
    TTS_MODEL: 'speaker',
    TTS_API_KEY: 'key',
    TTS_FEMALE_VOICE: 'ana',
  };
  const speech = createSpeechService(environment, config);
  const wav = await createStreamedWav(1);
  const replyWithWav = (response) => response.end(wav);

  it('receives the model, key, text and configured voice', async () => {
    endpoint.queueReplies(replyWithWav);

    await speech.createNarration(buildDialogue(['Hello.']));

    const [request] = endpoint.requests;
    expect(request).toMatchObject({ path: '/v1/audio/speech', headers: { authorization: 'Bearer key' } });
    expect(JSON.parse(request!.body)).toEqual({
      model: 'speaker',
      input: 'Hello.',
      voice: 'ana',
      response_format: 'wav',
    });
  });

  it("receives a sentence without Flite's respellings", async () => {
    endpoint.queueReplies(replyWithWav);
    const utterance = { text: "It isn't Lima.", spokenText: "It isn't Leema.", voice: 'male' } as const;

    await speech.createNarration({ utterances: [utterance], recording: null });

    expect(JSON.parse(endpoint.requests[0]!.body).input).toBe("It isn't Lima.");
  });

  it("receives a headword without Flite's respelling", async () => {
    endpoint.queueReplies(replyWithWav);

    await speech.createSpeechFile({ text: 'combine', spokenText: 'kumbine' });

    expect(JSON.parse(endpoint.requests[0]!.body).input).toBe('combine');
  });

  it('is timed by counting samples, although its WAV header holds no size', async () => {
    endpoint.queueReplies(replyWithWav, replyWithWav);

    const { sentences } = await speech.createNarration(buildDialogue(['One.', 'Two.']));

    expect(sentences).toMatchObject([
      { audioStartMs: 120, audioEndMs: 1120 },
      { audioStartMs: 1720, audioEndMs: 2720 },
    ]);
  });

  it('is not called for a cached narration', async () => {
    endpoint.queueReplies(replyWithWav);
    await speech.createNarration(buildDialogue(['Again.']));

    await createSpeechService(environment, config).createNarration(buildDialogue(['Again.']));

    expect(endpoint.requests).toHaveLength(1);
  });

  it('does not share cached narration with Flite', async () => {
    await createSpeechService({}, config).createNarration(buildDialogue(['Local.']));

    expect(await speech.findCachedNarration(buildDialogue(['Local.']))).toBeNull();
  });

  it('reports a refusal by status, without the text that the endpoint echoes', async () => {
    endpoint.queueReplies(replyWithJson({ error: { message: 'Cannot say "My secret."' } }, 429));

    await expect(speech.createSpeechFile({ text: 'My secret.' })).rejects.toThrow(
      /^The request to TTS_BASE_URL failed \(HTTP 429\)$/,
    );
  });

  it('fails on a 200 response that is not audio', async () => {
    endpoint.queueReplies(replyWithJson({ page: 'login' }));

    await expect(speech.createSpeechFile({ text: 'Login.' })).rejects.toThrow('ffmpeg failed');
  });
});
