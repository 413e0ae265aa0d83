export interface SignInMail {
  email: string;
  code: string;
  lifetimeMinutes: number;
}

export interface Mailer {
  /** Rejects with an HttpError whose code is `mail_unavailable` or `invalid_email`. */
  sendSignInCode(mail: SignInMail): Promise<void>;
}
