import type { ProductSubscriptionAndroid, ProductSubscriptionIOS, SubscriptionOffer } from 'expo-iap';

const COMMON_FIELDS = {
  id: 'mynah.full.monthly',
  type: 'subs',
  title: 'Full access',
  description: 'Every lesson',
  currency: 'EUR',
} as const;

export const APP_STORE_PRODUCT: ProductSubscriptionIOS = {
  ...COMMON_FIELDS,
  platform: 'ios',
  displayPrice: '6,99 €',
  displayNameIOS: 'Full access',
  introductoryPricePaymentModeIOS: 'free-trial',
  isFamilyShareableIOS: false,
  jsonRepresentationIOS: '{}',
  subscriptionGroupIdIOS: '21000001',
  subscriptionPeriodNumberIOS: '1',
  subscriptionPeriodUnitIOS: 'month',
  typeIOS: 'auto-renewable-subscription',
};

const MONTHLY_PHASE = {
  billingCycleCount: 0,
  billingPeriod: 'P1M',
  formattedPrice: '6,99 €',
  priceAmountMicros: '6990000',
  priceCurrencyCode: 'EUR',
  recurrenceMode: 1,
};
const FREE_PHASE = {
  billingCycleCount: 1,
  billingPeriod: 'P1W',
  formattedPrice: 'Free',
  priceAmountMicros: '0',
  priceCurrencyCode: 'EUR',
  recurrenceMode: 2,
};

export const BASE_PLAN: SubscriptionOffer = {
  id: 'monthly',
  type: 'introductory',
  displayPrice: '6,99 €',
  price: 6.99,
  offerTokenAndroid: 'base-token',
  pricingPhasesAndroid: { pricingPhaseList: [MONTHLY_PHASE] },
};
const TRIAL_OFFER: SubscriptionOffer = {
  id: 'trial',
  type: 'introductory',
  displayPrice: 'Free',
  price: 0,
  offerTokenAndroid: 'trial-token',
  pricingPhasesAndroid: { pricingPhaseList: [FREE_PHASE, MONTHLY_PHASE] },
};

export const GOOGLE_PLAY_PRODUCT: ProductSubscriptionAndroid = {
  ...COMMON_FIELDS,
  platform: 'android',
  displayPrice: 'Free',
  nameAndroid: 'Full access',
  subscriptionOffers: [TRIAL_OFFER, BASE_PLAN],
};
