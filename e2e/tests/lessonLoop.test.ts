import type { Browser } from 'playwright-core';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { DEVICES } from '../harness/devices';
import { launchChromium } from '../harness/launchChromium';
import { type AppSession, openApp } from '../harness/openApp';
import { recordSpeech } from '../harness/recordSpeech';
import { startStack } from '../harness/startStack';

// One new learner's journey against the real API. Each test continues where the previous one ended.

const STACK_START_TIMEOUT_MS = 600_000;
const SAVED_WORD_COLOR = 'rgb(255, 231, 163)';

let stack: Awaited<ReturnType<typeof startStack>>;
let browser: Browser;
let app: AppSession;
const pageErrors: Error[] = [];

beforeAll(async () => {
  stack = await startStack();
  browser = await launchChromium();
  app = await openApp(browser, stack.urls, DEVICES.light, { profile: null });
  app.page.on('pageerror', (error) => pageErrors.push(error));
}, STACK_START_TIMEOUT_MS);

afterAll(async () => {
  await browser?.close();
  await stack?.stop();
});

const expectText = (text) => expect.poll(() => app.locateText(text).isVisible()).toBe(true);
const fillField = (label, text) => app.page.getByRole('textbox', { name: label }).fill(text);

it('opens an empty Home after onboarding', async () => {
  await app.openPath('/');
  await app.pressControl('Continue');
  await app.pressText('Not sure');
  await app.pressControl('Start learning');

  await expectText('Save your first word by tapping it in a lesson.');
});

it('moves the highlight with the narration', async () => {
  await app.pressControl('Library', 'tab');
  await app.pressControl(/^A slow morning/);
  await app.pressControl('Play');

  const secondSentence = app.page.getByRole('button', { name: /^By eight o'clock/ });
  await expect.poll(() => secondSentence.getAttribute('aria-selected')).toBe('true');
});

it('saves a tapped word', async () => {
  await app.pressText('years');
  await app.pressControl('Save word');

  await expectText('Saved');
});

it('highlights the saved word in another lesson', async () => {
  await app.openPath('/lessons/out-of-the-office');

  const backgroundColor = await app
    .locateText('years')
    .evaluate((element) => getComputedStyle(element).backgroundColor);
  expect(backgroundColor).toBe(SAVED_WORD_COLOR);
});

it('records a shadowed sentence for comparison', async () => {
  await app.openPath('/lessons/a-slow-morning');
  await app.pressControl('Shadow');
  await app.pressControl('Continue');
  await recordSpeech(app, 2000);
  await app.pressControl(app.t('recording.stop'));

  await expect.poll(() => app.page.getByRole('button', { name: 'Play both' }).isEnabled()).toBe(true);
});

it('asks the learner to confirm the transcript of a spoken answer', async () => {
  await app.pressControl('Skip');
  await recordSpeech(app, 2500);
  await app.pressControl(app.t('recording.stop'));
  await app.pressControl('Agree and send');

  await expectText('Is this what you said?');
});

it('opens the suggestion for an underlined mistake', async () => {
  await fillField('Your answer', 'I take my time now. My brother cook breakfast every day.');
  await app.pressControl('Get feedback');
  await app.pressText('cook');

  await expectText('My brother cooks breakfast every day.');
});

it('accepts a correct written sentence', async () => {
  await app.pressControl('Save mistake');
  await app.pressControl('Close');
  await app.pressControl('Continue');
  await fillField('Your sentence', 'I used to walk to school.');
  await app.pressControl('Check my sentence');

  await expectText('No errors found');
});

it('offers the saved word and mistake in the summary', async () => {
  await app.pressControl('Continue');

  await expectText('Review 2 cards');
});

it('reviews both cards', async () => {
  await app.pressControl('Review 2 cards');
  await app.pressControl('Show answer');
  await app.pressControl('Good, 1 day');
  await fillField('Your corrected sentence', 'My brother cooks breakfast every day.');
  await app.pressControl('Check');
  await app.pressControl('Continue');

  await expectText('You reviewed 2 cards');
});

it('raised no uncaught error', () => {
  expect(pageErrors).toEqual([]);
});
