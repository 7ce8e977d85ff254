import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Notice } from '@/components/common';
import { ConfirmSheet } from '@/components/overlay/ConfirmSheet';
import { useRuntime } from '@/hooks/useRuntime';

interface DeletionSheetProps {
  action: 'deleteData' | 'deleteAccount';
  onConfirm(): void;
}

/** Says what a deletion removes and what it keeps. */
export function DeletionSheet({ action, onConfirm }: DeletionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { accountStore } = useRuntime();
  const email = accountStore.getState()?.email;
  const lostEditCount = action === 'deleteData' && email ? accountStore.countUnsentEdits() : 0;

  return (
    <ConfirmSheet
      isDestructive
      title={t(`data.${action}.question`)}
      message={t('data.deletion.message')}
      confirmLabel={t(`data.${action}.confirm`)}
      onConfirm={onConfirm}
    >
      {lostEditCount > 0 && (
        <Notice icon="warning-amber" message={t('account.unsentLoss', { count: lostEditCount })} />
      )}
      <ListGroup>
        <ListRow
          icon="delete-outline"
          tone="error"
          title={t('data.deletion.removed')}
          subtitle={t(`data.${action}.removed`, { email })}
        />
        {email !== undefined && (
          <ListRow
            icon="check"
            tone="success"
            title={t('data.deletion.kept')}
            subtitle={t(`data.${action}.kept`)}
          />
        )}
      </ListGroup>
    </ConfirmSheet>
  );
}
