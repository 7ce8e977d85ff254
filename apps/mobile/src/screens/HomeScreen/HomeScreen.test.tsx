import { screen } from '@testing-library/react-native';
import { navigationRef } from '@/navigation/navigationRef';
import { buildMistakeCard, buildWordCard } from '@test/builders';
import { createDailyReadServices, NEW_YEAR_WEEK } from '@test/dailyReadFixtures';
import { passMidnight } from '@test/passMidnight';
import { pressControl, pressText, renderApp } from '@test/renderApp';

const NEXT_MIDNIGHT = new Date('2027-01-14T00:00').toISOString();

function renderWithProgress(lessonId: string, steps: string[]) {
  return renderApp({
    values: { progress: { lastLessonId: lessonId, stepsByLessonId: { [lessonId]: steps } } },
  });
}

describe('the Daily Read', () => {
  it('opens today’s article', async () => {
    await renderApp({ services: createDailyReadServices() });

    await pressText('Daily Read · Day 3 · 2 min');

    expect(await screen.findByText('Nobody is in a hurry.')).toBeOnTheScreen();
  });

  it.each([
    ['day', '2027-01-13T23:59', 'Rest 4'],
    ['week', '2027-01-17T23:59', 'Money 1'],
    ['year', '2026-12-31T23:59', 'Work 5'],
  ])('changes when a new %s begins while the app is open', async (_, localTime, expectedTitle) => {
    const services = createDailyReadServices();
    services.clock.now = new Date(localTime);
    await renderApp({ services });

    await passMidnight(services);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('gives an article of a past week its real date', async () => {
    await renderApp({ services: createDailyReadServices([NEW_YEAR_WEEK]) });

    expect(await screen.findByText('Daily Read · Dec 28 · 2 min')).toBeOnTheScreen();
  });

  it('says so when nothing is published', async () => {
    await renderApp({ services: createDailyReadServices([]) });

    expect(await screen.findByText(/hasn’t been published yet/)).toBeOnTheScreen();
  });
});

describe('the tiles', () => {
  const cards = [
    buildWordCard({ headword: 'habit' }),
    buildWordCard({ headword: 'quiet', due: NEXT_MIDNIGHT }),
    buildWordCard({ headword: 'tired', deleted: true }),
    buildMistakeCard(),
    buildMistakeCard({ wrong: 'He go.', correct: 'He goes.', state: 'fixed' }),
  ];

  it('counts the live word cards as saved words', async () => {
    await renderApp({ cards });

    expect(screen.getByRole('button', { name: '2 saved words' })).toBeOnTheScreen();
  });

  it('counts the words and mistakes that are due', async () => {
    await renderApp({ cards });

    expect(screen.getByRole('button', { name: '2 reviews due today' })).toBeOnTheScreen();
  });

  it('adds the cards that fall due at midnight', async () => {
    const services = await renderApp({ cards });

    await passMidnight(services);

    expect(screen.getByRole('button', { name: '3 reviews due today' })).toBeOnTheScreen();
  });

  it('hides the empty message once a word is saved', async () => {
    await renderApp({ cards });

    expect(screen.queryByText(/Save your first word/)).toBeNull();
  });

  it.each([
    ['0 reviews due today', 'Review'],
    ['0 saved words', 'Saved'],
    [/Save your first word/, 'LessonReader'],
    [/A slow morning/, 'LessonReader'],
    [/The last tram home/, 'Paywall'],
    ['See all', 'Library'],
    ['Settings', 'Settings'],
  ])('%s opens %s', async (label, expectedRoute) => {
    await renderApp();
    await screen.findByText('For your level');

    await pressControl(label);

    expect(navigationRef.getCurrentRoute()?.name).toBe(expectedRoute);
  });
});

describe('the current lesson', () => {
  it('is the first free lesson at the level until one is opened', async () => {
    await renderApp();

    expect(
      await screen.findByRole('button', { name: 'A slow morning, Next: read and listen, 0 of 4 steps done' }),
    ).toBeOnTheScreen();
  });

  it('is the last one opened, with the steps that were done', async () => {
    await renderWithProgress('market', ['read', 'write']);

    expect(
      await screen.findByRole('button', {
        name: 'The Sunday market, Next: shadow the speaker, 2 of 4 steps done',
      }),
    ).toBeOnTheScreen();
  });

  it('is a starter lesson again when the last one is unpublished', async () => {
    await renderWithProgress('unpublished', ['read']);

    expect(await screen.findByRole('button', { name: /A slow morning, Next/ })).toBeOnTheScreen();
  });

  it('continues at its next step', async () => {
    await renderWithProgress('market', ['read', 'shadow']);

    await pressControl('Start speaking');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Speaking',
      params: { lessonId: 'market' },
    });
  });

  it('leads to the Paywall once its access has ended', async () => {
    await renderWithProgress('tram', ['read']);

    await pressControl('The last tram home, Part of full access, 1 of 4 steps done');

    expect(navigationRef.getCurrentRoute()?.name).toBe('Paywall');
  });
});

describe('without the API', () => {
  async function fillCache() {
    const services = await renderApp({ services: createDailyReadServices() });
    await screen.findByText('Rest 3');
    screen.unmount();
    return services;
  }

  it('opens from the cache while offline', async () => {
    const services = await fillCache();
    services.connectivity.setIsOnline(false);

    await renderApp({ services });

    expect(await screen.findByText('Rest 3')).toBeOnTheScreen();
    expect(screen.getByText('A slow morning')).toBeOnTheScreen();
  });

  it('does not wait for requests that get no answer', async () => {
    const services = await fillCache();
    services.mockApi.resetHandlers();
    services.mockApi.onAny().reply(() => new Promise(() => undefined));

    await renderApp({ services });

    expect(await screen.findByText('Rest 3')).toBeOnTheScreen();
    expect(screen.getByText('A slow morning')).toBeOnTheScreen();
  });

  it('shows last week’s cached article with its date in a new week', async () => {
    const services = await fillCache();
    services.connectivity.setIsOnline(false);
    services.clock.now = new Date('2027-01-18T09:00');

    await renderApp({ services });

    expect(await screen.findByText('Daily Read · Jan 11 · 2 min')).toBeOnTheScreen();
  });

  it('loads today’s article on returning to Home after an outage', async () => {
    const services = await fillCache();
    services.clock.now = new Date('2027-01-18T09:00');
    const { request } = services.httpClient.interceptors;
    const interceptorId = request.use(() => Promise.reject(new Error('Network Error')));
    await renderApp({ services, route: ['Saved'] });
    request.eject(interceptorId);

    await pressControl('Back');

    expect(await screen.findByText('Money 1')).toBeOnTheScreen();
  });

  it('asks for a connection when nothing is cached', async () => {
    const services = createDailyReadServices();
    services.connectivity.setIsOnline(false);

    await renderApp({ services });

    expect(await screen.findByText('Connect to get today’s article.')).toBeOnTheScreen();
    expect(screen.getByText('Connect once to see your lessons.')).toBeOnTheScreen();
  });
});
