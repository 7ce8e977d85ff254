import { act, screen } from '@testing-library/react-native';
import { LIGHT_COLORS } from '@/theme/colors';
import { buildWordCard } from '@test/builders';
import type { TestServices } from '@test/createTestServices';
import { createDailyReadServices, NEW_YEAR_WEEK } from '@test/dailyReadFixtures';
import { buildErrorBody } from '@test/fakes/mockApi';
import type { StoredData } from '@test/openTestRuntime';
import { passMidnight } from '@test/passMidnight';
import { advanceTimers, pressControl, pressText, renderApp } from '@test/renderApp';

const MONDAY_OPENED = { values: { dailyRead: { openedDates: ['2027-01-11'] } } };

interface RenderOptions extends StoredData {
  services?: TestServices;
  date?: string;
}

async function renderDailyRead({ services = createDailyReadServices(), date, ...data }: RenderOptions = {}) {
  await renderApp({ ...data, services, route: ['DailyRead', { date }] });
  await advanceTimers();
  return services;
}

describe('the week', () => {
  it('opens at today’s article, under the week’s question', async () => {
    await renderDailyRead();

    expect(screen.getByText('What is rest for?')).toBeOnTheScreen();
    expect(screen.getByText('Day 3 · History · 2 min')).toBeOnTheScreen();
  });

  it('tells read, missed, current and unpublished days apart', async () => {
    await renderDailyRead(MONDAY_OPENED);

    for (const name of ['Day 1, read', 'Day 2', 'Day 3, today, read', 'Day 4, not published yet'])
      expect(screen.getByRole('tab', { name })).toBeOnTheScreen();
  });

  it('keeps a missed day open', async () => {
    await renderDailyRead();

    await pressControl('Day 2', 'tab');

    expect(screen.getByText('Cities never slow down.')).toBeOnTheScreen();
  });

  it('says when an unpublished day opens', async () => {
    await renderDailyRead();

    await pressControl(/Day 6/, 'tab');

    expect(screen.getByText('Day 6 opens on Saturday')).toBeOnTheScreen();
  });

  it.each(['soon', '2027-03-01'])('opens today’s article for a link with the date %s', async (date) => {
    await renderDailyRead({ date });

    expect(screen.getByText('Rest 3')).toBeOnTheScreen();
  });

  it('shows a past week with its real date when none is published for today', async () => {
    await renderDailyRead({ services: createDailyReadServices([NEW_YEAR_WEEK]) });

    expect(screen.getByText('Week of December 28, 2026')).toBeOnTheScreen();
    expect(screen.getByText(/no new question this week/)).toBeOnTheScreen();
  });

  it('leads to the Library when nothing is published', async () => {
    await renderDailyRead({ services: createDailyReadServices([]) });

    await pressControl('Browse lessons');

    expect(await screen.findByText('Everyday rhythms')).toBeOnTheScreen();
  });

  it('names the cause when the API refuses the phone’s date', async () => {
    const services = createDailyReadServices();
    services.mockApi.onGet('/daily-read/current').reply(400, buildErrorBody('invalid_request'));

    await renderDailyRead({ services });

    expect(screen.getByText('Check your phone’s date')).toBeOnTheScreen();
  });
});

describe('words and key phrases', () => {
  it('marks only the phrases of an opened earlier day as seen', async () => {
    await renderDailyRead(MONDAY_OPENED);

    expect(screen.getByText(/seen/)).toHaveTextContent('take my time · seen');
  });

  it('marks nothing as seen for a newcomer on Thursday', async () => {
    const services = createDailyReadServices();
    services.clock.now = new Date('2027-01-14T09:00');

    await renderDailyRead({ services });

    expect(screen.getByRole('button', { name: 'take my time' })).toBeOnTheScreen();
    expect(screen.queryByText(/seen/)).toBeNull();
  });

  it('shows the meaning and translation of a phrase tapped in the text', async () => {
    await renderDailyRead();

    await pressText('take');

    expect(await screen.findByText('To not hurry.')).toBeOnTheScreen();
    expect(screen.getByText('thong thả')).toBeOnTheScreen();
  });

  it('hides the translation in English-only mode', async () => {
    await renderDailyRead({ profile: { englishOnly: true } });

    await pressControl('take my time');

    expect(await screen.findByText('To not hurry.')).toBeOnTheScreen();
    expect(screen.queryByText('thong thả')).toBeNull();
  });

  it('lists the sentences in which the learner met a phrase', async () => {
    await renderDailyRead(MONDAY_OPENED);

    await pressText('take');

    expect(screen.getByText('You’ve met it in 2 sentences this week')).toBeOnTheScreen();
    expect(screen.getByText('On Sundays I take my time.')).toBeOnTheScreen();
  });

  it('omits the sentences of a day that was not opened', async () => {
    await renderDailyRead();

    await pressText('take');

    expect(screen.getByText('You’ve met it in 1 sentence this week')).toBeOnTheScreen();
  });

  it('plays an earlier sentence from its own day’s narration', async () => {
    const { audioPlayer } = await renderDailyRead(MONDAY_OPENED);
    await pressText('take');

    await pressControl('Listen to the sentence from day 1');

    expect(audioPlayer.playedUrls).toEqual(['https://api.test/media/Rest-1.m4a']);
  });

  it('saves a phrase', async () => {
    await renderDailyRead();
    await pressControl('take my time');

    await pressControl('Save phrase');
    await pressControl('Close');

    expect(screen.getByRole('button', { name: 'take my time, saved' })).toBeOnTheScreen();
  });

  it('highlights a saved word', async () => {
    await renderDailyRead({ date: '2027-01-11', cards: [buildWordCard({ headword: 'habit' })] });

    expect(screen.getByText('habit')).toHaveStyle({ backgroundColor: LIGHT_COLORS.highlight });
  });
});

describe('audio', () => {
  it('returns from the mini player to the article that is playing', async () => {
    await renderDailyRead({ date: '2027-01-12' });
    await pressControl('Play');
    await pressControl('Back');

    await pressControl('Open the player: Rest 2');
    await pressControl('Read along');

    expect(await screen.findByRole('tab', { name: /Day 2/ })).toBeSelected();
  });

  it('pauses when another day is selected', async () => {
    const { audioPlayer } = await renderDailyRead();
    await pressControl('Play');

    await pressControl('Day 1', 'tab');

    expect(audioPlayer.narration.state).toBe('paused');
  });

  it('keeps the text when the audio fails', async () => {
    const { audioPlayer } = await renderDailyRead();
    audioPlayer.isFailing = true;

    await pressControl('Play');

    expect(await screen.findByText('Audio unavailable')).toBeOnTheScreen();
    expect(screen.getByText('Nobody is in a hurry.')).toBeOnTheScreen();
  });
});

describe('midnight', () => {
  it('publishes the next day without replacing the article being read', async () => {
    const services = await renderDailyRead();
    const sentence = screen.getByText('Nobody is in a hurry.');

    await passMidnight(services);

    expect(screen.getByRole('tab', { name: 'Day 4, today' })).toBeOnTheScreen();
    expect(sentence).toBeOnTheScreen();
  });

  it('offers the new week’s first article at the end of Sunday', async () => {
    const services = createDailyReadServices();
    services.clock.now = new Date('2027-01-17T23:59');
    await renderDailyRead({ services });

    await passMidnight(services);
    await pressText('Read it');

    expect(await screen.findByText('Money 1')).toBeOnTheScreen();
  });

  it('keeps the article on screen while offline', async () => {
    const services = await renderDailyRead();
    const sentence = screen.getByText('Nobody is in a hurry.');
    act(() => services.connectivity.setIsOnline(false));

    await passMidnight(services);

    expect(sentence).toBeOnTheScreen();
  });
});

describe('offline', () => {
  /** Opens only Home on Wednesday, and then the Daily Read offline on Thursday. */
  async function relaunchOfflineNextDay() {
    const services = await renderApp({ services: createDailyReadServices() });
    await screen.findByText('Rest 3');
    screen.unmount();
    services.connectivity.setIsOnline(false);
    services.clock.now = new Date('2027-01-14T09:00');
    return renderDailyRead({ services });
  }

  it('shows the latest cached article, and says that today’s is missing', async () => {
    await relaunchOfflineNextDay();

    expect(await screen.findByText(/Today’s article couldn’t be loaded/)).toBeOnTheScreen();
    expect(screen.getByText('Rest 3')).toBeOnTheScreen();
  });

  it('explains a key phrase that was never looked up', async () => {
    await relaunchOfflineNextDay();

    await pressControl('take my time');

    expect(await screen.findByText('To not hurry.')).toBeOnTheScreen();
  });

  it('loads a missing day once the connection returns', async () => {
    const { connectivity } = await relaunchOfflineNextDay();
    await pressControl('Day 4, today', 'tab');
    await screen.findByText('You’re offline');

    act(() => connectivity.setIsOnline(true));

    expect(await screen.findByText('Rest 4')).toBeOnTheScreen();
  });

  it('asks for a connection when nothing is cached', async () => {
    const services = createDailyReadServices();
    services.connectivity.setIsOnline(false);

    await renderDailyRead({ services });

    expect(screen.getByText(/This Daily Read isn’t on your phone yet/)).toBeOnTheScreen();
  });
});
