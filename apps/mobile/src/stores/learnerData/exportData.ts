import type { TranslationLanguage } from '@mynah/shared';
import { getLocalDate } from '@/domain/dailyRead/calendar';
import { buildAnkiCsv } from '@/domain/saved/buildAnkiCsv';
import type { AppServices } from '@/services/AppServices';
import { StorageWriteError } from '@/storage/errors';
import type { Runtime } from '../runtime';
import { type Backup, BACKUP_FORMAT, BACKUP_VERSION } from './backupFormat';

const EXPORT_DIRECTORY = 'exports';
const FILE_TYPES = {
  backup: { extension: 'json', mimeType: 'application/json' },
  words: { extension: 'csv', mimeType: 'text/csv' },
} as const;

/** The file stays until the next export, because the receiving app may read it after the share sheet closes. */
async function shareText(
  { clock, fileExchange, fileStore }: AppServices,
  fileType: keyof typeof FILE_TYPES,
  text: string,
): Promise<void> {
  const { extension, mimeType } = FILE_TYPES[fileType];
  const name = `mynah-${fileType}-${getLocalDate(clock.getNow())}.${extension}`;
  const path = `${EXPORT_DIRECTORY}/${name}`;
  fileStore.deleteDirectory(EXPORT_DIRECTORY);
  await fileStore.writeText(path, text).catch((cause: unknown) => {
    throw new StorageWriteError(path, cause);
  });
  await fileExchange.shareFile({ uri: fileStore.getUri(path), name, mimeType });
}

/** Shares everything that the learner made, except recordings, drafts and deleted cards. */
export async function exportBackup(runtime: Runtime): Promise<void> {
  const profile = runtime.profileStore.getState();
  if (!profile) throw new Error('exportBackup must be called after onboarding has created the profile');
  const attempts = await runtime.attemptStore.listAllAttempts();
  const backup: Backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: runtime.services.clock.getNow().toISOString(),
    profile: { ...profile, accountId: null },
    cards: [...runtime.cardStore.listCards()],
    playlists: runtime.playlistStore.getState(),
    progress: runtime.progressStore.getState(),
    attempts: attempts.map((attempt) => ({ ...attempt, audioPath: null })),
    dailyReadHistory: runtime.dailyReadStore.getState(),
    gameRounds: runtime.gameRoundStore.getState(),
  };
  await shareText(runtime.services, 'backup', JSON.stringify(backup));
}

/** Shares the saved words as CSV, and resolves with the number of words that have no dictionary entry. */
export async function exportWords(
  { cardStore, dictionaryStore, services }: Runtime,
  language: TranslationLanguage | null,
): Promise<number> {
  const cards = cardStore.listCards().filter((card) => card.type === 'word');
  const entries = await dictionaryStore.loadEntries(cards.map((card) => card.headword));
  await shareText(services, 'words', buildAnkiCsv(cards, entries, language));
  return cards.length - entries.length;
}
