// SCAFFOLD
export type DictionaryStore = object;
export async function openDictionaryStore(..._args: unknown[]): Promise<DictionaryStore> {
  return {};
}
