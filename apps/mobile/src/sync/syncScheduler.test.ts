import { listSyncBatches, openSignedInRuntime } from '@test/accountHelpers';
import { buildWordCard } from '@test/builders';
import { createFakeAccountApi, type FakeAccountApi } from '@test/fakes/fakeAccountApi';
import { setAppState } from '@test/setAppState';

let server: FakeAccountApi;
let runtime: Awaited<ReturnType<typeof openSignedInRuntime>>;
beforeEach(async () => {
  server = createFakeAccountApi();
  runtime = await openSignedInRuntime(server);
  runtime.services.mockApi.resetHistory();
});

const listBatchSizes = () => listSyncBatches(runtime.services).map(({ cards }) => cards.length);

it('sends a run of edits in one request, and then stays idle', async () => {
  await runtime.cardStore.saveWord({ headword: 'habit' });
  await jest.advanceTimersByTimeAsync(2000);
  await runtime.cardStore.saveWord({ headword: 'ticket' });

  await jest.advanceTimersByTimeAsync(600_000);

  expect(listBatchSizes()).toEqual([2]);
});

it('sends a profile edit', async () => {
  await runtime.profileStore.editProfile({ level: 'C1' });

  await jest.advanceTimersByTimeAsync(5000);

  expect(server.getAccount().profile?.level).toBe('C1');
});

it('sends edits at once when the app leaves the foreground', async () => {
  await runtime.cardStore.saveWord({ headword: 'habit' });

  setAppState('background');
  await jest.advanceTimersByTimeAsync(0);

  expect(listBatchSizes()).toEqual([1]);
});

it('pulls on return to the foreground', async () => {
  setAppState('background');
  server.storeCards([buildWordCard()]);

  setAppState('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(runtime.cardStore.listCards()).toHaveLength(1);
});

it('sends offline edits on reconnection', async () => {
  runtime.services.connectivity.setIsOnline(false);
  await runtime.cardStore.saveWord({ headword: 'habit' });
  await jest.advanceTimersByTimeAsync(600_000);

  runtime.services.connectivity.setIsOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(listBatchSizes()).toEqual([1]);
});

describe('while the API is down', () => {
  let requestTimesMs: number[];
  function failRequests() {
    requestTimesMs = [];
    runtime.services.mockApi.onPost('/sync').reply(() => {
      requestTimesMs.push(jest.now());
      return [503];
    });
  }
  const listDelaysSeconds = () =>
    requestTimesMs.slice(1).map((timeMs, index) => (timeMs - requestTimesMs[index]!) / 1000);

  beforeEach(async () => {
    failRequests();
    await runtime.accountStore.syncNow();
    await jest.advanceTimersByTimeAsync(1_000_000);
  });

  it('doubles the retry delay up to five minutes', () => {
    expect(listDelaysSeconds()).toEqual([5, 10, 20, 40, 80, 160, 300, 300]);
  });

  it('resets the delay after a success', async () => {
    server.registerRoutes(runtime.services.mockApi);
    await runtime.accountStore.syncNow();

    failRequests();
    await runtime.accountStore.syncNow();
    await jest.advanceTimersByTimeAsync(5000);

    expect(listDelaysSeconds()).toEqual([5]);
  });

  it('stops retrying when the runtime ends', async () => {
    failRequests();

    runtime.dispose();
    await jest.advanceTimersByTimeAsync(1_000_000);

    expect(requestTimesMs).toEqual([]);
  });
});
