import { parseBackup } from '@/stores/learnerData/backupFormat';
import BACKUP_JSON from './backupVersion1.json';

export function loadBackup() {
  const result = parseBackup(JSON.stringify(BACKUP_JSON));
  if (result.status !== 'valid') throw new Error(`backupVersion1.json was refused as "${result.status}"`);
  return result.backup;
}
