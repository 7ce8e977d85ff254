// SCAFFOLD
export function createExpoReminders(..._args: unknown[]): object {
  return {};
}
