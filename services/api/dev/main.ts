import { pino } from 'pino';
import { createLanguageAdapters } from '../src/adapters/createLanguageAdapters';
import { createSmtpMailer } from '../src/adapters/mail/createSmtpMailer';
import { loadContent } from '../src/admin/content/loadContent';
import { publishContent } from '../src/admin/publication/publishContent';
import { parseServerConfig } from '../src/config/config';
import { parseModelEndpoint } from '../src/config/parseEnvironment';
import { createApp } from '../src/createApp';
import { openDatabase } from '../src/db/database';
import { runEntryPoint } from '../src/runEntryPoint';
import { startServer } from '../src/startServer';
import { createDevApp } from './createDevApp';
import { createDatabaseIfAbsent } from './databaseAdministration';
import { createDeferredNarration } from './deferredNarration';
import { CONTENT_DIRECTORY, getDevFirstMonday } from './devContent';
import { addUnsureSwitch, createDevSettingsStore, createOffsetClock } from './devSettings';
import { devEnvironment } from './environment';
import { createFakeMailer } from './fakes/fakeMailer';
import { createFakeReceiptValidator } from './fakes/fakeReceiptValidator';
import { createFakeTranscriber } from './fakes/fakeTranscriber';

await runEntryPoint(async () => {
  const print = console.log;
  const config = parseServerConfig(devEnvironment);
  const logger = pino({ level: config.LOG_LEVEL });
  const hasRealTranscriber = parseModelEndpoint('TRANSCRIPTION', devEnvironment) !== null;
  const settingsStore = createDevSettingsStore({ hasRealTranscriber });
  const clock = createOffsetClock(settingsStore);

  await createDatabaseIfAbsent(config.DATABASE_URL);
  const core = { config, logger, clock, database: await openDatabase(config.DATABASE_URL, logger) };
  const adapters = createLanguageAdapters(devEnvironment, core);

  const content = await loadContent(CONTENT_DIRECTORY);
  const narration = await createDeferredNarration(content, core, print);
  await publishContent({ ...core, speech: adapters.speech, print }, content, {
    firstMonday: getDevFirstMonday(clock.getNow()),
    isNarrationSkipped: true,
  });

  const fakeMailer = createFakeMailer(print);
  const api = createApp({
    ...core,
    ...adapters,
    feedbackEngine: addUnsureSwitch(adapters.feedbackEngine, settingsStore),
    transcriber:
      adapters.transcriber ??
      createFakeTranscriber(() => settingsStore.getSettings().isSampleTranscriptEnabled),
    mailer: process.env.SMTP_URL ? createSmtpMailer(devEnvironment) : fakeMailer,
    receiptValidator: createFakeReceiptValidator(clock),
  });
  await startServer(createDevApp({ settingsStore, fakeMailer, logger }, narration.router, api), core);
  print(`API ready at http://localhost:${config.PORT}`);

  await narration.narrateRemaining();
});
