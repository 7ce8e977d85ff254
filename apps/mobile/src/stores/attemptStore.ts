// SCAFFOLD
export type AttemptStore = object;
export async function openAttemptStore(..._args: unknown[]): Promise<AttemptStore> {
  return {};
}
