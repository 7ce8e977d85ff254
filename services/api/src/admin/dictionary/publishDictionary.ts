import type { Transaction } from '../../db/database';
import { ContentProblemsError } from '../contentProblem';
import { type BaseDictionary, WORDNET } from './baseDictionary';
import { buildCoreEntry } from './buildCoreEntry';
import type { CoreEntry } from './loadCoreDictionary';
import { planPublication } from './planPublication';
import {
  deleteEntries,
  insertAbsentEntries,
  lockDictionary,
  resetEntries,
  saveCoreRecords,
  selectBaseVersion,
  selectCoreRecords,
  updatePlannerStatistics,
} from './queries';

/** Each list holds normalized core headwords. */
export interface DictionaryChanges {
  added: string[];
  changed: string[];
  removed: string[];
  /** Left as an editor imported them, although the content directory differs. */
  keptImports: string[];
  isBaseChanged: boolean;
}

interface PublishOptions {
  isDryRun?: boolean;
  base?: BaseDictionary;
}

/**
 * Publishes the core `entries` over the base layer, writing only what changed.
 * Throws a `ContentProblemsError` rather than erase a value that an editor imported.
 */
export async function publishDictionary(
  transaction: Transaction,
  entries: readonly CoreEntry[],
  { isDryRun = false, base = WORDNET }: PublishOptions = {},
): Promise<DictionaryChanges> {
  await lockDictionary(transaction);
  const records = await selectCoreRecords(transaction);
  const plan = planPublication(entries, records);
  if (plan.conflicts.length > 0) throw new ContentProblemsError(plan.conflicts);
  const changes = {
    added: plan.added.map(({ key }) => key),
    changed: plan.changed.map(({ key }) => key),
    removed: plan.removedKeys,
    keptImports: plan.importedKeys,
    isBaseChanged: (await selectBaseVersion(transaction)) !== base.version,
  };
  if (isDryRun) return changes;

  if (changes.isBaseChanged) {
    await resetEntries(transaction, base.version);
    await insertAbsentEntries(transaction, Array.from(records.values(), buildCoreEntry));
  }
  await deleteEntries(transaction, plan.removedKeys);
  await saveCoreRecords(transaction, [...plan.added, ...plan.changed]);
  // Removing a core entry restores the base entry that it replaced.
  if (changes.isBaseChanged || plan.removedKeys.length > 0) {
    await insertAbsentEntries(transaction, base.loadEntries());
    await updatePlannerStatistics(transaction);
  }
  return changes;
}
