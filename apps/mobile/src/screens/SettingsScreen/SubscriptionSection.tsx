import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListGroup, ListRow } from '@/components/common';
import { usePurchaseAction } from '@/hooks/usePurchaseAction';
import { useSubscription } from '@/hooks/useSubscription';
import { showToast } from '@/interaction/toast';
import { useTheme } from '@/theme';

export function SubscriptionSection(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { status, openManagementPage } = useSubscription();
  const { activeAction, startAction } = usePurchaseAction((result) =>
    showToast(t(`paywall.results.${result}`)),
  );
  const isRestoring = activeAction === 'restore';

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
      <ListRow
        icon="restore"
        tone="accent"
        title={t('settings.restore.title')}
        subtitle={t('settings.restore.description')}
        aria-busy={isRestoring}
        accessory={isRestoring ? <ActivityIndicator color={colors.primary} /> : null}
        onPress={() => startAction('restore')}
      />
    </ListGroup>
  );
}
