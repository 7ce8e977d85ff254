import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Exercise } from '@/domain/feedback/Attempt';
import { recordingSchema } from '@/domain/recording/Recording';
import { deleteOrphanedAudio } from '@/storage/recordingFiles';
import type { CoreRuntime } from './coreRuntime';
import { openPersistedStore } from './persistedStore';

/** Far above every answer limit. It keeps a huge paste from making the stored value unreadable on Android. */
const MAX_STORED_TEXT_LENGTH = 10_000;

const draftSchema = z.object({
  text: z.string(),
  /** `text` began as a transcript, so the limit on typed answers does not apply. */
  isTranscript: z.boolean(),
  recording: recordingSchema.nullable(),
  /** What the learner put in the blanks of each sentence frame. */
  blankValuesByFrame: z.record(z.string(), z.array(z.string())),
});
export type Draft = z.infer<typeof draftSchema>;

export const EMPTY_DRAFT: Draft = { text: '', isTranscript: false, recording: null, blankValuesByFrame: {} };

/** The answers that have no feedback yet, one per exercise. */
export interface DraftStore {
  subscribe(listener: () => void): () => void;
  getDraft(exercise: Exercise): Draft;
  /** Publishes the change before storing it, so a failed write loses nothing. Deletes a replaced recording. */
  updateDraft(exercise: Exercise, changes: Partial<Draft>): Promise<void>;
}

function getKey({ lessonId, mode }: Exercise): string {
  return `${lessonId}/${mode}`;
}

function hasContent({ text, recording, blankValuesByFrame }: Draft): boolean {
  return text !== '' || recording !== null || Object.keys(blankValuesByFrame).length > 0;
}

function mapDrafts(drafts: Record<string, Draft>, mapDraft: (draft: Draft) => Draft): Record<string, Draft> {
  return Object.fromEntries(Object.entries(drafts).map(([key, draft]) => [key, mapDraft(draft)]));
}

function truncateText(draft: Draft): Draft {
  return { ...draft, text: draft.text.slice(0, MAX_STORED_TEXT_LENGTH) };
}

export async function openDraftStore({ storage, services: { fileStore } }: CoreRuntime): Promise<DraftStore> {
  const persistedStore = await openPersistedStore(storage, 'drafts', z.record(z.string(), draftSchema), {});
  // A restore to a new phone brings back the drafts, but not their audio.
  const omitMissingRecording = (draft: Draft): Draft =>
    draft.recording && !fileStore.hasFile(draft.recording.path) ? { ...draft, recording: null } : draft;
  const store = createStore(() => mapDrafts(persistedStore.getState(), omitMissingRecording));
  const getDraft = (exercise: Exercise): Draft => store.getState()[getKey(exercise)] ?? EMPTY_DRAFT;

  const recordingPaths = Object.values(store.getState()).flatMap((draft) => draft.recording?.path ?? []);
  deleteOrphanedAudio(fileStore, recordingPaths);

  return {
    subscribe: store.subscribe,
    getDraft,

    async updateDraft(exercise, changes) {
      const { [getKey(exercise)]: previousDraft = EMPTY_DRAFT, ...otherDrafts } = store.getState();
      const draft = { ...previousDraft, ...changes };
      store.setState(hasContent(draft) ? { ...otherDrafts, [getKey(exercise)]: draft } : otherDrafts, true);
      await persistedStore.updateState(() => mapDrafts(store.getState(), truncateText));

      const previousPath = previousDraft.recording?.path;
      if (previousPath && previousPath !== draft.recording?.path) fileStore.deleteFile(previousPath);
    },
  };
}
