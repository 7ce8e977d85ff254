// SCAFFOLD
export function createFakeMicrophone(..._args: unknown[]): object {
  return {};
}
