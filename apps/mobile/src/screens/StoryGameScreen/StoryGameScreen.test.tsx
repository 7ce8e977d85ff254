import type { ApiErrorCode } from '@mynah/shared';
import { act, screen } from '@testing-library/react-native';
import { API_URL, createTestServices, type TestServices } from '@test/createTestServices';
import { buildErrorBody } from '@test/fakes/mockApi';
import { buildGameCards, STORY } from '@test/gameBuilders';
import { advanceTimers, pressControl, renderApp } from '@test/renderApp';

function renderStory(errorCode?: ApiErrorCode) {
  const services = createTestServices();
  if (errorCode) services.mockApi.onPost('/story').reply(503, buildErrorBody(errorCode));
  else services.mockApi.onPost('/story').reply(200, STORY);
  return renderApp({ services, cards: buildGameCards(), route: ['StoryGame'] });
}

function listStoryRequests({ mockApi }: TestServices) {
  return mockApi.history.post.filter(({ url }) => url === '/story').map(({ data }) => JSON.parse(data));
}

async function finishStory() {
  for (const { headword } of STORY.blanks) await pressControl(headword);
  await pressControl('Read the whole story');
}

it('fills a blank with the form that the story uses', async () => {
  await renderStory();

  await pressControl('ticket');
  await pressControl('habit');

  expect(screen.getByText('Old habits keep her _____.')).toBeOnTheScreen();
});

it('hints with the meaning after a wrong word', async () => {
  await renderStory();

  await pressControl('habit');

  expect(screen.getByText('The story has another word here. It means: vé')).toBeOnTheScreen();
});

it('lets the learner read and hear the finished story', async () => {
  const { audioPlayer } = await renderStory();
  await finishStory();

  await pressControl('Listen to the story');

  expect(screen.getByText('Then the tram comes.')).toBeOnTheScreen();
  expect(audioPlayer.playedUrls).toEqual([API_URL + STORY.audioUrl]);
});

it('reports a finished story once the learner confirms', async () => {
  const { mockApi } = await renderStory();
  await finishStory();
  await pressControl('Report this story');

  await pressControl('Send report');

  const request = mockApi.history.post.find(({ url }) => url === '/reports');
  expect(JSON.parse(request?.data)).toMatchObject({
    kind: 'story',
    output: `${STORY.title}\n\n${STORY.text}`,
  });
});

it('sends the title of a finished story with the next request', async () => {
  const services = await renderStory();
  await finishStory();

  await pressControl('New story');

  expect(listStoryRequests(services).map(({ recentTitles }) => recentTitles)).toEqual([[], [STORY.title]]);
});

it('sends the definition of each saved sense', async () => {
  const services = await renderStory();
  await finishStory();

  const [{ headwords, definitions }] = listStoryRequests(services);

  expect(definitions[headwords.indexOf('habit')]).toBe('Something you do often.');
});

it('keeps a round in progress through a loss of connection', async () => {
  const services = await renderStory();
  await pressControl('ticket');

  act(() => services.connectivity.setIsOnline(false));
  act(() => services.connectivity.setIsOnline(true));
  await advanceTimers();

  expect(screen.getByText('Lina has a ticket.')).toBeOnTheScreen();
  expect(listStoryRequests(services)).toHaveLength(1);
});

it('retries after a refusal', async () => {
  const { mockApi } = await renderStory('story_unavailable');
  await screen.findByText('No story came together this time. Please try again.');
  mockApi.onPost('/story').reply(200, STORY);

  await pressControl('Try again');

  expect(await screen.findByText('Lina has a/an _____.')).toBeOnTheScreen();
});

it('offers another game instead of a retry when the quota is used', async () => {
  await renderStory('quota_exceeded');
  await screen.findByText('That’s all the stories for today');

  await pressControl('Play Match instead');

  expect(await screen.findByText('Tap the meaning of “ticket”.')).toBeOnTheScreen();
});

it('waits offline, and starts on reconnection', async () => {
  const services = createTestServices();
  services.mockApi.onPost('/story').reply(200, STORY);
  services.connectivity.setIsOnline(false);
  await renderApp({ services, cards: buildGameCards(), route: ['StoryGame'] });
  await screen.findByText('A new story needs a connection. The other four games work offline.');

  act(() => services.connectivity.setIsOnline(true));

  expect(await screen.findByText(STORY.title)).toBeOnTheScreen();
});
