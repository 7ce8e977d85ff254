// SCAFFOLD
export type PlaybackStore = object;
export async function openPlaybackStore(..._args: unknown[]): Promise<PlaybackStore> {
  return {};
}
