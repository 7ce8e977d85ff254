// SCAFFOLD
export function createTestPurchases(..._args: unknown[]): object {
  return {};
}
