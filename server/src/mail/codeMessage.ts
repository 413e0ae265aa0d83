import type {CodeMail, CodePurpose} from './mailer.js';

interface MessageContent {
  subject: string;
  text: string;
  html: string;
}

const FONT_FAMILY = "Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

const WORDING: Record<
  CodePurpose,
  Record<'subject' | 'name' | 'destination' | 'notice', string>
> = {
  sign_in: {
    subject: 'is your Safelight code',
    name: 'sign-in code',
    destination: 'in the app',
    notice: 'Nobody can sign in without it.',
  },
  account_deletion: {
    subject: 'is the code to delete your Safelight account',
    name: 'account deletion code',
    destination: 'on the deletion page',
    notice: 'Nothing is deleted without it.',
  },
};

/** Tables and inline styles, because mail clients support little else. Loads nothing remote. */
export function renderCodeMessage({code, purpose, lifetimeMinutes}: CodeMail): MessageContent {
  const wording = WORDING[purpose];
  const instruction = `Enter it ${wording.destination} within ${lifetimeMinutes} minutes. It works once.`;
  const notice = `Didn’t ask for a code? You can ignore this email. ${wording.notice}`;
  return {
    subject: `${code} ${wording.subject}`,
    text: `Your Safelight ${wording.name} is ${code}\n\n${instruction}\n\n${notice}\n`,
    html: `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Your Safelight code</title>
  </head>
  <body style="margin:0;padding:32px 16px;background:#F8F3EE">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
        style="max-width:440px;font-family:${FONT_FAMILY};color:#2A2420">
      <tr>
        <td style="padding:0 8px 20px;font-size:22px;font-weight:700">
          <span aria-hidden="true" style="color:#A8432F">&#9679;</span> Safelight
        </td>
      </tr>
      <tr>
        <td style="padding:28px 24px;background:#FFFDFB;border:1px solid #E6D8CD;border-radius:20px">
          <h1 style="margin:0 0 8px;font-size:22px;line-height:26px">Your ${wording.name}</h1>
          <p style="margin:0 0 24px;font-size:15px;line-height:21px;color:#665850">${instruction}</p>
          <p style="margin:0;padding:20px 0 20px 8px;background:#2A2420;border-radius:16px;color:#F6EDE6;
              font-size:36px;font-weight:700;letter-spacing:8px;text-align:center">${code}</p>
        </td>
      </tr>
      <tr>
        <td style="padding:20px 8px 0;font-size:13px;line-height:18px;color:#665850">${notice}</td>
      </tr>
    </table>
  </body>
</html>`,
  };
}
