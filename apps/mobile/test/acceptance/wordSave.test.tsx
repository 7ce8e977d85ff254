import { screen } from '@testing-library/react-native';
import { LIGHT_COLORS } from '@/theme/colors';
import { pressControl, pressText, renderApp } from '../renderApp';

const HIGHLIGHT_STYLE = { backgroundColor: LIGHT_COLORS.highlight };

async function saveWordInLesson() {
  await pressText('A slow morning');
  await pressText('habit');
  await pressControl('Save word');
}

async function returnToHome() {
  await pressControl('Close');
  await pressControl('Back');
}

it('check 2: Word Detail shows Saved after Save', async () => {
  await renderApp();

  await saveWordInLesson();

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

it('check 2: the saved word is highlighted in another lesson', async () => {
  await renderApp();
  await saveWordInLesson();
  await returnToHome();

  await pressText('The Sunday market');

  expect(await screen.findByText('ticket')).not.toHaveStyle(HIGHLIGHT_STYLE);
  expect(screen.getByText('habit')).toHaveStyle(HIGHLIGHT_STYLE);
});

it('check 2: the review count on Home increases by 1', async () => {
  await renderApp();
  expect(screen.getByRole('button', { name: '0 reviews due today' })).toBeOnTheScreen();

  await saveWordInLesson();
  await returnToHome();

  expect(screen.getByRole('button', { name: '1 review due today' })).toBeOnTheScreen();
});
