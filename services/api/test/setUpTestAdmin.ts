import { beforeEach } from 'vitest';
import { createAdminProgram } from '../src/admin/createAdminProgram';
import { runTransaction } from '../src/db/database';
import { courses } from '../src/db/schema/catalog';
import { dailyReadWeeks } from '../src/db/schema/dailyRead';
import { incrementContentVersion } from '../src/modules/catalog/contentCache';
import { createCachingSpeechService } from '../src/modules/speech/createCachingSpeechService';
import { setUpTestApi } from './setUpTestApi';
import { toneSynthesizer } from './testAudio';
import { type ContentFiles, writeTestContent } from './writeTestContent';

export const EMPTY_BASE_DICTIONARY = { version: 'empty', loadEntries: () => [] };

/** Starts the API, and an admin tool on its storage. The catalogue is empty at the start of each test. */
export async function setUpTestAdmin() {
  const api = await setUpTestApi();

  /** Returns the lines that the command printed. */
  async function runAdmin(
    commandArguments: string[],
    {
      synthesizer = toneSynthesizer,
      baseDictionary = EMPTY_BASE_DICTIONARY,
      databaseUrl = api.environment.DATABASE_URL,
      mediaDirectory = api.environment.MEDIA_DIRECTORY,
    } = {},
  ) {
    const lines: string[] = [];
    const program = createAdminProgram({
      environment: { DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory },
      clock: api.clock,
      baseDictionary,
      print: (line) => lines.push(line),
      createSpeechService: (_environment, config) =>
        createCachingSpeechService(synthesizer, config.MEDIA_DIRECTORY),
    });
    for (const command of program.commands)
      command.exitOverride().configureOutput({ writeErr: () => undefined });
    await program.parseAsync(commandArguments, { from: 'user' });
    return lines;
  }

  function publishFiles(overrides: ContentFiles = {}, ...flags: string[]) {
    return runAdmin(['publish', '--content', writeTestContent(overrides), ...flags]);
  }

  beforeEach(() =>
    runTransaction(api.database, async (transaction) => {
      await incrementContentVersion(transaction);
      await transaction.delete(courses);
      await transaction.delete(dailyReadWeeks);
    }),
  );
  return { ...api, runAdmin, publishFiles };
}
