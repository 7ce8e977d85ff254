import { emailSchema } from '@mynah/shared';
import type { Mailer } from '../../src/modules/auth/types';

export interface FakeMailer extends Mailer {
  /** Returns the latest code sent to `email`, or null. */
  findLastCode(email: string): string | null;
}

/** Returns a mailer that prints each sign-in code instead of sending it. */
export function createFakeMailer(print: (line: string) => void): FakeMailer {
  const lastCodeByEmail = new Map<string, string>();
  return {
    async sendSignInCode({ email, code }) {
      lastCodeByEmail.set(email, code);
      print(`Sign-in code for ${email}: ${code}`);
    },
    findLastCode: (email) => lastCodeByEmail.get(emailSchema.safeParse(email).data ?? email) ?? null,
  };
}
