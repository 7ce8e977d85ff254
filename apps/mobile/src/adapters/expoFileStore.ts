import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '@/services/FileStore';

const ROOT_DIRECTORY_NAME = 'mynah';

const getFile = (path: string): File => new File(Paths.document, ROOT_DIRECTORY_NAME, path);
const getDirectory = (path: string): Directory => new Directory(Paths.document, ROOT_DIRECTORY_NAME, path);
const createTemporaryFile = (): File => new File(Paths.cache, randomUUID());

async function moveIntoStore(source: File, path: string): Promise<void> {
  const destination = getFile(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination, { overwrite: true });
}

export const expoFileStore: FileStore = {
  getUri: (path) => getFile(path).uri,
  hasFile: (path) => getFile(path).exists,
  getByteCount: (path) => getFile(path).size,
  readText: (path) => getFile(path).text(),
  readBytes: (path) => getFile(path).bytes(),
  importFile: (sourceUri, path) => moveIntoStore(new File(sourceUri), path),

  listDirectory(path) {
    const directory = getDirectory(path);
    return directory.exists ? directory.list().map((child) => child.name) : [];
  },

  async writeText(path, text) {
    const temporaryFile = createTemporaryFile();
    temporaryFile.write(text);
    await moveIntoStore(temporaryFile, path);
  },

  async downloadFile(url, path, { signal, onProgress } = {}) {
    const temporaryFile = await File.downloadFileAsync(url, createTemporaryFile(), {
      signal,
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress?.(totalBytes > 0 ? bytesWritten / totalBytes : 0),
    });
    await moveIntoStore(temporaryFile, path);
  },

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
