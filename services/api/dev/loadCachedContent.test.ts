import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, it } from 'vitest';
import { LESSON_PATH, LESSON_YAML, writeTestContent } from '../test/writeTestContent';
import { loadCachedContent } from './loadCachedContent';

async function fillCache() {
  const contentDirectory = writeTestContent();
  const cacheDirectory = path.join(contentDirectory, '.cache');
  const reloadContent = () => loadCachedContent(contentDirectory, cacheDirectory);
  return { contentDirectory, reloadContent, content: await reloadContent() };
}

it('returns equal content from the cache', async () => {
  const { content, reloadContent } = await fillCache();

  expect(await reloadContent()).toEqual(content);
});

it('loads the content again after a file is edited', async () => {
  const { contentDirectory, reloadContent } = await fillCache();

  writeFileSync(path.join(contentDirectory, LESSON_PATH), LESSON_YAML.replace('A slow morning', 'Edited'));

  expect((await reloadContent()).lessons).toMatchObject([{ title: 'Edited' }]);
});
