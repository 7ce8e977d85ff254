import { useTranslation } from 'react-i18next';
import { showToast } from '@/interaction/toast';
import { isPlaybackActive } from '@/stores/playback/playbackState';
import { usePlayback } from './usePlayback';
import { useRuntime } from './useRuntime';

interface PlaylistPlayback {
  /** The lesson that is playing or paused; null if this playlist is not in the player, or has finished. */
  currentLessonId: string | null;
  isPlaying: boolean;
  /** Pauses, resumes, or starts from the first lesson. */
  togglePlayback(): void;
}

/** Returns a function that starts a playlist, and says so if none of its lessons can be played. */
export function usePlayPlaylist(): (playlistId: string, startLessonId?: string) => void {
  const { t } = useTranslation();
  const { deviceStore, playbackStore } = useRuntime();
  return (playlistId, startLessonId) =>
    void playbackStore.playPlaylist(playlistId, startLessonId).then((result) => {
      if (result !== 'unplayable') return;
      showToast(t(deviceStore.getState().isOnline ? 'playlists.unplayable' : 'playlists.unplayableOffline'));
    });
}

export function usePlaylistPlayback(playlistId: string): PlaylistPlayback {
  const { playbackStore } = useRuntime();
  const playPlaylist = usePlayPlaylist();
  const currentReading = usePlayback((state) =>
    state.playlistId === playlistId && state.status !== 'ended' ? state.reading : null,
  );
  const isPlaying = usePlayback((state) => state.playlistId === playlistId && isPlaybackActive(state.status));

  return {
    currentLessonId: currentReading?.id ?? null,
    isPlaying,
    togglePlayback() {
      if (isPlaying) playbackStore.pauseAll();
      else if (currentReading) playbackStore.playReading(currentReading);
      else playPlaylist(playlistId);
    },
  };
}
