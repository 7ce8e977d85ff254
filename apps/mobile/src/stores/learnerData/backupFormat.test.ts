// Learners hold files in this format. If a change breaks these tests, add a migration and leave the file as it is.
import BACKUP from '@test/formats/backupVersion1.json';
import { parseBackup } from './backupFormat';

const buildText = (overrides: object = {}) => JSON.stringify({ ...BACKUP, ...overrides }, null, 2);

it('opens a version 1 file', () => {
  expect(parseBackup(buildText())).toMatchObject({ status: 'valid', backup: BACKUP });
});

it('opens a file that an editor saved with a byte order mark and CRLF', () => {
  expect(parseBackup(`\uFEFF${buildText().replaceAll('\n', '\r\n')}`)).toEqual(parseBackup(buildText()));
});

it.each([
  ['an empty file', 'foreign', ''],
  ['a CSV file', 'foreign', '"habit","Something you do often."'],
  ['another app’s JSON', 'foreign', '{"version":7,"cards":[]}'],
  ['a truncated file', 'damaged', buildText().slice(0, 900)],
  ['one invalid card', 'damaged', buildText({ cards: [...BACKUP.cards, { id: 'card' }] })],
  [
    'a lesson id that is a path',
    'damaged',
    buildText({ attempts: [{ ...BACKUP.attempts[0], lessonId: '../x' }] }),
  ],
  [
    'playlists too large to read back',
    'damaged',
    buildText({ playlists: [{ id: 'a', name: 'a'.repeat(2_100_000), lessonIds: [] }] }),
  ],
  ['a later version', 'newer', buildText({ version: 2, cards: {} })],
])('refuses %s as %s', (_description, expectedStatus, text) => {
  expect(parseBackup(text)).toEqual({ status: expectedStatus });
});
