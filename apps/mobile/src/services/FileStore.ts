interface DownloadOptions {
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/**
 * The app's private files. A path is relative, because iOS moves the document directory on each update.
 * Writing creates parent directories and replaces an existing file.
 */
export interface FileStore {
  /** Returns a URI that audio players and images can load. Never store it. */
  getUri(path: string): string;
  hasFile(path: string): boolean;
  getByteCount(path: string): number;
  /** Returns the names of a directory's children; none if it does not exist. */
  listDirectory(path: string): string[];
  readText(path: string): Promise<string>;
  readBytes(path: string): Promise<Uint8Array>;
  /** An interrupted write leaves the previous content. */
  writeText(path: string, text: string): Promise<void>;
  /** Rejects on a non-2xx status. An interrupted download leaves nothing at `path`. */
  downloadFile(url: string, path: string, options?: DownloadOptions): Promise<void>;
  /** Moves a file from outside the store, such as a new recording, to `path`. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Appends an audio file to a multipart request body. */
  appendToForm(form: FormData, fieldName: string, path: string): void;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): void;
  /** Does nothing if the directory does not exist. The empty path deletes every file. */
  deleteDirectory(path: string): void;
}
