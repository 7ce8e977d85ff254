// SCAFFOLD
export type PlaylistStore = object;
export async function openPlaylistStore(..._args: unknown[]): Promise<PlaylistStore> {
  return {};
}
