import type { AxiosInstance } from 'axios';
import type { FileStore } from '@/services/FileStore';
import { listChildNames, listDescendantPaths } from '../../dev/fakes/filePaths';

/** An in-memory file store. It downloads through `httpClient`, so the mock API serves its files. */
export function createFakeFileStore(httpClient: AxiosInstance) {
  const files = new Map<string, Buffer>();

  async function readFile(path: string) {
    if (!files.has(path)) throw new Error(`No file at path "${path}"`);
    return files.get(path)!;
  }

  async function writeFile(path: string, content: Buffer) {
    if (store.isDiskFull) throw new Error('ENOSPC: no space left on device');
    files.set(path, content);
  }

  const store: FileStore & { files: typeof files; isDiskFull: boolean } = {
    files,
    isDiskFull: false,
    getUri: (path) => `file:///documents/${path}`,
    hasFile: (path) => files.has(path),
    getByteCount: (path) => files.get(path)?.length ?? 0,
    listDirectory: (path) => listChildNames(files.keys(), path),
    readText: async (path) => (await readFile(path)).toString(),
    readBytes: async (path) => new Uint8Array(await readFile(path)),
    writeText: (path, text) => writeFile(path, Buffer.from(text)),
    importFile: (sourceUri, path) => writeFile(path, Buffer.from(sourceUri)),
    appendToForm: (form, fieldName, path) => form.append(fieldName, path),
    deleteFile: (path) => void files.delete(path),
    deleteDirectory: (path) => listDescendantPaths(files.keys(), path).forEach(store.deleteFile),
    async downloadFile(url, path, { signal, onProgress } = {}) {
      const response = await httpClient.get<string>(url, { signal });
      onProgress?.(1);
      await writeFile(path, Buffer.from(response.data, 'latin1'));
    },
  };
  return store;
}
