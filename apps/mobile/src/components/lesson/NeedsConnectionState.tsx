import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/hooks/useRuntime';
import { showToast } from '@/interaction/toast';
import { StateView } from '../common';

/** Asks a subscriber whose access is unconfirmed to connect, never to buy. */
export function NeedsConnectionState(): ReactNode {
  const { t } = useTranslation();
  const { entitlementStore } = useRuntime();
  const accessCheck = useMutation({
    mutationFn: () => entitlementStore.refreshEntitlement(),
    onSuccess() {
      if (entitlementStore.getAccess({ free: false }) === 'needsConnection')
        showToast(t('lesson.needsConnection.stillUnconfirmed'));
    },
  });
  return (
    <StateView
      illustration="offline"
      title={t('lesson.needsConnection.title')}
      message={t('lesson.needsConnection.message')}
      action={{ label: t('common.retry'), isBusy: accessCheck.isPending, onPress: accessCheck.mutate }}
    />
  );
}
