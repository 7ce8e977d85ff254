// Runs the dev API and Expo together. When either exits, so does the other.
import { networkInterfaces } from 'node:os';
import concurrently from 'concurrently';
import getPort, { portNumbers } from 'get-port';
import { renderUnicodeCompact } from 'uqr';

const previewPort = await getPort({ port: portNumbers(8081, 8099) });
console.log(`Browser preview: http://localhost:${previewPort}`);

// Expo prints its own QR code only to a terminal.
if (!process.stdout.isTTY) {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  const phoneUrl = `exp://${lanInterface?.address ?? 'localhost'}:${previewPort}`;
  console.log(`Expo Go: ${phoneUrl}\n${renderUnicodeCompact(phoneUrl)}`);
}

const { result } = concurrently(
  [
    { command: 'npm run --silent dev:api' },
    {
      command: `npm run --silent dev:app -- --port ${previewPort}`,
      env: { EXPO_PUBLIC_DEV_API_PORT: process.env.PORT ?? '3000', EXPO_NO_TELEMETRY: '1' },
    },
  ],
  { raw: true, killOthersOn: ['success', 'failure'], successCondition: 'first' },
);

await result.catch(() => {
  process.exitCode = 1;
});
