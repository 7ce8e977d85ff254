import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { computeHash } from '../../modules/media/mediaFiles';
import { coverPartSchema } from './fileSchemas';
import type { YamlFile } from './readYamlFile';
import type { LoadContext } from './types';

/** 3:2, and wider than the largest phone: 440 points at 3x. */
const COVER_SIZE = { width: 1440, height: 960 };
const WEBP_OPTIONS = { quality: 88, effort: 1 };
const SOURCE_EXTENSIONS = ['svg', 'png', 'jpg'];

/** Checks the cover that `file` names and registers its source. Returns the name of its media file. */
export async function loadCover(file: YamlFile, context: LoadContext): Promise<string | null> {
  const name = coverPartSchema.safeParse(file.data).data?.cover;
  if (!name) return null;
  const basePath = path.join(context.contentDirectory, 'covers', name);
  const sourcePath = SOURCE_EXTENSIONS.map((extension) => `${basePath}.${extension}`).find(existsSync);
  if (!sourcePath) {
    file.reportProblem(['cover'], `The cover ${basePath}.{${SOURCE_EXTENSIONS.join(',')}} does not exist`);
    return null;
  }
  const source = readFileSync(sourcePath);
  try {
    await sharp(source).metadata();
  } catch {
    file.reportProblem(['cover'], `The cover ${sourcePath} is not a valid image`);
    return null;
  }
  const coverFile = `${computeHash(JSON.stringify([computeHash(source), COVER_SIZE, WEBP_OPTIONS]))}.webp`;
  context.coverSources.set(coverFile, sourcePath);
  return coverFile;
}

export function rasterizeCover(sourcePath: string): Promise<Buffer> {
  return sharp(sourcePath)
    .autoOrient()
    .resize(COVER_SIZE)
    .flatten({ background: 'white' })
    .webp(WEBP_OPTIONS)
    .toBuffer();
}
