import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StateView } from '@/components/common';
import { useAccessRetry } from '@/hooks/useAccessRetry';
import { useSubscription } from '@/hooks/useSubscription';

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
  const retryAction = useAccessRetry(t('paywall.stillUnconfirmed'));
  return (
    <StateView
      illustration="offline"
      title={t('paywall.unconfirmedTitle')}
      message={t('paywall.results.unconfirmed')}
      action={retryAction}
    />
  );
}
