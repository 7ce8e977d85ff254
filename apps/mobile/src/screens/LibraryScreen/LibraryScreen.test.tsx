import { screen } from '@testing-library/react-native';
import { createTestServices } from '@test/createTestServices';
import { buildErrorBody } from '@test/fakes/mockApi';
import { COURSES } from '@test/fixtures';
import { pressControl, renderApp, typeText } from '@test/renderApp';
import { navigationRef } from '@/navigation/navigationRef';

const CATALOG = {
  courses: [
    ...COURSES,
    { ...COURSES[0], id: 'general-b1', level: 'B1', title: 'Turning points', lessons: [] },
    { ...COURSES[0], id: 'toeic-a2', track: 'toeic', title: 'At the office', lessons: [] },
  ],
};

function createServices() {
  const services = createTestServices();
  services.mockApi.onGet('/courses').reply(200, CATALOG);
  return services;
}

const renderLibrary = (options: Parameters<typeof renderApp>[0] = {}) =>
  renderApp({ services: createServices(), route: ['Tabs', { screen: 'Library' }], ...options });

const listCourseTitles = () =>
  CATALOG.courses.map(({ title }) => title).filter((name) => screen.queryByRole('heading', { name }));

it('opens at the learner’s level', async () => {
  await renderLibrary({ profile: { level: 'B1' } });

  expect(listCourseTitles()).toEqual(['Turning points']);
});

it('filters by track', async () => {
  await renderLibrary();

  await pressControl('TOEIC', 'tab');

  expect(listCourseTitles()).toEqual(['At the office']);
});

it('offers all levels when the chosen one has no course', async () => {
  await renderLibrary();

  await pressControl('C2', 'radio');
  await pressControl('Show all levels');

  expect(listCourseTitles()).toEqual(['Everyday rhythms', 'Turning points']);
});

it('counts a lesson as done only after all four steps', async () => {
  const stepsByLessonId = { morning: ['read', 'shadow', 'speak', 'write'], market: ['read'] };

  await renderLibrary({ values: { progress: { lastLessonId: null, stepsByLessonId } } });

  expect(screen.getByText(/1 of 3 done/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^The Sunday market.*1 of 4 steps done/ })).toBeOnTheScreen();
});

it('leads from a locked lesson to the Paywall', async () => {
  await renderLibrary();

  await pressControl(/^The last tram home.*Part of full access/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { lessonId: 'tram' } });
});

it('replaces a link to a locked lesson with the Paywall', async () => {
  await renderApp({ route: ['LessonReader', { lessonId: 'tram' }] });

  expect(navigationRef.getRootState()?.routes.map(({ name }) => name)).toEqual(['Tabs', 'Paywall']);
});

it('says so when a listed lesson has been unpublished', async () => {
  const { mockApi } = await renderLibrary();
  mockApi.onGet('/lessons/morning').reply(404, buildErrorBody('not_found'));

  await pressControl(/^A slow morning/);

  expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
});

it('opens from the cache offline', async () => {
  const services = await renderLibrary();
  screen.unmount();
  services.connectivity.setIsOnline(false);

  await renderLibrary({ services });

  expect(listCourseTitles()).toEqual(['Everyday rhythms']);
});

it('leads to Downloads from a lesson that is not available offline', async () => {
  const services = createServices();
  services.connectivity.setIsOnline(false);
  await renderApp({ services, route: ['LessonReader', { lessonId: 'morning' }] });

  await pressControl('Downloads');

  expect(await screen.findByText('Take lessons with you')).toBeOnTheScreen();
});

it('loads on retry after a failure', async () => {
  const services = createServices();
  services.mockApi.onGet('/courses').networkError();
  await renderLibrary({ services });
  services.mockApi.onGet('/courses').reply(200, CATALOG);

  await pressControl('Try again');

  expect(listCourseTitles()).toEqual(['Everyday rhythms']);
});

it('adds a lesson to a new playlist', async () => {
  await renderLibrary();

  await pressControl('Options for A slow morning');
  await pressControl('Add to playlist');
  await typeText('Name', 'Commute');
  await pressControl('Create playlist');
  await pressControl('Listen', 'tab');

  expect(screen.getByRole('button', { name: /^Commute, 1 lesson/ })).toBeOnTheScreen();
});

it('adds a course to a playlist without repeating a lesson', async () => {
  await renderLibrary({ values: { playlists: [{ id: 'bus', name: 'Commute', lessonIds: ['market'] }] } });

  await pressControl('Add Everyday rhythms to a playlist');
  await pressControl(/Commute/);
  await pressControl('Listen', 'tab');

  expect(screen.getByRole('button', { name: /^Commute, 3 lessons/ })).toBeOnTheScreen();
});
