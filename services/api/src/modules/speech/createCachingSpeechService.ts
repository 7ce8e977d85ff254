import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { findSentenceSpans, sliceSpan } from '@mynah/shared';
import pLimit from 'p-limit';
import { decodeAudioFile, encodeAudio } from '../../audio/codec';
import { computeWaveform, convertToMs, convertToSampleCount, normalizeLoudness } from '../../audio/pcm';
import type { ProgramOptions } from '../../audio/runProgram';
import { computeHash, getMediaPath, writeMediaFile } from '../media/mediaFiles';
import { joinSentences, type TimedAudio } from './joinSentences';
import {
  type Narration,
  type NarrationScript,
  NARRATOR_VOICE,
  type Recording,
  type SpeechService,
  type SpeechSynthesizer,
  type SpeechText,
  type Utterance,
} from './types';

/** Increment it after a change to trimming, pauses, loudness or encoding, to invalidate cached audio. */
const PIPELINE_VERSION = 1;

async function loadRecording({ audioPath, ranges }: Recording): Promise<TimedAudio> {
  const { samples, sampleRate } = await decodeAudioFile(audioPath);
  return { samples: normalizeLoudness(samples), sampleRate, ranges };
}

function buildNarration(audioFile: string, { samples, sampleRate, ranges }: TimedAudio): Narration {
  const sentences = ranges.map((range) => {
    const startIndex = convertToSampleCount(range.audioStartMs, sampleRate);
    const endIndex = convertToSampleCount(range.audioEndMs, sampleRate);
    return { ...range, waveform: computeWaveform(samples.subarray(startIndex, endIndex)) };
  });
  return { audioFile, durationMs: convertToMs(samples.length, sampleRate), sentences };
}

/** Turns text into encoded audio with `synthesizer`, and caches it in `mediaDirectory` by content hash. */
export function createCachingSpeechService(
  synthesizer: SpeechSynthesizer,
  mediaDirectory: string,
  options: ProgramOptions = {},
): SpeechService {
  const limit = pLimit(options.isLowPriority ? 1 : availableParallelism());
  /** A player opens several requests for one URL at once. They share one synthesis. */
  const pendingSpeechFiles = new Map<string, Promise<void>>();

  const computeCacheKey = (source: unknown): string =>
    computeHash(JSON.stringify([PIPELINE_VERSION, source]));
  const getNarrationPath = (fileName: string): string => getMediaPath(mediaDirectory, 'narration', fileName);

  function listInputUtterances({ utterances }: NarrationScript): Utterance[] {
    return utterances.map((utterance) => ({
      text: synthesizer.getInputText(utterance),
      voice: utterance.voice,
    }));
  }

  async function synthesizeUtterances(utterances: Utterance[]): Promise<TimedAudio> {
    return joinSentences(await limit.map(utterances, (utterance) => synthesizer.synthesizeSpeech(utterance)));
  }

  async function writeSpeechFile(filePath: string, text: string): Promise<void> {
    const utterances = findSentenceSpans(text).map((span) => ({
      text: sliceSpan(text, span),
      voice: NARRATOR_VOICE,
    }));
    const audio = await synthesizeUtterances(utterances);
    await writeMediaFile(filePath, await limit(() => encodeAudio(audio, options)));
  }

  async function createSpeechFile(speechText: SpeechText): Promise<string> {
    const text = synthesizer.getInputText(speechText);
    const fileName = `${computeCacheKey([synthesizer.id, text])}.m4a`;
    const filePath = getMediaPath(mediaDirectory, 'speech', fileName);
    if (!existsSync(filePath) && !pendingSpeechFiles.has(fileName)) {
      const write = writeSpeechFile(filePath, text).finally(() => pendingSpeechFiles.delete(fileName));
      pendingSpeechFiles.set(fileName, write);
    }
    await pendingSpeechFiles.get(fileName);
    return fileName;
  }

  function getNarrationKey(script: NarrationScript): string {
    const { utterances, recording } = script;
    if (recording) return computeCacheKey([utterances, recording.audioHash, recording.ranges]);
    return computeCacheKey([listInputUtterances(script), synthesizer.id]);
  }

  async function findCachedNarration(script: NarrationScript): Promise<Narration | null> {
    const manifestPath = getNarrationPath(`${getNarrationKey(script)}.json`);
    if (!existsSync(manifestPath)) return null;
    const narration = JSON.parse(await readFile(manifestPath, 'utf8')) as Narration;
    return existsSync(getNarrationPath(narration.audioFile)) ? narration : null;
  }

  async function createNarration(script: NarrationScript): Promise<Narration> {
    const cachedNarration = await findCachedNarration(script);
    if (cachedNarration) return cachedNarration;

    const audio = script.recording
      ? await loadRecording(script.recording)
      : await synthesizeUtterances(listInputUtterances(script));
    const encodedAudio = await limit(() => encodeAudio(audio, options));
    const narration = buildNarration(`${computeHash(encodedAudio)}.m4a`, audio);
    await writeMediaFile(getNarrationPath(narration.audioFile), encodedAudio);
    await writeMediaFile(getNarrationPath(`${getNarrationKey(script)}.json`), JSON.stringify(narration));
    return narration;
  }

  return { createSpeechFile, getNarrationKey, findCachedNarration, createNarration };
}
