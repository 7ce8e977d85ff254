import { purchaseRequestSchema } from '@mynah/shared';
import { Router } from 'express';
import type { ApiDependencies } from '../../dependencies';
import { parseRequest } from '../../middleware/parseRequest';
import { findSession, requireSession } from '../auth/sessions';
import { getEntitlement } from './getEntitlement';
import { recordPurchase } from './recordPurchase';

export function createBillingRouter(dependencies: ApiDependencies): Router {
  return Router()
    .post('/purchases', async (request, response) => {
      const session = await requireSession(dependencies, request);
      await recordPurchase(dependencies, session, parseRequest(purchaseRequestSchema, request.body));
      response.json(await getEntitlement(dependencies, session));
    })
    .get('/entitlement', async (request, response) => {
      const entitlement = await getEntitlement(dependencies, await findSession(dependencies, request));
      response.set('Cache-Control', 'no-store').json(entitlement);
    });
}
