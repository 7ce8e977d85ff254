import { act, fireEvent, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { AccessibilityInfo } from 'react-native';
import { navigationRef } from '@/navigation/navigationRef';
import { NOW } from '@test/builders';
import { createTestServices, type TestServices } from '@test/createTestServices';
import { PAID_LESSON } from '@test/fixtures';
import { grantFullAccess } from '@test/grantFullAccess';
import { mockBillingApi } from '@test/mockBillingApi';
import { advanceTimers, pressControl, renderApp } from '@test/renderApp';
import { setAppState } from '@test/setAppState';

const READER_ROUTE = { name: 'LessonReader', params: { lessonId: PAID_LESSON.id } };
const SUBSCRIPTION_TOKEN = `fake:active:${NOW.getTime()}`;

let services: TestServices;
beforeEach(() => {
  services = createTestServices();
  mockBillingApi(services);
});

const openPaywall = () => renderApp({ services, route: ['Paywall', { lessonId: PAID_LESSON.id }] });
const queryButton = (name: string) => screen.queryByRole('button', { name });

it('states the store’s price, the period and the renewal terms', async () => {
  await openPaywall();

  expect(
    await screen.findByText(/costs \$6\.99 a month, charged by the App Store\. It renews automatically/),
  ).toBeOnTheScreen();
});

it.each(['Start 7-day trial', 'Subscribe'])('opens the chosen lesson after “%s”', async (buttonName) => {
  await openPaywall();

  await pressControl(buttonName);

  expect(navigationRef.getCurrentRoute()).toMatchObject(READER_ROUTE);
});

it('returns to the open reader instead of stacking another', async () => {
  await renderApp({ services, route: ['LessonReader', { lessonId: 'morning' }] });
  await act(async () => navigationRef.navigate('Paywall', { lessonId: 'morning' }));

  await pressControl('Subscribe');

  expect(navigationRef.getRootState()?.routes).toMatchObject([{ name: 'Tabs' }, { name: 'LessonReader' }]);
});

it('confirms a purchase that no lesson led to', async () => {
  await renderApp({ services, route: ['Paywall'] });

  await pressControl('Start 7-day trial');

  expect(screen.getByText(/Ends on January 20, 2027/)).toBeOnTheScreen();
});

it('offers only Subscribe once the trial is used', async () => {
  services.purchases.settings.setState({ isTrialUsed: true });

  await openPaywall();

  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  expect(queryButton('Start 7-day trial')).toBeNull();
});

it('starts one purchase for a double tap', async () => {
  const startTrial = jest.spyOn(services.purchases, 'startTrial');
  await openPaywall();
  const button = await screen.findByRole('button', { name: 'Start 7-day trial' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(startTrial).toHaveBeenCalledTimes(1);
});

it.each([
  ['cancelled', /You haven’t been charged/],
  ['failed', /didn’t go through/],
  ['pending', /as soon as the store approves/],
] as const)('explains a %s purchase', async (purchaseOutcome, expectedText) => {
  services.purchases.settings.setState({ purchaseOutcome });
  await openPaywall();

  await pressControl('Subscribe');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('announces a failed purchase to a screen reader', async () => {
  services.purchases.settings.setState({ purchaseOutcome: 'failed' });
  await openPaywall();

  await pressControl('Subscribe');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(/didn’t go through/),
  );
});

it('opens the lesson when a pending purchase is approved', async () => {
  services.purchases.settings.setState({ purchaseOutcome: 'pending' });
  await openPaywall();
  await pressControl('Subscribe');

  services.purchases.settings.setState({ purchaseToken: SUBSCRIPTION_TOKEN });
  act(() => setAppState('background'));
  act(() => setAppState('active'));
  await advanceTimers();

  expect(navigationRef.getCurrentRoute()).toMatchObject(READER_ROUTE);
});

it('loads the price on a retry after the store was unavailable', async () => {
  services.purchases.settings.setState({ purchaseOutcome: 'unavailable' });
  await openPaywall();
  await screen.findByText(/The store isn’t answering/);

  services.purchases.settings.setState({ purchaseOutcome: 'success' });
  await pressControl('Try again');

  expect(await screen.findByText('$6.99 a month')).toBeOnTheScreen();
});

describe('when the API is unreachable after payment', () => {
  beforeEach(async () => {
    services.mockApi.onPost('/purchases').networkError();
    await openPaywall();
    await pressControl('Subscribe');
  });

  it('does not ask for a second purchase', () => {
    expect(screen.getByText(/There’s no need to buy again/)).toBeOnTheScreen();
    expect(queryButton('Subscribe')).toBeNull();
  });

  it('opens the lesson on a retry', async () => {
    mockBillingApi(services);

    await pressControl('Try again');

    expect(navigationRef.getCurrentRoute()).toMatchObject(READER_ROUTE);
  });
});

it('says when there is nothing to restore', async () => {
  await openPaywall();

  await pressControl('Restore');

  expect(screen.getByText(/no active subscription on this store account/)).toBeOnTheScreen();
});

it('opens the lesson after a restore', async () => {
  await openPaywall();
  services.purchases.settings.setState({ purchaseToken: SUBSCRIPTION_TOKEN });

  await pressControl('Restore');

  expect(navigationRef.getCurrentRoute()).toMatchObject(READER_ROUTE);
});

it('sells nothing to a subscriber', async () => {
  grantFullAccess(services);

  await openPaywall();

  expect(screen.getByText('Every lesson is open')).toBeOnTheScreen();
  expect(queryButton('Subscribe')).toBeNull();
});

it('asks a subscriber who has been offline for 4 days to connect, not to buy', async () => {
  grantFullAccess(services);
  services.connectivity.setIsOnline(false);
  services.clock.now = addDays(NOW, 4);

  await openPaywall();

  expect(screen.getByRole('heading', { name: /Connect/ })).toBeOnTheScreen();
  expect(queryButton('Subscribe')).toBeNull();
});

it.each([
  ['Terms', 'Cancelling and refunds'],
  ['Privacy', 'What stays on your phone'],
])('links to %s', async (linkName, expectedHeading) => {
  await openPaywall();

  await pressControl(linkName, 'link');

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});
