import { pino } from 'pino';
import { createLanguageAdapters } from '../src/adapters/createLanguageAdapters';
import { createSmtpMailer } from '../src/adapters/mail/createSmtpMailer';
import { createSpeechService } from '../src/adapters/speech/createSpeechService';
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
import { loadCachedContent } from './loadCachedContent';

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
  const fakeMailer = createFakeMailer(print);
  const fakeTranscriber = createFakeTranscriber(() => settingsStore.getSettings().isSampleTranscriptEnabled);
  const dependencies = {
    ...core,
    ...adapters,
    feedbackEngine: addUnsureSwitch(adapters.feedbackEngine, settingsStore),
    transcriber: adapters.transcriber ?? fakeTranscriber,
    mailer: process.env.SMTP_URL ? createSmtpMailer(devEnvironment) : fakeMailer,
    receiptValidator: createFakeReceiptValidator(clock),
    lowPrioritySpeech: createSpeechService(devEnvironment, config, { isLowPriority: true }),
    print,
  };

  const content = await loadCachedContent(CONTENT_DIRECTORY, config.MEDIA_DIRECTORY);
  const narration = await createDeferredNarration(content, dependencies);
  const firstMonday = getDevFirstMonday(clock.getNow());
  await publishContent(dependencies, content, { firstMonday, isNarrationSkipped: true });

  const app = createDevApp({ settingsStore, fakeMailer, logger }, narration.router, createApp(dependencies));
  await startServer(app, core);
  print(`API ready at http://localhost:${config.PORT}`);

  await narration.narrateRemaining();
});
