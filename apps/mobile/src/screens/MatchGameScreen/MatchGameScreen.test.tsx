import { screen } from '@testing-library/react-native';
import { buildGameCards } from '@test/gameBuilders';
import { openTestRuntime } from '@test/openTestRuntime';
import { pressControl, renderApp } from '@test/renderApp';

const CARDS = buildGameCards();
const TRANSLATIONS = { ticket: 'vé', habit: 'thói quen', quiet: 'yên tĩnh', tired: 'mệt' };

const renderMatch = (englishOnly = false) =>
  renderApp({ cards: CARDS, profile: { englishOnly }, route: ['MatchGame'] });

async function finishRound() {
  for (const label of Object.entries(TRANSLATIONS).flat()) await pressControl(label);
  await pressControl('Finish');
}

it('gives a hint after a wrong answer', async () => {
  await renderMatch();

  await pressControl('mệt');

  expect(screen.getByText('That is the meaning of “tired”.')).toBeOnTheScreen();
  expect(screen.getByText('Think of: book a ticket · a return ticket')).toBeOnTheScreen();
});

it('shows the answer in a sentence after a second wrong answer', async () => {
  await renderMatch();

  await pressControl('mệt');
  await pressControl('thói quen');

  expect(screen.getByText('Show your ticket to the driver.')).toBeOnTheScreen();
});

it('shows definitions instead of translations in English-only mode', async () => {
  await renderMatch(true);

  expect(await screen.findByText('Needing rest or sleep.')).toBeOnTheScreen();
  expect(screen.queryByText('mệt')).toBeNull();
});

it('ends with the words practised', async () => {
  await renderMatch();

  await finishRound();

  expect(screen.getByText('Words you practised')).toBeOnTheScreen();
  expect(screen.getAllByText(/^(ticket|habit|quiet|tired)$/)).toHaveLength(4);
});

it('starts with an empty board on Play again', async () => {
  await renderMatch();
  await finishRound();

  await pressControl('Play again');

  expect(await screen.findByLabelText('0 of 4')).toBeOnTheScreen();
});

it('stores the round and changes no card', async () => {
  const services = await renderMatch();
  await pressControl('mệt');
  await finishRound();
  screen.unmount();

  const { cardStore, gameRoundStore } = await openTestRuntime({ services });

  expect(gameRoundStore.getState()).toMatchObject([
    { game: 'match', story: null, cardIds: expect.arrayContaining(CARDS.map(({ id }) => id)) },
  ]);
  expect(CARDS.map(({ headword }) => cardStore.findWordCard(headword))).toEqual(CARDS);
});
