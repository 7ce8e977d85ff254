import { type ProgramOptions, runProgram } from './runProgram';

/** Runs ffmpeg and returns its standard output. Rejects with `MissingProgramError` if it is not installed. */
export function runFfmpeg(ffmpegArguments: readonly string[], options?: ProgramOptions): Promise<Buffer> {
  return runProgram('ffmpeg', ['-hide_banner', '-loglevel', 'error', ...ffmpegArguments], options);
}
