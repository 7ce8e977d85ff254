import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ListGroup } from '@/components/common';
import { isSignedIn } from '@/domain/account/Account';
import { useBusyAction } from '@/hooks/useBusyAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useSheet } from '@/hooks/useSheet';
import { showToast } from '@/interaction/toast';
import { deleteLocalData } from '@/stores/learnerData/deleteData';
import { BusyRow } from './BusyRow';
import { DeletionSheet } from './DeletionSheet';

export function DeletionSection(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { openSheet } = useSheet();
  const hasSession = useStore(runtime.accountStore, isSignedIn);
  const dataDeletion = useBusyAction();
  const accountDeletion = useBusyAction();

  const deleteData = (): void => dataDeletion.startAction(() => deleteLocalData(runtime));
  const deleteAccount = (): void =>
    accountDeletion.startAction(async () => {
      await runtime.accountStore.deleteAccount();
      showToast(t('data.deleteAccount.done'));
    });

  return (
    <ListGroup>
      <BusyRow
        icon="delete-outline"
        tone="error"
        title={t('data.deleteData.title')}
        subtitle={t('data.deleteData.description')}
        isBusy={dataDeletion.isBusy}
        onPress={() => openSheet(<DeletionSheet action="deleteData" onConfirm={deleteData} />)}
      />
      {hasSession && (
        <BusyRow
          icon="person-remove"
          tone="error"
          title={t('data.deleteAccount.title')}
          subtitle={t('data.deleteAccount.description')}
          isBusy={accountDeletion.isBusy}
          onPress={() => openSheet(<DeletionSheet action="deleteAccount" onConfirm={deleteAccount} />)}
        />
      )}
    </ListGroup>
  );
}
