const { availableParallelism } = require('node:os');

// A zone with daylight saving time, so that calendar arithmetic is tested across its changes.
process.env.TZ = 'Europe/Berlin';

const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'uuid',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    clearMocks: true,
    setupFilesAfterEnv: ['<rootDir>/test/setUpJest.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '\\.svg$': '<rootDir>/test/fakes/FakeSvg.ts',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
    },
  };
}

module.exports = {
  testTimeout: 60_000,
  // Jest's default leaves one core idle, and each worker takes about 1 GB.
  maxWorkers: Math.min(availableParallelism(), 6),
  workerIdleMemoryLimit: '1500MB',
  // Screen tests (.tsx) run under both phone presets. Logic tests (.ts) do not depend on the platform.
  projects: [createProject('ios', ['**/*.test.ts?(x)']), createProject('android', ['**/*.test.tsx'])],
};
