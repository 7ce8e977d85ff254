// SCAFFOLD
export function createFakeFileExchange(..._args: unknown[]): object {
  return {};
}
