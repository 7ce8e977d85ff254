import { beforeEach, expect, it } from 'vitest';
import { setUpTestApi, TEST_NOW } from '../../../test/setUpTestApi';
import { reports } from '../../db/schema/reports';
import { insertReport } from '../../modules/reports/queries';
import { createReportsCommand } from './createReportsCommand';

const { database } = await setUpTestApi();

async function runList(...options: string[]) {
  const lines: string[] = [];
  const command = createReportsCommand(
    (action) => action(database),
    (line) => lines.push(line),
  );
  command.commands[0]!.exitOverride().configureOutput({ writeErr: () => undefined });
  await command.parseAsync(['list', ...options], { from: 'user' });
  return lines.join('\n');
}

async function insertTwoReports() {
  await insertReport(
    database,
    { kind: 'correction', input: 'older input', output: 'older output' },
    TEST_NOW,
  );
  await insertReport(database, { kind: 'story', input: 'newer input', output: 'newer output' }, TEST_NOW);
}

beforeEach(async () => {
  await database.delete(reports);
});

it('says when there are no reports', async () => {
  expect(await runList()).toBe('No reports.');
});

it("prints a report's time, kind, input and output", async () => {
  await insertReport(
    database,
    { kind: 'upgrade', input: 'Tôi thích 咖啡 😀', output: 'I like coffee.' },
    TEST_NOW,
  );

  expect(await runList()).toContain(
    '2027-01-13T10:00:00.000Z  upgrade\n  input:  Tôi thích 咖啡 😀\n  output: I like coffee.',
  );
});

it.each([
  [[], ['newer input', 'older input']],
  [['--limit', '1'], ['newer input']],
  [['--kind', 'correction'], ['older input']],
])('with the options %j, lists %j', async (options, expectedInputs) => {
  await insertTwoReports();

  expect((await runList(...options)).match(/\w+ input/g)).toEqual(expectedInputs);
});

it.each(['0', '1.5', 'many'])('rejects the limit %s', async (limit) => {
  await expect(runList('--limit', limit)).rejects.toThrow(/positive integer/);
});

it('escapes control characters, line breaks and bidirectional overrides', async () => {
  await insertReport(
    database,
    { kind: 'story', input: '\u001b[2J\u009b\r\n#9\u202e', output: 'text' },
    TEST_NOW,
  );

  expect(await runList()).toContain(String.raw`input:  \u001b[2J\u009b\u000d\n#9\u202e`);
});
