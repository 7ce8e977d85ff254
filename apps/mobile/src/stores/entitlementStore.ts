import type { Entitlement } from '@mynah/shared';
import pLimit from 'p-limit';
import { fetchEntitlement, submitPurchase, subscribeToServerTime } from '@/api/billing';
import { hasErrorCode, RequestError } from '@/api/RequestError';
import {
  type Access,
  decideAccess,
  type EntitlementCheck,
  entitlementCheckSchema,
  grantsAccess,
} from '@/domain/access/decideAccess';
import type { ValidateReceipt } from '@/services/Purchases';
import { StorageWriteError } from '@/storage/errors';
import type { CoreRuntime } from './coreRuntime';
import { openPersistedStore, type ReadonlyStore } from './persistedStore';

export type PurchaseAction = 'startTrial' | 'subscribe' | 'restore';

/** `unconfirmed`: the store took the order, but it could not be validated or stored. */
export type PurchaseResult =
  'unlocked' | 'pending' | 'cancelled' | 'failed' | 'unconfirmed' | 'nothingToRestore' | 'restoreFailed';

/** The state is null for a learner who has no subscription, present or past. */
export interface EntitlementStore extends ReadonlyStore<EntitlementCheck | null> {
  getAccess(lesson: { free: boolean }): Access;
  /** Submits the store's purchase again and stores the API's answer. Never rejects: a failure changes nothing. */
  refreshEntitlement(): Promise<void>;
  /** Never rejects. */
  runPurchaseAction(action: PurchaseAction): Promise<PurchaseResult>;
}

export async function openEntitlementStore(core: CoreRuntime): Promise<EntitlementStore> {
  const { addCleanup, api, deviceStore, storage } = core;
  const { clock, crashReporter, httpClient, purchases } = core.services;
  const store = await openPersistedStore(storage, 'entitlement', entitlementCheckSchema.nullable(), null);
  // One request at a time, so that a slow answer cannot overwrite a later one.
  const runInQueue = pLimit(1);
  let clockOffsetMs = 0;

  const getAccess: EntitlementStore['getAccess'] = (lesson) =>
    decideAccess(lesson, store.getState(), clock.getNow());

  function reportUnexpectedError(error: unknown): void {
    const isExpected = error instanceof RequestError || error instanceof StorageWriteError;
    if (!isExpected) crashReporter.reportError(error);
  }

  function saveEntitlement(entitlement: Entitlement): Promise<void> {
    const nowMs = clock.getNow().getTime();
    const check = { entitlement, checkedAtMs: nowMs, latestTimeMs: nowMs, clockOffsetMs };
    return store.updateState(() => (entitlement.status === 'none' ? null : check));
  }

  function saveLatestTime(): void {
    const latestTimeMs = clock.getNow().getTime();
    const advanceTime = (check: EntitlementCheck): EntitlementCheck =>
      grantsAccess(check.entitlement) && latestTimeMs > check.latestTimeMs
        ? { ...check, latestTimeMs }
        : check;
    store.updateState((check) => check && advanceTime(check)).catch(reportUnexpectedError);
  }

  const validateReceipt: ValidateReceipt = (receipt) =>
    runInQueue(async () => {
      const entitlement = await (receipt ? submitPurchase(api, receipt) : fetchEntitlement(api));
      await saveEntitlement(entitlement);
      return entitlement;
    });

  async function checkEntitlement(): Promise<void> {
    try {
      await purchases.getEntitlement(validateReceipt);
    } catch (error) {
      if (!hasErrorCode(error, 'purchase_invalid', 'store_unavailable', 'rate_limited')) throw error;
      // The API did not take the receipt, but it knows the subscriptions that it validated before.
      await runInQueue(async () => {
        const entitlement = await fetchEntitlement(api);
        const isConclusive = entitlement.status !== 'none' || hasErrorCode(error, 'purchase_invalid');
        if (isConclusive) await saveEntitlement(entitlement);
      });
    }
  }

  const refreshEntitlement = (): Promise<void> => checkEntitlement().catch(reportUnexpectedError);

  async function runPurchaseAction(action: PurchaseAction): Promise<PurchaseResult> {
    const outcome = await purchases[action](validateReceipt).catch((error: unknown) => {
      reportUnexpectedError(error);
      return 'unconfirmed' as const;
    });
    if (outcome === 'pending' || outcome === 'cancelled') return outcome;
    if (outcome !== 'completed') return action === 'restore' ? 'restoreFailed' : outcome;
    if (getAccess({ free: false }) === 'granted') return 'unlocked';
    return action === 'restore' ? 'nothingToRestore' : 'failed';
  }

  addCleanup(
    subscribeToServerTime(httpClient, (serverTimeMs) => {
      clockOffsetMs = serverTimeMs - clock.getNow().getTime();
    }),
  );
  addCleanup(purchases.watchPurchases(validateReceipt));
  addCleanup(deviceStore.subscribeToResume(refreshEntitlement));
  addCleanup(
    // The purchase was linked to the revoked token. A request in progress retries with a new token by itself.
    api.session.subscribeToRevocation(() => {
      if (runInQueue.activeCount === 0) void refreshEntitlement();
    }),
  );
  addCleanup(
    deviceStore.subscribe(({ epochMinute, isOnline }, previous) => {
      if (epochMinute === previous.epochMinute) return;
      saveLatestTime();
      if (isOnline && getAccess({ free: false }) === 'needsConnection') void refreshEntitlement();
    }),
  );
  saveLatestTime();
  void refreshEntitlement();

  return { ...store, getAccess, refreshEntitlement, runPurchaseAction };
}
