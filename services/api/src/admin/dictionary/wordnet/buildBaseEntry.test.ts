import { expect, it } from 'vitest';
import { buildWordNetSense } from '../../../../test/buildWordNetSense';
import { buildBaseEntry } from './buildBaseEntry';
import type { WordNetSense } from './readWordNetSenses';

function buildEntry(spelling: string, senses: Partial<WordNetSense>[]) {
  return buildBaseEntry(
    spelling,
    senses.map((sense) => buildWordNetSense({ spelling, ...sense })),
  );
}

it('orders parts of speech, and the senses in each, by tag count', () => {
  const { senses } = buildEntry('fly', [
    { definition: 'insect', tagCount: 6 },
    { definition: 'flee', pos: 'verb', tagCount: 1 },
    { definition: 'travel', pos: 'verb', tagCount: 30 },
  ]);

  expect(senses.map(({ def }) => def)).toEqual(['travel', 'flee', 'insect']);
});

it('keeps four senses of a part of speech', () => {
  expect(buildEntry('run', [{}, {}, {}, {}, {}, {}]).senses).toHaveLength(4);
});

it('puts a common noun before an equally frequent name', () => {
  const entry = buildEntry('crane', [
    { spelling: 'Crane', definition: 'A poet.' },
    { definition: 'A bird.', senseNumber: 2 },
  ]);

  expect(entry).toMatchObject({
    headword: 'crane',
    senses: [{ def: 'A bird.' }, { def: '(Crane) A poet.' }],
  });
});

it('takes only an example that contains a form of the headword', () => {
  const { senses } = buildEntry('buy', [
    { pos: 'verb', examples: ['purchase a car', 'she bought a car'] },
    { pos: 'verb', examples: ['the buyer paid'] },
  ]);

  expect(senses.map(({ example }) => example)).toEqual(['she bought a car', null]);
});

it('gives no priority to a headword whose senses are all offensive', () => {
  expect(buildEntry('placeman', [{ isOffensive: true }]).priority).toBeNull();
});

it('puts the offensive sense of an ordinary word last', () => {
  const { senses } = buildEntry('tool', [
    { definition: 'obscene', isOffensive: true, tagCount: 9 },
    { definition: 'implement' },
  ]);

  expect(senses.map(({ def }) => def)).toEqual(['implement', 'obscene']);
});
