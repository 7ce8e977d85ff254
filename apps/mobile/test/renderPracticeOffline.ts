import { act } from '@testing-library/react-native';
import { createTestServices } from './createTestServices';
import { buildGameCards } from './gameBuilders';
import { advanceTimers, pressControl, renderApp } from './renderApp';

/** Opens the Practice tab offline, after the app has stored what it could for four saved words. */
export async function renderPracticeOffline(services = createTestServices()) {
  await renderApp({ services, cards: buildGameCards() });
  await advanceTimers(500);
  act(() => services.connectivity.setIsOnline(false));
  await pressControl('Practice', 'tab');
  return services;
}
