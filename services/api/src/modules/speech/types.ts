import type { Sentence } from '@mynah/shared';
import type { Pcm } from '../../audio/pcm';

export const VOICES = ['female', 'male'] as const;
export type Voice = (typeof VOICES)[number];

/** The voice of everything but a dialogue's speakers. */
export const NARRATOR_VOICE: Voice = 'male';

export interface SpeechText {
  text: string;
  /** A respelling of `text` that corrects Flite's pronunciation. Other synthesizers ignore it. */
  spokenText?: string;
}

export interface Utterance extends SpeechText {
  voice: Voice;
}

export interface SpeechSynthesizer {
  /** Names the engine and its voices. It is part of every cache key. */
  id: string;
  /** Returns the spelling that this engine pronounces best. It is part of the cache key. */
  getInputText(speechText: SpeechText): string;
  /** Speaks `text`, a result of `getInputText`. Every result of one synthesizer has the same sample rate. */
  synthesizeSpeech(utterance: Utterance): Promise<Pcm>;
}

export type AudioRange = Pick<Sentence, 'audioStartMs' | 'audioEndMs'>;
export type SentenceAudio = AudioRange & Pick<Sentence, 'waveform'>;

/** An editor's recording, with one range a sentence. */
export interface Recording {
  audioPath: string;
  audioHash: string;
  ranges: AudioRange[];
}

/** One utterance a sentence. A recording replaces synthesis. */
export interface NarrationScript {
  utterances: Utterance[];
  recording: Recording | null;
}

export interface Narration {
  /** The name of a media file of the kind `narration`. */
  audioFile: string;
  durationMs: number;
  sentences: SentenceAudio[];
}

export interface SpeechService {
  /** Returns the name of the media file, of the kind `speech`, of `speechText`. Synthesizes it once. */
  createSpeechFile(speechText: SpeechText): Promise<string>;
  /** Returns the hash of everything that determines the narration of `script`. */
  getNarrationKey(script: NarrationScript): string;
  findCachedNarration(script: NarrationScript): Promise<Narration | null>;
  /** Returns the cached narration of `script`, or produces and caches it. */
  createNarration(script: NarrationScript): Promise<Narration>;
}
