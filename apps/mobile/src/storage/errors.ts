/** The value at `key` exists, but is not valid JSON or does not match its schema. */
export class CorruptValueError extends Error {
  constructor(readonly key: string) {
    super(`The stored value at key "${key}" is corrupt`);
  }
}

export class NewerFormatError extends Error {
  constructor(key: string, version: number) {
    super(`The stored value at key "${key}" has format version ${version}, which is newer than this app's`);
  }
}

export class StorageWriteError extends Error {
  constructor(location: string, cause: unknown) {
    super(`Cannot write "${location}"`, { cause });
  }
}
