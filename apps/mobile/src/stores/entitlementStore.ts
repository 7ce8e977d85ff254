// SCAFFOLD
export type EntitlementStore = object;
export async function openEntitlementStore(..._args: unknown[]): Promise<EntitlementStore> {
  return {};
}
