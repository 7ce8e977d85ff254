// SCAFFOLD
export function createStorePurchases(..._args: unknown[]): object {
  return {};
}
