import { pino } from 'pino';
import { createReceiptValidator } from './adapters/billing/createReceiptValidator';
import { createLanguageAdapters } from './adapters/createLanguageAdapters';
import { createSmtpMailer } from './adapters/mail/createSmtpMailer';
import { systemClock } from './clock';
import { parseServerConfig } from './config/config';
import { createApp } from './createApp';
import { openDatabase } from './db/database';
import { runEntryPoint } from './runEntryPoint';
import { startServer } from './startServer';

await runEntryPoint(async () => {
  const config = parseServerConfig(process.env);
  const logger = pino({ level: config.LOG_LEVEL });
  const mailer = createSmtpMailer(process.env);
  const receiptValidator = createReceiptValidator(process.env);
  const database = await openDatabase(config.DATABASE_URL, logger);
  const core = { config, logger, database, clock: systemClock };

  const app = createApp({ ...core, ...createLanguageAdapters(process.env, core), mailer, receiptValidator });
  await startServer(app, core);
});
