import nodemailer from 'nodemailer';
import { z } from 'zod';
import { type Environment, parseEnvironment } from '../../config/parseEnvironment';
import type { Mailer } from '../../modules/auth/types';
import { renderSignInMail } from './renderSignInMail';

/** Nodemailer's defaults are up to ten minutes, and the learner is waiting. */
const SMTP_TIMEOUT_MS = 10_000;

const mailConfigSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
});

export function createSmtpMailer(environment: Environment): Mailer {
  const { SMTP_URL, MAIL_FROM } = parseEnvironment(mailConfigSchema, environment);
  const transport = nodemailer.createTransport({
    url: SMTP_URL,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendSignInCode(mail) {
      await transport
        .sendMail({ from: MAIL_FROM, to: mail.email, ...renderSignInMail(mail) })
        .catch((error: Error) => {
          // The error is logged, and an SMTP refusal usually quotes the recipient.
          throw new Error(error.message.replaceAll(mail.email, '[recipient]'));
        });
    },
  };
}
