import Slider from '@react-native-community/slider';
import { fireEvent, screen } from '@testing-library/react-native';
import { navigationRef } from '@/navigation/navigationRef';
import { LIGHT_COLORS } from '@/theme/colors';
import { buildLesson, buildWordCard } from '@test/builders';
import type { TestServices } from '@test/createTestServices';
import { MORNING_LESSON } from '@test/fixtures';
import { advanceTimers, pressControl, pressText } from '@test/renderApp';
import { getSentenceRow, renderLesson } from '@test/renderLesson';

const HIGHLIGHT_STYLE = { backgroundColor: LIGHT_COLORS.highlight };

function readProgress(services: TestServices) {
  return JSON.parse(services.keyValueStore.values.get('mynah/progress')!).data;
}

describe('playback controls', () => {
  it('plays from a tapped sentence', async () => {
    const { audioPlayer } = await renderLesson();

    await pressControl('It is a quiet habit.');

    expect(audioPlayer.narration.state).toBe('playing');
    expect(getSentenceRow('It is a quiet habit.')).toBeSelected();
  });

  it('moves to the next and the previous sentence while paused', async () => {
    const { audioPlayer } = await renderLesson();

    await pressControl('Next sentence');
    await pressControl('Next sentence');
    await pressControl('Previous sentence');

    expect(getSentenceRow('Now I take my time.')).toBeSelected();
    expect(audioPlayer.playedUrls).toEqual([]);
  });

  it('moves to where the scrubber is released', async () => {
    await renderLesson();

    fireEvent(screen.UNSAFE_getByType(Slider), 'slidingComplete', 6400);

    expect(getSentenceRow('It is a quiet habit.')).toBeSelected();
  });

  it('repeats the current sentence', async () => {
    await renderLesson();
    await pressControl('Now I take my time.');

    await pressControl('Repeat this sentence', 'switch');
    await advanceTimers(10_000);

    expect(getSentenceRow('Now I take my time.')).toBeSelected();
  });

  it('plays at the chosen speed', async () => {
    const { audioPlayer } = await renderLesson();

    await pressControl('Speed: 1×');
    await pressControl('0.75×', 'radio');

    expect(audioPlayer.narration.rate).toBe(0.75);
  });
});

describe('audio that is unavailable', () => {
  async function renderFailedLesson() {
    const { audioPlayer } = await renderLesson();
    audioPlayer.isFailing = true;
    await pressControl('Play');
    await screen.findByText('Audio unavailable');
    return audioPlayer;
  }

  it('keeps the text usable', async () => {
    await renderFailedLesson();

    await pressText('habit');

    expect(await screen.findByText('Something you do often.')).toBeOnTheScreen();
  });

  it('plays after a retry', async () => {
    const audioPlayer = await renderFailedLesson();
    audioPlayer.isFailing = false;

    await pressControl('Try again');

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('offers neither Play nor a retry for a lesson without narration', async () => {
    await renderLesson({ ...MORNING_LESSON, audioUrl: null, durationMs: null });

    expect(screen.getByText('Audio unavailable')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Play|Try again)$/ })).toBeNull();
  });
});

describe('words and phrases', () => {
  it('pauses the lesson for Word Detail', async () => {
    const { audioPlayer } = await renderLesson();
    await pressControl('Play');

    await pressText('habit');

    expect(audioPlayer.narration.state).toBe('paused');
  });

  it('reaches a word and the saved phrase around it with one tap', async () => {
    const cards = [buildWordCard({ headword: 'take care of' })];
    await renderLesson(buildLesson('cat', ['I take care of the cat.']), { cards });

    await pressText('care');

    expect(await screen.findByRole('tab', { name: 'care' })).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'take care of' })).toBeOnTheScreen();
  });

  it('highlights a phrase in the text as soon as it is saved from the list at the end', async () => {
    await renderLesson();
    const wordOfPhrase = screen.getByText('my');

    await pressControl('take my time');
    await pressControl('Save phrase');

    expect(wordOfPhrase).toHaveStyle(HIGHLIGHT_STYLE);
  });
});

describe('the text', () => {
  it('shows a Grammar lesson’s note', async () => {
    await renderLesson({ ...MORNING_LESSON, note: 'Use the past simple for finished actions.' });

    expect(screen.getByText('Use the past simple for finished actions.')).toBeOnTheScreen();
  });

  it('names a speaker once for each turn', async () => {
    const speakers = ['Nadia', 'Nadia', 'Felix'];
    const sentences = MORNING_LESSON.sentences.map((sentence) => ({
      ...sentence,
      speaker: speakers[sentence.idx]!,
    }));

    await renderLesson({ ...MORNING_LESSON, sentences });

    expect(screen.getAllByText(/Nadia|Felix/).map(({ children }) => children[0])).toEqual(['Nadia', 'Felix']);
  });

  it('grows with the text size', async () => {
    await renderLesson();
    const sentenceText = screen.getByText('Now I take my time.');

    await pressControl('Text size');
    await pressControl('Larger text');

    expect(sentenceText).toHaveStyle({ fontSize: 19 * 1.15 });
  });
});

describe('progress', () => {
  it('records an opened lesson as the current one, but not as read', async () => {
    const services = await renderLesson();

    expect(readProgress(services)).toEqual({ lastLessonId: 'morning', stepsByLessonId: {} });
  });

  it('records the lesson as read when the narration reaches its last sentence', async () => {
    const services = await renderLesson();

    await pressControl('Play');
    await advanceTimers(6000);
    await advanceTimers();

    expect(readProgress(services).stepsByLessonId).toEqual({ morning: ['read'] });
  });

  it.each([
    ['Shadow', 'Shadowing'],
    ['Speak', 'Speaking'],
    ['Write', 'Writing'],
  ])('%s pauses the lesson and opens %s', async (label, routeName) => {
    const { audioPlayer } = await renderLesson();
    await pressControl('Play');

    await pressControl(label);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: routeName,
      params: { lessonId: 'morning' },
    });
    expect(audioPlayer.narration.state).toBe('paused');
  });
});
