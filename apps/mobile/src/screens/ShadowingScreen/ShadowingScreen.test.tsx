import { act, screen } from '@testing-library/react-native';
import { listRecordingPaths, recordSpeech, renderStep, startRecording } from '@test/answerHelpers';
import { API_URL, createTestServices } from '@test/createTestServices';
import { MORNING_LESSON } from '@test/fixtures';
import { advanceTimers, pressControl } from '@test/renderApp';
import { setAppState } from '@test/setAppState';
import type { MicrophonePermission } from '@/services/Microphone';

const NARRATION_URL = `${API_URL}/media/morning.m4a`;

async function renderShadowing(permission: MicrophonePermission = 'granted') {
  const services = createTestServices();
  services.microphone.permission = permission;
  await renderStep('Shadowing', { services });
  await screen.findByText('1 of 3');
  return services;
}

describe('listening', () => {
  it('plays the first sentence and stops at its end', async () => {
    const { audioPlayer } = await renderShadowing();

    await advanceTimers(4000);

    expect(audioPlayer.clip).toMatchObject({ url: NARRATION_URL, state: 'paused', positionMs: 2500 });
  });

  it('plays the next sentence', async () => {
    const { audioPlayer } = await renderShadowing();

    await pressControl('Next sentence');
    await advanceTimers(4000);

    expect(screen.getByText('Now I take my time.')).toBeOnTheScreen();
    expect(audioPlayer.clip.positionMs).toBe(5500);
  });

  it('repeats the sentence at 0.75× for "Slower"', async () => {
    const { audioPlayer } = await renderShadowing();

    await pressControl('Slower', 'switch');

    expect(audioPlayer.clip).toMatchObject({ state: 'playing', rate: 0.75 });
  });

  it('says "Audio unavailable" when the narration fails', async () => {
    const { audioPlayer } = await renderShadowing();

    audioPlayer.isFailing = true;

    expect(await screen.findByText('Audio unavailable')).toBeOnTheScreen();
  });

  it('still records in a lesson without narration', async () => {
    const services = createTestServices();
    services.mockApi.onGet('/lessons/morning').reply(200, { ...MORNING_LESSON, audioUrl: null });
    await renderStep('Shadowing', { services });

    await recordSpeech();

    expect(services.audioPlayer.playedUrls).toEqual([expect.stringContaining('recordings/')]);
  });

  it('leads to Speaking after the last sentence', async () => {
    await renderShadowing();
    await pressControl('Next sentence');
    await pressControl('Next sentence');
    await pressControl('Finish shadowing');

    await pressControl('Continue to speaking');

    expect(await screen.findByText(MORNING_LESSON.speakingPrompt)).toBeOnTheScreen();
  });
});

describe('recording', () => {
  it('stops the sentence when recording starts', async () => {
    const { audioPlayer } = await renderShadowing();

    await startRecording();

    expect(audioPlayer.clip.state).toBe('paused');
  });

  it('plays the sentence and the recording back to back', async () => {
    const { audioPlayer } = await renderShadowing();
    audioPlayer.playedUrls.length = 0;

    await recordSpeech();
    await advanceTimers(4000);

    expect(audioPlayer.playedUrls).toEqual([NARRATION_URL, expect.stringContaining('recordings/')]);
  });

  it('keeps a recording with its sentence', async () => {
    await renderShadowing();
    await recordSpeech();

    await pressControl('Next sentence');
    expect(screen.getByRole('button', { name: 'Play both' })).toBeDisabled();
    await pressControl('Previous sentence');
    expect(screen.getByRole('button', { name: 'Play both' })).toBeEnabled();
  });

  it('says why a recording did not start', async () => {
    const { microphone } = await renderShadowing();
    microphone.isFailing = true;

    await pressControl('Record');

    expect(screen.getByText('The recording didn’t start')).toBeOnTheScreen();
  });

  it('leaks no player subscription or file in twenty cycles', async () => {
    const services = await renderShadowing();
    const subscribe = jest.spyOn(services.audioPlayer.clip, 'subscribe');

    for (let cycleIndex = 0; cycleIndex < 20; cycleIndex += 1) {
      await recordSpeech();
      await pressControl('Play your recording');
    }

    const playedRecordingUrls = services.audioPlayer.playedUrls.filter((url) => url !== NARRATION_URL);
    expect(new Set(playedRecordingUrls).size).toBe(20);
    expect(subscribe).not.toHaveBeenCalled();
    expect(listRecordingPaths(services)).toHaveLength(1);
  });

  it('deletes its recordings and stops playing when closed', async () => {
    const services = await renderShadowing();
    await recordSpeech();
    await pressControl('Next sentence');
    await recordSpeech();

    await pressControl('Close');
    await advanceTimers(1000);

    expect(listRecordingPaths(services)).toEqual([]);
    expect(services.audioPlayer.clip.state).toBe('paused');
  });

  it('releases the microphone and keeps no file when closed during a recording', async () => {
    const services = await renderShadowing();
    await startRecording();

    await pressControl('Close');
    await advanceTimers(1000);

    expect(services.microphone.isRecording()).toBe(false);
    expect(listRecordingPaths(services)).toEqual([]);
  });
});

describe('permission', () => {
  it('is explained before it is requested', async () => {
    const { microphone } = await renderShadowing('undetermined');

    expect(await screen.findByText('Mynah needs your microphone')).toBeOnTheScreen();
    expect(microphone.requestCount).toBe(0);
  });

  it('shows the record button once granted', async () => {
    await renderShadowing('undetermined');

    await pressControl('Continue');

    expect(await screen.findByRole('button', { name: 'Record' })).toBeOnTheScreen();
  });

  it('can be requested again while the system allows it', async () => {
    const { microphone } = await renderShadowing('denied');

    await pressControl('Ask me again');

    expect(microphone.requestCount).toBe(1);
  });

  it('is read again on returning from the system settings', async () => {
    const { microphone } = await renderShadowing('blocked');
    await pressControl('Open settings');
    act(() => setAppState('background'));
    microphone.permission = 'granted';

    act(() => setAppState('active'));

    expect(await screen.findByRole('button', { name: 'Record' })).toBeOnTheScreen();
  });
});
