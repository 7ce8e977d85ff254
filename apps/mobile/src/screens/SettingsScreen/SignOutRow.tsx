import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common';
import { ConfirmSheet } from '@/components/overlay/ConfirmSheet';
import { useBusyAction } from '@/hooks/useBusyAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useSheet } from '@/hooks/useSheet';
import { showToast } from '@/interaction/toast';
import { BusyRow } from './BusyRow';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const { accountStore } = useRuntime();
  const navigation = useNavigation();
  const { openSheet } = useSheet();
  const { isBusy, startAction } = useBusyAction();

  async function signOut(): Promise<void> {
    await accountStore.signOut();
    showToast(t('account.signOut.done'));
  }

  async function syncAndConfirm(): Promise<void> {
    await accountStore.syncNow();
    if (!navigation.isFocused()) return;
    const unsentCount = accountStore.countUnsentEdits();
    openSheet(
      <ConfirmSheet
        title={t('account.signOut.question')}
        message={t('account.signOut.message')}
        confirmLabel={t(unsentCount > 0 ? 'account.signOut.anyway' : 'account.signOut.title')}
        isDestructive={unsentCount > 0}
        onConfirm={() => startAction(signOut)}
      >
        {unsentCount > 0 && (
          <Notice icon="cloud-off" message={t('account.signOut.unsent', { count: unsentCount })} />
        )}
      </ConfirmSheet>,
    );
  }

  return (
    <BusyRow
      icon="logout"
      tone="info"
      title={t('account.signOut.title')}
      isBusy={isBusy}
      onPress={() => startAction(syncAndConfirm)}
    />
  );
}
