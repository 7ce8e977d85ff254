import { screen } from '@testing-library/react-native';
import { buildWordCard } from '@test/builders';
import { createDailyReadServices, CURRENT_WEEK, NEW_YEAR_WEEK } from '@test/dailyReadFixtures';
import type { StoredData } from '@test/openTestRuntime';
import { pressControl, renderApp } from '@test/renderApp';

function renderRecap(data: StoredData = {}, { weekStart } = NEW_YEAR_WEEK) {
  return renderApp({ ...data, services: createDailyReadServices(), route: ['WeekRecap', { weekStart }] });
}

it('starts from the end of day 7', async () => {
  await renderApp({ services: createDailyReadServices(), route: ['DailyRead', { date: '2027-01-03' }] });

  await pressControl('Start the recap');

  expect(await screen.findByText(/^On Sundays I _+\.$/)).toBeOnTheScreen();
});

it('is not available before Sunday', async () => {
  await renderRecap({}, CURRENT_WEEK);

  expect(await screen.findByText('The recap opens on Sunday')).toBeOnTheScreen();
});

it('gives the meaning as a hint after one wrong choice', async () => {
  await renderRecap();

  await pressControl('slow down');

  expect(await screen.findByText('To not hurry.')).toBeOnTheScreen();
  expect(screen.queryByText('On Sundays I take my time.')).toBeNull();
});

it('completes the sentence after two wrong choices', async () => {
  await renderRecap();

  await pressControl('slow down');
  await pressControl('in a hurry');

  expect(screen.getByText('On Sundays I take my time.')).toBeOnTheScreen();
});

it('counts a phrase as recalled only without a hint', async () => {
  await renderRecap();

  for (const name of ['take my time', 'Continue', 'in a hurry', 'slow down', 'Finish'])
    await pressControl(name);

  expect(screen.getByText('1 that you recalled')).toBeOnTheScreen();
});

it('saves every phrase that has no card in one tap', async () => {
  await renderRecap({ cards: [buildWordCard({ headword: 'slow down' })] });
  await pressControl('Finish');

  await pressControl('Save the remaining 2');
  await pressControl('Done');

  expect(await screen.findByRole('button', { name: '3 saved words' })).toBeOnTheScreen();
});

it('can save only the phrases that were not recalled', async () => {
  await renderRecap();
  await pressControl('take my time');
  await pressControl('Finish');

  await pressControl('Save only these');

  expect(screen.getByRole('button', { name: /^Save “/ })).toHaveAccessibleName('Save “take my time”');
});

it('says so when the phrases cannot be stored', async () => {
  const { keyValueStore } = await renderRecap();
  await pressControl('Finish');
  keyValueStore.isWriteFailing = true;

  await pressControl('Save all 3 phrases');

  expect(await screen.findByText(/That wasn’t saved/)).toBeOnTheScreen();
});
