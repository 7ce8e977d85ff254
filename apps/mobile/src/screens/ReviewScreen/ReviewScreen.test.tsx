import type { Card } from '@mynah/shared';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildMistakeCard, buildWordCard } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { readStoredCards } from '@test/readStoredCards';
import { advanceTimers, pressControl, pressText, renderApp, typeText } from '@test/renderApp';

const SOURCE = { sentence: 'I built a new habit.', title: 'A slow morning', start: 14, end: 19 };
const HABIT = buildWordCard({ headword: 'habit', source: SOURCE, state: 'review', intervalDays: 3, reps: 2 });
const TICKET = buildWordCard({ headword: 'ticket' });
const MISTAKE = buildMistakeCard();
const FIELD_LABEL = 'Your corrected sentence';
const WRITE_FAILURE_PATTERN = /That wasn’t saved/;

function openReview(cards: readonly Card[], options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({ cards, route: ['Review'], ...options });
}

async function submitRetype(text: string) {
  await typeText(FIELD_LABEL, text);
  await pressControl('Check');
}

function buildTouchEvent(timestamp: number, previousPageX: number, currentPageX: number) {
  const touch = {
    touchActive: true,
    currentTimeStamp: timestamp,
    previousPageX,
    currentPageX,
    previousPageY: 0,
    currentPageY: 0,
  };
  return {
    touchHistory: {
      touchBank: [touch],
      numberActiveTouches: 1,
      indexOfSingleActiveTouch: 0,
      mostRecentTimeStamp: timestamp,
    },
  };
}

/** Drags the card of `headword` sideways by `offset` points through Swiper's pan responder, and releases it. */
async function dragCard(headword: string, offset: number) {
  let card = screen.getByRole('heading', { name: headword });
  while (!card.props.onMoveShouldSetResponderCapture) card = card.parent!;
  await act(async () => {
    card.props.onResponderGrant(buildTouchEvent(1, 0, 0));
    card.props.onResponderMove(buildTouchEvent(2, 0, offset));
    card.props.onResponderMove(buildTouchEvent(3, offset, offset));
    card.props.onResponderRelease(buildTouchEvent(4, offset, offset));
  });
  await advanceTimers();
}

describe('a word card', () => {
  it('hides the meaning and the ratings on its front', async () => {
    await openReview([HABIT]);

    expect(await screen.findByText(/noun$/)).toBeOnTheScreen();
    expect(screen.queryByText('Something you do often.', { includeHiddenElements: true })).toBeNull();
    expect(screen.queryByRole('button', { name: /^Good/ })).toBeNull();
  });

  it('shows the meaning, collocations and source sentence after a tap', async () => {
    await openReview([HABIT]);

    await pressText(SOURCE.sentence);

    for (const text of ['thói quen', 'Something you do often.', 'break a habit', SOURCE.sentence])
      expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('has no translation in English-only mode', async () => {
    await openReview([HABIT], { profile: { englishOnly: true } });

    await pressControl('Show answer');

    expect(await screen.findByText('Something you do often.')).toBeOnTheScreen();
    expect(screen.queryByText('thói quen', { includeHiddenElements: true })).toBeNull();
  });

  it('rates one card for two taps on Good in 80 ms', async () => {
    const services = await openReview([HABIT, TICKET]);
    await pressControl('Show answer');
    const goodButton = screen.getByRole('button', { name: 'Good, 8 days' });

    await act(async () => {
      fireEvent.press(goodButton);
      await jest.advanceTimersByTimeAsync(80);
      fireEvent.press(goodButton);
    });

    expect(await screen.findByText('1 left')).toBeOnTheScreen();
    expect(await readStoredCards(services)).toMatchObject([{ intervalDays: 8 }, { intervalDays: 0 }]);
  });

  it('keeps its interval previews while it leaves', async () => {
    await openReview([HABIT]);
    await pressControl('Show answer');

    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Good, 8 days' })));

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Good, 8 days' })).toBeOnTheScreen();
  });

  it('returns after Undo', async () => {
    await openReview([HABIT]);
    await pressControl('Show answer');
    await pressControl('Easy, 10 days');
    await screen.findByText('You reviewed 1 card');

    await pressControl('Undo');
    await pressControl('Show answer');

    expect(screen.getByRole('button', { name: 'Easy, 10 days' })).toBeOnTheScreen();
  });

  it.each([
    { offset: 300, expectedIntervalDays: 8 },
    { offset: -300, expectedIntervalDays: 1 },
    { offset: 40, expectedIntervalDays: 3 },
  ])(
    'has an interval of $expectedIntervalDays after a drag by $offset',
    async ({ offset, expectedIntervalDays }) => {
      const services = await openReview([HABIT]);
      await pressControl('Show answer');

      await dragCard('habit', offset);

      expect(await readStoredCards(services)).toMatchObject([{ intervalDays: expectedIntervalDays }]);
    },
  );

  it('turns over without a rating when its front is swiped', async () => {
    const services = await openReview([HABIT]);

    await dragCard('habit', 300);

    expect(await screen.findByText('Something you do often.')).toBeOnTheScreen();
    expect(await readStoredCards(services)).toEqual([HABIT]);
  });

  it('stays when the rating of a swipe cannot be stored', async () => {
    const services = await openReview([HABIT, TICKET]);
    await pressControl('Show answer');
    services.keyValueStore.isWriteFailing = true;

    await dragCard('habit', 300);
    await advanceTimers(1000);

    expect(screen.getByText(WRITE_FAILURE_PATTERN)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'habit' })).toBeOnTheScreen();
  });

  it('can be skipped offline when its entry is not stored, and stays due', async () => {
    const services = createTestServices();
    services.connectivity.setIsOnline(false);
    await openReview([HABIT], { services });
    await pressControl('Show answer');
    await screen.findByText(/The meaning isn’t on your phone yet/);

    await pressControl('Skip for now');

    expect(screen.getByText('1 card is due now.')).toBeOnTheScreen();
  });
});

describe('a mistake card', () => {
  it('shows the explanation and the tip after a correct retype', async () => {
    await openReview([MISTAKE]);

    await submitRetype('she does not like coffee');

    for (const text of ['That’s the fix', MISTAKE.correct, MISTAKE.explanation, MISTAKE.tip])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('says that reworded parts of a retype were not checked', async () => {
    await openReview([MISTAKE]);

    await submitRetype("She doesn't likes coffee.");

    expect(screen.getByText(/Only the fix was checked/)).toBeOnTheScreen();
  });

  it('is marked as fixed by a second correct retype a day later', async () => {
    await openReview([{ ...MISTAKE, firstCorrectAt: '2027-01-12T09:00:00.000Z' }]);

    await submitRetype(MISTAKE.correct);

    expect(screen.getByRole('heading', { name: 'Fixed' })).toBeOnTheScreen();
  });

  it('counts the copied, unchanged sentence as wrong', async () => {
    await openReview([MISTAKE]);

    await pressControl('Copy and edit');
    await pressControl('Check');

    expect(screen.getByText('The mistake is still there')).toBeOnTheScreen();
  });

  it.each([
    { name: 'a blank', text: ' ', expectedPattern: /Type the sentence with your fix first/ },
    { name: 'an oversized', text: 'very '.repeat(100), expectedPattern: /Shorten this to 300 characters/ },
    { name: 'an inconclusive', text: 'She hates coffee.', expectedPattern: /This card has a different fix/ },
  ])('stores nothing for $name retype, and says why', async ({ text, expectedPattern }) => {
    const services = await openReview([MISTAKE]);

    await submitRetype(text);

    expect(screen.getByText(expectedPattern)).toBeOnTheScreen();
    expect(await readStoredCards(services)).toEqual([MISTAKE]);
  });

  it('returns tomorrow after its answer is revealed', async () => {
    await openReview([MISTAKE]);

    await pressControl('Show answer');
    await pressControl('Continue');

    expect(screen.getByText('Your next review is tomorrow.')).toBeOnTheScreen();
  });

  it('keeps the retype when the result cannot be stored', async () => {
    const services = await openReview([MISTAKE]);
    services.keyValueStore.isWriteFailing = true;

    await submitRetype(MISTAKE.correct);

    expect(screen.getByText(WRITE_FAILURE_PATTERN)).toBeOnTheScreen();
    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue(MISTAKE.correct);
  });
});

describe('an empty queue', () => {
  it.each([
    [[], 'Nothing to review yet'],
    [[{ ...HABIT, due: '2027-01-20T23:00:00.000Z' }], 'Your next review is on Thursday, January 21.'],
    [[{ ...MISTAKE, due: '2027-01-13T17:30:00.000Z' }], /Your next review is today at 6:30/],
    [[{ ...MISTAKE, state: 'fixed' as const }], /Every mistake you saved is fixed/],
  ])('says what comes next (%#)', async (cards, expectedText) => {
    await openReview(cards);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('offers the cards that fall due at midnight', async () => {
    const services = await openReview([{ ...HABIT, due: '2027-01-13T23:00:00.000Z' }]);

    services.clock.now = new Date('2027-01-13T23:00:00Z');
    await advanceTimers(60_000);
    await pressControl('Review 1 card');

    expect(screen.getByRole('heading', { name: 'habit' })).toBeOnTheScreen();
  });
});
