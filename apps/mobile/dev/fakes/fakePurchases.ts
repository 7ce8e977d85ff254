// SCAFFOLD
export function createFakePurchases(..._args: unknown[]): object {
  return {};
}
