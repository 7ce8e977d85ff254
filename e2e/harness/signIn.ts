import { randomInt } from 'node:crypto';
import type { AppSession } from './openApp';

/** The API limits the codes sent to one address. */
export function createUniqueEmail(): string {
  return `linh${randomInt(1_000_000)}@example.com`;
}

export async function submitEmail(app: AppSession, email: string): Promise<void> {
  await app.page.getByRole('textbox', { name: app.t('account.email.label') }).fill(email);
  await app.pressControl(app.t('account.email.send'));
}

export function typeCode(app: AppSession, code: string): Promise<void> {
  return app.page.getByRole('textbox', { name: app.t('account.code.label') }).fill(code);
}

/** Returns the latest code that the dev API's fake mailer printed for `email`. */
export async function fetchSignInCode(app: AppSession, email: string): Promise<string> {
  const response = await fetch(`${app.apiUrl}/dev/sign-in-code?${new URLSearchParams({ email })}`);
  return (await response.json()).code;
}

/** Launches the app, signs in and returns to Settings. */
export async function signIn(app: AppSession, email = createUniqueEmail()): Promise<void> {
  await app.openPath('/settings');
  await app.pressText(app.t('account.signIn'));
  await submitEmail(app, email);
  await app.waitForText(app.t('account.code.title'));
  await typeCode(app, await fetchSignInCode(app, email));
  await app.pressControl(app.t('common.done'));
}
