import { screen } from '@testing-library/react-native';
import { buildGameCards } from '@test/gameBuilders';
import { pressControl, renderApp } from '@test/renderApp';

const renderQuiz = (englishOnly = false) =>
  renderApp({ cards: buildGameCards(), profile: { englishOnly }, route: ['QuizGame'] });

it('explains a wrong word, and hints with the translation', async () => {
  await renderQuiz();

  await pressControl('habit');

  expect(screen.getByText('“habit” means: Something you do often.')).toBeOnTheScreen();
  expect(screen.getByText('The word you need means “vé”.')).toBeOnTheScreen();
});

it('hints with the first letter in English-only mode', async () => {
  await renderQuiz(true);

  await pressControl('habit');

  expect(screen.getByText('The word you need starts with “t”.')).toBeOnTheScreen();
  expect(screen.queryByText(/vé/)).toBeNull();
});

it('completes the sentence on Show answer', async () => {
  await renderQuiz();
  await pressControl('habit');

  await pressControl('Show answer');

  expect(screen.getByText('Show your ticket to the driver.')).toBeOnTheScreen();
});
