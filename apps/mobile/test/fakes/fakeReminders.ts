// SCAFFOLD
export function createFakeReminders(..._args: unknown[]): object {
  return {};
}
