import axios from 'axios';
import { createStore } from 'zustand/vanilla';

const TIMEOUT_MS = 3000;

export const API_FAULTS = ['none', 'slow', 'unreachable', 'refusing'] as const;

/** The dev menu's switches that live in the dev API. */
export interface ApiSettings {
  /** Shifts the clock of the API and of the app alike. */
  clockOffsetMs: number;
  fault: (typeof API_FAULTS)[number];
  isVerifierUnsure: boolean;
  isSampleTranscriptEnabled: boolean;
}

export const apiSettings = createStore<ApiSettings>(() => ({
  clockOffsetMs: 0,
  fault: 'none',
  isVerifierUnsure: false,
  isSampleTranscriptEnabled: true,
}));

/** Sends `changes` to the dev API, and adopts its settings. */
export async function syncApiSettings(apiUrl: string, changes: Partial<ApiSettings> = {}): Promise<void> {
  try {
    const response = await axios.patch<ApiSettings>(`${apiUrl}/dev/settings`, changes, {
      timeout: TIMEOUT_MS,
    });
    apiSettings.setState(response.data);
  } catch {
    console.warn(`The dev API at ${apiUrl} does not answer, so its settings are unchanged.`);
  }
}
