import axios from 'axios';
import { del, entries, set } from 'idb-keyval';
import type { FileStore } from '@/services/FileStore';
import { listChildNames, listDescendantPaths } from '../fakes/filePaths';

/** Holds files as blobs in memory, and in IndexedDB across reloads. */
export async function openBrowserFileStore(): Promise<FileStore> {
  const files = new Map<string, { blob: Blob; uri: string }>();
  const registerBlob = (path: string, blob: Blob): unknown =>
    files.set(path, { blob, uri: URL.createObjectURL(blob) });
  for (const [path, blob] of await entries<string, Blob>()) registerBlob(path, blob);

  function getBlob(path: string): Blob {
    const file = files.get(path);
    if (!file) throw new Error(`No file at path "${path}"`);
    return file.blob;
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    await set(path, blob);
    registerBlob(path, blob);
  }

  function deleteFile(path: string): void {
    files.delete(path);
    void del(path);
  }

  const downloadFile: FileStore['downloadFile'] = async (url, path, { signal, onProgress } = {}) => {
    const response = await axios.get<Blob>(url, {
      responseType: 'blob',
      signal,
      onDownloadProgress: ({ progress = 0 }) => onProgress?.(progress),
    });
    await writeBlob(path, response.data);
  };

  return {
    getUri: (path) => files.get(path)?.uri ?? `missing:${path}`,
    hasFile: (path) => files.has(path),
    getByteCount: (path) => files.get(path)?.blob.size ?? 0,
    listDirectory: (path) => listChildNames(files.keys(), path),
    readText: async (path) => getBlob(path).text(),
    readBytes: async (path) => new Uint8Array(await getBlob(path).arrayBuffer()),
    writeText: (path, text) => writeBlob(path, new Blob([text])),
    downloadFile,
    importFile: downloadFile,
    appendToForm: (form, fieldName, path) => form.append(fieldName, getBlob(path), 'recording.webm'),
    deleteFile,
    deleteDirectory: (path) => listDescendantPaths(files.keys(), path).forEach(deleteFile),
  };
}
