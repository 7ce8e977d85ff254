import { act, screen } from '@testing-library/react-native';
import { createDailyReadServices, CURRENT_WEEK } from '@test/dailyReadFixtures';
import { pressControl, pressText, renderApp } from '@test/renderApp';

it('lists only the weeks that are over', async () => {
  await renderApp({ services: createDailyReadServices(), route: ['PastWeeks'] });

  expect(await screen.findByText(/^What is/)).toHaveTextContent('What is work for?');
});

it('opens a week at its first unread day', async () => {
  const values = { dailyRead: { openedDates: ['2026-12-28'] } };
  await renderApp({ services: createDailyReadServices(), values, route: ['PastWeeks'] });

  await pressText('1 article read');

  expect(await screen.findByText('Work 2')).toBeOnTheScreen();
});

it('says so during the first week', async () => {
  await renderApp({ services: createDailyReadServices([CURRENT_WEEK]), route: ['PastWeeks'] });

  expect(await screen.findByText('No past weeks yet')).toBeOnTheScreen();
});

it('does not show an earlier cached week in place of one that needs a connection', async () => {
  const services = createDailyReadServices();
  services.clock.now = new Date('2027-01-18T09:00');
  await renderApp({ services, route: ['DailyRead', { date: '2026-12-28' }] });
  await pressControl('Past weeks');
  await screen.findByText('What is rest for?');
  act(() => services.connectivity.setIsOnline(false));

  await pressText('Needs a connection');

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});
