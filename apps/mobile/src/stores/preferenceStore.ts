import { z } from 'zod';
import type { AppStorage } from '@/storage/appStorage';
import { openPersistedStore, type ReadonlyStore } from './persistedStore';

const preferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
  /** Shows the interface in English instead of the native language. */
  isInterfaceEnglish: z.boolean().default(false),
  readingTextScale: z.number().positive().default(1),
  playbackRate: z.number().positive().default(1),
  /** The learner agreed to send their answers to the API for feedback. */
  hasFeedbackConsent: z.boolean().default(false),
});

/** Settings of this phone alone. Unlike the profile, they are not synced. */
export type Preferences = z.infer<typeof preferencesSchema>;

export interface PreferenceStore extends ReadonlyStore<Preferences> {
  setPreferences(changes: Partial<Preferences>): Promise<void>;
}

export async function openPreferenceStore(storage: AppStorage): Promise<PreferenceStore> {
  const store = await openPersistedStore(
    storage,
    'preferences',
    preferencesSchema,
    preferencesSchema.parse({}),
  );
  return { ...store, setPreferences: (changes) => store.updateState((state) => ({ ...state, ...changes })) };
}
