import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import type { TestServices } from './createTestServices';
import { advanceTimers } from './renderApp';

/** Moves the clock to the next local midnight, and runs the app's minute timer. */
export async function passMidnight({ clock }: TestServices) {
  clock.now = startOfDay(addDays(clock.now, 1));
  await advanceTimers(60_000);
  await advanceTimers();
}
