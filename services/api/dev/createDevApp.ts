import cors from 'cors';
import express, { type Express, type RequestHandler, Router } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { ApiError } from '../src/errors';
import { createErrorHandler } from '../src/middleware/errorHandler';
import { parseRequest } from '../src/middleware/parseRequest';
import { devSettingsSchema, type DevSettingsStore } from './devSettings';
import type { FakeMailer } from './fakes/fakeMailer';

const SLOW_RESPONSE_DELAY_MS = 3000;

const codeQuerySchema = z.object({ email: z.string() });

interface DevAppOptions {
  settingsStore: DevSettingsStore;
  fakeMailer: FakeMailer;
  logger: Logger;
}

function createDevRouter({ settingsStore, fakeMailer }: DevAppOptions): Router {
  return Router()
    .get('/dev/settings', (_request, response) => {
      response.json(settingsStore.getSettings());
    })
    .patch('/dev/settings', express.json(), (request, response) => {
      settingsStore.updateSettings(parseRequest(devSettingsSchema.partial(), request.body));
      response.json(settingsStore.getSettings());
    })
    .get('/dev/sign-in-code', (request, response) => {
      const { email } = parseRequest(codeQuerySchema, request.query);
      const code = fakeMailer.findLastCode(email);
      if (!code) throw new ApiError('not_found', `No code was printed for ${email}`);
      response.json({ code });
    });
}

function createFaultInjector(settingsStore: DevSettingsStore): RequestHandler {
  return (request, _response, next) => {
    const { fault } = settingsStore.getSettings();
    if (fault === 'refusing')
      throw new ApiError('service_unavailable', 'The dev setting fault is "refusing"');
    if (fault === 'unreachable') request.socket.destroy();
    else if (fault === 'slow') setTimeout(next, SLOW_RESPONSE_DELAY_MS);
    else next();
  };
}

/** Puts CORS for the browser preview, the `/dev` endpoints and the fault switch in front of `handlers`. */
export function createDevApp(options: DevAppOptions, ...handlers: RequestHandler[]): Express {
  return express()
    .use(
      cors({ maxAge: 3600 }),
      createDevRouter(options),
      createFaultInjector(options.settingsStore),
      ...handlers,
    )
    .use(createErrorHandler(options.logger));
}
