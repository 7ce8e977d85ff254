import type { Feedback } from '@mynah/shared';
import { createTestServices, type TestServices } from './createTestServices';
import { SPOKEN_ANSWER } from './feedbackBuilders';
import type { StoredData } from './openTestRuntime';
import { advanceTimers, pressControl, renderApp, typeText } from './renderApp';

type StepName = 'Shadowing' | 'Speaking' | 'Writing';

/** Null stands for an unsure verifier. */
export function mockFeedback({ mockApi }: TestServices, feedback: Feedback | null) {
  mockApi.onPost('/feedback').reply(200, { verified: feedback !== null, feedback });
}

/** Launches the app at a step of the morning lesson. Every recording is transcribed as `SPOKEN_ANSWER`. */
export function renderStep(
  stepName: StepName,
  { services = createTestServices(), ...data }: StoredData & { services?: TestServices } = {},
) {
  services.mockApi.onPost('/transcribe').reply(200, { text: SPOKEN_ANSWER });
  services.mockApi.onPost('/reports').reply(204);
  return renderApp({ ...data, services, route: [stepName, { lessonId: 'morning' }] });
}

export async function startRecording(durationMs = 300) {
  await pressControl('Record');
  await advanceTimers(durationMs);
}

export async function recordSpeech() {
  await startRecording();
  await pressControl('Stop recording');
}

export async function submitSentence(text: string) {
  await typeText('Your sentence', text);
  await pressControl('Check my sentence');
}

/** Starts from Speaking's recorder. */
export async function submitTypedAnswer(text: string) {
  await pressControl('Type your answer');
  await typeText('Your answer', text);
  await pressControl('Get feedback');
}

export function listRequests({ mockApi }: TestServices, url: string) {
  return mockApi.history.post.filter((request) => request.url === url);
}

export function listRecordingPaths({ fileStore }: TestServices) {
  return [...fileStore.files.keys()].filter((path) => path.startsWith('recordings/'));
}
