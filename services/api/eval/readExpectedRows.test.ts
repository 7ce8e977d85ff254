import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { readExpectedRows } from './readExpectedRows';

const ROW = { id: 1, source: 'test-native', text: 'It works.', edits: [] };
const LINE = JSON.stringify(ROW);
const directory = await mkdtemp(join(tmpdir(), 'mynah-eval-'));
const path = join(directory, 'expected.jsonl');

afterAll(() => rm(directory, { recursive: true }));

it('reads a file with a byte order mark, CRLF and blank lines', async () => {
  await writeFile(path, `\uFEFF${LINE}\r\n\r\n${LINE}\r\n`);

  expect(await readExpectedRows(path)).toEqual([ROW, ROW]);
});

it.each([
  ['invalid JSON', `${LINE}\n{`, /expected.jsonl:2: Expected one JSON object/],
  ['a missing field', JSON.stringify({ ...ROW, text: undefined }), /expected.jsonl:1:.*text/s],
  ['an unknown source', JSON.stringify({ ...ROW, source: 'test' }), /Must end in "-error"/],
  ['no rows', '\n', /has no rows/],
  ['UTF-16 text', Buffer.from(`\uFEFF${LINE}`, 'utf16le'), /as UTF-8/],
])('names the cause for a file with %s', async (_description, content, expectedMessage) => {
  await writeFile(path, content);

  await expect(readExpectedRows(path)).rejects.toThrow(expectedMessage);
});

it('names a file that does not exist', async () => {
  await expect(readExpectedRows(join(directory, 'missing.jsonl'))).rejects.toThrow(/missing.jsonl.*ENOENT/);
});
