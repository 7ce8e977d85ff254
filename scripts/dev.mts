// Runs the dev API and Expo together. When either exits, so does the other.
import concurrently from 'concurrently';

const expoEnvironment = {
  EXPO_PUBLIC_DEV_API_PORT: process.env.PORT ?? '3000',
  // Expo then needs no account and no connection.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

const { result } = concurrently(
  [
    { command: 'npm run --silent dev:api' },
    { command: 'expo start', cwd: 'apps/mobile/dev', env: expoEnvironment },
  ],
  // Expo prints its QR code only to a terminal, so the output is not piped.
  { raw: true, killOthersOn: ['success', 'failure'], successCondition: 'first' },
);

await result.catch(() => {
  process.exitCode = 1;
});
