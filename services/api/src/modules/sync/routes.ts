import { type SyncResponse, syncRequestSchema } from '@mynah/shared';
import { Router } from 'express';
import type { CoreDependencies } from '../../dependencies';
import { parseRequest } from '../../middleware/parseRequest';
import { requireAccountId } from '../auth/sessions';
import { parseRecords } from './parseRecords';
import { syncAccount } from './syncAccount';

export function createSyncRouter(dependencies: CoreDependencies): Router {
  return Router().post('/sync', async (request, response) => {
    const accountId = await requireAccountId(dependencies, request);
    const { cursor, ...records } = parseRequest(syncRequestSchema, request.body);
    const { cards, profile, rejectedIndexes, isProfileRejected } = parseRecords(records);
    const page = await syncAccount(dependencies.database, accountId, { cursor, cards, profile });
    response.json({ ...page, rejectedIndexes, isProfileRejected } satisfies SyncResponse);
  });
}
