import { screen } from '@testing-library/react-native';
import { buildMistakeCard, buildWordCard } from '../builders';
import { readStoredCards } from '../readStoredCards';
import { advanceTimers, pressControl, renderApp, typeText } from '../renderApp';

/** Launches once online with a due word and a due mistake, then again in airplane mode, at Review. */
async function openReviewOffline() {
  const services = await renderApp({ cards: [buildWordCard({ headword: 'habit' }), buildMistakeCard()] });
  await advanceTimers(1000);
  screen.unmount();
  services.connectivity.setIsOnline(false);
  return renderApp({ services, route: ['Review'] });
}

it('check 10: in airplane mode, a due word shows its meaning and plays its stored audio', async () => {
  const services = await openReviewOffline();

  await pressControl('Show answer');
  await pressControl('Listen to “habit”');

  expect(screen.getByText('Something you do often.')).toBeOnTheScreen();
  expect(services.audioPlayer.playedUrls).toEqual([expect.stringMatching(/^file:/)]);
});

it('check 10: in airplane mode, due cards are answered and their schedules stored', async () => {
  const services = await openReviewOffline();

  await pressControl('Show answer');
  await pressControl('Good, 1 day');
  await typeText('Your corrected sentence', 'She doesn’t like coffee.');
  await pressControl('Check');
  await pressControl('Continue');

  expect(screen.getByText('You reviewed 2 cards')).toBeOnTheScreen();
  expect(await readStoredCards(services)).toMatchObject([
    { due: '2027-01-13T23:00:00.000Z' },
    { due: '2027-01-14T09:00:00.000Z' },
  ]);
});
