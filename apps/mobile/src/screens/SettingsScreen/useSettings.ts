import type { Profile } from '@mynah/shared';
import { useStore } from 'zustand';
import { useProfile } from '@/hooks/useProfile';
import { useRunAction } from '@/hooks/useRunAction';
import { useRuntime } from '@/hooks/useRuntime';
import type { Preferences } from '@/stores/preferenceStore';
import type { ProfileStore } from '@/stores/profileStore';

interface Settings {
  profile: Profile;
  preferences: Preferences;
  editProfile(changes: Parameters<ProfileStore['editProfile']>[0]): void;
  setPreferences(changes: Partial<Preferences>): void;
}

export function useSettings(): Settings {
  const { preferenceStore, profileStore } = useRuntime();
  const runAction = useRunAction();
  return {
    profile: useProfile(),
    preferences: useStore(preferenceStore),
    editProfile: (changes) => runAction(() => profileStore.editProfile(changes)),
    setPreferences: (changes) => runAction(() => preferenceStore.setPreferences(changes)),
  };
}
