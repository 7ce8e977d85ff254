import type { VerifyRequest } from '@mynah/shared';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { deleteServerAccount, endSession, startAccountSession } from '@/api/auth';
import { hasErrorCode, RequestError } from '@/api/RequestError';
import { type Account, accountSchema, isSignedIn } from '@/domain/account/Account';
import type { AppServices } from '@/services/AppServices';
import { StorageWriteError } from '@/storage/errors';
import { markAllCardsDirty } from '@/sync/cardRecords';
import { findUnsentProfile } from '@/sync/profileRecord';
import { runSync } from '@/sync/runSync';
import { createSyncScheduler } from '@/sync/syncScheduler';
import type { CoreRuntime } from './coreRuntime';
import type { EntitlementStore } from './entitlementStore';
import { openPersistedStore, type ReadonlyStore } from './persistedStore';

/** What happens to another account's cards at sign-in. */
export type CardChoice = 'copy' | 'remove';

interface SyncStatus {
  isSyncing: boolean;
  /** Why the last sync failed; null if it succeeded. */
  error: unknown;
}

/** The state is null if this phone's cards belong to no account. */
export interface AccountStore extends ReadonlyStore<Account | null> {
  syncStatusStore: ReadonlyStore<SyncStatus>;
  countUnsentEdits(): number;
  /** Whether this phone holds cards of an account other than that of `email`. */
  needsCardChoice(email: string): boolean;
  /** Resolves once signed in; the first sync follows. `cardChoice` is required if `needsCardChoice`. */
  signIn(request: VerifyRequest, cardChoice?: CardChoice): Promise<void>;
  /** Never rejects: a failure goes to `syncStatusStore`. */
  syncNow(): Promise<void>;
  /** Keeps the cards on this phone, unsent edits included. */
  signOut(): Promise<void>;
  /** Deletes the server's copies, and keeps this phone's. */
  deleteAccount(): Promise<void>;
}

interface AccountDependencies extends Pick<
  CoreRuntime,
  'addCleanup' | 'api' | 'cardRepository' | 'cardStore' | 'deviceStore' | 'profileStore' | 'storage'
> {
  services: Pick<AppServices, 'clock' | 'crashReporter'>;
}

export async function openAccountStore(
  core: AccountDependencies,
  { refreshEntitlement }: Pick<EntitlementStore, 'refreshEntitlement'>,
): Promise<AccountStore> {
  const { addCleanup, api, cardRepository, cardStore, deviceStore, profileStore } = core;
  const { clock, crashReporter } = core.services;
  const store = await openPersistedStore(core.storage, 'account', accountSchema.nullable(), null);
  const syncStatusStore = createStore<SyncStatus>(() => ({ isSyncing: false, error: null }));
  // The account never changes during a sync, so one account's response cannot be stored under another.
  const runInQueue = pLimit(1);

  const isOtherAccount = (email: string): boolean => (store.getState()?.email ?? email) !== email;
  const needsCardChoice = (email: string): boolean =>
    isOtherAccount(email) && cardStore.listCards().length > 0;

  function countUnsentEdits(): number {
    const account = store.getState();
    const isProfileUnsent = account && findUnsentProfile(profileStore.getState(), account);
    return cardRepository.listDirtyCards().length + (isProfileUnsent ? 1 : 0);
  }

  function markRevoked(): Promise<void> {
    return store
      .updateState((account) => (isSignedIn(account) ? { ...account, status: 'revoked' } : account))
      .catch(crashReporter.reportError);
  }

  async function attemptSync(): Promise<boolean> {
    syncStatusStore.setState({ isSyncing: true });
    try {
      await runInQueue(() => runSync({ api, clock, cardRepository, profileStore, accountStore: store }));
      syncStatusStore.setState({ isSyncing: false, error: null });
      return true;
    } catch (error) {
      // A system backup restores the account without its token, so no revocation announces this 401.
      if (hasErrorCode(error, 'unauthorized')) await markRevoked();
      if (!(error instanceof RequestError || error instanceof StorageWriteError))
        crashReporter.reportError(error);
      syncStatusStore.setState({ isSyncing: false, error });
      return false;
    }
  }

  const { scheduleSync, stopScheduling, syncNow } = createSyncScheduler({
    attemptSync,
    canSync: () => isSignedIn(store.getState()) && deviceStore.getState().isOnline,
    hasUnsentEdits: () => countUnsentEdits() > 0,
  });

  /** Runs a task that replaces or deletes the token. The store's purchase must then be submitted again. */
  async function changeSession(task: () => Promise<void>): Promise<void> {
    await runInQueue(task);
    syncStatusStore.setState({ error: null });
    void refreshEntitlement();
    void syncNow();
  }

  async function signIn(request: VerifyRequest, cardChoice?: CardChoice): Promise<void> {
    const { email } = request;
    if (needsCardChoice(email) && !cardChoice) {
      throw new Error('cardChoice is required, because the stored cards belong to another account');
    }
    const id = await startAccountSession(api, request);
    if (isOtherAccount(email) && cardChoice !== 'copy') await cardRepository.clearRecords();
    else await markAllCardsDirty(cardRepository);
    // Written last: until then no sync runs, so an interrupted sign-in sends nothing.
    await store.updateState(() => ({
      id,
      email,
      status: 'signedIn',
      cursor: 0,
      recordCount: 0,
      serverProfile: null,
      lastSyncedAt: null,
    }));
  }

  async function signOut(): Promise<void> {
    await endSession(api);
    await store.updateState((account) => account && { ...account, status: 'signedOut' });
  }

  async function deleteAccount(): Promise<void> {
    await deleteServerAccount(api);
    await store.updateState(() => null);
    await profileStore.updateState((profile) => profile && { ...profile, accountId: null });
  }

  /** Records are missing after a corrupt shard was quarantined. Pulling from cursor 0 restores them. */
  function resetCursorAfterLoss(account: Account | null): Account | null {
    const hasLostRecords = account && cardRepository.countRecords() < account.recordCount;
    return hasLostRecords ? { ...account, cursor: 0 } : account;
  }

  await store.updateState(resetCursorAfterLoss).catch(crashReporter.reportError);
  addCleanup(stopScheduling);
  addCleanup(api.session.subscribeToRevocation(markRevoked));
  addCleanup(cardRepository.subscribe(scheduleSync));
  addCleanup(profileStore.subscribe(scheduleSync));
  addCleanup(deviceStore.subscribeToResume(syncNow));
  addCleanup(
    // Timers are paused in the background, so edits that wait for one are sent now.
    deviceStore.subscribe(({ isForeground }, previous) => {
      if (previous.isForeground && !isForeground && countUnsentEdits() > 0) void syncNow();
    }),
  );
  void syncNow();

  return {
    ...store,
    syncStatusStore,
    countUnsentEdits,
    needsCardChoice,
    syncNow,
    signIn: (request, cardChoice) => changeSession(() => signIn(request, cardChoice)),
    signOut: () => changeSession(signOut),
    deleteAccount: () => changeSession(deleteAccount),
  };
}
