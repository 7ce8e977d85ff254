import { fetchProducts, isEligibleForIntroOfferIOS } from 'expo-iap';
import { APP_STORE_PRODUCT, BASE_PLAN, GOOGLE_PLAY_PRODUCT } from '@test/storeProducts';
import { fetchStoreOffer } from './storeOffer';

jest.mock('expo-iap', () => ({ fetchProducts: jest.fn(), isEligibleForIntroOfferIOS: jest.fn() }));

const MONTHLY_OFFER = { price: '6,99 €', period: { unit: 'month', count: 1 }, isTrialEligible: true };

beforeEach(() => {
  jest.mocked(isEligibleForIntroOfferIOS).mockResolvedValue(true);
});

it('reads the App Store’s price and period', async () => {
  jest.mocked(fetchProducts).mockResolvedValue([APP_STORE_PRODUCT]);

  expect(await fetchStoreOffer()).toMatchObject({ ...MONTHLY_OFFER, store: 'apple' });
});

it('offers no trial to an Apple account that has had it', async () => {
  jest.mocked(fetchProducts).mockResolvedValue([APP_STORE_PRODUCT]);
  jest.mocked(isEligibleForIntroOfferIOS).mockResolvedValue(false);

  expect((await fetchStoreOffer()).isTrialEligible).toBe(false);
});

it('offers no trial when the App Store’s introductory offer is not free', async () => {
  jest
    .mocked(fetchProducts)
    .mockResolvedValue([{ ...APP_STORE_PRODUCT, introductoryPricePaymentModeIOS: 'pay-up-front' }]);

  expect((await fetchStoreOffer()).isTrialEligible).toBe(false);
});

it('reads Google Play’s recurring price and period, not the trial’s', async () => {
  jest.mocked(fetchProducts).mockResolvedValue([GOOGLE_PLAY_PRODUCT]);

  expect(await fetchStoreOffer()).toMatchObject({ ...MONTHLY_OFFER, store: 'google' });
});

it('offers no trial when Google Play lists only the base plan', async () => {
  jest.mocked(fetchProducts).mockResolvedValue([{ ...GOOGLE_PLAY_PRODUCT, subscriptionOffers: [BASE_PLAN] }]);

  expect((await fetchStoreOffer()).isTrialEligible).toBe(false);
});

it('rejects when the store does not list the product', async () => {
  jest.mocked(fetchProducts).mockResolvedValue([]);

  await expect(fetchStoreOffer()).rejects.toThrow('mynah.full.monthly');
});
