import { type Profile, profileSchema } from '@mynah/shared';
import { getNextUpdatedAt } from '@/domain/timestamps';
import type { AppServices } from '@/services/AppServices';
import type { AppStorage } from '@/storage/appStorage';
import { openPersistedStore, type PersistedStore } from './persistedStore';

type OnboardingAnswers = Pick<Profile, 'nativeLang' | 'level' | 'englishOnly'>;

/** The state is null until onboarding is complete. */
export interface ProfileStore extends PersistedStore<Profile | null> {
  createProfile(answers: OnboardingAnswers): Promise<void>;
  editProfile(changes: Partial<OnboardingAnswers & Pick<Profile, 'reminderTime'>>): Promise<void>;
}

export async function openProfileStore(
  storage: AppStorage,
  { clock, createUuid }: Pick<AppServices, 'clock' | 'createUuid'>,
): Promise<ProfileStore> {
  const store = await openPersistedStore(storage, 'profile', profileSchema.nullable(), null);
  return {
    ...store,

    createProfile(answers) {
      const createdAt = clock.getNow().toISOString();
      return store.updateState(() => ({
        ...answers,
        id: createUuid(),
        reminderTime: null,
        accountId: null,
        createdAt,
        updatedAt: createdAt,
      }));
    },

    editProfile: (changes) =>
      store.updateState(
        (profile) =>
          profile && {
            ...profile,
            ...changes,
            updatedAt: getNextUpdatedAt(profile.updatedAt, clock.getNow()),
          },
      ),
  };
}
