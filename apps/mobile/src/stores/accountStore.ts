// SCAFFOLD
export type AccountStore = object;
export async function openAccountStore(..._args: unknown[]): Promise<AccountStore> {
  return {};
}
