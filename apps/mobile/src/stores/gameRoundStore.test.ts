import { openTestRuntime } from '@test/openTestRuntime';

const buildStoryRound = (storyTitle: string, story: string) => ({
  game: 'story' as const,
  cardIds: [],
  story,
  storyTitle,
});

it('keeps rounds across a relaunch, newest first', async () => {
  const { gameRoundStore, services, dispose } = await openTestRuntime();
  await gameRoundStore.addRound(buildStoryRound('First', 'Text.'));
  await gameRoundStore.addRound(buildStoryRound('Second', 'Text.'));
  dispose();

  const runtime = await openTestRuntime({ services });

  expect(runtime.gameRoundStore.getState().map(({ storyTitle }) => storyTitle)).toEqual(['Second', 'First']);
});

it('drops the oldest rounds at the size limit', async () => {
  const { gameRoundStore } = await openTestRuntime();

  for (const title of ['1', '2', '3', '4'])
    await gameRoundStore.addRound(buildStoryRound(title, 'x'.repeat(40_000)));

  expect(gameRoundStore.getState().map(({ storyTitle }) => storyTitle)).toEqual(['4', '3']);
});

it('keeps earlier rounds when one round alone exceeds the size limit', async () => {
  const { gameRoundStore } = await openTestRuntime();
  await gameRoundStore.addRound(buildStoryRound('Short', 'Text.'));

  await gameRoundStore.addRound(buildStoryRound('Long', 'x'.repeat(200_000)));

  expect(gameRoundStore.getState().map(({ storyTitle }) => storyTitle)).toEqual(['Short']);
});
