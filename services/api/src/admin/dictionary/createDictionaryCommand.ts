import { writeFile } from 'node:fs/promises';
import { Command } from 'commander';
import { OperatorError } from '../../errors';
import type { WithDatabase } from '../withDatabase';
import { exportDictionary } from './exportDictionary';
import { importDictionary } from './importDictionary';

export function createDictionaryCommand(withDatabase: WithDatabase): Command {
  const command = new Command('dictionary').description('Import or export core dictionary entries');
  command
    .command('import')
    .description('Add and update entries from a CSV file; a blank cell erases nothing')
    .argument('<file.csv>')
    .action(async (file: string) => {
      const { addedCount, changedCount, unchangedCount, warnings } = await withDatabase((database) =>
        importDictionary(database, file),
      );
      for (const { line, message } of warnings) console.warn(`${file}:${line}: ${message}`);
      console.log(`Entries: ${addedCount} added, ${changedCount} changed, ${unchangedCount} unchanged.`);
    });
  command
    .command('export')
    .description('Write every core entry as CSV')
    .argument('[file.csv]', 'a new file (default: standard output)')
    .action(async (file: string | undefined) => {
      const csv = await withDatabase(exportDictionary);
      if (file === undefined) {
        process.stdout.write(csv);
        return;
      }
      await writeFile(file, csv, { flag: 'wx' }).catch((error: Error) => {
        throw new OperatorError(`Cannot write ${file} (${error.message})`);
      });
      console.log(`Exported the core dictionary to ${file}.`);
    });
  return command;
}
