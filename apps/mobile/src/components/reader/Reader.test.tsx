import { fireEvent, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo, ScrollView } from 'react-native';
import { buildLesson } from '@test/builders';
import { MORNING_LESSON } from '@test/fixtures';
import { advanceTimers, pressControl } from '@test/renderApp';
import { getSentenceRow, renderLesson } from '@test/renderLesson';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

it('moves the highlight within 100 ms of a sentence’s start', async () => {
  await renderLesson();
  fireEvent.press(screen.getByLabelText('Play'));

  await advanceTimers(2900);
  expect(getSentenceRow('Now I take my time.')).not.toBeSelected();

  await advanceTimers(200);
  expect(getSentenceRow('Now I take my time.')).toBeSelected();
});

describe.each([15, 150])('rendering a lesson of %i sentences', (sentenceCount) => {
  /** Plays the second sentence, then returns the indexes of the sentences that render during `durationMs`. */
  async function listRenderedIndexes(durationMs: number) {
    await renderLesson(buildLesson('long', Array(sentenceCount).fill('I walk home.')));
    fireEvent.press(screen.getByLabelText('Play'));
    await advanceTimers(3000);
    // React creates a new props object each time that it renders an element.
    const listRowProps = () => screen.getAllByLabelText('I walk home.').map((row) => row.props);
    const previousProps = listRowProps();

    await advanceTimers(durationMs);

    return listRowProps().flatMap((props, index) => (props === previousProps[index] ? [] : index));
  }

  it('renders no sentence on a position tick', async () => {
    expect(await listRenderedIndexes(1000)).toEqual([]);
  });

  it('renders two sentences on a sentence change', async () => {
    expect(await listRenderedIndexes(3000)).toEqual([1, 2]);
  });
});

describe('auto-lock', () => {
  it('is prevented while the narration plays', async () => {
    await renderLesson();

    await pressControl('Play');

    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
  });

  it.each(['Pause', 'Back'])('is allowed again after %s', async (buttonName) => {
    await renderLesson();
    await pressControl('Play');

    await pressControl(buttonName);

    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });
});

describe('scrolling', () => {
  const VIEWPORT_HEIGHT = 600;
  const ROW_SPACING = 500;
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);
  const fireScroll = (y: number) =>
    fireEvent.scroll(screen.getByTestId('reader'), { nativeEvent: { contentOffset: { y } } });

  /** Lays the sentences out at 500, 1000 and 1500, and starts playing. */
  async function renderPlayingLesson() {
    const services = await renderLesson();
    fireEvent(screen.getByTestId('reader'), 'layout', {
      nativeEvent: { layout: { height: VIEWPORT_HEIGHT } },
    });
    for (const { text, idx } of MORNING_LESSON.sentences) {
      fireEvent(getSentenceRow(text), 'layout', {
        nativeEvent: { layout: { y: (idx + 1) * ROW_SPACING, height: 80 } },
      });
    }
    await pressControl('Play');
    scrollTo.mockClear();
    return services;
  }

  it('brings the current sentence into the top third', async () => {
    await renderPlayingLesson();

    await advanceTimers(3000);

    expect(scrollTo.mock.calls).toMatchObject([[{ y: 1000 - VIEWPORT_HEIGHT / 4 }]]);
  });

  it.each([
    ['a drag', () => fireEvent(screen.getByTestId('reader'), 'scrollBeginDrag')],
    ['a screen reader’s scroll away from the sentence', () => fireScroll(900)],
  ])('yields to %s', async (_description, scrollAway) => {
    await renderPlayingLesson();

    scrollAway();
    await advanceTimers(3000);

    expect(scrollTo).not.toHaveBeenCalled();
  });

  it.each(['Back to the current sentence', 'Next sentence'])('follows again after "%s"', async (label) => {
    await renderPlayingLesson();
    fireEvent(screen.getByTestId('reader'), 'scrollBeginDrag');

    await pressControl(label);

    expect(scrollTo).toHaveBeenCalledTimes(1);
  });

  it('counts the lesson as read once its last sentence is scrolled into view', async () => {
    const { keyValueStore } = await renderPlayingLesson();

    fireScroll(1000);
    await advanceTimers();

    expect(keyValueStore.values.get('mynah/progress')).toContain('"morning":["read"]');
  });
});

describe('with a screen reader', () => {
  const isScreenReaderEnabled = jest.mocked(AccessibilityInfo.isScreenReaderEnabled);
  beforeEach(() => isScreenReaderEnabled.mockResolvedValue(true));
  afterEach(() => isScreenReaderEnabled.mockResolvedValue(false));

  it('stops at whole sentences and not at words', async () => {
    await renderLesson();

    expect(getSentenceRow('It is a quiet habit.')).toBeOnTheScreen();
    expect(screen.queryByText('habit')).toBeNull();
  });

  it('looks a word up through the sentence’s action', async () => {
    await renderLesson();

    fireEvent(getSentenceRow('It is a quiet habit.'), 'accessibilityAction', {
      nativeEvent: { actionName: 'lookUp' },
    });
    await pressControl('habit');

    expect(await screen.findByText('Something you do often.')).toBeOnTheScreen();
  });

  it('adjusts the position one sentence at a time', async () => {
    await renderLesson();

    fireEvent(screen.getByRole('adjustable', { name: 'Position' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByLabelText('Position')).toHaveAccessibilityValue({ text: 'Sentence 2 of 3' });
  });
});
