import { fireEvent, screen } from '@testing-library/react-native';
import { navigationRef } from '@/navigation/navigationRef';
import { pressControl, renderApp } from '@test/renderApp';
import { getSentenceRow, renderLesson } from '@test/renderLesson';

let timestamp = 0;

/** Unlike `pressControl`, it starts with a touch, stamped `intervalMs` after the previous one. */
async function tapControl(name: string, { intervalMs = 1000, pageX = 100 } = {}) {
  timestamp += intervalMs;
  const control = await screen.findByRole('button', { name });
  fireEvent(control, 'touchStart', { nativeEvent: { pageX, pageY: 100, timestamp } });
  await pressControl(name);
}

it.each([
  ['ignores the second tap of a double tap', { intervalMs: 150 }, 'Speaking'],
  ['accepts a second tap after a pause', { intervalMs: 400 }, 'Writing'],
  ['accepts a quick second tap at another position', { intervalMs: 150, pageX: 150 }, 'Writing'],
])('%s', async (_title, secondTap, expectedRouteName) => {
  await renderApp({ route: ['Shadowing', { lessonId: 'morning' }] });

  await tapControl('Skip');
  await tapControl('Skip', secondTap);

  expect(navigationRef.getCurrentRoute()?.name).toBe(expectedRouteName);
});

it('keeps a sheet open when the second tap lands on its backdrop', async () => {
  await renderLesson();

  await tapControl('Text size');
  await tapControl('Close', { intervalMs: 150 });

  expect(screen.getByRole('heading', { name: 'Text size' })).toBeOnTheScreen();
});

it('moves two sentences for a double tap on Next sentence', async () => {
  await renderLesson();

  await tapControl('Next sentence');
  await tapControl('Next sentence', { intervalMs: 150 });

  expect(getSentenceRow('It is a quiet habit.')).toBeSelected();
});
