import { randomUUID } from 'node:crypto';
import { codeRequestSchema, type InstallationResponse, verifyRequestSchema } from '@mynah/shared';
import { secondsInHour } from 'date-fns/constants';
import { Router } from 'express';
import type { ApiDependencies } from '../../dependencies';
import { parseRequest } from '../../middleware/parseRequest';
import { createIpRateLimiter } from '../../middleware/rateLimit';
import { deleteAccount, signIn } from './accounts';
import { findSession, issueToken, requireAccountId, requireSession, revokeSession } from './sessions';
import { consumeSignInCode, sendSignInCode } from './signInCodes';

// A classroom, or a mobile carrier's customers, can share one IP address.
const INSTALLATION_LIMIT = { name: 'installations', limit: 1000, windowSeconds: secondsInHour };
const CODE_REQUEST_LIMIT = { name: 'sign-in-requests', limit: 300, windowSeconds: secondsInHour };

export function createAuthRouter(dependencies: ApiDependencies): Router {
  const { database, clock } = dependencies;
  const limitInstallations = createIpRateLimiter(dependencies, INSTALLATION_LIMIT);
  const limitCodeRequests = createIpRateLimiter(dependencies, CODE_REQUEST_LIMIT);

  return Router()
    .post('/installations', limitInstallations, async (_request, response) => {
      const session = { installationId: randomUUID(), accountId: null };
      const token = await issueToken(database, session, clock.getNow());
      response.json({ token } satisfies InstallationResponse);
    })
    .post('/auth/request', limitCodeRequests, async (request, response) => {
      await sendSignInCode(dependencies, parseRequest(codeRequestSchema, request.body));
      response.sendStatus(204);
    })
    .post('/auth/verify', async (request, response) => {
      const verifyRequest = parseRequest(verifyRequestSchema, request.body);
      // The token is checked first, so that a 401 leaves the code usable.
      const session = await findSession(dependencies, request);
      await consumeSignInCode(dependencies, verifyRequest);
      response.json(await signIn(dependencies, verifyRequest.email, session));
    })
    .post('/auth/sign-out', async (request, response) => {
      await revokeSession(database, await requireSession(dependencies, request));
      response.sendStatus(204);
    })
    .delete('/account', async (request, response) => {
      await deleteAccount(database, await requireAccountId(dependencies, request));
      response.sendStatus(204);
    });
}
