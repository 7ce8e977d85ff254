// SCAFFOLD
export type DailyReadStore = object;
export async function openDailyReadStore(..._args: unknown[]): Promise<DailyReadStore> {
  return {};
}
