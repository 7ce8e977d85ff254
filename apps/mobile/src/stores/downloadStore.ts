// SCAFFOLD
export type DownloadStore = object;
export async function openDownloadStore(..._args: unknown[]): Promise<DownloadStore> {
  return {};
}
