import { expect, it } from 'vitest';
import { createStreamedWav } from '../../../test/testAudio';
import {
  LESSON_PATH,
  LESSON_YAML,
  listContentProblems,
  writeTestContent,
} from '../../../test/writeTestContent';
import { loadContent } from './loadContent';

const WAV = await createStreamedWav(4);
const WEBVTT = `WEBVTT

00:00.250 --> 00:01.500
Mina takes her time.

00:02.000 --> 00:03.750
I picked my son up.
`;
const SRT = `1
00:00:00,250 --> 00:00:01,500
Mina takes
her time.

2
00:00:02,000 --> 00:00:03,750
<i>I picked my son up</i>
`;

function buildFiles(cues: string | null, audio: Buffer | string = WAV) {
  return {
    [LESSON_PATH]: `${LESSON_YAML}recording: { audio: take.wav, timings: take.vtt }`,
    'courses/general-a2/take.wav': audio,
    'courses/general-a2/take.vtt': cues,
  };
}

it.each([
  ['WebVTT', WEBVTT],
  [
    'WebVTT with notes, cue settings and voices',
    `${WEBVTT.replace('500\n', '500 align:start\n<v Ana>')}\nNOTE done`,
  ],
  ['SRT', SRT],
  ['SRT with a BOM, CRLF and trailing spaces', `\uFEFF${SRT.replaceAll('\n', '  \r\n')}`],
])('reads the timings of %s', async (_name, cues) => {
  const { lessons } = await loadContent(writeTestContent(buildFiles(cues)));

  expect(lessons[0]!.script.recording!.ranges).toEqual([
    { audioStartMs: 250, audioEndMs: 1500 },
    { audioStartMs: 2000, audioEndMs: 3750 },
  ]);
});

it.each([
  ['02.000', '01.000', '6: cue 2 (1.000 s to 3.750 s) starts before the end of cue 1 (0.250 s to 1.500 s)'],
  ['03.750', '04.500', '6: cue 2 (2.000 s to 4.500 s) ends after the recording (4.000 s)'],
  ['03.750', '02.000', '6: cue 2 (2.000 s to 2.000 s) must end after it starts'],
  ['00:02.000', 'two', '6: Timings must look like 00:00:01.000 --> 00:00:03.500'],
  ['00:02.000 --> 00:03.750', '', '1: The cue count (1) must equal the sentence count (2)'],
  ['my son', 'her', '6: cue 2 says "I picked her up.", but its sentence is "I picked my son up."'],
])('refuses the cues when "%s" becomes "%s"', async (original, replacement, expectedProblem) => {
  const problems = await listContentProblems(buildFiles(WEBVTT.replace(original, replacement)));

  expect(problems).toEqual([`take.vtt:${expectedProblem}`]);
});

it('reports a missing cue file', async () => {
  expect(await listContentProblems(buildFiles(null))).toEqual([
    'a-slow-morning.yaml:13: The file courses/general-a2/take.vtt does not exist',
  ]);
});

it('reports a recording that is not audio', async () => {
  const problems = await listContentProblems(buildFiles(WEBVTT, '<html>'));

  expect(problems).toEqual([expect.stringContaining('a-slow-morning.yaml:13: ffmpeg cannot decode')]);
});
