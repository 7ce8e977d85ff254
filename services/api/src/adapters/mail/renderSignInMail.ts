import type { SignInCodeMail } from '../../modules/auth/types';
import { SIGN_IN_MAIL_TEXTS } from './signInMailTexts';

interface RenderedMail {
  subject: string;
  text: string;
  html: string;
}

/** Mail clients need tables and inline styles. Nothing is escaped, because no value is user text. */
export function renderSignInMail({ code, language, lifetimeMinutes }: SignInCodeMail): RenderedMail {
  const { heading, formatInstruction, footer } = SIGN_IN_MAIL_TEXTS[language];
  const instruction = formatInstruction(lifetimeMinutes);
  const html = `<!doctype html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${heading}</title>
</head>
<body style="margin:0;padding:24px 16px;background:#F4F6F5">
  <table role="presentation" align="center" width="100%" style="max-width:440px;background:#FFFFFF;border-radius:20px">
    <tr>
      <td style="padding:28px;color:#14211F;font:15px/22px -apple-system,'Segoe UI',Roboto,Arial,sans-serif">
        <p style="margin:0 0 20px;color:#0B6E68;font-size:18px;font-weight:700">Mynah</p>
        <h1 style="margin:0 0 8px;font-size:22px;line-height:30px">${heading}</h1>
        <p style="margin:0">${instruction}</p>
        <p style="margin:24px 0;padding:20px 0;border-radius:16px;background:#E3F3F0;color:#0B6E68;
          font-size:34px;line-height:40px;font-weight:700;letter-spacing:8px;text-align:center">${code}</p>
        <p style="margin:0;color:#566562;font-size:13px;line-height:19px">${footer}</p>
      </td>
    </tr>
  </table>
</body>
</html>`;
  return { subject: `${heading}: ${code}`, text: [heading, code, instruction, footer].join('\n\n'), html };
}
