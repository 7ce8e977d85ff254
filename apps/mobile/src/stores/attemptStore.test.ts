import type { Feedback } from '@mynah/shared';
import { createTestServices } from '@test/createTestServices';
import { buildAttempt, buildFeedback } from '@test/feedbackBuilders';
import { openTestRuntime } from '@test/openTestRuntime';
import { StorageWriteError } from '@/storage/errors';
import { getAttemptAudioPath, getPendingAudioPath } from '@/storage/recordingFiles';
import { EMPTY_DRAFT } from './draftStore';

const EXERCISE = { lessonId: 'morning', mode: 'speak' } as const;
const TEXT = 'I drink tea.';
const RECORDING = { path: getPendingAudioPath('answer'), durationMs: 1500, waveform: [] };
const FEEDBACK = buildFeedback({ isCorrect: true });

/** Opens the store with a recorded and transcribed draft. */
async function setUpStore() {
  const services = createTestServices();
  const { attemptStore } = await openTestRuntime({ services });
  await services.fileStore.writeText(RECORDING.path, 'audio');
  await attemptStore.drafts.updateDraft(EXERCISE, { text: TEXT, recording: RECORDING });

  async function addAttempt(feedback: Feedback | null) {
    const attempt = attemptStore.createAttempt(EXERCISE, feedback);
    await attemptStore.addAttempt(attempt);
    return attempt;
  }
  return { services, fileStore: services.fileStore, attemptStore, addAttempt };
}

it('keeps an attempt across a relaunch', async () => {
  const { services, addAttempt } = await setUpStore();
  await addAttempt(FEEDBACK);

  const { attemptStore } = await openTestRuntime({ services });

  expect(await attemptStore.listAttempts('morning')).toMatchObject([
    { input: TEXT, verified: true, feedback: FEEDBACK },
  ]);
});

it('clears the draft of a verified attempt', async () => {
  const { attemptStore, addAttempt } = await setUpStore();

  await addAttempt(FEEDBACK);

  expect(attemptStore.drafts.getDraft(EXERCISE)).toEqual(EMPTY_DRAFT);
});

it('moves the recording to a verified attempt', async () => {
  const { fileStore, addAttempt } = await setUpStore();

  const { audioPath } = await addAttempt(FEEDBACK);

  expect([...fileStore.files.keys()].filter((path) => path.endsWith('.m4a'))).toEqual([audioPath]);
});

it('keeps the draft and its recording after an unverified attempt', async () => {
  const { attemptStore, fileStore, addAttempt } = await setUpStore();

  await addAttempt(null);

  expect(attemptStore.drafts.getDraft(EXERCISE)).toMatchObject({ text: TEXT, recording: RECORDING });
  expect(fileStore.hasFile(RECORDING.path)).toBe(true);
});

it('keeps the draft when the attempt cannot be written', async () => {
  const { attemptStore, fileStore, addAttempt } = await setUpStore();
  fileStore.isDiskFull = true;

  await expect(addAttempt(FEEDBACK)).rejects.toThrow(StorageWriteError);

  expect(attemptStore.drafts.getDraft(EXERCISE).text).toBe(TEXT);
});

it('stores the retries of one answer as one attempt', async () => {
  const { attemptStore, addAttempt } = await setUpStore();
  await addAttempt(null);
  await addAttempt(null);

  const verifiedAttempt = await addAttempt(FEEDBACK);

  expect(await attemptStore.listAttempts('morning')).toEqual([verifiedAttempt]);
});

it('keeps an unverified attempt when a different answer follows', async () => {
  const { attemptStore, addAttempt } = await setUpStore();
  await addAttempt(null);
  await attemptStore.drafts.updateDraft(EXERCISE, { text: 'I drink coffee.' });

  await addAttempt(FEEDBACK);

  expect(await attemptStore.listAttempts('morning')).toHaveLength(2);
});

it('deletes an attempt’s recording with it', async () => {
  const { attemptStore, fileStore, addAttempt } = await setUpStore();
  const attempt = await addAttempt(FEEDBACK);

  await attemptStore.deleteAttempt(attempt);

  expect(fileStore.hasFile(getAttemptAudioPath(attempt.id))).toBe(false);
});

it('does not restore a deleted attempt on an update', async () => {
  const { attemptStore, addAttempt } = await setUpStore();
  const attempt = await addAttempt(FEEDBACK);
  await attemptStore.deleteAttempt(attempt);

  await attemptStore.updateAttempt(attempt);

  expect(await attemptStore.listAttempts('morning')).toEqual([]);
});

it('lists the other attempts when one file is corrupt', async () => {
  const { attemptStore, fileStore, addAttempt } = await setUpStore();
  const attempt = await addAttempt(FEEDBACK);

  await fileStore.writeText('attempts/morning/corrupt.json', '{"version":');

  expect(await attemptStore.listAttempts('morning')).toEqual([attempt]);
});

it('lists the attempts of all lessons, newest first', async () => {
  const { attemptStore } = await setUpStore();
  const olderAttempt = buildAttempt({ createdAt: '2027-01-01T09:00:00.000Z' });
  const newerAttempt = buildAttempt({ createdAt: '2027-01-02T09:00:00.000Z', lessonId: 'market' });

  await attemptStore.importAttempts([olderAttempt, newerAttempt]);

  expect(await attemptStore.listAllAttempts()).toEqual([newerAttempt, olderAttempt]);
});

it('does not overwrite a stored attempt on import', async () => {
  const { attemptStore, addAttempt } = await setUpStore();
  const attempt = await addAttempt(FEEDBACK);

  await attemptStore.importAttempts([{ ...attempt, input: 'Another text.' }]);

  expect(await attemptStore.listAttempts('morning')).toEqual([attempt]);
});

it('drops the audioPath of an imported attempt', async () => {
  const { attemptStore } = await setUpStore();

  await attemptStore.importAttempts([buildAttempt({ audioPath: 'recordings/attempts/other.m4a' })]);

  expect(await attemptStore.listAttempts('morning')).toMatchObject([{ audioPath: null }]);
});
