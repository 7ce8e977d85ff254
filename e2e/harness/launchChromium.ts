import { execFileSync } from 'node:child_process';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { type Browser, chromium } from 'playwright-core';
import which from 'which';

const MICROPHONE_TEXT = 'I used to wake up late. Now I take my time, and my sister makes coffee for us.';

/** Launches the Chromium at `CHROMIUM_PATH` or on `PATH`, with a microphone that repeats synthesized speech. */
export async function launchChromium(): Promise<Browser> {
  const microphoneFile = path.join(tmpdir(), `mynah-microphone-${process.pid}.wav`);
  execFileSync('flite', ['-voice', 'slt', '-t', MICROPHONE_TEXT, '-o', microphoneFile]);
  return chromium.launch({
    executablePath: await which(process.env.CHROMIUM_PATH ?? 'chromium'),
    args: [
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      `--use-file-for-fake-audio-capture=${microphoneFile}`,
      '--autoplay-policy=no-user-gesture-required',
      '--disable-gpu',
      '--font-render-hinting=none',
    ],
  });
}
