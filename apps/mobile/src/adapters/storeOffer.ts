import {
  fetchProducts,
  isEligibleForIntroOfferIOS,
  type PricingPhaseAndroid,
  type ProductSubscriptionAndroid,
  type ProductSubscriptionIOS,
  type SubscriptionOffer,
} from 'expo-iap';
import { BILLING_PERIOD_UNITS, type Offer } from '@/services/Purchases';

export const PRODUCT_ID = 'mynah.full.monthly';

export type Plan = 'trial' | 'base';

interface StoreOffer extends Offer {
  /** Google Play sells each plan under its own token. The App Store applies the trial by itself. */
  offerTokens: Partial<Record<Plan, string | null>>;
}

async function readAppStoreOffer(product: ProductSubscriptionIOS): Promise<StoreOffer> {
  const { subscriptionGroupIdIOS: groupId, subscriptionPeriodUnitIOS: unit } = product;
  if (!groupId || !unit || unit === 'empty') {
    throw new Error(`Product ${PRODUCT_ID} has no subscription group (${groupId}) or period unit (${unit})`);
  }
  const hasTrial = product.introductoryPricePaymentModeIOS === 'free-trial';
  return {
    store: 'apple',
    price: product.displayPrice,
    period: { unit, count: Number(product.subscriptionPeriodNumberIOS) },
    isTrialEligible: hasTrial && (await isEligibleForIntroOfferIOS(groupId)),
    offerTokens: {},
  };
}

function listPhases(offer: SubscriptionOffer | undefined): PricingPhaseAndroid[] {
  return offer?.pricingPhasesAndroid?.pricingPhaseList ?? [];
}

/** Parses an ISO 8601 period with one unit, such as `P1M`. */
function parseBillingPeriod(billingPeriod: string): Offer['period'] {
  const designator = billingPeriod.slice(-1).toLowerCase();
  const unit = BILLING_PERIOD_UNITS.find((unitName) => unitName.startsWith(designator));
  const count = Number(billingPeriod.slice(1, -1));
  if (!unit || !count) throw new Error(`billingPeriod (${billingPeriod}) must have exactly one unit`);
  return { unit, count };
}

/** Google Play lists only the offers that this account is eligible for. */
function readGooglePlayOffer({ subscriptionOffers }: ProductSubscriptionAndroid): StoreOffer {
  const basePlan = subscriptionOffers.find((offer) => listPhases(offer).length === 1);
  const trial = subscriptionOffers.find((offer) => listPhases(offer)[0]?.priceAmountMicros === '0');
  const [recurringPhase] = listPhases(basePlan);
  if (!recurringPhase) throw new Error(`Product ${PRODUCT_ID} has no base plan`);
  return {
    store: 'google',
    price: recurringPhase.formattedPrice,
    period: parseBillingPeriod(recurringPhase.billingPeriod),
    isTrialEligible: trial !== undefined,
    offerTokens: { base: basePlan?.offerTokenAndroid, trial: trial?.offerTokenAndroid },
  };
}

export async function fetchStoreOffer(): Promise<StoreOffer> {
  const [product] = (await fetchProducts({ skus: [PRODUCT_ID], type: 'subs' })) ?? [];
  if (product?.type !== 'subs') throw new Error(`The store has no subscription ${PRODUCT_ID}`);
  return product.platform === 'ios' ? readAppStoreOffer(product) : readGooglePlayOffer(product);
}
