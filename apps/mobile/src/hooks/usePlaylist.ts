import { useStore } from 'zustand';
import type { Playlist } from '@/domain/playlists/Playlist';
import { useRuntime } from './useRuntime';

export function usePlaylist(playlistId: string | null): Playlist | undefined {
  return useStore(useRuntime().playlistStore, (playlists) => playlists.find(({ id }) => id === playlistId));
}
