import { AppState, type AppStateStatus } from 'react-native';

/** Moves the app to the background or the foreground. In a screen test, wrap it in `act`. */
export function setAppState(status: AppStateStatus) {
  for (const [eventName, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    if (eventName === 'change') listener(status);
  }
}
