import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { ServerConfig } from './config/config';
import type { Database } from './db/database';
import type { Mailer } from './modules/auth/types';
import type { ReceiptValidator } from './modules/billing/types';
import type { FeedbackEngine } from './modules/feedback/types';
import type { SpeechService } from './modules/speech/types';
import type { StoryGenerator } from './modules/story/types';
import type { Transcriber } from './modules/transcription/types';

/** What adapter factories need. */
export interface CoreDependencies {
  config: ServerConfig;
  logger: Logger;
  clock: Clock;
  database: Database;
}

/** Everything that an entry point hands to `createApp`. */
export interface ApiDependencies extends CoreDependencies {
  speech: SpeechService;
  /** Null when no transcription endpoint is configured. */
  transcriber: Transcriber | null;
  feedbackEngine: FeedbackEngine;
  storyGenerator: StoryGenerator;
  mailer: Mailer;
  receiptValidator: ReceiptValidator;
}
