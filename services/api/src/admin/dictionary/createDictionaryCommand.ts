import { writeFile } from 'node:fs/promises';
import { Command } from 'commander';
import { OperatorError } from '../../errors';
import type { Print } from '../print';
import type { WithDatabase } from '../withDatabase';
import { exportDictionary } from './exportDictionary';
import { importDictionary } from './importDictionary';

export function createDictionaryCommand(withDatabase: WithDatabase, print: Print): Command {
  const command = new Command('dictionary').description('Import or export core dictionary entries');
  command
    .command('import')
    .description('Add and update entries from a CSV file; a blank cell erases nothing')
    .argument('<file.csv>')
    .action(async (file: string) => {
      const { addedCount, changedCount, unchangedCount, warnings } = await withDatabase((database) =>
        importDictionary(database, file),
      );
      for (const { line, message } of warnings) print(`${file}:${line}: ${message}`);
      print(`Entries: ${addedCount} added, ${changedCount} changed, ${unchangedCount} unchanged.`);
    });
  command
    .command('export')
    .description('Write every core entry as CSV')
    .argument('[file.csv]', 'a new file (default: standard output)')
    .action(async (file: string | undefined) => {
      const csv = await withDatabase(exportDictionary);
      if (file === undefined) return print(csv.trimEnd());
      await writeFile(file, csv, { flag: 'wx' }).catch((error: Error) => {
        throw new OperatorError(`Cannot write ${file} (${error.message})`);
      });
      print(`Exported the core dictionary to ${file}.`);
    });
  return command;
}
