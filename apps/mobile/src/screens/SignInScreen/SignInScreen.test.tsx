import { screen } from '@testing-library/react-native';
import { addSeconds } from 'date-fns/addSeconds';
import { buildWordCards, createConnectedServices, openSignedInRuntime } from '@test/accountHelpers';
import type { TestServices } from '@test/createTestServices';
import { CODE, createFakeAccountApi, EMAIL, type FakeAccountApi } from '@test/fakes/fakeAccountApi';
import { buildErrorBody } from '@test/fakes/mockApi';
import type { StoredData } from '@test/openTestRuntime';
import { advanceTimers, pressControl, renderApp, typeText } from '@test/renderApp';

let server: FakeAccountApi;
let services: TestServices;
beforeEach(() => {
  server = createFakeAccountApi();
  services = createConnectedServices(server);
});

const listCodeRequests = () =>
  services.mockApi.history.post
    .filter(({ url }) => url === '/auth/request')
    .map(({ data }) => JSON.parse(data));
const typeCode = (text: string) => typeText('Six-digit code', text);

async function submitEmail(email = EMAIL, data: StoredData = {}) {
  await renderApp({ services, route: ['SignIn'], ...data });
  await typeText('Email address', email);
  await pressControl('Email me a code');
}

async function advanceClock(seconds: number) {
  services.clock.now = addSeconds(services.clock.now, seconds);
  await advanceTimers(250);
}

describe('the email step', () => {
  it('sends the address without capitals or surrounding spaces', async () => {
    await submitEmail(' Linh@Example.com ');

    expect(listCodeRequests()).toEqual([{ email: EMAIL, language: 'en' }]);
  });

  it('explains an incomplete address', async () => {
    await submitEmail('linh@example');

    expect(screen.getByText('Enter a full address, like name@example.com.')).toBeOnTheScreen();
  });

  it('asks for a connection when offline', async () => {
    services.connectivity.setIsOnline(false);

    await renderApp({ services, route: ['SignIn'] });

    expect(screen.getByText('You’re offline. Connect to sign in.')).toBeOnTheScreen();
  });

  it.each([
    ['code_locked', /Please try again tomorrow/],
    ['mail_unavailable', /The email couldn’t be sent/],
    ['rate_limited', /Use your latest one/],
  ] as const)('explains %s', async (code, expectedText) => {
    services.mockApi.onPost('/auth/request').reply(429, buildErrorBody(code));

    await submitEmail();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the code step', () => {
  it('signs in with a pasted code, and merges both sets of cards', async () => {
    server.storeCards(buildWordCards(40, 'account'));
    await submitEmail(EMAIL, { cards: buildWordCards(2) });

    await typeCode('042 917');

    expect(await screen.findByText('Cards backed up')).toBeOnTheScreen();
    expect(screen.getByText('42 cards')).toBeOnTheScreen();
  });

  it.each([
    ['code_invalid', /That code isn’t right/],
    ['code_expired', /That code has expired/],
    ['code_locked', /Too many wrong codes/],
  ] as const)('explains %s and clears the field', async (code, expectedText) => {
    services.mockApi.onPost('/auth/verify').reply(422, buildErrorBody(code));
    await submitEmail();

    await typeCode(CODE);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
  });

  it('keeps the code for another try after a lost connection', async () => {
    services.mockApi.onPost('/auth/verify').networkError();
    await submitEmail();
    await typeCode(CODE);
    server.registerRoutes(services.mockApi);

    await pressControl('Sign in');

    expect(await screen.findByText('You’re signed in')).toBeOnTheScreen();
  });

  it('counts down by the clock', async () => {
    await submitEmail();

    await advanceClock(18);

    expect(screen.getByText('You can ask for a new code in 0:42')).toBeOnTheScreen();
  });

  it('sends a new code after 60 seconds', async () => {
    await submitEmail();
    await advanceClock(60);

    await pressControl('Send a new code');

    expect(listCodeRequests()).toHaveLength(2);
    expect(screen.getByText('A new code is on its way.')).toBeOnTheScreen();
  });

  it('stops saying that no code can be sent once the countdown ends', async () => {
    services.mockApi.onPost('/auth/request').reply(429, buildErrorBody('rate_limited'));
    await submitEmail();
    const notice = screen.getByText(/^No new code can be sent yet/);

    await advanceClock(60);

    expect(notice).not.toBeOnTheScreen();
  });

  it('goes back to the typed address', async () => {
    await submitEmail();

    await pressControl('Back');

    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL);
  });
});

describe('with another account’s cards', () => {
  beforeEach(async () => {
    const { accountStore, dispose, ...runtime } = await openSignedInRuntime(server, {
      cards: buildWordCards(3),
    });
    await accountStore.signOut();
    dispose();
    services = runtime.services;
    await submitEmail('minh@example.com');
  });

  it('asks before it sends a code', () => {
    expect(
      screen.getByText(`The 3 cards on this phone belong to another account, ${EMAIL}.`),
    ).toBeOnTheScreen();
    expect(listCodeRequests()).toEqual([]);
  });

  it.each([
    [/Copy them/, 3],
    [/Remove them/, 0],
  ])('after %s, the new account has %i cards', async (choiceName, expectedCount) => {
    await pressControl(choiceName, 'radio');
    await pressControl('Continue');
    await typeCode(CODE);
    await screen.findByText('Cards backed up');

    expect(server.listCards('minh@example.com')).toHaveLength(expectedCount);
  });
});
