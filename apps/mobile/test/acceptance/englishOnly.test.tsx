import { screen } from '@testing-library/react-native';
import { pressControl, pressText, renderApp, typeText } from '../renderApp';

async function lookUpHabit() {
  await pressControl('Dictionary', 'tab');
  await typeText('Search the dictionary', 'habits');
  await pressText('“habits” is a form of this word');
  await screen.findByText('Reading before bed is a good habit.');
}

it('check 3: Word Detail shows the translation while English-only is off', async () => {
  await renderApp();

  await lookUpHabit();

  expect(screen.getByText('thói quen')).toBeOnTheScreen();
});

it('check 3: no translation is visible in Word Detail once English-only is on', async () => {
  await renderApp({ route: ['Settings'] });
  await pressControl(/English.only/, 'switch');
  await pressControl('Back');

  await lookUpHabit();

  expect(screen.queryByText(/thói quen/, { includeHiddenElements: true })).toBeNull();
});
