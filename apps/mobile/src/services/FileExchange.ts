export interface SharedFile {
  /** From `FileStore.getUri`. */
  uri: string;
  name: string;
  mimeType: 'application/json' | 'text/csv';
}

export type PickedFile =
  { status: 'picked'; text: string } | { status: 'cancelled' | 'tooLarge' | 'unreadable' };

/** Passes files to and from other apps. */
export interface FileExchange {
  /** Opens the system share sheet. It resolves alike whether the learner shares or cancels. */
  shareFile(file: SharedFile): Promise<void>;
  /** Opens the system file picker. A file over `maxByteCount` is not read. */
  pickTextFile(maxByteCount: number): Promise<PickedFile>;
}
