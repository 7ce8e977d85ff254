import { openAccountStore } from '@/stores/accountStore';
import { openCoreRuntime } from '@/stores/coreRuntime';
import { createConnectedServices } from '../accountHelpers';
import type { FakeAccountApi } from '../fakes/fakeAccountApi';

export type SimulatedDevice = Awaited<ReturnType<typeof createSimulatedDevice>>;

interface DeviceOptions {
  server: FakeAccountApi;
  getNow(): Date;
  createUuid(): string;
}

/** A phone that runs the app's real stores and sync code, and whose process can end between two writes. */
export async function createSimulatedDevice({ server, getNow, createUuid }: DeviceOptions) {
  const services = { ...createConnectedServices(server), clock: { getNow }, createUuid };
  const cleanups: (() => void)[] = [];
  let remainingWriteCount = Infinity;

  const { setItem } = services.keyValueStore;
  services.keyValueStore.setItem = async (key, value) => {
    if (remainingWriteCount === 0) throw new Error('The process has ended');
    remainingWriteCount -= 1;
    await setItem(key, value);
  };

  async function launchApp() {
    const core = await openCoreRuntime(services, {
      addCleanup: (cleanup) => cleanups.push(cleanup),
      restart: jest.fn(),
    });
    return {
      ...core,
      accountStore: await openAccountStore(core, { refreshEntitlement: async () => undefined }),
    };
  }

  const device = {
    services,
    app: await launchApp(),
    stopApp: () => cleanups.splice(0).forEach((cleanup) => cleanup()),

    /** Lets `task` store `writeCount` values, and then relaunches the app offline from what was stored. */
    async interruptTask(task: () => Promise<void>, writeCount: number) {
      remainingWriteCount = writeCount;
      await Promise.allSettled([task()]);
      device.stopApp();
      remainingWriteCount = Infinity;
      services.connectivity.setIsOnline(false);
      device.app = await launchApp();
    },
  };
  await device.app.profileStore.createProfile({ nativeLang: 'vi', level: 'A2', englishOnly: false });
  return device;
}
