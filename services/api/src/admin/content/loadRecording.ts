import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { decodeAudioFile } from '../../audio/codec';
import { convertToMs } from '../../audio/pcm';
import { MissingProgramError } from '../../audio/runProgram';
import { computeHash } from '../../modules/media/mediaFiles';
import type { Recording } from '../../modules/speech/types';
import type { ContentProblem } from '../contentProblem';
import type { BodySource, SentenceSource } from './fileSchemas';
import { type Cue, parseCues } from './parseCues';
import { readTextFile } from './readTextFile';
import type { YamlFile } from './readYamlFile';

type CueProblem = Omit<ContentProblem, 'file'>;

function formatTimestamp(positionMs: number): string {
  return `${(positionMs / 1000).toFixed(3)} s`;
}

function describeCue(cue: Cue, index: number): string {
  return `cue ${index + 1} (${formatTimestamp(cue.audioStartMs)} to ${formatTimestamp(cue.audioEndMs)})`;
}

function findTimingProblems(cues: Cue[], durationMs: number | null): CueProblem[] {
  return cues.flatMap((cue, index) => {
    const previousCue = cues[index - 1];
    const faults: string[] = [];
    if (cue.audioEndMs <= cue.audioStartMs) faults.push('must end after it starts');
    if (previousCue && cue.audioStartMs < previousCue.audioEndMs) {
      faults.push(`starts before the end of ${describeCue(previousCue, index - 1)}`);
    }
    if (durationMs !== null && cue.audioEndMs > durationMs) {
      faults.push(`ends after the recording (${formatTimestamp(durationMs)})`);
    }
    return faults.map((fault) => ({ line: cue.line, message: `${describeCue(cue, index)} ${fault}` }));
  });
}

function removePunctuation(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

/** Comparing the text stops an edited sentence from being published with its old recording. */
function findTextProblems(cues: Cue[], sentences: SentenceSource[]): CueProblem[] {
  if (cues.length !== sentences.length) {
    const message = `The cue count (${cues.length}) must equal the sentence count (${sentences.length})`;
    return [{ line: 1, message }];
  }
  return sentences.flatMap(({ text, speaker = '' }, index) => {
    const cue = cues[index];
    const expectedTexts = [text, `${speaker}: ${text}`].map(removePunctuation);
    if (!cue || expectedTexts.includes(removePunctuation(cue.text))) return [];
    return [
      { line: cue.line, message: `cue ${index + 1} says "${cue.text}", but its sentence is "${text}"` },
    ];
  });
}

function loadCues(
  file: string,
  sentences: SentenceSource[],
  durationMs: number | null,
  problems: ContentProblem[],
): Cue[] {
  const source = readTextFile(file, problems);
  if (source === null) return [];
  const { cues, malformedLines } = parseCues(source);
  const cueProblems = [
    ...malformedLines.map((line) => ({
      line,
      message: 'Timings must look like 00:00:01.000 --> 00:00:03.500',
    })),
    ...(malformedLines.length === 0 ? findTextProblems(cues, sentences) : []),
    ...findTimingProblems(cues, durationMs),
  ];
  problems.push(...cueProblems.map((problem) => ({ file, ...problem })));
  return cues;
}

/** Returns null if the duration is unknown. Without ffmpeg, publication says so and attaches no audio. */
async function measureDuration(audioPath: string, file: YamlFile): Promise<number | null> {
  try {
    const { samples, sampleRate } = await decodeAudioFile(audioPath);
    return convertToMs(samples.length, sampleRate);
  } catch (error) {
    if (!(error instanceof MissingProgramError)) {
      file.reportProblem(['recording', 'audio'], `ffmpeg cannot decode ${audioPath} as audio`);
    }
    return null;
  }
}

/** Loads the human recording that `file` names, and checks its cues against the audio and the sentences. */
export async function loadRecording(
  { recording, sentences }: BodySource,
  file: YamlFile,
  problems: ContentProblem[],
): Promise<Recording | null> {
  if (!recording) return null;
  const [audioPath, timingsPath] = (['audio', 'timings'] as const).map((field) => {
    const filePath = path.join(path.dirname(file.path), recording[field]);
    if (statSync(filePath, { throwIfNoEntry: false })?.isFile()) return filePath;
    file.reportProblem(['recording', field], `The file ${filePath} does not exist`);
    return null;
  });
  const durationMs = audioPath ? await measureDuration(audioPath, file) : null;
  const cues = timingsPath ? loadCues(timingsPath, sentences, durationMs, problems) : [];
  if (!audioPath) return null;
  const ranges = cues.map(({ audioStartMs, audioEndMs }) => ({ audioStartMs, audioEndMs }));
  return { audioPath, audioHash: computeHash(readFileSync(audioPath)), ranges };
}
