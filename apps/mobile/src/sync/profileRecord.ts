import { type Profile, selectNewest } from '@mynah/shared';
import isEqual from 'fast-deep-equal';
import type { Account } from '@/domain/account/Account';

/** Returns null until the profile has joined the account, so that onboarding answers cannot overwrite its own. */
export function findUnsentProfile(profile: Profile | null, account: Account): Profile | null {
  return profile?.accountId === account.id && !isEqual(profile, account.serverProfile) ? profile : null;
}

/** A profile that joins an account is replaced by the account's, if it has one. After that, the newest wins. */
export function mergeServerProfile(
  profile: Profile,
  serverProfile: Profile | null,
  accountId: string,
): Profile {
  if (profile.accountId !== accountId) return { ...(serverProfile ?? profile), accountId };
  return serverProfile ? selectNewest(profile, serverProfile) : profile;
}
