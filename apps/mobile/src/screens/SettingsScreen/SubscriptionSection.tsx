import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components/common';
import { usePurchaseAction } from '@/hooks/usePurchaseAction';
import { useSubscription } from '@/hooks/useSubscription';
import { showToast } from '@/interaction/toast';
import { BusyRow } from './BusyRow';

export function SubscriptionSection(): ReactNode {
  const { t } = useTranslation();
  const { status, openManagementPage } = useSubscription();
  const { activeAction, startAction } = usePurchaseAction((result) =>
    showToast(t(`paywall.results.${result}`)),
  );

  return (
    <ListGroup title={t('settings.sections.subscription')}>
      {status !== 'none' && (
        <ListRow
          icon="credit-card"
          title={t('paywall.manage')}
          subtitle={t('settings.manageDescription')}
          onPress={openManagementPage}
        />
      )}
      <BusyRow
        icon="restore"
        tone="accent"
        title={t('settings.restore.title')}
        subtitle={t('settings.restore.description')}
        isBusy={activeAction === 'restore'}
        onPress={() => startAction('restore')}
      />
    </ListGroup>
  );
}
