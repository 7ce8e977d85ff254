import { pino } from 'pino';

export function createRecordingLogger() {
  const lines: string[] = [];
  return {
    logger: pino({ level: 'trace' }, { write: (line) => lines.push(line) }),
    getLog: () => lines.join(''),
  };
}
