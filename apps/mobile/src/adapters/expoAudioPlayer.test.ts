import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { createFakeExpoPlayer } from '@test/fakes/fakeExpoPlayer';
import { applyAudioMode } from './audioMode';
import { createExpoAudioPlayer } from './expoAudioPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const BACKGROUND_MODE = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'doNotMix',
};
const METADATA = {
  title: 'A slow morning',
  subtitle: 'General English · A2',
  artworkUrl: 'file:///cover.webp',
};

function setUpPlayer() {
  const narrationPlayer = createFakeExpoPlayer().player;
  jest
    .mocked(createAudioPlayer)
    .mockReturnValueOnce(narrationPlayer)
    .mockReturnValueOnce(createFakeExpoPlayer().player);
  return { audioPlayer: createExpoAudioPlayer(), narrationPlayer };
}

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

it('sets the audio mode that background playback needs', () => {
  setUpPlayer();

  expect(setAudioModeAsync).toHaveBeenCalledWith({ ...BACKGROUND_MODE, allowsRecording: false });
});

it('keeps the background options while recording is allowed', async () => {
  await applyAudioMode({ allowsRecording: true });

  expect(setAudioModeAsync).toHaveBeenCalledWith({ ...BACKGROUND_MODE, allowsRecording: true });
});

it('asks for a status every 50 ms and keeps the audio session active', () => {
  setUpPlayer();

  expect(createAudioPlayer).toHaveBeenCalledWith(null, { updateInterval: 50, keepAudioSessionActive: true });
});

it('creates no further native player for twenty clips', () => {
  const { audioPlayer } = setUpPlayer();

  for (let index = 0; index < 20; index++) audioPlayer.clip.loadSource(`file:///${index}.m4a`);

  expect(createAudioPlayer).toHaveBeenCalledTimes(2);
});

it('gives the lock screen the title, the artwork and seek buttons', () => {
  const { audioPlayer, narrationPlayer } = setUpPlayer();

  audioPlayer.showLockScreenControls(METADATA);

  expect(narrationPlayer.setActiveForLockScreen).toHaveBeenCalledWith(
    true,
    { title: 'A slow morning', artist: 'General English · A2', artworkUrl: 'file:///cover.webp' },
    { showSeekBackward: true, showSeekForward: true, isLiveStream: false },
  );
});

it('updates the metadata for the next lesson without a second activation', () => {
  const { audioPlayer, narrationPlayer } = setUpPlayer();
  audioPlayer.showLockScreenControls(METADATA);

  audioPlayer.showLockScreenControls({ ...METADATA, title: 'The Sunday market' });

  expect(narrationPlayer.setActiveForLockScreen).toHaveBeenCalledTimes(1);
  expect(narrationPlayer.updateLockScreenMetadata.mock.lastCall).toMatchObject([
    { title: 'The Sunday market' },
  ]);
});

it.each([
  ['android', [true, false, true]],
  ['ios', [true]],
] as const)(
  'on %s, showing, hiding and showing the controls sets them active %j',
  (platform, expectedValues) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const { audioPlayer, narrationPlayer } = setUpPlayer();

    audioPlayer.showLockScreenControls(METADATA);
    audioPlayer.hideLockScreenControls();
    audioPlayer.showLockScreenControls(METADATA);

    expect(narrationPlayer.setActiveForLockScreen.mock.calls.map(([isActive]) => isActive)).toEqual(
      expectedValues,
    );
  },
);
