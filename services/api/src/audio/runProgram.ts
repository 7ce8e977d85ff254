import { execFile } from 'node:child_process';
import { constants, setPriority } from 'node:os';
import { OperatorError } from '../errors';

const TIMEOUT_MS = 600_000;
const MAX_OUTPUT_BYTES = 512 * 1024 * 1024;

export class MissingProgramError extends OperatorError {
  constructor(program: string) {
    super(`Audio is unavailable: ${program} is not on PATH. Install the "${program}" system package.`);
  }
}

export interface ProgramOptions {
  /** Written to the program's standard input. */
  input?: Uint8Array;
  signal?: AbortSignal;
  /** Runs the program at the lowest CPU priority. */
  isLowPriority?: boolean;
}

/** Runs `program` without a shell and returns its standard output. Rejects on a non-zero exit status. */
export function runProgram(
  program: string,
  programArguments: readonly string[],
  { input, signal, isLowPriority }: ProgramOptions = {},
): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    const options = { encoding: 'buffer', timeout: TIMEOUT_MS, maxBuffer: MAX_OUTPUT_BYTES, signal } as const;
    const child = execFile(program, programArguments, options, (error, stdout, stderr) => {
      if (!error) return resolve(stdout);
      if (error.code === 'ENOENT') return reject(new MissingProgramError(program));
      // `error.message` repeats the arguments, which can hold a learner's text.
      reject(new Error(`${program} failed (${error.code ?? error.signal}): ${stderr.toString().trim()}`));
    });
    if (isLowPriority && child.pid) setPriority(child.pid, constants.priority.PRIORITY_LOW);
    // A program that exits early closes its input (EPIPE). Its exit status reports the failure.
    child.stdin?.on('error', () => undefined).end(input);
  });
}
