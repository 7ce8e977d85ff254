// SCAFFOLD
export function createDevAudioPlayer(..._args: unknown[]): object {
  return {};
}
