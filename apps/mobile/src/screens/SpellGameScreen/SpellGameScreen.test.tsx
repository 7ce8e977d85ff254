import { screen } from '@testing-library/react-native';
import { API_URL, createTestServices } from '@test/createTestServices';
import { buildGameCards } from '@test/gameBuilders';
import { pressControl, renderApp, typeText } from '@test/renderApp';
import { renderPracticeOffline } from '@test/renderPracticeOffline';

const renderSpell = () => renderApp({ cards: buildGameCards(), route: ['SpellGame'] });

async function submitSpelling(text: string) {
  await typeText('Your spelling', text);
  await pressControl('Check');
}

it('accepts "Ticket " for "ticket"', async () => {
  await renderSpell();

  await submitSpelling('Ticket ');

  expect(screen.getByText('That’s it')).toBeOnTheScreen();
});

it('fills in the right letters of a wrong spelling', async () => {
  await renderSpell();

  await submitSpelling('tiket');

  expect(screen.getByLabelText('t, i, blank, k, e, t')).toBeOnTheScreen();
});

it('does not count an empty field as an answer', async () => {
  await renderSpell();

  await submitSpelling('  ');

  expect(screen.getByText('Type the word first.')).toBeOnTheScreen();
  expect(screen.queryByText('Here’s a hint')).toBeNull();
});

it('replays the word slowly', async () => {
  const { audioPlayer } = await renderSpell();

  await pressControl('Play slowly');

  expect(audioPlayer.clip).toMatchObject({ state: 'playing', rate: 0.6 });
});

it('plays the stored audio offline', async () => {
  const { audioPlayer } = await renderPracticeOffline();

  await pressControl('Spell');
  await screen.findByLabelText('Play the word');

  expect(audioPlayer.playedUrls).toEqual([expect.not.stringContaining(API_URL)]);
});

it('asks from the definition when offline without stored audio', async () => {
  const services = createTestServices();
  services.mockApi.onGet(/\.m4a/).networkError();
  await renderPracticeOffline(services);

  await pressControl('Spell');

  expect(await screen.findByText('Type the word that has this meaning.')).toBeOnTheScreen();
  expect(screen.getByText('A paper that shows you have paid.')).toBeOnTheScreen();
});
