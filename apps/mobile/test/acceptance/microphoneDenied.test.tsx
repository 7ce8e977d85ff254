import { screen } from '@testing-library/react-native';
import { renderStep } from '../answerHelpers';
import { API_URL, createTestServices } from '../createTestServices';
import { advanceTimers, pressControl } from '../renderApp';

async function denyMicrophoneInShadowing() {
  const services = createTestServices();
  services.microphone.permission = 'undetermined';
  services.microphone.dialogAnswer = 'blocked';
  await renderStep('Shadowing', { services });
  await pressControl('Continue');
  return services;
}

it('check 12: Shadowing explains a denied microphone', async () => {
  await denyMicrophoneInShadowing();

  expect(await screen.findByText(/^To record and compare, turn it on in Settings/)).toBeOnTheScreen();
});

it('check 12: Shadowing links to the system settings', async () => {
  const { systemLinks } = await denyMicrophoneInShadowing();

  await pressControl('Open settings');

  expect(systemLinks.openSettings).toHaveBeenCalledTimes(1);
});

it('check 12: playback still works with the microphone denied', async () => {
  const { audioPlayer } = await denyMicrophoneInShadowing();
  await advanceTimers(3000);

  await pressControl('Play the sentence');

  expect(audioPlayer.clip).toMatchObject({ url: `${API_URL}/media/morning.m4a`, state: 'playing' });
});
