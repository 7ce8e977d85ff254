import { screen } from '@testing-library/react-native';
import type { Attempt } from '@/domain/feedback/Attempt';
import { LESSON_STEPS, type LessonStep } from '@/domain/lessonSteps';
import { navigationRef } from '@/navigation/navigationRef';
import { createAttemptRepository } from '@/storage/attemptRepository';
import { buildWordCard } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { buildAttempt, SPOKEN_ANSWER, SPOKEN_FEEDBACK } from '@test/feedbackBuilders';
import type { StoredData } from '@test/openTestRuntime';
import { pressControl, renderApp } from '@test/renderApp';

const CHECKED_ATTEMPT = buildAttempt({ input: SPOKEN_ANSWER, feedback: SPOKEN_FEEDBACK });

async function renderSummary(
  steps: readonly LessonStep[],
  { cards, attempt }: StoredData & { attempt?: Attempt } = {},
) {
  const services = createTestServices();
  if (attempt) await createAttemptRepository(services.fileStore).writeAttempt(attempt);
  const progress = { lastLessonId: 'morning', stepsByLessonId: { morning: steps } };
  await renderApp({
    services,
    cards,
    values: { progress },
    route: ['LessonSummary', { lessonId: 'morning' }],
  });
  await screen.findByText('Up next');
}

function listRouteNames() {
  return navigationRef.getRootState()?.routes.map(({ name }) => name);
}

it('reports only the steps that were done', async () => {
  await renderSummary(['shadow']);

  expect(screen.getByText(/^You /)).toHaveTextContent('You shadowed the speaker');
  expect(screen.queryByText('Lesson complete')).toBeNull();
});

it('calls the lesson complete after all four steps', async () => {
  await renderSummary(LESSON_STEPS);

  expect(screen.getByText('Lesson complete')).toBeOnTheScreen();
});

it('opens a skipped step', async () => {
  await renderSummary(['read']);

  await pressControl(/Write one sentence/);

  expect(await screen.findByText('Write one sentence about your morning.')).toBeOnTheScreen();
});

it('returns to the same summary after a reopened step', async () => {
  await renderSummary(['read']);
  await pressControl(/Write one sentence/);

  await pressControl('Skip');

  expect(listRouteNames()).toEqual(['Tabs', 'LessonSummary']);
});

it('quotes the learner’s answer with the outcome of its check', async () => {
  await renderSummary(['speak'], { attempt: CHECKED_ATTEMPT });

  expect(await screen.findByText(SPOKEN_ANSWER)).toBeOnTheScreen();
  expect(screen.getByText('2 corrections')).toBeOnTheScreen();
});

it('lists only the phrases that feedback confirmed as used well', async () => {
  await renderSummary(['speak'], { attempt: CHECKED_ATTEMPT });

  expect(await screen.findByRole('button', { name: 'take my time' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'used to' })).toBeNull();
});

it('says that an unverified answer got no feedback', async () => {
  await renderSummary(['speak'], { attempt: buildAttempt({ feedback: null }) });

  expect(await screen.findByText('No feedback')).toBeOnTheScreen();
});

it('lists the words saved from this lesson, and no others', async () => {
  const source = { title: 'A slow morning', sentence: 'It is a quiet habit.', start: 14, end: 19 };
  const cards = [buildWordCard({ headword: 'habit', source }), buildWordCard({ headword: 'ticket' })];

  await renderSummary(['read'], { cards });

  expect(screen.getByText('habit')).toBeOnTheScreen();
  expect(screen.queryByText('ticket')).toBeNull();
});

it('leaves the lesson for Review when cards are due', async () => {
  await renderSummary(['read'], { cards: [buildWordCard()] });

  await pressControl('Review 1 card');

  expect(listRouteNames()).toEqual(['Tabs', 'Review']);
});

it('does not offer Review when no card is due', async () => {
  await renderSummary(['read']);

  expect(screen.queryByRole('button', { name: /^Review/ })).toBeNull();
});

it('opens the next lesson', async () => {
  await renderSummary(['read']);

  await pressControl('Next lesson');

  expect(await screen.findByText('We went to the market.')).toBeOnTheScreen();
});
