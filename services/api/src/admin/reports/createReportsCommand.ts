import { reportRequestSchema } from '@mynah/shared';
import { Command, InvalidArgumentError, Option } from 'commander';
import { listReports, type ReportFilter } from '../../modules/reports/queries';
import type { Print } from '../print';
import type { WithDatabase } from '../withDatabase';
import { formatReport } from './formatReport';

const DEFAULT_LIMIT = 50;

function parseLimit(value: string): number {
  const limit = Number(value);
  if (!Number.isSafeInteger(limit) || limit < 1)
    throw new InvalidArgumentError('Must be a positive integer.');
  return limit;
}

export function createReportsCommand(withDatabase: WithDatabase, print: Print): Command {
  const command = new Command('reports').description('Read what learners reported as wrong or inappropriate');
  command
    .command('list')
    .description('List reports, newest first')
    .addOption(new Option('--kind <kind>', 'only this kind').choices(reportRequestSchema.shape.kind.options))
    .option('--limit <count>', 'the maximum number of reports', parseLimit, DEFAULT_LIMIT)
    .action(async (filter: ReportFilter) => {
      const reports = await withDatabase((database) => listReports(database, filter));
      print(reports.length === 0 ? 'No reports.' : reports.map(formatReport).join('\n\n'));
    });
  return command;
}
