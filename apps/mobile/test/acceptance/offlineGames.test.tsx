import { screen } from '@testing-library/react-native';
import { pressControl } from '../renderApp';
import { renderPracticeOffline } from '../renderPracticeOffline';

it('check 10: offline, Story Weave shows as disabled', async () => {
  await renderPracticeOffline();

  expect(screen.getByRole('button', { name: 'Story Weave' })).toBeDisabled();
  expect(screen.getByText('Needs a connection. The other games work offline.')).toBeOnTheScreen();
});

it.each([
  ['Match', 'Tap the meaning of “ticket”.'],
  ['Spell', 'Listen, and type what you hear.'],
  ['Quick Quiz', 'Show your _____ to the driver.'],
  ['Collocation Pair', 'Which words go with “ticket”?'],
])('check 10: offline, %s starts', async (title, expectedText) => {
  await renderPracticeOffline();

  await pressControl(title);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
