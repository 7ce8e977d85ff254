import { File, Paths } from 'expo-file-system';
import { expoFileStore } from './expoFileStore';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const AUDIO_URL = 'https://api.test/audio.m4a';

/** Android streams into the destination, and leaves it there after an error. */
function failNextDownloadMidway() {
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_url, destination) => {
    (destination as File).write('partial');
    throw new Error('ENOSPC');
  });
}

beforeEach(() => expoFileStore.deleteDirectory(''));

it('creates the parent directories of a written file', async () => {
  await expoFileStore.writeText('cache/lessons/a.json', '{}');

  expect(expoFileStore.listDirectory('cache/lessons')).toEqual(['a.json']);
});

it('replaces an existing file', async () => {
  await expoFileStore.writeText('a.json', 'first');

  await expoFileStore.writeText('a.json', 'second');

  expect(await expoFileStore.readText('a.json')).toBe('second');
});

it('lists nothing for a directory that does not exist', () => {
  expect(expoFileStore.listDirectory('downloads')).toEqual([]);
});

it('stores a complete download at its path', async () => {
  await expoFileStore.downloadFile(AUDIO_URL, 'downloads/audio.m4a');

  expect(expoFileStore.hasFile('downloads/audio.m4a')).toBe(true);
});

it('keeps no part of a failed download', async () => {
  failNextDownloadMidway();

  await expect(expoFileStore.downloadFile(AUDIO_URL, 'downloads/audio.m4a')).rejects.toThrow('ENOSPC');

  expect(expoFileStore.hasFile('downloads/audio.m4a')).toBe(false);
  expect(Paths.cache.list()).toEqual([]);
});
