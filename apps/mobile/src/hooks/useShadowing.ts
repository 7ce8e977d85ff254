import { useEffect, useEffectEvent, useState } from 'react';
import type { Recording } from '@/domain/recording/Recording';
import type { Clip } from '@/stores/playback/clips';
import { type ClipSequence, useClipSequence } from './useClipSequence';
import { type RecordingControls, useRecording } from './useRecording';
import { useRuntime } from './useRuntime';

const SLOW_RATE = 0.75;
const MAX_DURATION_MS = 30_000;

export interface Shadowing {
  recorder: RecordingControls;
  player: ClipSequence;
  sentenceIndex: number;
  /** The current sentence at the chosen rate; null if it has no audio. */
  modelClip: Clip | null;
  /** The learner's latest recording of the current sentence. */
  recording: Recording | undefined;
  recordedSentenceCount: number;
  isSlow: boolean;
  /** Also plays the sentence. */
  selectSentence(index: number): void;
  /** Also plays the sentence. */
  toggleSlow(): void;
  playBoth(): void;
}

/** Listen, record and compare, for the sentences in `modelClips`. Unmounting deletes the recordings. */
export function useShadowing(modelClips: readonly (Clip | null)[], onRecorded?: () => void): Shadowing {
  const { fileStore } = useRuntime().services;
  const player = useClipSequence();
  const [sentenceIndex, setSentenceIndex] = useState(0);
  const [isSlow, setIsSlow] = useState(false);
  const [recordings, setRecordings] = useState<ReadonlyMap<number, Recording>>(new Map());
  const recording = recordings.get(sentenceIndex);

  function getModelClip(index: number, isSlowRate: boolean): Clip | null {
    const clip = modelClips[index];
    return clip ? { ...clip, rate: isSlowRate ? SLOW_RATE : 1 } : null;
  }
  const modelClip = getModelClip(sentenceIndex, isSlow);

  function playClips(clip: Clip | null, ownRecording?: Recording): void {
    const ownClip = ownRecording ? { url: fileStore.getUri(ownRecording.path) } : null;
    player.playClips([clip, ownClip].filter((item) => item !== null));
  }

  const recorder = useRecording({
    maxDurationMs: MAX_DURATION_MS,
    unmountReason: 'discarded',
    onRecorded(newRecording, endReason) {
      if (recording) fileStore.deleteFile(recording.path);
      setRecordings(new Map(recordings).set(sentenceIndex, newRecording));
      if (endReason !== 'interrupted') playClips(modelClip, newRecording);
      onRecorded?.();
    },
  });

  const playFirstSentence = useEffectEvent(() => playClips(modelClip));
  const deleteRecordings = useEffectEvent(() => recordings.forEach(({ path }) => fileStore.deleteFile(path)));
  useEffect(() => {
    playFirstSentence();
    return () => deleteRecordings();
  }, []);

  return {
    recorder,
    player,
    sentenceIndex,
    modelClip,
    recording,
    recordedSentenceCount: recordings.size,
    isSlow,
    selectSentence(index) {
      setSentenceIndex(index);
      recorder.clearProblem();
      playClips(getModelClip(index, isSlow));
    },
    toggleSlow() {
      setIsSlow(!isSlow);
      playClips(getModelClip(sentenceIndex, !isSlow));
    },
    playBoth: () => playClips(modelClip, recording),
  };
}
