import { z } from 'zod';
import { SIGN_IN_CODE_LENGTH } from '../limits';
import { nativeLanguageSchema } from './primitives';

/** NFKC maps the full-width characters of CJK keyboards to ASCII. */
export const emailSchema = z.string().normalize('NFKC').trim().toLowerCase().max(254).pipe(z.email());

export const signInCodeSchema = z
  .string()
  .normalize('NFKC')
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d+$/, 'Must contain only digits')
  .length(SIGN_IN_CODE_LENGTH);

/** `POST /installations` */
export const installationResponseSchema = z.object({ token: z.string() });
export type InstallationResponse = z.infer<typeof installationResponseSchema>;

/** `POST /auth/request`. `language` is the language of the mail. */
export const codeRequestSchema = z.object({
  email: emailSchema,
  language: nativeLanguageSchema.default('en'),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

/** `POST /auth/verify` */
export const verifyRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

export const verifyResponseSchema = z.object({ token: z.string(), accountId: z.string() });
export type VerifyResponse = z.infer<typeof verifyResponseSchema>;
