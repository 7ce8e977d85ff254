import { expect, it, vi } from 'vitest';
import { setUpTestApi } from '../../../test/setUpTestApi';
import { decodeAudio, findAudibleRanges, toneSynthesizer } from '../../../test/testAudio';
import { MissingProgramError } from '../../audio/runProgram';
import { createCachingSpeechService } from './createCachingSpeechService';
import { createSpeechUrl } from './speechUrl';
import type { SpeechSynthesizer } from './types';

const { client, createClient, environment } = await setUpTestApi();

const createUrl = (text: string) => createSpeechUrl(environment.SERVER_SECRET, text);

function createClientWith(synthesizeSpeech: SpeechSynthesizer['synthesizeSpeech']) {
  return createClient({
    speech: createCachingSpeechService({ ...toneSynthesizer, synthesizeSpeech }, environment.MEDIA_DIRECTORY),
  });
}

it('speaks a word', async () => {
  const response = await client.get(createUrl('ticket')).expect(200).expect('Content-Type', 'audio/mp4');

  expect(findAudibleRanges(await decodeAudio(response.body))).toHaveLength(1);
});

it('speaks every sentence of a story of 1,500 characters', async () => {
  const story = 'Mina bought a ticket and then she took the train. '.repeat(30);

  const response = await createClientWith(toneSynthesizer.synthesizeSpeech).get(createUrl(story)).expect(200);

  expect(findAudibleRanges(await decodeAudio(response.body))).toHaveLength(30);
});

it('serves a byte range', () => client.get(createUrl('ticket')).set('Range', 'bytes=0-1').expect(206));

it('synthesizes a text once, for concurrent and later requests', async () => {
  const synthesizeSpeech = vi.fn(toneSynthesizer.synthesizeSpeech);
  const speechClient = createClientWith(synthesizeSpeech);
  const requestSpeech = () => speechClient.get(createUrl('window')).expect(200);

  await Promise.all([requestSpeech(), requestSpeech()]);
  await requestSpeech();

  expect(synthesizeSpeech).toHaveBeenCalledOnce();
});

it('refuses another text under the same signature', async () => {
  const url = createUrl('ticket').replace(/text=.*/, `text=${Buffer.from('other').toString('base64url')}`);

  await client.get(url).expect(403);
});

it('refuses a URL signed with another secret', () =>
  client.get(createSpeechUrl('other', 'ticket')).expect(403));

it('answers speech_unavailable while synthesis fails, and then recovers', async () => {
  const speechClient = createClientWith(
    vi.fn(toneSynthesizer.synthesizeSpeech).mockRejectedValueOnce(new MissingProgramError('flite')),
  );

  const response = await speechClient.get(createUrl('garden')).expect(503);

  expect(response.body.error.code).toBe('speech_unavailable');
  await speechClient.get(createUrl('garden')).expect(200);
});
