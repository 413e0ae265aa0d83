import {createTransport} from 'nodemailer';
import {HttpError} from '../http/httpError.js';
import {renderCodeMessage} from './codeMessage.js';
import type {Mailer} from './mailer.js';

/** Below the app's 15 s request timeout. */
const SMTP_TIMEOUT_MS = 10_000;
/** RFC 3463 statuses for an unknown mailbox, an unknown domain and bad address syntax. */
const BAD_RECIPIENT_PATTERN = /^5\d\d[ -]5\.1\.[123]\b/;

interface SmtpMailerOptions {
  smtpUrl: string;
  sender: string;
}

interface SmtpError {
  code?: string;
  response?: string;
  responseCode?: number;
}

/** Omits the SMTP response text, which quotes the recipient's address. */
function rejectDelivery({code, response, responseCode}: SmtpError): never {
  if (BAD_RECIPIENT_PATTERN.test(response ?? '')) {
    throw new HttpError(400, 'invalid_email', 'email: the mail server rejected the address');
  }
  const message = `SMTP delivery failed with code ${code} and status ${responseCode ?? 'none'}`;
  throw new HttpError(503, 'mail_unavailable', message);
}

export function createSmtpMailer({smtpUrl, sender}: SmtpMailerOptions): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendCode(mail) {
      // As an object, because nodemailer parses a string as a list of names and addresses.
      const recipient = {name: '', address: mail.email};
      await transport
        .sendMail({from: sender, to: recipient, ...renderCodeMessage(mail)})
        .catch(rejectDelivery);
    },
  };
}
