import { expect, it } from 'vitest';
import {
  LESSON_PATH,
  LESSON_YAML,
  listContentProblems,
  writeTestContent,
} from '../../../test/writeTestContent';
import { loadContent } from './loadContent';

const EXTRA_SENSES_CSV = `headword,pos,definition
time,noun,One occasion.
time,verb,To measure in minutes.
time,adjective,Lasting minutes and hours.
Time,noun,A magazine.
`;

/** The lesson's first sentence gets `override`, on line 8. */
function buildFiles(override: string) {
  const sentence = `text: Mina takes her time.\n    senses:\n      ${override}`;
  return {
    [LESSON_PATH]: LESSON_YAML.replace('Mina takes her time.', sentence),
    'dictionary/extra.csv': EXTRA_SENSES_CSV,
  };
}

async function loadTokens(override: string) {
  const { lessons } = await loadContent(writeTestContent(buildFiles(override)));
  return lessons[0]!.sentences[0]!.tokens;
}

it.each([
  ['a later sense', 'time: occasion', 'noun', 'One occasion.'],
  ['another part of speech', 'time: to measure', 'verb', 'To measure in minutes.'],
  ['a sense named in another case', 'TIME: Occasion', 'noun', 'One occasion.'],
  ['a whole definition that another contains', 'time: Minutes and hours.', 'noun', 'Minutes and hours.'],
  ['a definition as it is published', 'time: magazine', 'noun', '(Time) A magazine.'],
])('gives a token %s', async (_description, override, pos, def) => {
  expect((await loadTokens(override)).at(-1)).toMatchObject({ lemma: 'time', pos, def });
});

it('sets def on the overridden token only', async () => {
  const tokens = await loadTokens('time: occasion');

  expect(tokens.filter((token) => 'def' in token).map(({ lemma }) => lemma)).toEqual(['time']);
});

it.each([
  ['time: a herb', '"a herb" must occur in exactly one definition of "time", but occurs in 0'],
  ['time: minutes', '"minutes" must occur in exactly one definition of "time", but occurs in 3'],
  ['son: child', '"son" is not a dictionary word of this sentence'],
  ['Mina: child', '"Mina" is not a dictionary word of this sentence'],
])('reports "%s" with its file and line', async (override, expectedMessage) => {
  expect(await listContentProblems(buildFiles(override))).toEqual([
    `a-slow-morning.yaml:8: senses: ${expectedMessage}`,
  ]);
});
