import { screen } from '@testing-library/react-native';
import { buildGameCards } from '../gameBuilders';
import { pressControl, renderApp, typeText } from '../renderApp';

const THREE_CARDS = buildGameCards(['ticket', 'quiet', 'tired']);

it('check 9: with three saved words, all five games show the unlock message', async () => {
  await renderApp({ cards: THREE_CARDS });

  await pressControl('Practice', 'tab');

  expect(screen.getAllByText('Save 4 words to unlock.')).toHaveLength(5);
});

it('check 9: Match starts once a fourth word is saved', async () => {
  await renderApp({ cards: THREE_CARDS });
  await pressControl('Practice', 'tab');
  await pressControl('Dictionary', 'tab');
  await typeText('Search the dictionary', 'habit');
  await pressControl('Save “habit”');
  await pressControl('Practice', 'tab');

  expect(screen.queryByText('Save 4 words to unlock.')).toBeNull();
  await pressControl('Match');

  expect(await screen.findByText(/^Tap the meaning of/)).toBeOnTheScreen();
});

it('check 9: a locked Match starts when its suggested word is saved', async () => {
  await renderApp({ cards: THREE_CARDS, route: ['MatchGame'] });
  await screen.findByText('Save 4 words to unlock.');

  await pressControl('Save “habit”');

  expect(await screen.findByText(/^Tap the meaning of/)).toBeOnTheScreen();
});
