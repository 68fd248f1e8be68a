export type Email = { to: string; subject: string; text: string };

export type Mailer = {
  /** Rejects if the mail server does not accept `email`. */
  sendEmail(email: Email): Promise<void>;
};
