import type { Card, WordCard } from '@mynah/shared';
import { isSignedIn } from '@/domain/account/Account';
import { buildWordCards } from '../accountHelpers';
import { NOW } from '../builders';
import { CODE, createFakeAccountApi, EMAIL } from '../fakes/fakeAccountApi';
import type { PlannedEdit, PlannedRequest, Scenario } from './generateScenario';
import { createSimulatedDevice, type SimulatedDevice } from './simulatedDevice';

const EDIT_INTERVAL_MS = 1000;
/** One round to push every edit, and one to pull what the later devices pushed. */
const FINAL_ROUND_COUNT = 2;

export interface RecordedEdit {
  /** The version that the learner's edit wrote. */
  card: WordCard;
  /** The device's cards of the same word just before the edit, tombstones included. */
  knownCards: WordCard[];
}

async function signInAndSync({ app, services }: SimulatedDevice) {
  services.connectivity.setIsOnline(true);
  if (!isSignedIn(app.accountStore.getState())) await app.accountStore.signIn({ email: EMAIL, code: CODE });
  await app.accountStore.syncNow();
}

function rateCard(card: Card): Card {
  return { ...card, reps: card.reps + 1, intervalDays: card.intervalDays + 1 };
}

/** Runs the steps of `scenario`, and then lets every device sync without faults. */
export async function runScenario({ clockSkewsMs, paddingCardCount, pageSize, steps }: Scenario) {
  const server = createFakeAccountApi(pageSize);
  const edits: RecordedEdit[] = [];
  let plannedRequests: PlannedRequest[] = [];
  let trueTimeMs = NOW.getTime();
  let uuidCount = 0;
  const createUuid = () => `00000000-0000-4000-8000-${String(++uuidCount).padStart(12, '0')}`;

  async function applyEdit({ app }: SimulatedDevice, { action, headword, level }: PlannedEdit) {
    trueTimeMs += EDIT_INTERVAL_MS;
    if (action === 'setLevel') return app.profileStore.editProfile({ level });
    const knownCards = app.cardRepository.findWordCards(headword);
    const liveCard = app.cardStore.findWordCard(headword);
    if (!liveCard) await app.cardStore.saveWord({ headword });
    else if (action === 'unsave') await app.cardStore.deleteCard(liveCard.id);
    else await app.cardStore.editCard(liveCard.id, rateCard);
    const writtenCard = app.cardRepository.findWordCards(headword).find((card) => !knownCards.includes(card));
    edits.push({ card: writtenCard!, knownCards });
  }

  async function createDevice(clockSkewMs: number) {
    const device = await createSimulatedDevice({
      server,
      createUuid,
      getNow: () => new Date(trueTimeMs + clockSkewMs),
    });
    const paddingCards = buildWordCards(paddingCardCount).map((card) => ({ ...card, id: createUuid() }));
    await device.app.cardRepository.writeRecords(() => paddingCards.map((card) => ({ card, isDirty: true })));
    device.services.mockApi.onPost('/sync').reply(async (config) => {
      const request = plannedRequests.shift();
      if (request?.outcome === 'requestLost') return [504];
      const reply = server.handleSync(config);
      if (request?.concurrentEdit) await applyEdit(device, request.concurrentEdit);
      return request?.outcome === 'responseLost' ? [504] : reply;
    });
    return device;
  }

  const devices = await Promise.all(clockSkewsMs.map(createDevice));
  for (const step of steps) {
    if (step.type === 'edit') {
      await applyEdit(devices[step.deviceIndex]!, step.edit);
      continue;
    }
    const writeCount = step.writeCountBeforeRestart;
    const syncDevice = (device: SimulatedDevice) =>
      writeCount === null
        ? signInAndSync(device)
        : device.interruptTask(() => signInAndSync(device), writeCount);
    plannedRequests = [...step.requests];
    await Promise.all(step.deviceIndexes.map((index) => syncDevice(devices[index]!)));
  }

  plannedRequests = [];
  for (let round = 0; round < FINAL_ROUND_COUNT; round += 1) {
    for (const device of devices) await signInAndSync(device);
  }
  devices.forEach((device) => device.stopApp());
  return { server, devices, edits };
}
