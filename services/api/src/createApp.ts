import express, { type Express } from 'express';
import helmet from 'helmet';
import type { ApiDependencies } from './dependencies';
import { ApiError } from './errors';
import { createErrorHandler } from './middleware/errorHandler';
import { createRequestLogger } from './middleware/requestLogger';
import { createAuthRouter } from './modules/auth/routes';
import { createBillingRouter } from './modules/billing/routes';
import { createCatalogRouter } from './modules/catalog/routes';
import { createDailyReadRouter } from './modules/dailyRead/routes';
import { createDictionaryRouter } from './modules/dictionary/routes';
import { createFeedbackRouter } from './modules/feedback/routes';
import { createHealthRouter } from './modules/health/routes';
import { createMediaRouter } from './modules/media/routes';
import { createReportsRouter } from './modules/reports/routes';
import { createSpeechRouter } from './modules/speech/routes';
import { createStoryRouter } from './modules/story/routes';
import { createSyncRouter } from './modules/sync/routes';
import { createTranscriptionRouter } from './modules/transcription/routes';

export function createApp(dependencies: ApiDependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUST_PROXY_HOPS);

  app.use(createRequestLogger(dependencies.logger));
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use('/sync', express.json({ limit: '4mb' }));
  app.use(express.json({ limit: '64kb' }));

  app.use(
    createHealthRouter(dependencies),
    createCatalogRouter(dependencies),
    createDictionaryRouter(dependencies),
    createDailyReadRouter(dependencies),
    createMediaRouter(dependencies),
    createSpeechRouter(dependencies),
    createFeedbackRouter(dependencies),
    createTranscriptionRouter(dependencies),
    createStoryRouter(dependencies),
    createReportsRouter(dependencies),
    createAuthRouter(dependencies),
    createSyncRouter(dependencies),
    createBillingRouter(dependencies),
  );

  app.use((request) => {
    throw new ApiError('not_found', `No route for ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
