import { act, screen } from '@testing-library/react-native';
import { navigationRef } from '@/navigation/navigationRef';
import { DARK_COLORS } from '@/theme/colors';
import { buildEntitlement } from '@test/billingBuilders';
import { buildWordCard, NOW } from '@test/builders';
import { createTestServices, type TestServices } from '@test/createTestServices';
import { grantFullAccess } from '@test/grantFullAccess';
import { mockBillingApi } from '@test/mockBillingApi';
import type { StoredData } from '@test/openTestRuntime';
import { advanceTimers, pressControl, renderApp, typeText } from '@test/renderApp';
import { setAppState } from '@test/setAppState';

let services: TestServices;
beforeEach(() => {
  services = createTestServices();
});

const openSettings = (data: StoredData = {}) => renderApp({ services, route: ['Settings'], ...data });
const readStoredValue = (key: string) => JSON.parse(services.keyValueStore.values.get(`mynah/${key}`)!).data;

describe('preferences', () => {
  it.each([
    [/First language/, /Español/, 'profile', { nativeLang: 'es' }],
    [/English level/, /B2/, 'profile', { level: 'B2' }],
    [/App language/, /Tiếng Việt/, 'preferences', { isInterfaceEnglish: false }],
  ])('stores a choice of %s', async (rowName, optionName, key, expectedValue) => {
    await openSettings();

    await pressControl(rowName);
    await pressControl(optionName, 'radio');

    expect(readStoredValue(key)).toMatchObject(expectedValue);
  });

  it('applies the dark appearance at once', async () => {
    await openSettings();

    await pressControl(/Appearance/);
    await pressControl('Dark', 'radio');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: DARK_COLORS.textPrimary });
  });

  it('turns English only on', async () => {
    await openSettings();

    await pressControl('English only', 'switch');

    expect(readStoredValue('profile').englishOnly).toBe(true);
  });

  it('has no English only switch for a learner who gets no translations', async () => {
    await openSettings({ profile: { nativeLang: 'en' } });

    expect(screen.queryByRole('switch', { name: 'English only' })).toBeNull();
  });

  it('withdraws the feedback consent', async () => {
    await openSettings();

    await pressControl('Send answers for feedback', 'switch');

    expect(readStoredValue('preferences').hasFeedbackConsent).toBe(false);
  });

  it('says so when a change cannot be stored', async () => {
    await openSettings();
    services.keyValueStore.isWriteFailing = true;

    await pressControl('English only', 'switch');

    expect(await screen.findByText(/That wasn’t saved/)).toBeOnTheScreen();
  });
});

describe('the reminder', () => {
  const REMINDER_DATA = { profile: { reminderTime: '20:00' }, cards: [buildWordCard()] };

  it('asks for no permission before a time is set', async () => {
    services.reminders.permission = 'undetermined';
    await openSettings();

    await pressControl(/Review reminder/);

    expect(services.reminders.requestPermission).not.toHaveBeenCalled();
  });

  it('is scheduled at the chosen time once permission is granted', async () => {
    services.reminders.permission = 'undetermined';
    await openSettings({ cards: REMINDER_DATA.cards });

    await pressControl(/Review reminder/);
    await typeText('Time', '18:05');
    await pressControl('Set reminder');

    expect(services.reminders.scheduledTimes[0]).toEqual(new Date('2027-01-13T18:05+01:00'));
  });

  it('is cancelled when turned off', async () => {
    await openSettings(REMINDER_DATA);

    await pressControl(/Review reminder/);
    await pressControl('Turn off');

    expect(services.reminders.scheduledTimes).toEqual([]);
  });

  it('explains a permission that the learner denies', async () => {
    Object.assign(services.reminders, { permission: 'undetermined', promptAnswer: 'denied' });
    await openSettings();

    await pressControl(/Review reminder/);
    await pressControl('Set reminder');

    expect(screen.getByText(/Notifications are off for Mynah/)).toBeOnTheScreen();
  });

  it('links to the system settings while permission is denied', async () => {
    services.reminders.permission = 'denied';
    await openSettings(REMINDER_DATA);

    await pressControl('Open settings');

    expect(services.systemLinks.openSettings).toHaveBeenCalledTimes(1);
  });

  it('drops the explanation once permission is granted in the system settings', async () => {
    services.reminders.permission = 'denied';
    await openSettings(REMINDER_DATA);
    const explanation = await screen.findByText(/Notifications are off for Mynah/);

    act(() => setAppState('background'));
    services.reminders.permission = 'granted';
    act(() => setAppState('active'));
    await advanceTimers();

    expect(explanation).not.toBeOnTheScreen();
  });

  it('offers the permission prompt for a time that was set on another phone', async () => {
    services.reminders.permission = 'undetermined';
    await openSettings(REMINDER_DATA);

    await pressControl('Allow notifications');

    expect(services.reminders.permission).toBe('granted');
  });

  it('opens Review when tapped', async () => {
    await openSettings(REMINDER_DATA);

    act(() => services.reminders.tapReminder());
    await advanceTimers();

    expect(navigationRef.getCurrentRoute()?.name).toBe('Review');
  });

  it('opens Review above the tabs when its tap launches the app', async () => {
    services.reminders.tapReminder();

    await renderApp({ services, ...REMINDER_DATA });

    expect(navigationRef.getRootState()?.routes.map(({ name }) => name)).toEqual(['Tabs', 'Review']);
  });
});

describe('the subscription', () => {
  it.each([
    [
      'Free until January 20, 2027, then your subscription starts',
      { ...buildEntitlement('trial'), willRenew: true },
    ],
    ['Renews on February 12, 2027', { ...buildEntitlement('active'), willRenew: true }],
    ['Ends on February 12, 2027', buildEntitlement('active')],
    ['Full access ended on January 8, 2027', buildEntitlement('trial', new Date('2027-01-01T12:00Z'))],
  ])('shows “%s”', async (expectedText, entitlement) => {
    services.mockApi.onGet('/entitlement').reply(200, entitlement);

    await openSettings();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('is managed in the store', async () => {
    grantFullAccess(services);
    await openSettings();

    await pressControl(/Manage subscription/);

    expect(services.purchases.openManagementPage).toHaveBeenCalledTimes(1);
  });

  it('is shown after a restore', async () => {
    mockBillingApi(services);
    await openSettings();
    services.purchases.settings.setState({ purchaseToken: `fake:active:${NOW.getTime()}` });

    await pressControl(/Restore purchases/);

    expect(screen.getByText('Ends on February 12, 2027')).toBeOnTheScreen();
  });

  it('is not reported as missing when a restore fails offline', async () => {
    services.connectivity.setIsOnline(false);
    await openSettings();

    await pressControl(/Restore purchases/);

    expect(await screen.findByText(/couldn’t be restored. Check your connection/)).toBeOnTheScreen();
  });
});

it('shows WordNet’s licence notice in About', async () => {
  await openSettings();

  await pressControl(/About Mynah/);
  await pressControl(/WordNet/);

  expect(screen.getByText(/Copyright 2011 by Princeton University/)).toBeOnTheScreen();
});
