import { SAMPLE_INTERVAL_MS } from '@/domain/recording/levels';
import type { MicrophonePermission, RecordOptions, RecordResult } from '@/services/Microphone';

/** Records on the fake timers. */
export function createFakeMicrophone() {
  let endRecording: ((endReason: RecordResult['endReason']) => void) | null = null;

  async function recordAudio({ maxDurationMs, signal, onSample }: RecordOptions): Promise<RecordResult> {
    if (microphone.isFailing) throw new Error('The audio session is in use');
    let durationMs = 0;
    const sampleTimer = setInterval(() => {
      durationMs += SAMPLE_INTERVAL_MS;
      onSample({ elapsedMs: durationMs, decibels: microphone.decibels });
      if (durationMs >= maxDurationMs) endRecording?.('limit');
    }, SAMPLE_INTERVAL_MS);
    const endReason = await new Promise<RecordResult['endReason']>((resolve) => {
      endRecording = resolve;
      signal.addEventListener('abort', () => resolve('stopped'));
    });
    clearInterval(sampleTimer);
    endRecording = null;
    microphone.recordingCount += 1;
    return { uri: `file:///cache/recording-${microphone.recordingCount}.m4a`, durationMs, endReason };
  }

  const microphone = {
    permission: 'granted' as MicrophonePermission,
    /** What the learner chooses in the system's dialog. */
    dialogAnswer: 'granted' as MicrophonePermission,
    requestCount: 0,
    recordingCount: 0,
    /** The input level. */
    decibels: -20,
    /** While true, no recording can start. */
    isFailing: false,

    isRecording: (): boolean => endRecording !== null,
    /** Takes the microphone away, as a call does. */
    interruptRecording: (): void => endRecording?.('interrupted'),

    getPermission: async (): Promise<MicrophonePermission> => microphone.permission,
    async requestPermission(): Promise<MicrophonePermission> {
      microphone.requestCount += 1;
      microphone.permission = microphone.dialogAnswer;
      return microphone.permission;
    },
    useRecorder: () => ({ recordAudio }),
  };
  return microphone;
}
