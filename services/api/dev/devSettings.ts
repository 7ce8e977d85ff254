import { z } from 'zod';
import { type Clock, systemClock } from '../src/clock';
import type { FeedbackEngine, Verification } from '../src/modules/feedback/types';

/** A century: more than any test needs, and within the range of `Date`. */
const MAX_CLOCK_OFFSET_MS = 100 * 365 * 24 * 3_600_000;

const UNSURE_VERIFICATION: Verification = {
  verdict: 'unsure',
  confirmedErrors: [],
  confirmedPhrases: [],
  isUpgradeConfirmed: false,
};

/** The switches of the app's dev menu: `GET` and `PATCH /dev/settings`. */
export const devSettingsSchema = z.object({
  clockOffsetMs: z.number().min(-MAX_CLOCK_OFFSET_MS).max(MAX_CLOCK_OFFSET_MS),
  isSampleTranscriptEnabled: z.boolean(),
  fault: z.enum(['none', 'slow', 'unreachable', 'refusing']),
  isVerifierUnsure: z.boolean(),
});
type DevSettings = z.infer<typeof devSettingsSchema>;

export interface DevSettingsStore {
  getSettings(): DevSettings;
  updateSettings(changes: Partial<DevSettings>): void;
}

export function createDevSettingsStore({
  hasRealTranscriber,
}: {
  hasRealTranscriber: boolean;
}): DevSettingsStore {
  let settings: DevSettings = {
    clockOffsetMs: 0,
    isSampleTranscriptEnabled: true,
    fault: 'none',
    isVerifierUnsure: false,
  };
  return {
    getSettings: () => (hasRealTranscriber ? { ...settings, isSampleTranscriptEnabled: false } : settings),
    updateSettings(changes) {
      settings = { ...settings, ...changes };
    },
  };
}

export function createOffsetClock(store: DevSettingsStore): Clock {
  return { getNow: () => new Date(systemClock.getNow().getTime() + store.getSettings().clockOffsetMs) };
}

/** Returns `engine` with a verifier that answers "unsure" while `isVerifierUnsure` is set. */
export function addUnsureSwitch(
  { generator, verifier }: FeedbackEngine,
  store: DevSettingsStore,
): FeedbackEngine {
  return {
    generator,
    verifier: {
      verifyFeedback: async (task, draft, signal) =>
        store.getSettings().isVerifierUnsure
          ? UNSURE_VERIFICATION
          : verifier.verifyFeedback(task, draft, signal),
    },
  };
}
