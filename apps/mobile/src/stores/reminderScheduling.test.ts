import { buildWordCard } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { openTestRuntime } from '@test/openTestRuntime';
import { setAppState } from '@test/setAppState';

const DEBOUNCE_MS = 30_000;
const CARD = buildWordCard();
const TODAY_AT_20 = new Date('2027-01-13T20:00+01:00');
const TOMORROW_AT_20 = new Date('2027-01-14T20:00+01:00');

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function launchApp(options: Parameters<typeof openTestRuntime>[0] = {}) {
  const runtime = await openTestRuntime({ profile: { reminderTime: '20:00' }, cards: [CARD], ...options });
  await flushPromises();
  const rateCard = () =>
    runtime.cardStore.editCard(CARD.id, (card) => ({ ...card, due: '2027-01-13T23:00:00.000Z' }));
  return { ...runtime, reminders: runtime.services.reminders, rateCard };
}

it('schedules reminders at launch', async () => {
  const { reminders } = await launchApp();

  expect(reminders.scheduledTimes[0]).toEqual(TODAY_AT_20);
});

it('schedules nothing without a reminder time', async () => {
  const { reminders } = await launchApp({ profile: { reminderTime: null } });

  expect(reminders.schedule).not.toHaveBeenCalled();
});

it('drops the 20:00 reminder when reviews are finished at 19:00 and the app is left at once', async () => {
  const { rateCard, reminders, services } = await launchApp();
  services.clock.now = new Date('2027-01-13T19:00+01:00');

  await rateCard();
  setAppState('background');
  await flushPromises();

  expect(reminders.scheduledTimes[0]).toEqual(TOMORROW_AT_20);
});

it('schedules once for a run of ratings', async () => {
  const { rateCard, reminders } = await launchApp();
  reminders.cancel.mockClear();

  for (let ratingIndex = 0; ratingIndex < 10; ratingIndex += 1) {
    await rateCard();
    await jest.advanceTimersByTimeAsync(5000);
  }
  await jest.advanceTimersByTimeAsync(DEBOUNCE_MS);

  expect(reminders.cancel).toHaveBeenCalledTimes(1);
});

it('schedules after the first word is saved', async () => {
  const { cardStore, reminders } = await launchApp({ cards: [] });

  await cardStore.saveWord({ headword: 'habit' });
  await jest.advanceTimersByTimeAsync(DEBOUNCE_MS);

  expect(reminders.scheduledTimes[0]).toEqual(TODAY_AT_20);
});

it('schedules without a timer when a card changes in the background', async () => {
  const { rateCard, reminders } = await launchApp();
  setAppState('background');
  await flushPromises();

  await rateCard();
  await flushPromises();

  expect(reminders.scheduledTimes[0]).toEqual(TOMORROW_AT_20);
});

it('keeps one reminder a day after two quick changes of the time', async () => {
  const { profileStore, reminders } = await launchApp();

  await Promise.all(['07:00', '21:00'].map((reminderTime) => profileStore.editProfile({ reminderTime })));
  await flushPromises();

  expect(reminders.scheduledTimes.map((time) => time.getHours())).toEqual(Array(14).fill(21));
});

it('schedules on return from the system settings, where permission was granted', async () => {
  const services = createTestServices();
  services.reminders.permission = 'denied';
  await launchApp({ services });
  setAppState('background');
  await flushPromises();

  services.reminders.permission = 'granted';
  setAppState('active');
  await flushPromises();

  expect(services.reminders.schedule).toHaveBeenCalledTimes(14);
});

it('schedules again when the interface language changes', async () => {
  const { preferenceStore, reminders } = await launchApp();
  reminders.schedule.mockClear();

  await preferenceStore.setPreferences({ isInterfaceEnglish: false });
  await flushPromises();

  expect(reminders.schedule).toHaveBeenCalledTimes(14);
});

it('schedules nothing after the runtime has ended', async () => {
  const { dispose, rateCard, reminders } = await launchApp();
  await rateCard();
  reminders.schedule.mockClear();

  dispose();
  await jest.advanceTimersByTimeAsync(DEBOUNCE_MS);

  expect(reminders.schedule).not.toHaveBeenCalled();
});
