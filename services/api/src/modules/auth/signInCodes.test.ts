import { addHours } from 'date-fns/addHours';
import { addSeconds } from 'date-fns/addSeconds';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createAccountToken, createUniqueEmail } from '../../../test/createTestTokens';
import { setUpTestApi, TEST_NOW } from '../../../test/setUpTestApi';
import { signInCodes } from '../../db/schema/auth';
import { generateCode } from './signInCodes';
import type { Mailer } from './types';

const api = await setUpTestApi();
const { clock, database } = api;
const sendSignInCode = vi.fn<Mailer['sendSignInCode']>();
const client = api.createClient({ mailer: { sendSignInCode } });

let email: string;
beforeEach(() => {
  email = createUniqueEmail();
  sendSignInCode.mockReset();
});

const postCodeRequest = () => client.post('/auth/request').send({ email });
const getLastCode = () => sendSignInCode.mock.lastCall![0].code;

async function requestCode() {
  await postCodeRequest().expect(204);
  return getLastCode();
}

function requestCodeLater() {
  clock.now = addSeconds(clock.now, 60);
  return requestCode();
}

/** Returns 'accepted' or the error code. */
async function submitCode(code: string) {
  const response = await client.post('/auth/verify').send({ email, code });
  return response.ok ? 'accepted' : response.body.error.code;
}

function submitWrongCodes(guessCount: number) {
  const wrongCode = getLastCode() === '000000' ? '000001' : '000000';
  return Promise.all(Array.from({ length: guessCount }, () => submitCode(wrongCode)));
}

it('generates six digits, keeping leading zeros', () => {
  const codes = Array.from({ length: 1000 }, generateCode);

  expect(codes.filter((code) => !/^\d{6}$/.test(code))).toEqual([]);
  expect(codes).toContainEqual(expect.stringMatching(/^0/));
});

describe('POST /auth/request', () => {
  it('mails the code in the requested language', async () => {
    await client.post('/auth/request').send({ email, language: 'vi' });

    expect(sendSignInCode).toHaveBeenCalledExactlyOnceWith(
      expect.objectContaining({ email, language: 'vi' }),
    );
  });

  it('refuses a malformed address', async () => {
    email = 'linh@example.com\nBcc: other@example.com';

    expect((await postCodeRequest()).body.error.code).toBe('invalid_request');
  });

  it('stores a hash in place of the code', async () => {
    await requestCode();

    const [row] = await database.select().from(signInCodes).where(eq(signInCodes.email, email));
    expect(row!.codeHash).toMatch(/^[0-9a-f]{64}$/);
  });

  it.each([
    [59, 429],
    [60, 204],
  ])('answers a second request after %i s with %i', async (elapsedSeconds, expectedStatus) => {
    await requestCode();

    clock.now = addSeconds(TEST_NOW, elapsedSeconds);

    expect((await postCodeRequest()).status).toBe(expectedStatus);
  });

  it('sends one mail for parallel requests', async () => {
    await Promise.all(Array.from({ length: 10 }, postCodeRequest));

    expect(sendSignInCode).toHaveBeenCalledOnce();
  });

  it('sends an address at most 20 mails a day', async () => {
    for (let mailCount = 0; mailCount < 20; mailCount++) await requestCodeLater();

    clock.now = addHours(TEST_NOW, 23);

    expect((await postCodeRequest()).body.error.code).toBe('rate_limited');
  });
});

describe('a failed send', () => {
  function failCodeRequest() {
    sendSignInCode.mockRejectedValueOnce(new Error('Connection refused'));
    return postCodeRequest();
  }

  it('is answered with mail_unavailable', async () => {
    expect((await failCodeRequest()).body.error.code).toBe('mail_unavailable');
  });

  it('allows an immediate retry', async () => {
    await failCodeRequest();

    expect(await submitCode(await requestCode())).toBe('accepted');
  });

  it('leaves the previous code valid', async () => {
    const code = await requestCode();
    clock.now = addSeconds(TEST_NOW, 60);

    await failCodeRequest().expect(503);

    expect(await submitCode(code)).toBe('accepted');
  });
});

describe('POST /auth/verify', () => {
  it('accepts a code once among parallel submissions', async () => {
    const code = await requestCode();

    const outcomes = await Promise.all([code, code, code].map(submitCode));

    expect(outcomes.sort()).toEqual(['accepted', 'code_expired', 'code_expired']);
  });

  it('ignores case and spaces in the address and the code', async () => {
    const code = await requestCode();

    email = ` ${email.toUpperCase()} `;

    expect(await submitCode(`${code.slice(0, 3)} ${code.slice(3)}`)).toBe('accepted');
  });

  it.each([
    [599, 'accepted'],
    [600, 'code_expired'],
  ])('answers a code %i s old with %s', async (ageSeconds, expectedOutcome) => {
    const code = await requestCode();

    clock.now = addSeconds(TEST_NOW, ageSeconds);

    expect(await submitCode(code)).toBe(expectedOutcome);
  });

  it('refuses a code that a newer one replaced', async () => {
    const replacedCode = await requestCode();

    await requestCodeLater();

    expect(await submitCode(replacedCode)).toBe('code_invalid');
  });

  it('refuses the code of another address', async () => {
    const code = await requestCode();

    email = createUniqueEmail();

    expect(await submitCode(code)).toBe('code_expired');
  });

  it('cannot match a code without the server secret', async () => {
    const code = await requestCode();
    const config = { ...api.dependencies.config, SERVER_SECRET: 'x'.repeat(32) };

    const response = await api.createClient({ config }).post('/auth/verify').send({ email, code });

    expect(response.body.error.code).toBe('code_invalid');
  });

  it('gives fifty parallel guesses five tries', async () => {
    await requestCode();

    const outcomes = await submitWrongCodes(50);

    expect(outcomes.sort()).toEqual([...Array(5).fill('code_invalid'), ...Array(45).fill('code_locked')]);
  });

  it.each([
    [4, 'accepted'],
    [5, 'code_locked'],
  ])('answers the right code after %i wrong ones with %s', async (guessCount, expectedOutcome) => {
    const code = await requestCode();

    await submitWrongCodes(guessCount);

    expect(await submitCode(code)).toBe(expectedOutcome);
  });
});

describe('after ten failures across three codes', () => {
  beforeEach(async () => {
    for (const guessCount of [4, 4, 2]) {
      await requestCodeLater();
      await submitWrongCodes(guessCount);
    }
  });

  it('refuses the right code', async () => {
    expect(await submitCode(getLastCode())).toBe('code_locked');
  });

  it('sends no code 23 hours later', async () => {
    clock.now = addHours(clock.now, 23);

    expect((await postCodeRequest()).body.error.code).toBe('code_locked');
  });

  it('accepts a new code 24 hours later', async () => {
    clock.now = addHours(clock.now, 24);

    expect(await submitCode(await requestCode())).toBe('accepted');
  });
});

it('answers alike for addresses with and without an account', async () => {
  async function recordResponses() {
    const beforeRequest = await client.post('/auth/verify').send({ email, code: '000000' });
    const { status, text } = await postCodeRequest();
    return [beforeRequest.text, status, text, await submitWrongCodes(1)];
  }
  const responsesWithoutAccount = await recordResponses();
  email = createUniqueEmail();
  await createAccountToken(api, email);

  expect(await recordResponses()).toEqual(responsesWithoutAccount);
});
