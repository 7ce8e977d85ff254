import { expect, it } from 'vitest';
import { buildWeekYaml, listContentProblems, WEEK_PATH } from '../../../test/writeTestContent';

it('names a missing day', async () => {
  const problems = await listContentProblems({ [WEEK_PATH]: buildWeekYaml([1, 2, 3, 5, 6, 7]) });

  expect(problems).toEqual(['01-rest.yaml:3: Day 4 is missing']);
});

it('names a day that is listed twice', async () => {
  const problems = await listContentProblems({ [WEEK_PATH]: buildWeekYaml([1, 1, 2, 3, 4, 5, 6, 7]) });

  expect(problems).toEqual(['01-rest.yaml:9: Day 1: Listed twice']);
});

it('names the day whose text lacks a key phrase', async () => {
  const problems = await listContentProblems({ [WEEK_PATH]: buildWeekYaml().replace('my time.', 'my son.') });

  expect(problems).toEqual(['01-rest.yaml:7: Day 1: The phrase "take my time" does not occur in the text']);
});

it('names the day of a key phrase that does not repeat', async () => {
  const weekYaml = buildWeekYaml()
    .replace('time]', 'time, pick up]')
    .replace('time.]', 'time., I picked up.]');

  expect(await listContentProblems({ [WEEK_PATH]: weekYaml })).toEqual([
    '01-rest.yaml:7: Day 1: The key phrase "pick up" does not repeat on another day',
  ]);
});
