import { type Dirent, existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

/** Skips hidden files, which editors and operating systems leave behind. Orders "2-…" before "10-…". */
function listEntries(directory: string, isIncluded: (entry: Dirent) => boolean): string[] {
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => !entry.name.startsWith('.') && isIncluded(entry))
    .map((entry) => path.join(directory, entry.name))
    .sort(new Intl.Collator('en', { numeric: true }).compare);
}

export function listSubdirectories(directory: string): string[] {
  return listEntries(directory, (entry) => entry.isDirectory());
}

export function listYamlFiles(directory: string): string[] {
  return listEntries(directory, (entry) => /\.ya?ml$/i.test(entry.name));
}
