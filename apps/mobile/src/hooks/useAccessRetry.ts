import { useTranslation } from 'react-i18next';
import type { Access } from '@/domain/access/decideAccess';
import { showToast } from '@/interaction/toast';
import { useBusyAction } from './useBusyAction';
import { useRuntime } from './useRuntime';

interface RetryAction {
  label: string;
  isBusy: boolean;
  onPress(): void;
}

/** Returns the action that checks the entitlement again, and shows `unchangedMessage` if access is the same. */
export function useAccessRetry(unchangedMessage: string): RetryAction {
  const { t } = useTranslation();
  const { entitlementStore } = useRuntime();
  const { isBusy, startAction } = useBusyAction();
  const getPaidAccess = (): Access => entitlementStore.getAccess({ free: false });

  async function checkAccess(): Promise<void> {
    const previousAccess = getPaidAccess();
    await entitlementStore.refreshEntitlement();
    if (getPaidAccess() === previousAccess) showToast(unchangedMessage);
  }

  return { label: t('common.retry'), isBusy, onPress: () => startAction(checkAccess) };
}
