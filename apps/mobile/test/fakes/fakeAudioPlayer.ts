// SCAFFOLD
export function createFakeAudioPlayer(..._args: unknown[]): object {
  return {};
}
