import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { NATIVE_LANGUAGES } from '@mynah/shared';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, it } from 'vitest';
import { createSmtpMailer } from './createSmtpMailer';
import { SIGN_IN_MAIL_TEXTS } from './signInMailTexts';

const MAIL = { email: 'linh@example.com', code: '012345', language: 'en', lifetimeMinutes: 10 } as const;
const REFUSED_EMAIL = 'refused@example.com';

const receivedMails: Email[] = [];
const smtpServer = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onAuth: ({ username, password }, _session, callback) =>
    callback(password === 'p@ss' ? null : new Error('Wrong password'), { user: username }),
  onRcptTo: ({ address }, _session, callback) =>
    callback(address === REFUSED_EMAIL ? new Error(`No mailbox ${address}`) : null),
  async onData(stream, _session, callback) {
    receivedMails.push(await PostalMime.parse(await buffer(stream)));
    callback();
  },
});
await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
afterAll(() => new Promise<void>((resolve) => smtpServer.close(resolve)));

function createMailer(password = 'p%40ss') {
  const { port } = smtpServer.server.address() as AddressInfo;
  return createSmtpMailer({
    SMTP_URL: `smtp://mynah:${password}@127.0.0.1:${port}`,
    MAIL_FROM: 'Mynah <hello@example.com>',
  });
}

it('sends from MAIL_FROM to the learner', async () => {
  await createMailer().sendSignInCode(MAIL);

  expect(receivedMails.at(-1)).toMatchObject({
    from: { name: 'Mynah', address: 'hello@example.com' },
    to: [{ address: 'linh@example.com' }],
    subject: 'Your Mynah sign-in code: 012345',
  });
});

it.each(NATIVE_LANGUAGES)('writes the text and HTML parts in %s', async (language) => {
  await createMailer().sendSignInCode({ ...MAIL, language });

  const { text, html } = receivedMails.at(-1)!;
  for (const part of [text, html]) {
    expect(part).toContain('012345');
    expect(part).toContain(SIGN_IN_MAIL_TEXTS[language].formatInstruction(10));
  }
});

it('rejects when the server refuses the credentials', async () => {
  await expect(createMailer('wrong').sendSignInCode(MAIL)).rejects.toThrow('Wrong password');
});

it('keeps the address out of the error when the server refuses it', async () => {
  const sending = createMailer().sendSignInCode({ ...MAIL, email: REFUSED_EMAIL });

  await expect(sending).rejects.toThrow('No mailbox [recipient]');
});

it('requires SMTP_URL and MAIL_FROM', () => {
  expect(() => createSmtpMailer({})).toThrow(/SMTP_URL: Required.*MAIL_FROM: Required/);
});
