import { z } from 'zod';

export const MAX_PLAYLIST_NAME_LENGTH = 60;

/** The rule for a typed name. Pasted line breaks and repeated spaces become one space. */
export const playlistNameSchema = z
  .string()
  .overwrite((name) => name.replace(/\s+/g, ' ').trim())
  .min(1)
  .max(MAX_PLAYLIST_NAME_LENGTH);

export const playlistSchema = z.object({ id: z.string(), name: z.string(), lessonIds: z.array(z.string()) });
export type Playlist = z.infer<typeof playlistSchema>;

export function hasLessons(playlist: Playlist, lessonIds: readonly string[]): boolean {
  return lessonIds.every((lessonId) => playlist.lessonIds.includes(lessonId));
}
