import {
  type Card,
  type Profile,
  type SyncRequest,
  type SyncResponse,
  syncResponseSchema,
} from '@mynah/shared';
import type { ApiClient } from './apiClient';

/** A full batch is about 250 kB in each direction. */
const SYNC_TIMEOUT_MS = 45_000;

export interface SyncBatch extends SyncRequest {
  cards: Card[];
  profile: Profile | null;
}

export function sendSyncBatch(api: ApiClient, batch: SyncBatch): Promise<SyncResponse> {
  return api.request({
    method: 'POST',
    url: '/sync',
    data: batch,
    schema: syncResponseSchema,
    requires: 'account',
    timeout: SYNC_TIMEOUT_MS,
  });
}
