import { act, screen } from '@testing-library/react-native';
import { NOW } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { seedDownloads, stallNextTransfer } from '@test/downloadHelpers';
import { MARKET_LESSON, MORNING_LESSON, PAID_LESSON } from '@test/fixtures';
import { grantFullAccess } from '@test/grantFullAccess';
import { advanceTimers, pressControl, pressText, renderApp } from '@test/renderApp';
import { addDays } from 'date-fns/addDays';
import { navigationRef } from '@/navigation/navigationRef';

async function seedTrialDownload(elapsedDayCount: number) {
  const services = createTestServices();
  grantFullAccess(services, 'trial');
  await seedDownloads([PAID_LESSON], services);
  services.clock.now = addDays(NOW, elapsedDayCount);
  return services;
}

async function openDownloadOffline() {
  const services = await seedDownloads([MORNING_LESSON]);
  services.connectivity.setIsOnline(false);
  await renderApp({ services, route: ['Downloads'] });
  await pressControl(/^A slow morning/);
  return services;
}

it('downloads a playlist without its locked lessons', async () => {
  const playlists = [{ id: 'bus', name: 'On the bus', lessonIds: ['morning', 'tram', 'market'] }];
  await renderApp({ values: { playlists }, route: ['Playlist', { playlistId: 'bus' }] });

  await pressControl('Download');

  expect(screen.getAllByText(/· Downloaded$/)).toHaveLength(2);
  expect(screen.getByText('1 locked lesson wasn’t included.')).toBeOnTheScreen();
});

it('plays a download after an offline restart', async () => {
  const { audioPlayer } = await openDownloadOffline();

  await pressControl('Play');

  expect(audioPlayer.narration).toMatchObject({ state: 'playing', url: expect.stringMatching(/^file:/) });
});

it('looks up a download’s word after an offline restart', async () => {
  await openDownloadOffline();

  await pressText('habit');

  expect(await screen.findByText('Something you do often.')).toBeOnTheScreen();
});

it('plays the local file of a lesson downloaded while it is open', async () => {
  const { audioPlayer, connectivity } = await renderApp({ route: ['LessonReader', { lessonId: 'morning' }] });
  await pressControl('Download');
  await advanceTimers();
  act(() => connectivity.setIsOnline(false));

  await pressControl('Play');

  expect(audioPlayer.narration.url).toMatch(/^file:/);
});

it('cancels a download in progress', async () => {
  const services = createTestServices();
  stallNextTransfer(services);
  await seedDownloads([MORNING_LESSON], services);
  stallNextTransfer(services);
  await renderApp({ services, route: ['Downloads'] });
  await screen.findByText('Downloading 34%');

  await pressControl('Cancel download, A slow morning');

  expect(screen.getByText('Take lessons with you')).toBeOnTheScreen();
});

it('retries a download that found the disk full', async () => {
  const services = createTestServices();
  services.fileStore.isDiskFull = true;
  await renderApp({ services: await seedDownloads([MORNING_LESSON], services), route: ['Downloads'] });
  await screen.findByText('Your phone is out of space.');
  services.fileStore.isDiskFull = false;

  await pressControl('Retry download, A slow morning');

  expect(screen.getByText('0.1 MB used')).toBeOnTheScreen();
});

it('removes every download after a confirmation', async () => {
  const services = await seedDownloads([MORNING_LESSON, MARKET_LESSON]);
  await renderApp({ services, route: ['Downloads'] });

  await pressControl('Remove all');
  await pressControl('Remove');

  expect(services.fileStore.listDirectory('downloads')).toEqual([]);
});

it('leads from a paid download to the Paywall after expiry', async () => {
  await renderApp({ services: await seedTrialDownload(8), route: ['Downloads'] });

  await pressControl(/^The last tram home.*Part of full access/);

  expect(navigationRef.getCurrentRoute()?.name).toBe('Paywall');
});

it('asks a subscriber who was offline for four days to connect, not to buy', async () => {
  const services = await seedTrialDownload(4);
  services.connectivity.setIsOnline(false);
  await renderApp({ services, route: ['Downloads'] });

  await pressControl(/^The last tram home/);

  expect(await screen.findByText('Connect to keep going')).toBeOnTheScreen();
});

it('opens a paid download once the connection confirms access', async () => {
  const services = await seedTrialDownload(4);
  services.connectivity.setIsOnline(false);
  await renderApp({ services, route: ['LessonReader', { lessonId: 'tram' }] });

  act(() => services.connectivity.setIsOnline(true));

  expect(await screen.findByText('tram')).toBeOnTheScreen();
});
