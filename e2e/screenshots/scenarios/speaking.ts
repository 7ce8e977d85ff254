import { stallRequests, stubRefusal, stubResponse } from '../../harness/apiStubs';
import type { AppSession } from '../../harness/openApp';
import { recordSpeech } from '../../harness/recordSpeech';
import type { Scenario } from '../Scenario';

const SPEAKING_PATH = '/lessons/a-slow-morning/speak';
const ANSWER = 'I used to waking up late. Now I take my time and my sister make coffee for us.';

const LONG_ANSWER =
  'Five years ago I live with my parents, and I was always in a hurry. He have two brother, so the bathroom was never free. Now I am agree that a slow morning is more better. I look forward to drink my coffee. At first it was difficult for me.';

const HIDE_PAGE_SCRIPT = `for (const value of ['hidden', 'visible']) {
  Object.defineProperty(document, 'visibilityState', { value, configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
}`;
const MUTE_METER_SCRIPT =
  'void (AnalyserNode.prototype.getFloatTimeDomainData = (samples) => samples.fill(0))';

async function submitAnswer(app: AppSession, text: string): Promise<void> {
  await app.page.getByRole('textbox', { name: app.t('speaking.answerLabel') }).fill(text);
  await app.pressControl(app.t('speaking.submit'));
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'feedback',
    state: { preferences: { hasFeedbackConsent: false } },
    async run(app, captureScreen) {
      await app.openPath(SPEAKING_PATH);
      await app.waitForText(app.t('recording.permission.title'));
      await captureScreen('permission');
      await app.pressControl(app.t('common.continue'));
      await recordSpeech(app, 3000);
      await captureScreen('recording');
      await app.pressControl(app.t('recording.stop'));
      await app.waitForText(app.t('feedback.consent.title'));
      await captureScreen('consent');
      await app.pressControl(app.t('feedback.consent.accept'));
      await app.waitForText(app.t('speaking.transcript.confirm'));
      await captureScreen('transcript');

      await submitAnswer(app, ANSWER);
      await app.waitForText(app.t('feedback.tapHint'));
      await captureScreen('feedback');
      await app.pressText('waking');
      await app.pressControl(app.t('feedback.mistake.save'));
      await captureScreen('mistake-saved');
      await app.pressControl(app.t('feedback.mistake.next'));
      await captureScreen('mistake');
      await app.pressControl(app.t('feedback.dispute.correction'));
      await captureScreen('dispute');
      await app.pressControl(app.t('common.cancel'));

      await app.pressControl(app.t('feedback.upgrade.practise'));
      await recordSpeech(app, 2500);
      await app.pressControl(app.t('recording.stop'));
      await captureScreen('upgrade-shadowing');
      await app.pressControl(app.t('common.done'));
      await app.pressControl(app.t('common.retry'));
      await captureScreen('prompt');
      await app.pressControl(/I used to waking/);
      await captureScreen('earlier-answer');
    },
  },
  {
    name: 'long-answer',
    async run(app, captureScreen) {
      await app.openPath(SPEAKING_PATH);
      await app.pressControl(app.t('speaking.type'));
      await submitAnswer(app, LONG_ANSWER);
      await app.waitForText(app.t('feedback.tapHint'));
      await captureScreen('long-answer');
    },
  },
  {
    name: 'frames',
    async run(app, captureScreen) {
      await app.openPath(SPEAKING_PATH);
      await app.pressControl(app.t('common.continue'));
      await app.pressControl(app.t('speaking.type'));
      await captureScreen('typing');
      await submitAnswer(app, 'I like tea.');
      await app.waitForText(app.t('speaking.frames.offerTitle'));
      await captureScreen('frames-offer');
      await app.pressControl(app.t('speaking.frames.acceptOffer'));
      await app.pressControl(/^I used to/);
      await app.page.getByRole('textbox').first().fill('skip breakfast');
      await captureScreen('frame-sheet');
      await app.page.getByRole('textbox').last().fill('cook eggs');
      await app.pressControl(app.t('common.done'));
      await captureScreen('frames');
      await recordSpeech(app, 1000);
      await captureScreen('frames-recording');
    },
  },
  {
    name: 'faults',
    async run(app, captureScreen) {
      await app.openPath(SPEAKING_PATH);
      await app.pressControl(app.t('common.continue'));
      await recordSpeech(app, 3000);
      await app.page.evaluate(HIDE_PAGE_SCRIPT);
      await app.waitForText(app.t('speaking.transcript.interrupted'));
      await captureScreen('interrupted');

      await stallRequests(app, '/transcribe');
      await app.pressControl(app.t('speaking.transcript.start'));
      await captureScreen('transcribing');
      await app.pressControl(app.t('speaking.transcript.typeInstead'));
      await stubRefusal(app, '/transcribe', 'transcription_unavailable');
      await app.pressControl(app.t('speaking.transcript.start'));
      await app.waitForText(app.t('errors.request.transcription_unavailable'));
      await captureScreen('transcription-failed');
      await stubRefusal(app, '/transcribe', 'audio_silent');
      await app.pressControl(app.t('common.retry'));
      await app.waitForText(app.t('speaking.transcript.recordAgain'));
      await captureScreen('no-speech');

      await app.page.evaluate(MUTE_METER_SCRIPT);
      await app.pressControl(app.t('speaking.recordInstead'));
      await app.pressControl(app.t('recording.record'));
      await captureScreen('replace-draft');
      await app.pressControl(app.t('speaking.draft.replace'));
      await app.page.waitForTimeout(1000);
      await app.pressControl(app.t('recording.stop'));
      await app.waitForText(app.t('recording.silent.title'));
      await captureScreen('silence');
    },
  },
  {
    name: 'denied',
    state: { devSettings: { isMicrophoneDenied: true } },
    async run(app, captureScreen) {
      await app.openPath(SPEAKING_PATH);
      await app.waitForText(app.t('recording.denied.title'));
      await captureScreen('microphone-denied');
      await stubResponse(app, '/feedback', { verified: false, feedback: null });
      await app.pressControl(app.t('speaking.type'));
      await submitAnswer(app, 'Morning more slow');
      await app.waitForText(app.t('feedback.unverified'));
      await captureScreen('no-feedback');
    },
  },
];
