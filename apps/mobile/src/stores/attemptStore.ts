import type { Feedback } from '@mynah/shared';
import { createStore } from 'zustand/vanilla';
import type { Attempt, Exercise } from '@/domain/feedback/Attempt';
import { compareTimestamps } from '@/domain/timestamps';
import { createAttemptRepository } from '@/storage/attemptRepository';
import { getAttemptAudioPath, moveAudio } from '@/storage/recordingFiles';
import type { CoreRuntime } from './coreRuntime';
import { type DraftStore, EMPTY_DRAFT, openDraftStore } from './draftStore';
import type { ReadonlyStore } from './persistedStore';

/** The learner's answers, which never leave the phone once checked. `revision` increases with each write. */
export interface AttemptStore extends ReadonlyStore<{ revision: number }> {
  drafts: DraftStore;
  /** Newest first. */
  listAttempts(lessonId: string): Promise<Attempt[]>;
  /** Newest first. */
  listAllAttempts(): Promise<Attempt[]>;
  /** Adds the attempts that are not stored yet, without their recordings. */
  importAttempts(attempts: readonly Attempt[]): Promise<void>;
  /** Builds an attempt from the exercise's draft, without storing it. */
  createAttempt(exercise: Exercise, feedback: Feedback | null): Attempt;
  /**
   * Stores a new attempt, replacing unverified ones with the same input. A verified attempt takes the
   * draft's recording and clears the draft; an unverified one leaves both for the next try.
   */
  addAttempt(attempt: Attempt): Promise<void>;
  /** Ignores an attempt that is not stored, such as a deleted one. */
  updateAttempt(attempt: Attempt): Promise<void>;
  /** Also deletes its recording. */
  deleteAttempt(attempt: Attempt): Promise<void>;
}

function sortNewestFirst(attempts: Attempt[]): Attempt[] {
  return attempts.sort((first, second) => compareTimestamps(second.createdAt, first.createdAt));
}

function isRetryOf(attempt: Attempt, earlierAttempt: Attempt): boolean {
  const { verified, mode, input } = earlierAttempt;
  return !verified && mode === attempt.mode && input === attempt.input;
}

export async function openAttemptStore(core: CoreRuntime): Promise<AttemptStore> {
  const { clock, createUuid, fileStore } = core.services;
  const repository = createAttemptRepository(fileStore);
  const drafts = await openDraftStore(core);
  const { setState, ...store } = createStore(() => ({ revision: 0 }));
  const publishChange = (): void => setState(({ revision }) => ({ revision: revision + 1 }));

  async function clearDraft(attempt: Attempt): Promise<void> {
    const { recording } = drafts.getDraft(attempt);
    if (recording && attempt.audioPath)
      await moveAudio(fileStore, fileStore.getUri(recording.path), attempt.audioPath);
    await drafts.updateDraft(attempt, EMPTY_DRAFT);
  }

  return {
    ...store,
    drafts,
    listAttempts: async (lessonId) => sortNewestFirst(await repository.readAttempts(lessonId)),

    async listAllAttempts() {
      const attemptsPerLesson = await Promise.all(repository.listLessonIds().map(repository.readAttempts));
      return sortNewestFirst(attemptsPerLesson.flat());
    },

    async importAttempts(attempts) {
      for (const attempt of attempts) {
        if (!repository.hasAttempt(attempt)) await repository.writeAttempt({ ...attempt, audioPath: null });
      }
      publishChange();
    },

    createAttempt({ lessonId, mode }, feedback) {
      const { text, recording } = drafts.getDraft({ lessonId, mode });
      const id = createUuid();
      return {
        id,
        lessonId,
        mode,
        input: text,
        audioPath: recording && feedback ? getAttemptAudioPath(id) : null,
        audioDurationMs: recording?.durationMs ?? 0,
        feedback,
        verified: feedback !== null,
        createdAt: clock.getNow().toISOString(),
      };
    },

    async addAttempt(attempt) {
      const earlierAttempts = await repository.readAttempts(attempt.lessonId);
      await repository.writeAttempt(attempt);
      earlierAttempts.filter((earlier) => isRetryOf(attempt, earlier)).forEach(repository.deleteAttempt);
      publishChange();
      if (attempt.verified) await clearDraft(attempt);
    },

    async updateAttempt(attempt) {
      if (!repository.hasAttempt(attempt)) return;
      await repository.writeAttempt(attempt);
      publishChange();
    },

    async deleteAttempt(attempt) {
      fileStore.deleteFile(getAttemptAudioPath(attempt.id));
      repository.deleteAttempt(attempt);
      publishChange();
    },
  };
}
