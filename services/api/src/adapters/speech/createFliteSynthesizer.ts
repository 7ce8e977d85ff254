import { readFile } from 'node:fs/promises';
import { normalizeQuotes } from '@mynah/shared';
import { parsePcm } from '../../audio/pcm';
import { type ProgramOptions, runProgram } from '../../audio/runProgram';
import { withTemporaryFile } from '../../audio/withTemporaryFile';
import type { SpeechSynthesizer, Voice } from '../../modules/speech/types';

/** Flite's most intelligible voices. Both write 16 kHz, 16-bit mono WAV with a canonical header. */
const FLITE_VOICES: Record<Voice, string> = { female: 'slt', male: 'rms' };
const SAMPLE_RATE = 16_000;
const WAV_HEADER_BYTES = 44;

/** Words that Flite mispronounces in every context. `flite -ps -t <text> -o none` prints its phones. */
const RESPELLINGS: [pattern: RegExp, respelling: string][] = [
  [/\bisn't\b/gi, 'izent'],
  [/\bhasn't\b/gi, 'haz-unt'],
  [/\bhaven't\b/gi, 'have-unt'],
  [/\bwe're\b/gi, 'weer'],
  [/\bMs\b\.?/g, 'Miz'],
];

function applyRespellings(text: string): string {
  return RESPELLINGS.reduce(
    (respelledText, [pattern, respelling]) => respelledText.replace(pattern, respelling),
    normalizeQuotes(text),
  );
}

/** Flite reads ASCII alone: it would split "isn’t" and drop the last letter of "café". */
function convertToAscii(text: string): string {
  return normalizeQuotes(text)
    .replace(/\s*[–—]\s*/g, ', ')
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/[^ -~]/g, ' ');
}

export function createFliteSynthesizer(options: ProgramOptions): SpeechSynthesizer {
  return {
    id: JSON.stringify(['flite', FLITE_VOICES]),
    getInputText: ({ text, spokenText }) => applyRespellings(spokenText ?? text),
    synthesizeSpeech: ({ text, voice }) =>
      withTemporaryFile(async (wavPath) => {
        await runProgram(
          'flite',
          ['-voice', FLITE_VOICES[voice], '-o', wavPath, '-t', convertToAscii(text)],
          options,
        );
        return parsePcm((await readFile(wavPath)).subarray(WAV_HEADER_BYTES), SAMPLE_RATE);
      }),
  };
}
