import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { createStore } from 'zustand/vanilla';
import { computeWaveform, isSilent } from '@/domain/recording/levels';
import type { Recording } from '@/domain/recording/Recording';
import { playHaptic } from '@/interaction/haptics';
import type { RecordResult } from '@/services/Microphone';
import { getPendingAudioPath, moveAudio } from '@/storage/recordingFiles';
import type { ReadonlyStore } from '@/stores/persistedStore';
import { type PermissionControls, useMicrophonePermission } from './useMicrophonePermission';
import { useRunAction } from './useRunAction';
import { useRuntime } from './useRuntime';

export type EndReason = RecordResult['endReason'];
type StopReason = 'stopped' | 'interrupted' | 'discarded';

interface MeterState {
  elapsedMs: number;
  decibelSamples: readonly number[];
}

export interface RecordingControls extends PermissionControls {
  isRecording: boolean;
  /** Why the last session produced no recording. */
  problem: 'silent' | 'failed' | null;
  /** Changes many times a second, so only the live waveform and the timer subscribe to it. */
  meter: ReadonlyStore<MeterState>;
  startRecording(): void;
  stopRecording(): void;
  discardRecording(): void;
  clearProblem(): void;
}

interface RecordingOptions {
  maxDurationMs: number;
  /** What unmounting does to a recording in progress. */
  unmountReason: 'interrupted' | 'discarded';
  /** Takes ownership of the file, which it must keep or delete. */
  onRecorded(recording: Recording, endReason: EndReason): void;
}

interface Session {
  controller: AbortController;
  stopReason: StopReason | null;
}

function stopSession(session: Session | null, stopReason: StopReason): void {
  if (!session || session.stopReason === 'discarded') return;
  session.stopReason = stopReason;
  session.controller.abort();
}

/** Records into the file store. Leaving the screen or the app interrupts it, and a silent file is deleted. */
export function useRecording({
  maxDurationMs,
  unmountReason,
  onRecorded,
}: RecordingOptions): RecordingControls {
  const { deviceStore, playbackStore, services } = useRuntime();
  const { createUuid, fileStore } = services;
  const { useRecorder } = services.microphone;
  const recorder = useRecorder();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const permissionControls = useMicrophonePermission();
  const [meter] = useState(() => createStore<MeterState>(() => ({ elapsedMs: 0, decibelSamples: [] })));
  const [isRecording, setIsRecording] = useState(false);
  const [problem, setProblem] = useState<RecordingControls['problem']>(null);
  const sessionRef = useRef<Session>(null);

  useEffect(() => () => stopSession(sessionRef.current, unmountReason), [unmountReason]);
  useEffect(
    () => navigation.addListener('blur', () => stopSession(sessionRef.current, 'interrupted')),
    [navigation],
  );
  useEffect(
    () =>
      deviceStore.subscribe((state) => state.isForeground || stopSession(sessionRef.current, 'interrupted')),
    [deviceStore],
  );

  /** Returns null if the microphone is busy, as it is during a call. */
  function recordAudio(signal: AbortSignal): Promise<RecordResult | null> {
    return recorder
      .recordAudio({
        maxDurationMs,
        signal,
        onSample: ({ elapsedMs, decibels }) =>
          meter.setState((state) => ({ elapsedMs, decibelSamples: [...state.decibelSamples, decibels] })),
      })
      .catch(() => null);
  }

  async function runSession(session: Session): Promise<void> {
    if ((await permissionControls.refreshPermission()) !== 'granted' || session.controller.signal.aborted)
      return;
    const result = await recordAudio(session.controller.signal);
    if (!result) return setProblem('failed');

    const path = getPendingAudioPath(createUuid());
    await moveAudio(fileStore, result.uri, path);
    const { decibelSamples } = meter.getState();
    if (session.stopReason === 'discarded') {
      fileStore.deleteFile(path);
    } else if (isSilent(decibelSamples)) {
      fileStore.deleteFile(path);
      setProblem('silent');
    } else {
      const recording = { path, durationMs: result.durationMs, waveform: computeWaveform(decibelSamples) };
      onRecorded(recording, session.stopReason ?? result.endReason);
    }
  }

  function endSession(): void {
    sessionRef.current = null;
    meter.setState(meter.getInitialState());
    setIsRecording(false);
  }

  function startRecording(): void {
    if (sessionRef.current) return;
    const session: Session = { controller: new AbortController(), stopReason: null };
    sessionRef.current = session;
    playbackStore.pauseAll();
    playHaptic();
    setProblem(null);
    setIsRecording(true);
    runAction(() => runSession(session).finally(endSession));
  }

  return {
    ...permissionControls,
    isRecording,
    problem,
    meter,
    startRecording,
    stopRecording: () => stopSession(sessionRef.current, 'stopped'),
    discardRecording: () => stopSession(sessionRef.current, 'discarded'),
    clearProblem: () => setProblem(null),
  };
}
