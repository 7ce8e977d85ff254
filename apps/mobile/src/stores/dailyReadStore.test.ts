import { openTestRuntime } from '@test/openTestRuntime';

it('keeps the opened dates across a relaunch', async () => {
  const { dailyReadStore, services, dispose } = await openTestRuntime();
  await dailyReadStore.recordArticleOpened('2027-01-11');
  dispose();

  const relaunchedRuntime = await openTestRuntime({ services });

  expect(relaunchedRuntime.dailyReadStore.getState().openedDates).toEqual(['2027-01-11']);
});

it('records an article that is opened twice once', async () => {
  const { dailyReadStore } = await openTestRuntime();

  await Promise.all([
    dailyReadStore.recordArticleOpened('2027-01-11'),
    dailyReadStore.recordArticleOpened('2027-01-11'),
  ]);

  expect(dailyReadStore.getState().openedDates).toEqual(['2027-01-11']);
});
