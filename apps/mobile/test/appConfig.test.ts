import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = path.join(__dirname, '..');

const { ios, android } = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: APP_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  }),
)._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

describe('iOS', () => {
  it('asks only for the microphone', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    // expo-dev-client adds the local network key, and strips it from release builds.
    expect(usageKeys.sort()).toEqual(['NSLocalNetworkUsageDescription', 'NSMicrophoneUsageDescription']);
  });

  it('runs in the background only for audio', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  it('includes the cards in the system backup', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });
});

describe('Android', () => {
  it('requests only the permissions that the app uses', () => {
    const permissions = manifest['uses-permission']
      .filter((permission) => permission.$['tools:node'] !== 'remove')
      .map((permission) => permission.$['android:name']);

    expect(permissions.sort()).toEqual([
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });

  it('runs in the background only for playback', () => {
    const serviceTypes = application.service.map((service) => service.$['android:foregroundServiceType']);

    expect(serviceTypes).toEqual(['mediaPlayback']);
  });

  it("raises AsyncStorage's limit to 64 MB", () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '64',
    });
  });

  it.each(['android:fullBackupContent', 'android:dataExtractionRules'])(
    'backs up only the database and the attempts in %s',
    (attribute) => {
      const resourceName = application.$[attribute].replace('@', '');
      const rules = readFileSync(path.join(APP_DIRECTORY, 'plugins', `${resourceName}.xml`), 'utf8');

      expect(new Set(rules.match(/<include [^>]+>/g))).toEqual(
        new Set([
          '<include domain="database" path="." />',
          '<include domain="file" path="mynah/attempts" />',
        ]),
      );
    },
  );
});
