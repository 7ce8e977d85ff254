import { type Card, type Profile, selectNewest } from '@mynah/shared';
import type { Playlist } from '@/domain/playlists/Playlist';
import type { FileExchange } from '@/services/FileExchange';
import { mergeDuplicateCards } from '@/sync/mergeDuplicateCards';
import type { Runtime } from '../runtime';
import { type Backup, MAX_BACKUP_BYTE_COUNT, parseBackup, type ParsedBackup } from './backupFormat';

type Progress = Backup['progress'];

function mergeValues<T>(storedValues: readonly T[] = [], importedValues: readonly T[] = []): T[] {
  return [...new Set([...storedValues, ...importedValues])];
}

/** Appends the imported items with a new id, and passes the others to `mergeItems`. */
function mergeById<T extends { id: string }>(
  storedItems: readonly T[],
  importedItems: readonly T[],
  mergeItems: (storedItem: T, importedItem: T) => T = (storedItem) => storedItem,
): T[] {
  const itemsById = new Map(storedItems.map((item) => [item.id, item]));
  for (const importedItem of importedItems) {
    const storedItem = itemsById.get(importedItem.id);
    itemsById.set(importedItem.id, storedItem ? mergeItems(storedItem, importedItem) : importedItem);
  }
  return [...itemsById.values()];
}

function mergePlaylists(stored: Playlist, imported: Playlist): Playlist {
  return { ...stored, lessonIds: mergeValues(stored.lessonIds, imported.lessonIds) };
}

function mergeProgress(stored: Progress, imported: Progress): Progress {
  const stepsByLessonId = new Map(Object.entries(stored.stepsByLessonId));
  for (const [lessonId, steps] of Object.entries(imported.stepsByLessonId)) {
    stepsByLessonId.set(lessonId, mergeValues(stepsByLessonId.get(lessonId), steps));
  }
  return {
    lastLessonId: stored.lastLessonId ?? imported.lastLessonId,
    stepsByLessonId: Object.fromEntries(stepsByLessonId),
  };
}

async function importCards({ cardRepository }: Runtime, cards: readonly Card[]): Promise<void> {
  function isNewest(card: Card): boolean {
    const storedCard = cardRepository.findRecord(card.id)?.card;
    return !storedCard || selectNewest(storedCard, card) !== storedCard;
  }
  await cardRepository.writeRecords(() => cards.filter(isNewest).map((card) => ({ card, isDirty: true })));
  await mergeDuplicateCards(cardRepository, cards);
}

/** The file's settings replace older ones, and onboarding answers that were never changed or synced. */
async function importProfile({ profileStore }: Runtime, importedProfile: Profile): Promise<void> {
  const profile = profileStore.getState();
  if (!profile) return;
  const isFresh = profile.updatedAt === profile.createdAt && profile.accountId === null;
  if (!isFresh && profile.updatedAt >= importedProfile.updatedAt) return;
  const { nativeLang, level, englishOnly, reminderTime } = importedProfile;
  await profileStore.editProfile({ nativeLang, level, englishOnly, reminderTime });
}

export async function pickBackup(
  fileExchange: FileExchange,
): Promise<ParsedBackup | { status: 'cancelled' }> {
  const file = await fileExchange.pickTextFile(MAX_BACKUP_BYTE_COUNT);
  return file.status === 'picked' ? parseBackup(file.text) : file;
}

/** Merges `backup` into this phone's data. It is idempotent, so an interrupted import can be repeated. */
export async function importBackup(runtime: Runtime, backup: Backup): Promise<void> {
  await importCards(runtime, backup.cards);
  await runtime.playlistStore.updateState((playlists) =>
    mergeById(playlists, backup.playlists, mergePlaylists),
  );
  await runtime.progressStore.updateState((progress) => mergeProgress(progress, backup.progress));
  await runtime.attemptStore.importAttempts(backup.attempts);
  await runtime.dailyReadStore.updateState(({ openedDates }) => ({
    openedDates: mergeValues(openedDates, backup.dailyReadHistory.openedDates),
  }));
  await runtime.gameRoundStore.updateState((rounds) => mergeById(rounds, backup.gameRounds));
  await importProfile(runtime, backup.profile);
}
