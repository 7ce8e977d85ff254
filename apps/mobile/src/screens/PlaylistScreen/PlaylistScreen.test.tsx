import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestServices, type TestServices } from '@test/createTestServices';
import { seedDownloads } from '@test/downloadHelpers';
import { MARKET_LESSON } from '@test/fixtures';
import { advanceTimers, pressControl, renderApp, typeText } from '@test/renderApp';
import { AccessibilityInfo } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const buildValues = (lessonIds: string[]) => ({ playlists: [{ id: 'bus', name: 'On the bus', lessonIds }] });

const renderListenTab = (options: Parameters<typeof renderApp>[0] = {}) =>
  renderApp({ route: ['Tabs', { screen: 'Listen' }], ...options });

const renderPlaylist = (lessonIds = ['morning', 'market', 'tram'], services = createTestServices()) =>
  renderApp({ services, values: buildValues(lessonIds), route: ['Playlist', { playlistId: 'bus' }] });

const readPlaylists = ({ keyValueStore }: TestServices) =>
  JSON.parse(keyValueStore.values.get('mynah/playlists')!).data;

const findRow = (name: RegExp) => screen.findByRole('button', { name });

async function runReorderAction(title: string, actionName: string) {
  fireEvent(screen.getByLabelText(`Reorder ${title}`), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTimers();
}

describe('the Listen tab', () => {
  it('plays the free lessons at the learner’s level in one tap', async () => {
    const services = await renderListenTab();

    await pressControl('Start listening');

    expect(readPlaylists(services)).toMatchObject([
      { name: 'A2 starter mix', lessonIds: ['morning', 'market'] },
    ]);
    expect(await findRow(/^A slow morning.*Now playing/)).toBeOnTheScreen();
  });

  it('keeps a name as the learner’s text, apart from spacing', async () => {
    await renderListenTab();

    await pressControl('New playlist');
    await typeText('Name', '  Đi  làm <b>&\n{{name}} 🚌 ');
    await pressControl('Create playlist');

    expect(screen.getByRole('heading', { name: 'Đi làm <b>& {{name}} 🚌' })).toBeOnTheScreen();
  });

  it.each([
    ['Give your playlist a name.', '   '],
    ['Use 60 characters or fewer.', 'a'.repeat(61)],
  ])('refuses a name with "%s"', async (expectedMessage, name) => {
    await renderListenTab();

    await pressControl('New playlist');
    await typeText('Name', name);
    await pressControl('Create playlist');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('announces a refused name to a screen reader', async () => {
    await renderListenTab();

    await pressControl('New playlist');
    await pressControl('Create playlist');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Give your playlist a name.');
  });

  it('keeps the typed name when it cannot be stored', async () => {
    const { keyValueStore } = await renderListenTab();
    keyValueStore.isWriteFailing = true;

    await pressControl('New playlist');
    await typeText('Name', 'Commute');
    await pressControl('Create playlist');

    expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Commute');
  });

  it('counts a playlist’s lessons without the catalogue', async () => {
    const services = createTestServices();
    services.connectivity.setIsOnline(false);

    await renderListenTab({ services, values: buildValues(['morning', 'market']) });

    expect(screen.getByText('2 lessons')).toBeOnTheScreen();
  });
});

describe('editing a playlist', () => {
  it('renames it', async () => {
    await renderPlaylist();

    await pressControl('Playlist options');
    await pressControl('Rename');
    await typeText('Name', 'On the train');
    await pressControl('Save name');

    expect(screen.getByRole('heading', { name: 'On the train' })).toBeOnTheScreen();
  });

  it('deletes it after a confirmation', async () => {
    const services = await renderPlaylist();

    await pressControl('Playlist options');
    await pressControl('Delete playlist');
    await pressControl('Delete');

    expect(readPlaylists(services)).toEqual([]);
  });

  it('adds lessons in the order picked', async () => {
    const services = await renderPlaylist([]);

    await pressControl('Add lessons');
    await pressControl(/^The Sunday market/, 'checkbox');
    await pressControl('Add all');

    expect(readPlaylists(services)[0].lessonIds).toEqual(['market', 'morning', 'tram']);
  });

  it('restores a removed lesson at its index on Undo', async () => {
    const services = await renderPlaylist();
    await pressControl('Options for The Sunday market');
    await pressControl('Remove from playlist');

    await pressControl('Undo');

    expect(readPlaylists(services)[0].lessonIds).toEqual(['morning', 'market', 'tram']);
  });

  it('marks an unpublished lesson and leaves it out of the total', async () => {
    await renderPlaylist(['morning', 'unpublished']);

    expect(screen.getByText('No longer available')).toBeOnTheScreen();
    expect(screen.getByText('1 lesson · 1 min')).toBeOnTheScreen();
  });

  it('removes an unpublished lesson', async () => {
    const services = await renderPlaylist(['morning', 'unpublished']);

    await pressControl('Remove from playlist');

    expect(readPlaylists(services)[0].lessonIds).toEqual(['morning']);
  });

  it('moves a dragged lesson', async () => {
    const services = await renderPlaylist();

    await act(async () =>
      fireGestureHandler(getByGestureTestId('drag A slow morning'), [
        { translationY: 0 },
        { translationY: 80 },
        { translationY: 150 },
      ]),
    );
    await advanceTimers();

    expect(readPlaylists(services)[0].lessonIds).toEqual(['market', 'tram', 'morning']);
  });

  it('moves a lesson by an accessibility action', async () => {
    const services = await renderPlaylist();

    await runReorderAction('The last tram home', 'moveUp');

    expect(readPlaylists(services)[0].lessonIds).toEqual(['morning', 'tram', 'market']);
  });
});

describe('playing a playlist', () => {
  it('starts from the pressed lesson', async () => {
    await renderPlaylist();

    await pressControl(/^The Sunday market/);

    expect(await findRow(/^The Sunday market.*Now playing/)).toBeOnTheScreen();
  });

  it('is not interrupted by reordering', async () => {
    const { audioPlayer } = await renderPlaylist();
    await pressControl('Play');

    await runReorderAction('A slow morning', 'moveDown');

    expect(audioPlayer.narration).toMatchObject({ state: 'playing', loadCount: 1 });
  });

  it('marks a locked lesson as skipped', async () => {
    await renderPlaylist(['tram', 'morning']);

    await pressControl('Play');

    expect(await findRow(/^The last tram home.*Skipped: locked/)).toBeOnTheScreen();
  });

  it('skips to a downloaded lesson offline', async () => {
    const { connectivity } = await renderPlaylist(
      ['morning', 'market'],
      await seedDownloads([MARKET_LESSON]),
    );
    act(() => connectivity.setIsOnline(false));

    await pressControl('Play');

    expect(await findRow(/^A slow morning.*Skipped: no connection/)).toBeOnTheScreen();
    expect(await findRow(/^The Sunday market.*Now playing/)).toBeOnTheScreen();
  });

  it('repeats its offline notice in a toast when Play has nothing to play', async () => {
    const { connectivity } = await renderPlaylist();
    act(() => connectivity.setIsOnline(false));

    await pressControl('Play');

    expect(screen.getAllByText(/Nothing here is ready offline/)).toHaveLength(2);
  });
});
