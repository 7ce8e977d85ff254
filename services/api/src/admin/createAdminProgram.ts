import { calendarDateSchema } from '@mynah/shared';
import { Command, InvalidArgumentError, Option } from 'commander';
import type { StorageConfig } from '../config/config';
import type { Environment } from '../config/parseEnvironment';
import { getWeekStart } from '../modules/dailyRead/calendar';
import type { SpeechService } from '../modules/speech/types';
import { loadContent } from './content/loadContent';
import { createDictionaryCommand } from './dictionary/createDictionaryCommand';
import { describeStatus } from './publication/describeStatus';
import { publishContent, type PublishDependencies } from './publication/publishContent';
import { unpublishContent } from './publication/unpublishContent';
import { createReportsCommand } from './reports/createReportsCommand';
import { createWithDatabase } from './withDatabase';

interface AdminDependencies extends Pick<PublishDependencies, 'clock' | 'print' | 'baseDictionary'> {
  environment: Environment;
  createSpeechService(environment: Environment, config: StorageConfig): SpeechService;
}

interface PublishFlags {
  content: string;
  dryRun?: boolean;
  firstMonday?: string;
}

function parseMonday(value: string): string {
  if (!calendarDateSchema.safeParse(value).success)
    throw new InvalidArgumentError('Must be a date, YYYY-MM-DD.');
  const monday = getWeekStart(value);
  if (monday !== value) throw new InvalidArgumentError(`Must be a Monday, such as ${monday}.`);
  return value;
}

export function createAdminProgram(dependencies: AdminDependencies): Command {
  const { environment, clock, print, createSpeechService } = dependencies;
  const withDatabase = createWithDatabase(environment);

  const program = new Command('admin').description("Mynah's content tool. See docs/content-editing.md.");
  const contentOption = new Option('--content <directory>', 'the content directory').default('content');

  program
    .command('validate')
    .description('Check every content file; needs no database')
    .addOption(contentOption)
    .action(async (flags: Pick<PublishFlags, 'content'>) => {
      const { courses, lessons, weeks, coreEntries } = await loadContent(flags.content);
      print(
        `No problems. Courses: ${courses.length}, lessons: ${lessons.length}, Daily Read weeks: ${weeks.length}, dictionary entries: ${coreEntries.length}.`,
      );
    });

  program
    .command('publish')
    .description('Validate, narrate and publish the content directory in one transaction')
    .addOption(contentOption)
    .option('--dry-run', 'list what would change, and change nothing')
    .option(
      '--first-monday <date>',
      'schedule every Daily Read week, in file order, from this Monday',
      parseMonday,
    )
    .action(async ({ content: contentDirectory, dryRun: isDryRun, firstMonday }: PublishFlags) => {
      const content = await loadContent(contentDirectory);
      const { changes, notes } = await withDatabase((database, config) => {
        const speech = createSpeechService(environment, config);
        return publishContent({ ...dependencies, config, database, speech }, content, {
          isDryRun,
          firstMonday,
        });
      });
      for (const line of [...changes, ...notes]) print(line);
      if (changes.length === 0) print('Already up to date.');
      else print(isDryRun ? 'Dry run: nothing was changed.' : 'Published.');
    });

  program
    .command('unpublish')
    .description('Remove lessons, courses with their lessons, or Daily Read weeks')
    .argument('<id...>')
    .action(async (ids: string[]) => {
      for (const line of await withDatabase((database) => unpublishContent(database, ids))) print(line);
      print('Unpublished. Remove the files too, or the next publish restores them.');
    });

  program
    .command('show-status')
    .description('Show what is published, and the Daily Read schedule')
    .action(async () => {
      for (const line of await withDatabase((database) => describeStatus(database, clock.getNow())))
        print(line);
    });

  return program
    .addCommand(createDictionaryCommand(withDatabase, print))
    .addCommand(createReportsCommand(withDatabase, print));
}
