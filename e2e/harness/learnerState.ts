import { randomUUID } from 'node:crypto';
import type { Card, Profile } from '@mynah/shared';
import { DEV_SETTINGS_KEY, type DevSettings } from '../../apps/mobile/dev/devSettingsFormat';
import { encodeValue } from '../../apps/mobile/src/storage/versionedJson';
import type { Device } from './devices';

/** What the phone holds before the app opens. */
export interface LearnerState {
  /** Null stands for a fresh install. The default learner is at A2, and Vietnamese if the interface is English. */
  profile?: Partial<Profile> | null;
  preferences?: Record<string, unknown>;
  cards?: readonly Card[];
  /** Other stored values, by key. */
  values?: Record<string, unknown>;
  devSettings?: Partial<DevSettings>;
}

function buildStoredValues(state: LearnerState, { language }: Device): Record<string, unknown> {
  if (state.profile === null) return {};
  const createdAt = new Date().toISOString();
  const profile: Profile = {
    id: randomUUID(),
    nativeLang: language === 'en' ? 'vi' : language,
    level: 'A2',
    englishOnly: false,
    reminderTime: null,
    accountId: null,
    createdAt,
    updatedAt: createdAt,
    ...state.profile,
  };
  return {
    profile,
    preferences: { isInterfaceEnglish: language === 'en', hasFeedbackConsent: true, ...state.preferences },
    'cards/0': (state.cards ?? []).map((card) => ({ card, isDirty: true })),
    ...state.values,
  };
}

/** Returns the browser's local storage for `state`. */
export function buildLocalStorage(
  state: LearnerState,
  device: Device,
  apiUrl: string,
): { name: string; value: string }[] {
  const devSettings = { state: { apiUrl, isMenuHidden: true, ...state.devSettings }, version: 0 };
  return [
    { name: DEV_SETTINGS_KEY, value: JSON.stringify(devSettings) },
    ...Object.entries(buildStoredValues(state, device)).map(([key, value]) => ({
      name: `mynah/${key}`,
      value: encodeValue(value),
    })),
  ];
}
