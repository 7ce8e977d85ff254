import { fireEvent, screen } from '@testing-library/react-native';
import { buildGameCards } from '@test/gameBuilders';
import { pressControl, renderApp } from '@test/renderApp';

const CORRECT_OPTION_PATTERN = /^(book a blank|a return blank|a blank office)$/;
const FEW_COLLOCATION_HEADWORDS = ['ticket', 'tired', 'time', 'take my time'];

const renderGame = (headwords?: string[]) =>
  renderApp({ cards: buildGameCards(headwords), route: ['CollocationGame'] });

it('shows every collocation of the word after the right answer', async () => {
  await renderGame();

  await pressControl(CORRECT_OPTION_PATTERN);

  expect(screen.getAllByText(/^(book a ticket|a return ticket|a ticket office)$/)).toHaveLength(3);
});

it('names the real partner of a wrong option', async () => {
  await renderGame();
  const correctOption = await screen.findByLabelText(CORRECT_OPTION_PATTERN);

  fireEvent.press(screen.getAllByLabelText(/blank/).find((option) => option !== correctOption)!);

  expect(screen.getByText(/^Those words have a partner of their own: “.+”\.$/)).toBeOnTheScreen();
});

it('says that too few words have collocations, and suggests one to save', async () => {
  await renderGame(FEW_COLLOCATION_HEADWORDS);

  expect(await screen.findByText('Too few of your words have partners')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Save “habit”')).toBeOnTheScreen();
});

it('starts after a suggested word is saved', async () => {
  await renderGame(FEW_COLLOCATION_HEADWORDS);

  await pressControl('Save “habit”');
  await pressControl('Try again');

  expect(await screen.findByText(/^Which words go with/)).toBeOnTheScreen();
});
