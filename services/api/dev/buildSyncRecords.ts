import { randomUUID } from 'node:crypto';
import type { Profile, WordCard } from '@mynah/shared';

const CREATED_AT = '2027-01-13T08:00:00.000Z';

/** Returns a word card of typical size, for tests and benchmarks. */
export function buildCard(overrides: Partial<WordCard> = {}): WordCard {
  return {
    id: randomUUID(),
    type: 'word',
    headword: 'ticket',
    pos: 'noun',
    def: null,
    source: { sentence: 'I bought a ticket at the station.', title: 'The early train', start: 11, end: 17 },
    wrong: null,
    correct: null,
    explanation: null,
    tip: null,
    ease: 2.5,
    intervalDays: 0,
    reps: 0,
    lapses: 0,
    state: 'learning',
    deleted: false,
    due: CREATED_AT,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildCards(cardCount: number): WordCard[] {
  return Array.from({ length: cardCount }, () => buildCard());
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: randomUUID(),
    nativeLang: 'vi',
    level: 'A2',
    englishOnly: false,
    reminderTime: null,
    accountId: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}
