import { z } from 'zod';
import { type Playlist, playlistSchema } from '@/domain/playlists/Playlist';
import { moveItem } from '@/domain/playlists/reordering';
import type { CoreRuntime } from './coreRuntime';
import { openPersistedStore, type PersistedStore } from './persistedStore';

/** Playlists, newest first. A playlist holds a lesson at most once. */
export interface PlaylistStore extends PersistedStore<Playlist[]> {
  createPlaylist(name: string, lessonIds?: readonly string[]): Promise<Playlist>;
  renamePlaylist(playlistId: string, name: string): Promise<void>;
  deletePlaylist(playlistId: string): Promise<void>;
  /** Inserts the lessons that the playlist lacks at `index`; by default, at the end. */
  addLessons(playlistId: string, lessonIds: readonly string[], index?: number): Promise<void>;
  removeLessons(playlistId: string, lessonIds: readonly string[]): Promise<void>;
  moveLesson(playlistId: string, fromIndex: number, toIndex: number): Promise<void>;
}

export async function openPlaylistStore({ storage, services }: CoreRuntime): Promise<PlaylistStore> {
  const store = await openPersistedStore(storage, 'playlists', z.array(playlistSchema), []);

  const editPlaylist = (id: string, getChanges: (playlist: Playlist) => Partial<Playlist>): Promise<void> =>
    store.updateState((playlists) =>
      playlists.map((playlist) => (playlist.id === id ? { ...playlist, ...getChanges(playlist) } : playlist)),
    );

  return {
    ...store,

    async createPlaylist(name, lessonIds = []) {
      const playlist = { id: services.createUuid(), name, lessonIds: [...lessonIds] };
      await store.updateState((playlists) => [playlist, ...playlists]);
      return playlist;
    },

    renamePlaylist: (playlistId, name) => editPlaylist(playlistId, () => ({ name })),

    deletePlaylist: (playlistId) =>
      store.updateState((playlists) => playlists.filter(({ id }) => id !== playlistId)),

    addLessons: (playlistId, addedIds, index = Infinity) =>
      editPlaylist(playlistId, ({ lessonIds }) => {
        const newIds = addedIds.filter((id) => !lessonIds.includes(id));
        return { lessonIds: [...lessonIds.slice(0, index), ...newIds, ...lessonIds.slice(index)] };
      }),

    removeLessons: (playlistId, removedIds) =>
      editPlaylist(playlistId, ({ lessonIds }) => ({
        lessonIds: lessonIds.filter((id) => !removedIds.includes(id)),
      })),

    moveLesson: (playlistId, fromIndex, toIndex) =>
      editPlaylist(playlistId, ({ lessonIds }) => ({ lessonIds: moveItem(lessonIds, fromIndex, toIndex) })),
  };
}
