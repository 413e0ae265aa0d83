export type CodePurpose = 'sign_in' | 'account_deletion';

export interface CodeMail {
  email: string;
  code: string;
  purpose: CodePurpose;
  lifetimeMinutes: number;
}

export interface Mailer {
  /** Rejects with an HttpError whose code is `mail_unavailable` or `invalid_email`. */
  sendCode(mail: CodeMail): Promise<void>;
}
