import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { buildWordCard, NOW } from '../builders';
import { createTestServices } from '../createTestServices';
import { grantFullAccess } from '../grantFullAccess';
import { pressControl, renderApp } from '../renderApp';

const PAYWALL_TITLE = 'Every lesson, with feedback';
const LESSON_TEXT = /The last tram left at ten/;

function launchAfterTrialStart(dayCount: number, options: Parameters<typeof renderApp>[0] = {}) {
  const services = createTestServices();
  grantFullAccess(services, 'trial');
  services.clock.now = addDays(NOW, dayCount);
  return renderApp({ ...options, services });
}

async function openPaidLesson() {
  await pressControl('Library', 'tab');
  await pressControl(/^The last tram home/);
}

it('check 11: a paid lesson opens the Paywall 8 days after the trial started', async () => {
  await launchAfterTrialStart(8);

  await openPaidLesson();

  expect(await screen.findByText(PAYWALL_TITLE)).toBeOnTheScreen();
});

it('says on the Paywall when the trial ended', async () => {
  await launchAfterTrialStart(8);

  await openPaidLesson();

  expect(await screen.findByText('Full access ended on January 20, 2027')).toBeOnTheScreen();
});

it('opens a paid lesson 6 days after the trial started', async () => {
  await launchAfterTrialStart(6);

  await openPaidLesson();

  expect(await screen.findByText(LESSON_TEXT)).toBeOnTheScreen();
});

it('opens the Paywall when the trial ended while the phone was offline', async () => {
  const services = await launchAfterTrialStart(6);
  await pressControl('Library', 'tab');
  screen.unmount();
  services.connectivity.setIsOnline(false);
  services.clock.now = addDays(NOW, 8);
  await renderApp({ services });

  await openPaidLesson();

  expect(await screen.findByText(PAYWALL_TITLE)).toBeOnTheScreen();
});

it('shows the chosen lesson after subscribing', async () => {
  await launchAfterTrialStart(8);
  await openPaidLesson();

  await pressControl('Subscribe');

  expect(await screen.findByText(LESSON_TEXT)).toBeOnTheScreen();
});

it('still reviews a saved word after the trial has ended', async () => {
  await launchAfterTrialStart(8, { cards: [buildWordCard({ headword: 'habit' })], route: ['Review'] });

  await pressControl('Show answer');

  expect(await screen.findByText('Something you do often.')).toBeOnTheScreen();
});
