import { renderHook } from '@testing-library/react-native';
import {
  type AudioRecorder,
  getRecordingPermissionsAsync,
  type PermissionResponse,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { expoMicrophone } from './expoMicrophone';

jest.mock('expo-audio', () => ({
  RecordingPresets: {
    HIGH_QUALITY: { extension: '.m4a', numberOfChannels: 2, android: { audioEncoder: 'aac' } },
  },
  getRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
  useAudioRecorder: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

const URI = 'file:///cache/recording.m4a';

function setUpRecorder() {
  const calls: string[] = [];
  const status = { isRecording: true, durationMillis: 0, metering: -20 };
  const nativeRecorder = {
    uri: URI,
    prepareToRecordAsync: jest.fn(async () => void calls.push('prepare')),
    record: jest.fn(() => void calls.push('record')),
    stop: jest.fn(async () => void calls.push('stop')),
    getStatus: () => status,
  };
  jest.mocked(useAudioRecorder).mockReturnValue(nativeRecorder as unknown as AudioRecorder);
  jest
    .mocked(setAudioModeAsync)
    .mockImplementation(async (mode) => void calls.push(`allowsRecording=${mode.allowsRecording}`));

  const { result } = renderHook(expoMicrophone.useRecorder);
  const controller = new AbortController();
  const onSample = jest.fn();
  return {
    calls,
    nativeRecorder,
    controller,
    onSample,
    recordAudio: () =>
      result.current.recordAudio({ maxDurationMs: 90_000, signal: controller.signal, onSample }),
    async reportStatus(changes: Partial<typeof status>) {
      Object.assign(status, changes);
      await jest.advanceTimersByTimeAsync(50);
    },
  };
}

async function recordOneSecond({ recordAudio, reportStatus, controller }: ReturnType<typeof setUpRecorder>) {
  const pendingResult = recordAudio();
  await reportStatus({ durationMillis: 1000 });
  controller.abort();
  return pendingResult;
}

it('does not prepare the recorder on mount', () => {
  expect(setUpRecorder().calls).toEqual([]);
});

it('allows recording before preparing, and disallows it after stopping', async () => {
  const recorder = setUpRecorder();

  await recordOneSecond(recorder);

  expect(recorder.calls).toEqual([
    'allowsRecording=true',
    'prepare',
    'record',
    'stop',
    'allowsRecording=false',
  ]);
});

it('records mono AAC with metering', async () => {
  const recorder = setUpRecorder();

  await recordOneSecond(recorder);

  expect(recorder.nativeRecorder.prepareToRecordAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      android: { audioEncoder: 'aac' },
      numberOfChannels: 1,
      isMeteringEnabled: true,
    }),
  );
});

it('sets a native limit one second above maxDurationMs', async () => {
  const recorder = setUpRecorder();

  await recordOneSecond(recorder);

  expect(recorder.nativeRecorder.record).toHaveBeenCalledWith({ forDuration: 91 });
});

it('resolves with the file and its duration when the signal aborts', async () => {
  const result = await recordOneSecond(setUpRecorder());

  expect(result).toEqual({ uri: URI, durationMs: 1000, endReason: 'stopped' });
});

it('reports levels until the recording ends', async () => {
  const recorder = setUpRecorder();
  await recordOneSecond(recorder);

  await recorder.reportStatus({ durationMillis: 2000 });

  expect(recorder.onSample.mock.calls).toEqual([[{ elapsedMs: 1000, decibels: -20 }]]);
});

it('stops at maxDurationMs', async () => {
  const { recordAudio, reportStatus } = setUpRecorder();
  const pendingResult = recordAudio();

  await reportStatus({ durationMillis: 90_030 });

  expect(await pendingResult).toEqual({ uri: URI, durationMs: 90_000, endReason: 'limit' });
});

it('keeps what was recorded before the system stopped the recorder', async () => {
  const { recordAudio, reportStatus } = setUpRecorder();
  const pendingResult = recordAudio();
  await reportStatus({ durationMillis: 4000 });

  await reportStatus({ isRecording: false, durationMillis: 0 });

  expect(await pendingResult).toEqual({ uri: URI, durationMs: 4000, endReason: 'interrupted' });
});

it('keeps the file of a recorder that was released by an unmount', async () => {
  const recorder = setUpRecorder();
  recorder.nativeRecorder.stop.mockRejectedValue(new Error('The shared object was released'));

  expect(await recordOneSecond(recorder)).toMatchObject({ uri: URI });
});

it('restores the audio mode when the recorder cannot be prepared', async () => {
  const { recordAudio, nativeRecorder, calls } = setUpRecorder();
  nativeRecorder.prepareToRecordAsync.mockRejectedValue(new Error('The audio session is in use'));

  await expect(recordAudio()).rejects.toThrow('The audio session is in use');

  expect(calls).toEqual(['allowsRecording=true', 'allowsRecording=false']);
});

it('stops a recorder that fails to start, so that it can be prepared again', async () => {
  const { recordAudio, nativeRecorder } = setUpRecorder();
  nativeRecorder.record.mockImplementation(() => {
    throw new Error('The microphone is in use');
  });

  await expect(recordAudio()).rejects.toThrow('The microphone is in use');

  expect(nativeRecorder.stop).toHaveBeenCalled();
});

it('releases the wake lock that it took', async () => {
  await recordOneSecond(setUpRecorder());

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('recording');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('recording');
});

it.each([
  [{ granted: true, status: 'granted', canAskAgain: true }, 'granted'],
  [{ granted: false, status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'denied'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'blocked'],
])('converts the permission %j to "%s"', async (response, expectedPermission) => {
  jest.mocked(getRecordingPermissionsAsync).mockResolvedValue(response as PermissionResponse);

  expect(await expoMicrophone.getPermission()).toBe(expectedPermission);
});
