import { cardSchema, profileSchema, timestampSchema } from '@mynah/shared';
import { z } from 'zod';
import { attemptSchema } from '@/domain/feedback/Attempt';
import { gameRoundSchema } from '@/domain/games/GameRound';
import { playlistSchema } from '@/domain/playlists/Playlist';
import { dailyReadHistorySchema } from '../dailyReadStore';
import { progressSchema } from '../progressStore';

export const BACKUP_FORMAT = 'mynah-backup';
/** To change the file incompatibly, raise this and migrate older versions in `parseBackup`. */
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTE_COUNT = 50_000_000;

/** In UTF-16 code units, so at most 900 kB of UTF-8. Android cannot read a row over 2 MB. */
const MAX_VALUE_JSON_LENGTH = 300_000;

const fitsStorageRow = (value: unknown): boolean => JSON.stringify(value).length <= MAX_VALUE_JSON_LENGTH;

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });

const backupSchema = headerSchema.extend({
  exportedAt: timestampSchema,
  profile: profileSchema,
  cards: z.array(cardSchema),
  playlists: z.array(playlistSchema).refine(fitsStorageRow),
  progress: progressSchema.refine(fitsStorageRow),
  attempts: z.array(attemptSchema),
  dailyReadHistory: dailyReadHistorySchema.refine(fitsStorageRow),
  gameRounds: z.array(gameRoundSchema),
});
export type Backup = z.infer<typeof backupSchema>;

export type ImportRefusal = 'foreign' | 'damaged' | 'newer' | 'tooLarge' | 'unreadable';
export type ParsedBackup = { status: 'valid'; backup: Backup } | { status: ImportRefusal };

/** Validates the whole file, so that an import never starts on one that is partly damaged. */
export function parseBackup(text: string): ParsedBackup {
  try {
    // `trim` also removes the byte order mark that a text editor may add.
    const json: unknown = JSON.parse(text.trim());
    if (headerSchema.parse(json).version > BACKUP_VERSION) return { status: 'newer' };
    return { status: 'valid', backup: backupSchema.parse(json) };
  } catch {
    return { status: text.includes(`"${BACKUP_FORMAT}"`) ? 'damaged' : 'foreign' };
  }
}
