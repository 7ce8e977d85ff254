import { CommonActions } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { navigationRef } from '@/navigation/navigationRef';
import type { RootStackParamList } from '@/navigation/routes';
import { App } from '@/root/App';
import { createTestServices, type TestServices } from './createTestServices';
import { seedStorage, type StoredData } from './openTestRuntime';

interface RenderOptions extends StoredData {
  services?: TestServices;
  /** The stack screen to open, and its parameters. */
  route?: [keyof RootStackParamList, object?];
}

/** Runs the timers and promises of the next `durationMs`. */
export async function advanceTimers(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the whole app. To relaunch, call `screen.unmount()` and pass the same `services` again. */
export async function renderApp({ services = createTestServices(), route, ...data }: RenderOptions = {}) {
  await seedStorage(services, data);
  render(<App services={services} />);
  await advanceTimers();
  await advanceTimers();
  if (route) {
    await act(async () => navigationRef.dispatch(CommonActions.navigate(...route)));
    await advanceTimers();
  }
  return services;
}

/** Waits for a control, presses it, and lets its work finish. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTimers();
}

/** Waits for a text, such as a word of a lesson, and presses it. */
export async function pressText(text: string | RegExp) {
  fireEvent.press(await screen.findByText(text));
  await advanceTimers();
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTimers();
}
