import { isRemoteUrl } from '@/domain/reading/audioUrl';
import type { CoreRuntime } from '../coreRuntime';

/** A short sound: a word, a recording, or one sentence of a narration. */
export interface Clip {
  /** API-relative or local. */
  url: string;
  startMs?: number;
  endMs?: number;
  rate?: number;
}

export type ClipResult = 'finished' | 'interrupted' | 'failed';

export interface ClipOptions {
  /** Aborting it stops this clip, and no later one. */
  signal?: AbortSignal;
  /** Receives the time played since the clip's start, many times a second. */
  onProgress?(elapsedMs: number): void;
}

interface Clips {
  playClip(clip: Clip, options?: ClipOptions): Promise<ClipResult>;
  stopClip(): void;
}

interface ActiveClip extends Required<Clip>, ClipOptions {
  resolve(result: ClipResult): void;
}

export function createClips({ services, api, deviceStore, addCleanup }: CoreRuntime): Clips {
  const channel = services.audioPlayer.clip;
  let activeClip: ActiveClip | null = null;
  let loadedUrl: string | null = null;

  function endClip(result: ClipResult): void {
    channel.pause();
    activeClip?.resolve(result);
    activeClip = null;
  }

  function stopClip(): void {
    if (activeClip) endClip('interrupted');
  }

  function startClip(clip: ActiveClip): void {
    activeClip = clip;
    clip.signal?.addEventListener('abort', () => activeClip === clip && stopClip());
    // A remote source keeps its buffer between plays. A local file may have been replaced.
    const isBuffered = clip.url === loadedUrl && isRemoteUrl(clip.url);
    if (!isBuffered && isRemoteUrl(clip.url) && !deviceStore.getState().isOnline) {
      endClip('failed');
      return;
    }
    if (!isBuffered) channel.loadSource(api.resolveUrl(clip.url));
    loadedUrl = clip.url;
    channel.setRate(clip.rate);
    if (isBuffered || clip.startMs > 0) channel.seekTo(clip.startMs);
    channel.play();
  }

  const unsubscribe = channel.subscribe(({ state, positionMs }) => {
    if (state === 'failed') {
      loadedUrl = null;
      endClip('failed');
    } else if (!activeClip || state === 'paused') {
      // A call ends a clip, which must stay silent when the system resumes the channel afterwards.
      endClip('interrupted');
    } else if (state === 'ended' || positionMs >= activeClip.endMs) {
      endClip('finished');
    } else if (state === 'playing') {
      activeClip.onProgress?.(Math.max(positionMs - activeClip.startMs, 0));
    }
  });
  addCleanup(unsubscribe);

  return {
    stopClip,
    playClip: ({ url, startMs = 0, endMs = Infinity, rate = 1 }, options) =>
      new Promise((resolve) => {
        stopClip();
        startClip({ url, startMs, endMs, rate, ...options, resolve });
      }),
  };
}
