import { type Card, cardSchema, type Profile, profileSchema, type SyncRequest } from '@mynah/shared';
import type { z } from 'zod';

interface ParsedRecords {
  cards: Card[];
  profile: Profile | null;
  rejectedIndexes: number[];
  isProfileRejected: boolean;
}

/**
 * Also validates the normalized record, as the app does when it pulls it. Normalization can make a record
 * invalid (a UTC offset can move a date into the year 10000), which would block every later pull.
 */
function parseRecord<T>(schema: z.ZodType<T>, record: unknown): T | null {
  const { data: normalizedRecord } = schema.safeParse(record);
  return schema.safeParse(normalizedRecord).data ?? null;
}

/** Validates each pushed record separately. */
export function parseRecords(records: Omit<SyncRequest, 'cursor'>): ParsedRecords {
  const cards = records.cards.map((record) => parseRecord(cardSchema, record));
  const profile = parseRecord(profileSchema, records.profile);
  return {
    cards: cards.filter((card) => card !== null),
    profile,
    rejectedIndexes: cards.flatMap((card, index) => (card ? [] : [index])),
    isProfileRejected: records.profile !== null && profile === null,
  };
}
