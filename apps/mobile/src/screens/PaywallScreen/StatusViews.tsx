import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StateView } from '@/components/common';
import { useRuntime } from '@/hooks/useRuntime';
import { useSubscription } from '@/hooks/useSubscription';
import { showToast } from '@/interaction/toast';

interface SubscribedViewProps {
  continueLabel: string;
  onContinue(): void;
}

export function SubscribedView({ continueLabel, onContinue }: SubscribedViewProps): ReactNode {
  const { t } = useTranslation();
  const { title, detail, openManagementPage } = useSubscription();
  return (
    <StateView
      illustration="paywall"
      title={t('paywall.status.open')}
      message={`${title}\n${detail}`}
      action={{ label: continueLabel, onPress: onContinue }}
      secondaryAction={{ label: t('paywall.manage'), onPress: openManagementPage }}
    />
  );
}

/** For a learner who has just paid: it offers a new check, and no purchase. */
export function UnconfirmedView(): ReactNode {
  const { t } = useTranslation();
  const { entitlementStore } = useRuntime();
  const refresh = useMutation({
    mutationFn: entitlementStore.refreshEntitlement,
    onSuccess() {
      if (entitlementStore.getAccess({ free: false }) !== 'granted') showToast(t('paywall.stillUnconfirmed'));
    },
  });
  return (
    <StateView
      illustration="offline"
      title={t('paywall.unconfirmedTitle')}
      message={t('paywall.results.unconfirmed')}
      action={{ label: t('common.retry'), isBusy: refresh.isPending, onPress: refresh.mutate }}
    />
  );
}
