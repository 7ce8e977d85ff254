import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { MissingProgramError } from '../../audio/runProgram';
import { OperatorError } from '../../errors';
import { getMediaPath, writeMediaFile } from '../../modules/media/mediaFiles';
import type { SpeechService } from '../../modules/speech/types';
import { rasterizeCover } from '../content/covers';
import type { NarratedDraft, NarrationColumns } from '../content/types';
import type { Print } from '../print';

/** Rasterizes the covers that are not in `mediaDirectory` yet. */
export async function storeCovers(
  coverSources: ReadonlyMap<string, string>,
  mediaDirectory: string,
  print: Print,
): Promise<void> {
  const covers = [...coverSources]
    .map(([coverFile, sourcePath]) => ({
      sourcePath,
      outputPath: getMediaPath(mediaDirectory, 'covers', coverFile),
    }))
    .filter(({ outputPath }) => !existsSync(outputPath));
  if (covers.length > 0) print(`Rasterizing covers: ${covers.length}`);
  await pLimit(availableParallelism()).map(covers, async ({ sourcePath, outputPath }) =>
    writeMediaFile(outputPath, await rasterizeCover(sourcePath)),
  );
}

export async function listUnnarratedDrafts<Draft extends NarratedDraft>(
  drafts: readonly Draft[],
  speech: SpeechService,
): Promise<Draft[]> {
  const narrations = await Promise.all(drafts.map(({ script }) => speech.findCachedNarration(script)));
  return drafts.filter((_, index) => narrations[index] === null);
}

/** Fills the narration cache. A missing program is reported, and leaves the remaining drafts without audio. */
export async function narrateDrafts(
  drafts: readonly NarratedDraft[],
  speech: SpeechService,
  print: Print,
): Promise<void> {
  for (const [index, { id, script }] of drafts.entries()) {
    try {
      await speech.createNarration(script);
    } catch (error) {
      if (error instanceof MissingProgramError) return print(error.message);
      throw new OperatorError(`Cannot narrate ${id}: ${(error as Error).message}. Nothing was published.`);
    }
    print(`Narrated ${index + 1}/${drafts.length}: ${id}`);
  }
}

/** Turns drafts into rows, each with the cached narration of exactly its text, or with none. */
export function buildNarratedRows<Draft extends NarratedDraft>(
  drafts: readonly Draft[],
  speech: SpeechService,
): Promise<(Omit<Draft, 'script'> & NarrationColumns)[]> {
  return Promise.all(
    drafts.map(async ({ script, ...columns }) => ({
      ...columns,
      narrationKey: speech.getNarrationKey(script),
      narration: await speech.findCachedNarration(script),
    })),
  );
}
