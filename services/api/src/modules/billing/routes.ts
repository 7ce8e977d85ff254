import { purchaseRequestSchema } from '@mynah/shared';
import { secondsInHour } from 'date-fns/constants';
import { Router } from 'express';
import type { ApiDependencies } from '../../dependencies';
import { parseRequest } from '../../middleware/parseRequest';
import { createIpRateLimiter } from '../../middleware/rateLimit';
import { findSession, requireSession } from '../auth/sessions';
import { getEntitlement } from './getEntitlement';
import { recordPurchase } from './recordPurchase';

/** Each purchase is a query against the store's API quota. */
const PURCHASE_LIMIT = { name: 'purchases', limit: 1000, windowSeconds: secondsInHour };

export function createBillingRouter(dependencies: ApiDependencies): Router {
  return Router()
    .post('/purchases', createIpRateLimiter(dependencies, PURCHASE_LIMIT), async (request, response) => {
      const session = await requireSession(dependencies, request);
      await recordPurchase(dependencies, session, parseRequest(purchaseRequestSchema, request.body));
      response.json(await getEntitlement(dependencies, session));
    })
    .get('/entitlement', async (request, response) => {
      const entitlement = await getEntitlement(dependencies, await findSession(dependencies, request));
      response.set('Cache-Control', 'no-store').json(entitlement);
    });
}
