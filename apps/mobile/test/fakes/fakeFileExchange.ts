import type { PickedFile, SharedFile } from '@/services/FileExchange';

export function createFakeFileExchange() {
  const fileExchange = {
    sharedFiles: [] as SharedFile[],
    /** What the learner does in the system's file picker. */
    pickedFile: { status: 'cancelled' } as PickedFile,

    shareFile: async (file: SharedFile) => void fileExchange.sharedFiles.push(file),
    pickTextFile: async (): Promise<PickedFile> => fileExchange.pickedFile,
  };
  return fileExchange;
}
