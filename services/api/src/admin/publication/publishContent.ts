import { sql } from 'drizzle-orm';
import type { Clock } from '../../clock';
import type { StorageConfig } from '../../config/config';
import { ADVISORY_LOCK_IDS, type Database, runTransaction } from '../../db/database';
import { getCalendarDate } from '../../modules/dailyRead/calendar';
import type { SpeechService } from '../../modules/speech/types';
import type { Content } from '../content/loadContent';
import type { BaseDictionary } from '../dictionary/baseDictionary';
import { type DictionaryChanges, publishDictionary } from '../dictionary/publishDictionary';
import type { Print } from '../print';
import { buildNarratedRows, listUnnarratedDrafts, narrateDrafts, storeCovers } from './prepareMedia';
import { scheduleWeeks } from './scheduleWeeks';
import { listIdsWithoutFile, selectCatalogRows, writeCatalog } from './writeCatalog';

const MAX_LISTED_HEADWORD_COUNT = 10;

export interface PublishDependencies {
  config: StorageConfig;
  database: Database;
  clock: Clock;
  speech: SpeechService;
  print: Print;
  /** WordNet by default. */
  baseDictionary?: BaseDictionary;
}

interface PublishOptions {
  isDryRun?: boolean;
  /** Schedules every week, in file order, from this date. */
  firstMonday?: string;
  /** Publishes with cached narration alone. */
  isNarrationSkipped?: boolean;
}

interface PublicationResult {
  changes: string[];
  notes: string[];
}

function describeHeadwords(label: string, headwords: string[]): string[] {
  if (headwords.length === 0) return [];
  const ellipsis = headwords.length > MAX_LISTED_HEADWORD_COUNT ? ', …' : '';
  return [
    `${label} (${headwords.length}): ${headwords.slice(0, MAX_LISTED_HEADWORD_COUNT).join(', ')}${ellipsis}`,
  ];
}

function describeDictionaryChanges({ added, changed, removed, isBaseChanged }: DictionaryChanges): string[] {
  return [
    ...describeHeadwords('add dictionary entries', added),
    ...describeHeadwords('update dictionary entries', changed),
    ...describeHeadwords('remove dictionary entries', removed),
    ...(isBaseChanged ? ['update the base dictionary'] : []),
  ];
}

async function commitContent(
  { database, clock, speech, baseDictionary }: PublishDependencies,
  content: Content,
  { isDryRun = false, firstMonday }: PublishOptions,
): Promise<PublicationResult> {
  const lessons = await buildNarratedRows(content.lessons, speech);
  const articles = await buildNarratedRows(content.articles, speech);
  const today = getCalendarDate(clock.getNow());

  return runTransaction(database, async (transaction) => {
    await transaction.execute(sql`SELECT pg_advisory_xact_lock(${ADVISORY_LOCK_IDS.publication})`);
    const publishedRows = await selectCatalogRows(transaction);
    const weeks = scheduleWeeks(content.weeks, publishedRows.weeks, { today, firstMonday });
    const rows = { courses: content.courses, lessons, weeks, articles };

    const catalogChanges = await writeCatalog(transaction, rows, publishedRows, isDryRun);
    const dictionaryChanges = await publishDictionary(transaction, content.coreEntries, {
      isDryRun,
      base: baseDictionary,
    });
    return {
      changes: [...catalogChanges, ...describeDictionaryChanges(dictionaryChanges)],
      notes: [
        ...listIdsWithoutFile(rows, publishedRows).map(
          (id) => `Note: ${id} has no file and stays published. Remove it with "unpublish ${id}".`,
        ),
        ...describeHeadwords(
          'Note: imported dictionary entries differ from their files and are kept',
          dictionaryChanges.keptImports,
        ),
      ],
    };
  });
}

/**
 * Stores the media files, which nothing refers to yet, and then writes every change in one transaction.
 * An interrupted run changes nothing for learners, and the next one reuses its media files.
 */
export async function publishContent(
  dependencies: PublishDependencies,
  content: Content,
  options: PublishOptions,
): Promise<PublicationResult> {
  const { config, speech, print } = dependencies;
  const drafts = options.isNarrationSkipped ? [] : [...content.lessons, ...content.articles];
  const unnarratedDrafts = await listUnnarratedDrafts(drafts, speech);
  if (options.isDryRun) {
    const { changes, notes } = await commitContent(dependencies, content, options);
    return { changes: [...changes, ...unnarratedDrafts.map(({ id }) => `narrate ${id}`)], notes };
  }

  await storeCovers(content.coverSources, config.MEDIA_DIRECTORY, print);
  await narrateDrafts(unnarratedDrafts, speech, print);
  print('Updating the database');
  return commitContent(dependencies, content, options);
}
