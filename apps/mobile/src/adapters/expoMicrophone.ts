import {
  type AudioRecorder,
  getRecordingPermissionsAsync,
  type PermissionResponse,
  type RecordingOptions,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  useAudioRecorder,
} from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { SAMPLE_INTERVAL_MS } from '@/domain/recording/levels';
import type { Microphone, MicrophonePermission, RecordOptions, RecordResult } from '@/services/Microphone';
import { applyAudioMode } from './audioMode';

/** Mono AAC. The `LOW_QUALITY` preset is AMR on Android, which the API refuses. */
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

/** The native limit resets the duration and looks like an interruption, so it only backs up a stalled timer. */
const NATIVE_LIMIT_MARGIN_SECONDS = 1;
const KEEP_AWAKE_TAG = 'recording';

function convertPermission({ granted, status, canAskAgain }: PermissionResponse): MicrophonePermission {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

/** Polls, because the recorder has no event for its level or for being paused by a call. */
function waitUntilEnd(
  recorder: AudioRecorder,
  { maxDurationMs, signal, onSample }: RecordOptions,
): Promise<Omit<RecordResult, 'uri'>> {
  return new Promise((resolve) => {
    let durationMs = 0;
    const sampleTimer = setInterval(readSample, SAMPLE_INTERVAL_MS);

    function endSampling(endReason: RecordResult['endReason']): void {
      clearInterval(sampleTimer);
      resolve({ durationMs, endReason });
    }

    function readSample(): void {
      const { isRecording, durationMillis, metering = -Infinity } = recorder.getStatus();
      if (!isRecording) return endSampling('interrupted');
      durationMs = Math.min(durationMillis, maxDurationMs);
      onSample({ elapsedMs: durationMs, decibels: metering });
      if (durationMs === maxDurationMs) endSampling('limit');
    }

    signal.addEventListener('abort', () => endSampling('stopped'));
    if (signal.aborted) endSampling('stopped');
  });
}

async function startRecorder(recorder: AudioRecorder, maxDurationMs: number): Promise<void> {
  try {
    recorder.record({ forDuration: maxDurationMs / 1000 + NATIVE_LIMIT_MARGIN_SECONDS });
  } catch (error) {
    // On Android the recorder stays prepared, and `prepareToRecordAsync` throws until it is stopped.
    await recorder.stop();
    throw error;
  }
}

async function stopRecorder(recorder: AudioRecorder, preparedUri: string | null): Promise<string | null> {
  try {
    await recorder.stop();
    return recorder.uri;
  } catch {
    // Unmounting releases the recorder, which stops it and makes each of its members throw.
    return preparedUri;
  }
}

async function recordAudio(recorder: AudioRecorder, options: RecordOptions): Promise<RecordResult> {
  // Auto-lock would end a long answer. A recording is still useful without the wake lock.
  activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => undefined);
  try {
    await applyAudioMode({ allowsRecording: true });
    // Prepared only now, because iOS starts a prepared recorder when the app enters the foreground.
    // Without the options, iOS would reuse the previous recording's file.
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    const preparedUri = recorder.uri;
    await startRecorder(recorder, options.maxDurationMs);
    const end = await waitUntilEnd(recorder, options);
    const uri = await stopRecorder(recorder, preparedUri);
    if (uri === null) throw new Error('The recorder stopped with a null uri');
    return { ...end, uri };
  } finally {
    deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => undefined);
    // iOS can refuse this during a call, which must not lose what was recorded before it.
    await applyAudioMode({ allowsRecording: false }).catch(() => undefined);
  }
}

export const expoMicrophone: Microphone = {
  getPermission: async () => convertPermission(await getRecordingPermissionsAsync()),
  requestPermission: async () => convertPermission(await requestRecordingPermissionsAsync()),

  useRecorder() {
    const recorder = useAudioRecorder(RECORDING_OPTIONS);
    return { recordAudio: (options) => recordAudio(recorder, options) };
  },
};
