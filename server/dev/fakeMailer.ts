import type {Mailer, SignInMail} from '../src/mail/mailer.js';

/** Records mails instead of sending them. */
export class FakeMailer implements Mailer {
  readonly sentMails: SignInMail[] = [];

  constructor(private readonly onMail?: (mail: SignInMail) => void) {}

  sendSignInCode(mail: SignInMail): Promise<void> {
    this.sentMails.push(mail);
    this.onMail?.(mail);
    return Promise.resolve();
  }
}
