import type { NarratedDraft } from '../src/admin/content/types';
import type { Print } from '../src/admin/print';
import { MissingProgramError } from '../src/audio/runProgram';

type NarrateDraft = (draft: NarratedDraft, options: { isLowPriority: boolean }) => Promise<unknown>;

interface NarrationQueue {
  isPending(id: string): boolean;
  /** Moves `ids` to the front of the queue, and resolves once the first is narrated or has failed. */
  prioritizeDrafts(ids: readonly string[]): Promise<void>;
  /** Narrates the pending drafts one by one, at low CPU priority. */
  narrateRemaining(): Promise<void>;
}

/** Lets a dev server start before `drafts` are narrated. */
export function createNarrationQueue(
  drafts: readonly NarratedDraft[],
  narrateDraft: NarrateDraft,
  print: Print,
): NarrationQueue {
  let pendingDrafts = drafts;
  const foregroundJobs = new Map<NarratedDraft, Promise<void>>();

  async function runJob(draft: NarratedDraft, isLowPriority: boolean): Promise<void> {
    try {
      await narrateDraft(draft, { isLowPriority });
    } catch (error) {
      if (!pendingDrafts.includes(draft)) return;
      const isProgramMissing = error instanceof MissingProgramError;
      print(isProgramMissing ? error.message : `Cannot narrate ${draft.id}: ${(error as Error).message}`);
      if (isProgramMissing) pendingDrafts = [];
    }
    pendingDrafts = pendingDrafts.filter((pendingDraft) => pendingDraft !== draft);
  }

  return {
    isPending: (id) => pendingDrafts.some((draft) => draft.id === id),
    async prioritizeDrafts(ids) {
      const prioritizedDrafts = ids.flatMap((id) => pendingDrafts.filter((draft) => draft.id === id));
      pendingDrafts = [...new Set([...prioritizedDrafts, ...pendingDrafts])];
      const draft = pendingDrafts.find(({ id }) => id === ids[0]);
      if (!draft) return;
      // Never waits for a low-priority job on the same draft, which gets almost no CPU on a busy machine.
      if (!foregroundJobs.has(draft)) foregroundJobs.set(draft, runJob(draft, false));
      await foregroundJobs.get(draft);
    },
    async narrateRemaining() {
      while (pendingDrafts[0]) await (foregroundJobs.get(pendingDrafts[0]) ?? runJob(pendingDrafts[0], true));
    },
  };
}
