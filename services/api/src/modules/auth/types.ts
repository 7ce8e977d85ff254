import type { NativeLanguage } from '@mynah/shared';

export interface Session {
  installationId: string;
  /** Null until the learner signs in. */
  accountId: string | null;
}

export interface SignInCodeMail {
  email: string;
  code: string;
  language: NativeLanguage;
  lifetimeMinutes: number;
}

export interface Mailer {
  /** Rejects when the mail server does not accept the message. */
  sendSignInCode(mail: SignInCodeMail): Promise<void>;
}
