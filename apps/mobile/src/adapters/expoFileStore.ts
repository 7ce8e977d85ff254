import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '@/services/FileStore';

const ROOT_DIRECTORY_NAME = 'mynah';

const getFile = (path: string): File => new File(Paths.document, ROOT_DIRECTORY_NAME, path);
const getDirectory = (path: string): Directory => new Directory(Paths.document, ROOT_DIRECTORY_NAME, path);

async function moveIntoStore(source: File, path: string): Promise<void> {
  const destination = getFile(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination, { overwrite: true });
}

/** Stores what `writeFile` writes only once it is complete. A partial file would keep a full disk full. */
async function writeThroughTemporaryFile(path: string, writeFile: (file: File) => unknown): Promise<void> {
  const temporaryFile = new File(Paths.cache, randomUUID());
  try {
    await writeFile(temporaryFile);
    await moveIntoStore(temporaryFile, path);
  } catch (error) {
    if (temporaryFile.exists) temporaryFile.delete();
    throw error;
  }
}

export const expoFileStore: FileStore = {
  getUri: (path) => getFile(path).uri,
  hasFile: (path) => getFile(path).exists,
  getByteCount: (path) => getFile(path).size,
  readText: (path) => getFile(path).text(),
  readBytes: (path) => getFile(path).bytes(),
  writeText: (path, text) => writeThroughTemporaryFile(path, (file) => file.write(text)),
  importFile: (sourceUri, path) => moveIntoStore(new File(sourceUri), path),

  listDirectory(path) {
    const directory = getDirectory(path);
    return directory.exists ? directory.list().map((child) => child.name) : [];
  },

  downloadFile: (url, path, { signal, onProgress } = {}) =>
    writeThroughTemporaryFile(path, (file) =>
      File.downloadFileAsync(url, file, {
        signal,
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress?.(totalBytes > 0 ? bytesWritten / totalBytes : 0),
      }),
    ),

  appendToForm(form, fieldName, path) {
    const { uri, name } = getFile(path);
    // React Native's FormData streams a file from a descriptor, which the DOM typings do not know.
    form.append(fieldName, { uri, name, type: 'audio/mp4' } as unknown as Blob);
  },

  deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },

  deleteDirectory(path) {
    const directory = getDirectory(path);
    if (directory.exists) directory.delete();
  },
};
