// SCAFFOLD
export function createExpoAudioPlayer(..._args: unknown[]): object {
  return {};
}
