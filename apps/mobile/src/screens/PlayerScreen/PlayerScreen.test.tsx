import { fireEvent, screen } from '@testing-library/react-native';
import { createTestServices } from '@test/createTestServices';
import { grantFullAccess } from '@test/grantFullAccess';
import { PLAYLIST } from '@test/openTestPlayback';
import { advanceTimers, pressControl, renderApp } from '@test/renderApp';
import { getSentenceRow, renderLesson } from '@test/renderLesson';

/** Plays the lesson's second sentence, and goes back to the tabs. */
async function renderMiniPlayer() {
  const services = await renderLesson();
  await pressControl('Now I take my time.');
  await pressControl('Back');
  return services;
}

async function renderPlaylistPlayer({ hasFullAccess = true, lessonIds = PLAYLIST.lessonIds } = {}) {
  const services = createTestServices();
  if (hasFullAccess) grantFullAccess(services);
  await renderApp({ services, values: { playlists: [{ ...PLAYLIST, lessonIds }] } });
  await pressControl('Listen', 'tab');
  await pressControl('Play On the bus');
  await pressControl('Open the player: A slow morning');
  return services;
}

describe('the mini player', () => {
  it('follows to another tab', async () => {
    await renderMiniPlayer();

    await pressControl('Dictionary', 'tab');

    expect(screen.getByText('Sentence 2 of 3')).toBeOnTheScreen();
  });

  it('can be closed once it is paused', async () => {
    await renderMiniPlayer();

    await pressControl('Pause');
    await pressControl('Stop listening');

    expect(screen.queryByText('Sentence 2 of 3')).toBeNull();
  });
});

describe('a lesson played alone', () => {
  it('shows the sentence being spoken', async () => {
    await renderMiniPlayer();
    await pressControl('Open the player: A slow morning');

    await advanceTimers(3000);

    expect(screen.getByText('It is a quiet habit.')).toBeOnTheScreen();
  });

  it('opens the text at the sentence being spoken', async () => {
    await renderMiniPlayer();
    await pressControl('Open the player: A slow morning');

    await pressControl('Read along');
    await screen.findByTestId('reader');

    expect(getSentenceRow('Now I take my time.')).toBeSelected();
  });
});

describe('a playlist', () => {
  it('skips to the next lesson', async () => {
    await renderPlaylistPlayer();

    await pressControl('Next lesson');

    expect(screen.getByRole('heading', { name: 'The Sunday market' })).toBeOnTheScreen();
  });

  it.each([
    ['goes to the previous lesson from a lesson’s first sentence', 0, 'I used to wake up tired.'],
    ['restarts the lesson from any later sentence', 4000, 'We went to the market.'],
  ])('Previous %s', async (_description, listeningMs, expectedSentence) => {
    await renderPlaylistPlayer();
    await pressControl('Next lesson');
    await advanceTimers(listeningMs);

    await pressControl('Previous lesson');

    expect(screen.getByText(expectedSentence)).toBeOnTheScreen();
  });

  it('plays a lesson tapped under Up next', async () => {
    await renderPlaylistPlayer();

    await pressControl(/^The last tram home/);

    expect(screen.getByText('The last tram left at ten.')).toBeOnTheScreen();
  });

  it('plays Up next in the order that the learner gave it', async () => {
    await renderPlaylistPlayer();
    fireEvent(screen.getByLabelText('Reorder The last tram home'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });
    await advanceTimers();

    await pressControl('Next lesson');

    expect(screen.getByRole('heading', { name: 'The last tram home' })).toBeOnTheScreen();
  });

  it('says why a lesson was skipped', async () => {
    await renderPlaylistPlayer({ hasFullAccess: false, lessonIds: ['morning', 'tram', 'market'] });

    await pressControl('Next lesson');

    expect(screen.getByLabelText(/The last tram home.*Skipped: locked/)).toBeOnTheScreen();
  });

  it('starts again at its end when set to repeat', async () => {
    const { audioPlayer } = await renderPlaylistPlayer({ lessonIds: ['morning'] });
    await pressControl('Repeat');
    await pressControl('Repeat the playlist', 'radio');

    await advanceTimers(10_000);

    expect(audioPlayer.playedUrls).toHaveLength(2);
  });
});

it('leads to the Listen tab when nothing is playing', async () => {
  await renderApp({ route: ['Player'] });

  await pressControl('Choose something to play');

  expect(screen.getByRole('tab', { name: 'Listen' })).toBeSelected();
});
