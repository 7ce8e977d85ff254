import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { QueryState } from '@/hooks/queries/useCachedQuery';
import { useRuntime } from '@/hooks/useRuntime';

/** The store's offer, in the interface language. */
export interface OfferTerms {
  /** The price with its period. */
  price: string;
  store: string;
  isTrialEligible: boolean;
}

export function useOffer(): QueryState<OfferTerms> {
  const { t } = useTranslation();
  const { purchases } = useRuntime().services;
  // Not cached: a purchase or a change of store account changes the trial eligibility.
  const query = useQuery({
    queryKey: ['offer'],
    queryFn: () => purchases.getOffer(),
    staleTime: 0,
    gcTime: 0,
  });
  const offer = query.data;
  const priceKey = offer?.period.count === 1 ? 'price' : 'multiPeriodPrice';
  return {
    data: offer && {
      price: t(`paywall.${priceKey}.${offer.period.unit}`, { price: offer.price, count: offer.period.count }),
      store: t(`paywall.stores.${offer.store}`),
      isTrialEligible: offer.isTrialEligible,
    },
    error: offer ? null : query.error,
    refetch: () => void query.refetch(),
  };
}
