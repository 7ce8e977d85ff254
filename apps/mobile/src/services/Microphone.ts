/** After `denied` the system can ask again; after `blocked` only the system settings can grant it. */
export type MicrophonePermission = 'granted' | 'undetermined' | 'denied' | 'blocked';

export interface RecordOptions {
  maxDurationMs: number;
  /** Aborting it stops the recording. The caller must abort it when its component unmounts. */
  signal: AbortSignal;
  /** Receives the input level in dBFS, every `SAMPLE_INTERVAL_MS`. */
  onSample(sample: { elapsedMs: number; decibels: number }): void;
}

export interface RecordResult {
  /** A temporary file, which the caller must move into the file store. */
  uri: string;
  durationMs: number;
  /** `interrupted`: the system took the microphone, as it does for a call. */
  endReason: 'stopped' | 'limit' | 'interrupted';
}

interface Recorder {
  /** Resolves when the recording has ended. Rejects if it cannot start. */
  recordAudio(options: RecordOptions): Promise<RecordResult>;
}

export interface Microphone {
  /** Never shows the system's dialog. */
  getPermission(): Promise<MicrophonePermission>;
  requestPermission(): Promise<MicrophonePermission>;
  /** A hook, because the native recorder lives as long as the component that uses it. */
  useRecorder(): Recorder;
}
