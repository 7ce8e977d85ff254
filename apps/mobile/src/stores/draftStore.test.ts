import { createTestServices } from '@test/createTestServices';
import { openTestRuntime } from '@test/openTestRuntime';
import { StorageWriteError } from '@/storage/errors';
import { getPendingAudioPath } from '@/storage/recordingFiles';

const EXERCISE = { lessonId: 'morning', mode: 'speak' } as const;

async function setUpDrafts() {
  const services = createTestServices();
  const openDrafts = async () => (await openTestRuntime({ services })).attemptStore.drafts;

  async function createRecording(recordingId: string) {
    const path = getPendingAudioPath(recordingId);
    await services.fileStore.writeText(path, 'audio');
    return { path, durationMs: 1500, waveform: [] };
  }
  return { ...services, drafts: await openDrafts(), openDrafts, createRecording };
}

it('keeps a draft and its recording across a relaunch', async () => {
  const { drafts, openDrafts, createRecording, fileStore } = await setUpDrafts();
  const recording = await createRecording('first');
  await drafts.updateDraft(EXERCISE, { text: 'I drink', recording });

  const reopenedDrafts = await openDrafts();

  expect(reopenedDrafts.getDraft(EXERCISE)).toMatchObject({ text: 'I drink', recording });
  expect(fileStore.hasFile(recording.path)).toBe(true);
});

it('keeps the speaking and the writing draft of a lesson apart', async () => {
  const { drafts } = await setUpDrafts();

  await drafts.updateDraft(EXERCISE, { text: 'I drink' });

  expect(drafts.getDraft({ ...EXERCISE, mode: 'write' }).text).toBe('');
});

it('keeps the text in memory when the write fails', async () => {
  const { drafts, keyValueStore } = await setUpDrafts();
  keyValueStore.isWriteFailing = true;

  await expect(drafts.updateDraft(EXERCISE, { text: 'I drink' })).rejects.toThrow(StorageWriteError);

  expect(drafts.getDraft(EXERCISE).text).toBe('I drink');
});

it('deletes a replaced recording', async () => {
  const { drafts, createRecording, fileStore } = await setUpDrafts();
  await drafts.updateDraft(EXERCISE, { recording: await createRecording('first') });

  await drafts.updateDraft(EXERCISE, { recording: await createRecording('second') });

  expect(fileStore.listDirectory('recordings/pending')).toEqual(['second.m4a']);
});

it('deletes at launch the recordings that no draft refers to', async () => {
  const { openDrafts, createRecording, fileStore } = await setUpDrafts();
  const { path } = await createRecording('orphan');

  await openDrafts();

  expect(fileStore.hasFile(path)).toBe(false);
});

it('keeps only the text of a draft whose audio file is gone', async () => {
  const { drafts, openDrafts, createRecording, fileStore } = await setUpDrafts();
  const recording = await createRecording('first');
  await drafts.updateDraft(EXERCISE, { text: 'I drink', recording });
  fileStore.deleteFile(recording.path);

  const reopenedDrafts = await openDrafts();

  expect(reopenedDrafts.getDraft(EXERCISE)).toMatchObject({ text: 'I drink', recording: null });
});

it('still opens after a paste larger than an Android storage row', async () => {
  const { drafts, openDrafts } = await setUpDrafts();
  await drafts.updateDraft(EXERCISE, { text: 'a'.repeat(3_000_000) });

  const reopenedDrafts = await openDrafts();

  expect(reopenedDrafts.getDraft(EXERCISE).text).toHaveLength(10_000);
});
