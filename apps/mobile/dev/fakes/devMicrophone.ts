// SCAFFOLD
export function createDevMicrophone(..._args: unknown[]): object {
  return {};
}
