import type {Mailer, CodeMail} from '../src/mail/mailer.js';

/** Records mails instead of sending them. */
export class FakeMailer implements Mailer {
  readonly sentMails: CodeMail[] = [];

  constructor(private readonly onMail?: (mail: CodeMail) => void) {}

  sendCode(mail: CodeMail): Promise<void> {
    this.sentMails.push(mail);
    this.onMail?.(mail);
    return Promise.resolve();
  }
}
