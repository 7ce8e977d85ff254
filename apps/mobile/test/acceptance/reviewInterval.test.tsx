import { screen } from '@testing-library/react-native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { buildWordCard, NOW } from '../builders';
import { readStoredCards } from '../readStoredCards';
import { pressControl, renderApp } from '../renderApp';

it('check 7: a 3-day card with ease 2.5 that is rated Good is next due 8 days out', async () => {
  const cards = [buildWordCard({ headword: 'habit', state: 'review', intervalDays: 3, ease: 2.5, reps: 2 })];
  const services = await renderApp({ cards, route: ['Review'] });

  await pressControl('Show answer');
  await pressControl('Good, 8 days');

  expect(await screen.findByText('Your next review is on Thursday, January 21.')).toBeOnTheScreen();
  // In the list of reviewed cards, and beside Undo.
  expect(screen.getAllByText('Due January 21')).toHaveLength(2);
  const [storedCard] = await readStoredCards(services);
  expect(differenceInCalendarDays(storedCard!.due, NOW)).toBe(8);
});
