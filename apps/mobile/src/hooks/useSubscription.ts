import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { describeSubscription, type Subscription } from '@/domain/access/describeSubscription';
import { useNow } from './useDevice';
import { useFormatDate } from './useFormatDate';
import { useRunAction } from './useRunAction';
import { useRuntime } from './useRuntime';

interface SubscriptionSummary extends Pick<Subscription, 'status' | 'endsAt'> {
  title: string;
  /** The end or renewal date, or the next step. */
  detail: string;
  openManagementPage(): void;
}

export function useSubscription(): SubscriptionSummary {
  const { t } = useTranslation();
  const { entitlementStore, services } = useRuntime();
  const formatDate = useFormatDate();
  const runAction = useRunAction();
  const { status, endsAt, willRenew } = describeSubscription(useStore(entitlementStore), useNow());

  function getDetail(): string {
    if (status === 'none' || status === 'unconfirmed') return t(`paywall.status.${status}.detail`);
    if (!endsAt) return t(status === 'expired' ? 'paywall.status.none.detail' : 'paywall.status.open');
    const date = formatDate(endsAt, 'dayAndYear');
    if (status === 'expired') return t('paywall.status.expired.detail', { date });
    return t(`paywall.status.${status}.${willRenew ? 'renews' : 'ends'}`, { date });
  }

  return {
    status,
    endsAt,
    title: t(`paywall.status.${status}.title`),
    detail: getDetail(),
    openManagementPage: () => runAction(() => services.purchases.openManagementPage()),
  };
}
